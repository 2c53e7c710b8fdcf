import type {AxiosInstance} from 'axios';

import {
  ARCHIVE_CONTENT_TYPE,
  ARCHIVE_SHA256_HEADER,
  ARCHIVE_SIZE_HEADER,
  BACKUP_TIME_HEADER,
  backupMetadataSchema,
  formatEntityTag,
  SNAPSHOT_VERSION_HEADER,
  type BackupMetadata,
} from '../../../contracts/backupApi';
import {ApiError} from './ApiError';
import {parseResponse} from './parseResponse';

export interface ArchivePart {
  archive: Omit<BackupMetadata, 'storedAt'>;
  offset: number;
  bytes: Uint8Array;
  /** The checksum of the backup that may be replaced, or null if there must be none. */
  replacedSha256: string | null;
}

export interface ArchiveRange {
  sha256: string;
  offset: number;
  byteCount: number;
}

/** Returns null if the account has no backup. */
export async function fetchBackupMetadata(
  httpClient: AxiosInstance,
  signal?: AbortSignal,
): Promise<BackupMetadata | null> {
  const {status, headers} = await httpClient.head('/backup', {
    signal,
    validateStatus: responseStatus => [200, 404].includes(responseStatus),
  });
  if (status === 404) {
    return null;
  }
  return parseResponse(backupMetadataSchema, {
    sha256: headers[ARCHIVE_SHA256_HEADER],
    byteCount: Number(headers[ARCHIVE_SIZE_HEADER]),
    snapshotVersion: Number(headers[SNAPSHOT_VERSION_HEADER]),
    storedAt: headers[BACKUP_TIME_HEADER],
  });
}

/** Returns the stored backup if the archive is complete, and null if the server expects another part. */
export async function sendArchivePart(
  httpClient: AxiosInstance,
  {archive, offset, bytes, replacedSha256}: ArchivePart,
  signal: AbortSignal,
): Promise<BackupMetadata | null> {
  const precondition =
    replacedSha256 === null
      ? {'If-None-Match': '*'}
      : {'If-Match': formatEntityTag(replacedSha256)};
  // axios sends the whole buffer behind a view, so the view's bytes are copied first.
  const body = new Uint8Array(bytes).buffer;
  const {status, data} = await httpClient.put('/backup', body, {
    signal,
    headers: {
      'Content-Type': ARCHIVE_CONTENT_TYPE,
      'Content-Range': `bytes ${offset}-${offset + bytes.length - 1}/${archive.byteCount}`,
      [ARCHIVE_SHA256_HEADER]: archive.sha256,
      [SNAPSHOT_VERSION_HEADER]: archive.snapshotVersion,
      ...precondition,
    },
  });
  return status === 202 ? null : parseResponse(backupMetadataSchema, data);
}

export async function fetchArchiveRange(
  httpClient: AxiosInstance,
  {sha256, offset, byteCount}: ArchiveRange,
  signal: AbortSignal,
): Promise<Uint8Array> {
  const {data} = await httpClient.get<ArrayBuffer>('/backup', {
    signal,
    responseType: 'arraybuffer',
    headers: {
      Range: `bytes=${offset}-${offset + byteCount - 1}`,
      'If-Match': formatEntityTag(sha256),
    },
  });
  if (data.byteLength !== byteCount) {
    throw new ApiError({kind: 'serverError'});
  }
  return new Uint8Array(data);
}
