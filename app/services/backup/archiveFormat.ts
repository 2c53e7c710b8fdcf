import {BackupError} from './backupFailure';

export const SNAPSHOT_FILE_NAME = 'snapshot.json';

/** `snapshot.json` is parsed in memory. */
export const MAX_SNAPSHOT_BYTE_COUNT = 32 * 1024 ** 2;
export const MAX_EXTRACTED_BYTE_COUNT = 16 * 1024 ** 3;

/** Packing and extraction apply the same limits, so the app never writes an archive that it refuses to read. */
export function assertWithinLimit(
  byteCount: number,
  maxByteCount: number,
): void {
  if (byteCount > maxByteCount) {
    throw new BackupError({kind: 'archiveTooLarge'});
  }
}
