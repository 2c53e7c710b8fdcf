import {ApiError, type ApiFailure} from '../api/ApiError';
import {DiskFullError} from '../platform/FileSystem';

type ArchiveFailure =
  | {kind: 'cancelled'}
  | {kind: 'noBackup'}
  | {kind: 'corruptArchive'}
  | {kind: 'archiveTooLarge'; maxByteCount: number}
  | {kind: 'newerVersion'};

export type BackupFailure =
  ApiFailure | ArchiveFailure | {kind: 'diskFull'} | {kind: 'unexpected'};

/** The text of SQLITE_FULL. The database adapters report no error code. */
const SQLITE_FULL_MESSAGE = 'database or disk is full';

export class BackupError extends Error {
  override name = 'BackupError';

  constructor(
    readonly failure: ArchiveFailure,
    options?: ErrorOptions,
  ) {
    super(`Backup operation failed: ${failure.kind}`, options);
  }
}

/** Classifies any `error` that a backup, restore or account operation rejects with. */
export function getBackupFailure(error: unknown): BackupFailure {
  if (error instanceof ApiError || error instanceof BackupError) {
    return error.failure;
  }
  if (
    error instanceof DiskFullError ||
    String(error).includes(SQLITE_FULL_MESSAGE)
  ) {
    return {kind: 'diskFull'};
  }
  return {kind: 'unexpected'};
}
