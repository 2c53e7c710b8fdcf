import type {BackupMetadata} from '../../../contracts/backupApi';
import {fetchBackupMetadata} from '../api/backupRequests';
import {getSettings, updateSettings} from '../storage/settingsRepository';
import type {BackupContext} from './BackupContext';
import {BackupError} from './backupFailure';
import type {OperationControl} from './operationControl';
import {packArchive} from './packArchive';
import {runWithStagingDirectory} from './temporaryFiles';
import {uploadArchive} from './transferArchive';

export interface BackupControl extends OperationControl {
  /** Asks whether to replace a backup that this device neither wrote nor restored. */
  confirmOverwrite: (storedBackup: BackupMetadata) => Promise<boolean>;
}

export interface BackupResult {
  missingPhotoCount: number;
}

/** Replaces the account's backup with this device's data. `lastBackupAt` changes only once the server has stored it. */
export async function backUpToCloud(
  context: BackupContext,
  control: BackupControl,
): Promise<BackupResult> {
  const {database, httpClient} = context;
  control.onProgress({phase: 'connecting'});
  const previousBackup = await fetchBackupMetadata(httpClient, control.signal);
  const {lastBackupChecksum} = await getSettings(database);
  if (
    previousBackup &&
    previousBackup.sha256 !== lastBackupChecksum &&
    !(await control.confirmOverwrite(previousBackup))
  ) {
    throw new BackupError({kind: 'cancelled'});
  }

  return runWithStagingDirectory(context, async stagingDirectory => {
    const archive = await packArchive(context, stagingDirectory, control);
    const storedBackup = await uploadArchive(
      context,
      archive.path,
      previousBackup?.sha256 ?? null,
      control,
    );
    await updateSettings(database, {
      lastBackupAt: storedBackup.storedAt,
      lastBackupChecksum: storedBackup.sha256,
    });
    return {missingPhotoCount: archive.missingPhotoCount};
  });
}
