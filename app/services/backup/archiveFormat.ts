import {BackupError} from './backupFailure';

export const SNAPSHOT_FILE_NAME = 'snapshot.json';

/** `snapshot.json` is parsed in memory. */
export const MAX_SNAPSHOT_BYTE_COUNT = 32_000_000;
export const MAX_EXTRACTED_BYTE_COUNT = 16_000_000_000;

/** Packing and extraction apply the same limits, so the app never writes an archive that it refuses to read. */
export function assertWithinLimit(
  byteCount: number,
  maxByteCount: number,
): void {
  if (byteCount > maxByteCount) {
    throw new BackupError({kind: 'archiveTooLarge', maxByteCount});
  }
}
