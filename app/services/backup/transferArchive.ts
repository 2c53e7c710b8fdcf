import type {BackupMetadata} from '../../../contracts/backupApi';
import {SNAPSHOT_VERSION} from '../../../contracts/snapshot';
import {ApiError, isApiFailure} from '../api/ApiError';
import {
  fetchArchiveRange,
  fetchBackupMetadata,
  sendArchivePart,
} from '../api/backupRequests';
import type {BackupContext} from './BackupContext';
import type {OperationControl} from './operationControl';

/** Half of the server's maximum, so a request meets the timeout on a link of about 300 kbit/s. */
const PART_BYTE_COUNT = 512 * 1024;

/** Repeats `sendRequest` once after a dropped connection, such as a switch from Wi-Fi to mobile data. */
async function retryIfUnreachable<Result>(
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  try {
    return await sendRequest();
  } catch (error) {
    if (!isApiFailure(error, 'unreachable')) {
      throw error;
    }
    return sendRequest();
  }
}

/** Returns the stored backup if its checksum is `sha256`, and null if it differs or cannot be fetched. */
async function findStoredArchive(
  {httpClient}: BackupContext,
  sha256: string,
): Promise<BackupMetadata | null> {
  const storedBackup = await fetchBackupMetadata(httpClient).catch(() => null);
  return storedBackup?.sha256 === sha256 ? storedBackup : null;
}

/** Uploads `archivePath` in parts. The server refuses it unless the current backup's checksum is `replacedSha256`. */
export async function uploadArchive(
  context: BackupContext,
  archivePath: string,
  replacedSha256: string | null,
  {signal, onProgress}: OperationControl,
): Promise<BackupMetadata> {
  const {fileSystem, httpClient} = context;
  const byteCount = await fileSystem.getFileSize(archivePath);
  const sha256 = await fileSystem.computeSha256(archivePath);
  const archive = {sha256, byteCount, snapshotVersion: SNAPSHOT_VERSION};

  async function uploadPart(offset: number): Promise<BackupMetadata | null> {
    const length = Math.min(PART_BYTE_COUNT, byteCount - offset);
    const bytes = await fileSystem.readBytes(archivePath, offset, length);
    const part = {archive, offset, bytes, replacedSha256};
    try {
      return await retryIfUnreachable(() =>
        sendArchivePart(httpClient, part, signal),
      );
    } catch (error) {
      // The server may have stored the archive although its response to the last part never arrived.
      const isLastPart = offset + length === byteCount;
      const storedBackup = isLastPart
        ? await findStoredArchive(context, sha256)
        : null;
      if (storedBackup === null) {
        throw error;
      }
      return storedBackup;
    }
  }

  for (let offset = 0; offset < byteCount; offset += PART_BYTE_COUNT) {
    onProgress({phase: 'uploading', transferredByteCount: offset, byteCount});
    const storedBackup = await uploadPart(offset);
    if (storedBackup) {
      return storedBackup;
    }
  }
  throw new ApiError({kind: 'serverError'});
}

/** Downloads `backup` to `archivePath` in ranges. The caller verifies the checksum. */
export async function downloadArchive(
  {fileSystem, httpClient}: BackupContext,
  {sha256, byteCount}: BackupMetadata,
  archivePath: string,
  {signal, onProgress}: OperationControl,
): Promise<void> {
  for (let offset = 0; offset < byteCount; offset += PART_BYTE_COUNT) {
    onProgress({phase: 'downloading', transferredByteCount: offset, byteCount});
    const range = {
      sha256,
      offset,
      byteCount: Math.min(PART_BYTE_COUNT, byteCount - offset),
    };
    const bytes = await retryIfUnreachable(() =>
      fetchArchiveRange(httpClient, range, signal),
    );
    await fileSystem.appendBytes(archivePath, bytes);
  }
}
