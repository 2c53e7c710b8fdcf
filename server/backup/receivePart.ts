import {ApiError} from '../ApiError';
import type {
  Archive,
  ArchiveDescriptor,
  ArchivePart,
  ArchiveTransaction,
} from '../Store';
import {
  assertIfMatch,
  assertIfNoneMatch,
  type Preconditions,
} from './preconditions';
import {updateHash} from './resumableHash';

const MAX_UPLOAD_COUNT_PER_USER = 2;

/** A mismatch is a result, not an exception, so that discarding the upload is committed. */
export type PartResult =
  | {status: 'incomplete'; receivedByteCount: number}
  | {status: 'stored'; backup: Archive}
  | {status: 'checksumMismatch'; actualSha256: string};

function assertNoGap(part: ArchivePart, receivedByteCount: number): void {
  if (part.startOffset > receivedByteCount) {
    throw new ApiError(
      'part_out_of_order',
      `The part starts at offset ${part.startOffset}, expected ${receivedByteCount}`,
    );
  }
}

/** Returns the upload that `part` continues, or starts one and discards the least recent. */
async function findOrCreateUpload(
  transaction: ArchiveTransaction,
  descriptor: ArchiveDescriptor,
  part: ArchivePart,
): Promise<Archive> {
  const uploads = await transaction.listUploads();
  const matchingUpload = uploads.find(
    upload =>
      upload.sha256 === descriptor.sha256 &&
      upload.byteCount === descriptor.byteCount &&
      upload.snapshotVersion === descriptor.snapshotVersion,
  );
  assertNoGap(part, matchingUpload?.receivedByteCount ?? 0);
  if (matchingUpload) {
    return matchingUpload;
  }
  for (const upload of uploads.slice(MAX_UPLOAD_COUNT_PER_USER - 1)) {
    await transaction.discardArchive(upload.id);
  }
  return transaction.createUpload(descriptor);
}

/**
 * Appends `part` to its upload, and replaces the backup once the upload is complete and its
 * checksum matches. The checksum advances with each part, so the last costs no more than the first.
 */
export async function receivePart(
  transaction: ArchiveTransaction,
  descriptor: ArchiveDescriptor,
  part: ArchivePart,
  preconditions: Preconditions,
): Promise<PartResult> {
  const backup = await transaction.findBackup();
  // Precedes the preconditions: a retry after a lost response still carries the old ones.
  if (
    backup?.sha256 === descriptor.sha256 &&
    backup.byteCount === descriptor.byteCount
  ) {
    return {status: 'stored', backup};
  }
  assertIfMatch(preconditions, backup);
  assertIfNoneMatch(preconditions, backup);

  const upload = await findOrCreateUpload(transaction, descriptor, part);
  const newBytes = part.bytes.subarray(
    upload.receivedByteCount - part.startOffset,
  );
  if (newBytes.length === 0) {
    return {status: 'incomplete', receivedByteCount: upload.receivedByteCount};
  }

  const {hashState, sha256} = await updateHash(upload.hashState, newBytes);
  await transaction.appendPart(
    upload.id,
    {startOffset: upload.receivedByteCount, bytes: newBytes},
    hashState,
  );
  const receivedByteCount = upload.receivedByteCount + newBytes.length;
  if (receivedByteCount < upload.byteCount) {
    return {status: 'incomplete', receivedByteCount};
  }

  if (sha256 !== upload.sha256) {
    await transaction.discardArchive(upload.id);
    return {status: 'checksumMismatch', actualSha256: sha256};
  }
  if (backup) {
    await transaction.discardArchive(backup.id);
  }
  return {status: 'stored', backup: await transaction.promoteUpload(upload.id)};
}
