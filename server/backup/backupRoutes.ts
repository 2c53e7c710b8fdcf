import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';
import * as v from 'valibot';

import {
  ARCHIVE_CONTENT_TYPE,
  ARCHIVE_SHA256_HEADER,
  ARCHIVE_SIZE_HEADER,
  BACKUP_TIME_HEADER,
  MAX_PART_BYTE_COUNT,
  SNAPSHOT_VERSION_HEADER,
  formatEntityTag,
  sha256Schema,
  type BackupMetadata,
} from '../../contracts/backupApi';
import {ApiError, parseRequestInput} from '../ApiError';
import {authenticateRequest} from '../auth/authenticateRequest';
import type {Archive, ArchiveDescriptor, ArchivePart, Store} from '../Store';
import {parseContentRange, parseRange, type ByteRange} from './byteRanges';
import {assertIfMatch} from './preconditions';
import {receivePart} from './receivePart';
import {streamArchive} from './streamArchive';

export interface BackupOptions {
  store: Store;
  maxArchiveByteCount: number;
}

const uploadHeadersSchema = v.object({
  [ARCHIVE_SHA256_HEADER]: sha256Schema,
  [SNAPSHOT_VERSION_HEADER]: v.pipe(
    v.string(),
    v.regex(/^[1-9]\d{0,8}$/),
    v.transform(Number),
  ),
});

function parseUploadRequest(
  {headers, body}: FastifyRequest,
  maxArchiveByteCount: number,
): {descriptor: ArchiveDescriptor; part: ArchivePart} {
  const uploadHeaders = parseRequestInput(uploadHeadersSchema, headers);
  if (!Buffer.isBuffer(body) || body.length === 0) {
    throw new ApiError('invalid_request', 'body is empty');
  }
  const {startOffset, archiveByteCount} = parseContentRange(
    headers['content-range'],
    body.length,
  );
  if (archiveByteCount > maxArchiveByteCount) {
    throw new ApiError(
      'too_large',
      `The archive has ${archiveByteCount} bytes, the limit is ${maxArchiveByteCount}`,
    );
  }
  return {
    descriptor: {
      sha256: uploadHeaders[ARCHIVE_SHA256_HEADER],
      snapshotVersion: uploadHeaders[SNAPSHOT_VERSION_HEADER],
      byteCount: archiveByteCount,
    },
    part: {startOffset, bytes: body},
  };
}

function getMetadata(backup: Archive): BackupMetadata {
  return {
    sha256: backup.sha256,
    byteCount: backup.byteCount,
    snapshotVersion: backup.snapshotVersion,
    storedAt: backup.updatedAt.toISOString(),
  };
}

function getMetadataHeaders(backup: Archive): Record<string, string | number> {
  return {
    etag: formatEntityTag(backup.sha256),
    'last-modified': backup.updatedAt.toUTCString(),
    'accept-ranges': 'bytes',
    [ARCHIVE_SHA256_HEADER]: backup.sha256,
    [ARCHIVE_SIZE_HEADER]: backup.byteCount,
    [SNAPSHOT_VERSION_HEADER]: backup.snapshotVersion,
    [BACKUP_TIME_HEADER]: backup.updatedAt.toISOString(),
  };
}

/** Returns the bytes to send. For a partial response, also sets the status and `Content-Range`. */
function negotiateRange(
  {headers}: FastifyRequest,
  reply: FastifyReply,
  {sha256, byteCount}: Archive,
): ByteRange {
  const isRangeCurrent =
    headers['if-range'] === undefined ||
    headers['if-range'] === formatEntityTag(sha256);
  const range = isRangeCurrent && parseRange(headers.range, byteCount);
  if (!range) {
    return {firstOffset: 0, lastOffset: byteCount - 1};
  }
  if (range === 'unsatisfiable') {
    reply.header('content-range', `bytes */${byteCount}`);
    throw new ApiError(
      'range_not_satisfiable',
      `Range selects none of the archive's ${byteCount} bytes`,
    );
  }
  const contentRange = `bytes ${range.firstOffset}-${range.lastOffset}/${byteCount}`;
  reply.code(206).header('content-range', contentRange);
  return range;
}

export function registerBackupRoutes(
  server: FastifyInstance,
  {store, maxArchiveByteCount}: BackupOptions,
): void {
  // onRequest runs before the body is read, so an anonymous client gets nothing buffered.
  server.addHook('onRequest', request => authenticateRequest(store, request));
  server.removeAllContentTypeParsers();
  server.addContentTypeParser(
    ARCHIVE_CONTENT_TYPE,
    {parseAs: 'buffer', bodyLimit: MAX_PART_BYTE_COUNT},
    (_request, body, done) => done(null, body),
  );

  server.put('/backup', async (request, reply) => {
    const {descriptor, part} = parseUploadRequest(request, maxArchiveByteCount);
    const result = await store.runArchiveTransaction(
      request.session.userId,
      transaction =>
        receivePart(transaction, descriptor, part, request.headers),
    );
    switch (result.status) {
      case 'incomplete':
        return reply
          .code(202)
          .send({receivedByteCount: result.receivedByteCount});
      case 'stored':
        return reply
          .headers(getMetadataHeaders(result.backup))
          .send(getMetadata(result.backup));
      case 'checksumMismatch':
        throw new ApiError(
          'checksum_mismatch',
          `The archive's SHA-256 is ${result.actualSha256}, expected ${descriptor.sha256}`,
        );
    }
  });

  server.route({
    method: ['GET', 'HEAD'],
    url: '/backup',
    async handler(request, reply) {
      const backup = await store.findBackup(request.session.userId);
      if (!backup) {
        throw new ApiError('not_found', 'The account has no backup');
      }
      assertIfMatch(request.headers, backup);
      const range = negotiateRange(request, reply, backup);
      reply
        .type(ARCHIVE_CONTENT_TYPE)
        .headers(getMetadataHeaders(backup))
        .header('content-length', range.lastOffset - range.firstOffset + 1);
      return request.method === 'HEAD'
        ? reply.send()
        : reply.send(streamArchive(store, backup.id, range));
    },
  });
}
