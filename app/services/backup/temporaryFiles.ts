import {DiskFullError, type FileSystem} from '../platform/FileSystem';
import type {BackupContext} from './BackupContext';

/**
 * Staging is not in the cache directory, which Android may clear at any moment
 * when space is low: an archive would then be packed without some of its photos.
 */
function getStagingRoot(fileSystem: FileSystem): string {
  return `${fileSystem.documentDirectory}/backupStaging`;
}

/** Holds the last exported archive, which the receiving app may read after the share sheet closes. */
export function getExportDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectory}/archiveExport`;
}

/** Removes the last export and what a killed operation left. Call it at start-up, before any operation. */
export async function removeBackupTemporaryFiles(
  fileSystem: FileSystem,
): Promise<void> {
  await fileSystem.removePath(getStagingRoot(fileSystem));
  await fileSystem.removePath(getExportDirectory(fileSystem));
}

/** Runs `operation` with a new, empty directory, and removes the directory afterwards. */
export async function runWithStagingDirectory<Result>(
  {fileSystem, device}: BackupContext,
  operation: (stagingDirectory: string) => Promise<Result>,
): Promise<Result> {
  const stagingDirectory = `${getStagingRoot(fileSystem)}/${device.createUuid()}`;
  try {
    await fileSystem.createDirectory(stagingDirectory);
    return await operation(stagingDirectory);
  } finally {
    // A failed removal must not change the operation's result. The next start-up repeats it.
    await fileSystem.removePath(stagingDirectory).catch(() => undefined);
  }
}

export async function assertFreeSpace(
  fileSystem: FileSystem,
  requiredByteCount: number,
): Promise<void> {
  const freeByteCount = await fileSystem.getFreeByteCount();
  if (freeByteCount < requiredByteCount) {
    throw new DiskFullError(
      `requiredByteCount ${requiredByteCount} exceeds freeByteCount ${freeByteCount}`,
    );
  }
}
