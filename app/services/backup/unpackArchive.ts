import * as v from 'valibot';

import {
  SNAPSHOT_VERSION,
  snapshotSchema,
  snapshotVersionSchema,
  type Snapshot,
} from '../../../contracts/snapshot';
import {PHOTO_DIRECTORY_NAME} from '../photos/photoFiles';
import {DiskFullError, type FileSystem} from '../platform/FileSystem';
import {
  assertWithinLimit,
  MAX_EXTRACTED_BYTE_COUNT,
  MAX_SNAPSHOT_BYTE_COUNT,
  SNAPSHOT_FILE_NAME,
} from './archiveFormat';
import type {BackupContext} from './BackupContext';
import {BackupError} from './backupFailure';
import {assertFreeSpace} from './temporaryFiles';

export function assertSupportedVersion(snapshotVersion: number): void {
  if (snapshotVersion > SNAPSHOT_VERSION) {
    throw new BackupError({kind: 'newerVersion'});
  }
}

/** Rethrows an error from reading the archive's content as `corruptArchive`, unless it names another cause. */
function rethrowAsCorrupt(error: unknown): never {
  if (error instanceof BackupError || error instanceof DiskFullError) {
    throw error;
  }
  throw new BackupError({kind: 'corruptArchive'}, {cause: error});
}

async function readSnapshotFile(
  fileSystem: FileSystem,
  path: string,
): Promise<Snapshot> {
  assertWithinLimit(
    await fileSystem.getFileSize(path),
    MAX_SNAPSHOT_BYTE_COUNT,
  );
  const json: unknown = JSON.parse(await fileSystem.readText(path));
  // The version comes first, because a newer snapshot need not match this schema.
  assertSupportedVersion(v.parse(snapshotVersionSchema, json).version);
  return v.parse(snapshotSchema, json);
}

async function assertPhotosExist(
  fileSystem: FileSystem,
  contentDirectory: string,
  {tripPhotos}: Snapshot,
): Promise<void> {
  const photoDirectory = `${contentDirectory}/${PHOTO_DIRECTORY_NAME}`;
  // A ZIP file need not have an entry for an empty directory.
  await fileSystem.createDirectory(photoDirectory);
  const entries = await fileSystem.listDirectory(photoDirectory);
  const fileUris = new Set(
    entries
      .filter(entry => !entry.isDirectory)
      .map(entry => `${PHOTO_DIRECTORY_NAME}/${entry.name}`),
  );
  if (!tripPhotos.every(photo => fileUris.has(photo.localUri))) {
    throw new BackupError({kind: 'corruptArchive'});
  }
}

/** Extracts `archivePath` into `contentDirectory` and returns its snapshot once all of it is valid. */
export async function unpackArchive(
  {archiver, fileSystem}: BackupContext,
  archivePath: string,
  contentDirectory: string,
): Promise<Snapshot> {
  const extractedByteCount = await archiver
    .getUncompressedSize(archivePath)
    .catch(rethrowAsCorrupt);
  assertWithinLimit(extractedByteCount, MAX_EXTRACTED_BYTE_COUNT);
  await assertFreeSpace(fileSystem, extractedByteCount);

  await archiver
    .extractArchive(archivePath, contentDirectory)
    .catch(rethrowAsCorrupt);
  const snapshot = await readSnapshotFile(
    fileSystem,
    `${contentDirectory}/${SNAPSHOT_FILE_NAME}`,
  ).catch(rethrowAsCorrupt);
  await assertPhotosExist(fileSystem, contentDirectory, snapshot);
  return snapshot;
}
