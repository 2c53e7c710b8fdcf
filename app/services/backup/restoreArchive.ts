import type {Snapshot, UserTables} from '../../../contracts/snapshot';
import type {Settings} from '../../domain/userData';
import {fetchBackupMetadata} from '../api/backupRequests';
import {getUserTables} from '../storage/snapshotRepository';
import type {BackupContext} from './BackupContext';
import {BackupError} from './backupFailure';
import {throwIfCancelled, type OperationControl} from './operationControl';
import {replaceUserData} from './replaceUserData';
import {assertFreeSpace, runWithStagingDirectory} from './temporaryFiles';
import {downloadArchive} from './transferArchive';
import {assertSupportedVersion, unpackArchive} from './unpackArchive';

export interface RestoreProposal {
  currentTables: UserTables;
  snapshot: Snapshot;
}

export interface RestoreControl extends OperationControl {
  /** Called once the archive is valid and staged. Nothing is replaced unless it resolves to true. */
  confirmRestore: (proposal: RestoreProposal) => Promise<boolean>;
}

type BackupRecord = Partial<
  Pick<Settings, 'lastBackupAt' | 'lastBackupChecksum'>
>;

async function restoreArchive(
  context: BackupContext,
  archivePath: string,
  backupRecord: BackupRecord,
  {signal, onProgress, confirmRestore}: RestoreControl,
): Promise<Snapshot> {
  return runWithStagingDirectory(context, async contentDirectory => {
    const snapshot = await unpackArchive(
      context,
      archivePath,
      contentDirectory,
    );
    const currentTables = await getUserTables(context.database);
    throwIfCancelled(signal);
    if (!(await confirmRestore({currentTables, snapshot}))) {
      throw new BackupError({kind: 'cancelled'});
    }
    onProgress({phase: 'replacing'});
    await replaceUserData(context, snapshot, contentDirectory, {
      ...snapshot.settings,
      ...backupRecord,
    });
    return snapshot;
  });
}

/** Replaces this device's data with the account's backup, and returns the restored snapshot. */
export async function restoreFromCloud(
  context: BackupContext,
  control: RestoreControl,
): Promise<Snapshot> {
  const {fileSystem, httpClient} = context;
  control.onProgress({phase: 'connecting'});
  const backup = await fetchBackupMetadata(httpClient, control.signal);
  if (backup === null) {
    throw new BackupError({kind: 'noBackup'});
  }
  assertSupportedVersion(backup.snapshotVersion);
  // The archive and its extracted content exist at the same time.
  await assertFreeSpace(fileSystem, 2 * backup.byteCount);

  return runWithStagingDirectory(context, async downloadDirectory => {
    const archivePath = `${downloadDirectory}/archive.zip`;
    await downloadArchive(context, backup, archivePath, control);
    control.onProgress({phase: 'verifying'});
    if ((await fileSystem.computeSha256(archivePath)) !== backup.sha256) {
      throw new BackupError({kind: 'corruptArchive'});
    }
    return restoreArchive(
      context,
      archivePath,
      {lastBackupAt: backup.storedAt, lastBackupChecksum: backup.sha256},
      control,
    );
  });
}

/**
 * Replaces this device's data with the archive at `archivePath`, and returns the
 * restored snapshot. The file's checksum is recorded, so the next backup asks
 * before it replaces a cloud backup that may be newer than the file.
 */
export async function restoreFromFile(
  context: BackupContext,
  archivePath: string,
  control: RestoreControl,
): Promise<Snapshot> {
  control.onProgress({phase: 'verifying'});
  const lastBackupChecksum =
    await context.fileSystem.computeSha256(archivePath);
  return restoreArchive(context, archivePath, {lastBackupChecksum}, control);
}
