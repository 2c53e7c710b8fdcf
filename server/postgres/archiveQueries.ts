import {
  DISCARDED_ARCHIVE_LIFETIME_SECONDS,
  UPLOAD_LIFETIME_SECONDS,
  type Archive,
  type ArchivePart,
  type ArchiveTransaction,
} from '../Store';
import type {RunQuery} from './database';

const ARCHIVE_COLUMNS = `
  id, sha256, byte_count AS "byteCount", snapshot_version AS "snapshotVersion",
  received_byte_count AS "receivedByteCount", hash_state AS "hashState", updated_at AS "updatedAt"`;

export async function findBackup(
  runQuery: RunQuery,
  userId: string,
): Promise<Archive | undefined> {
  const [backup] = await runQuery<Archive>(
    `SELECT ${ARCHIVE_COLUMNS} FROM archives WHERE user_id = $1 AND status = 'backup'`,
    [userId],
  );
  return backup;
}

export async function findPart(
  runQuery: RunQuery,
  archiveId: string,
  offset: number,
): Promise<ArchivePart | undefined> {
  const [part] = await runQuery<ArchivePart>(
    `SELECT start_offset AS "startOffset", bytes FROM archive_parts
     WHERE archive_id = $1 AND start_offset <= $2 AND start_offset + length(bytes) > $2
     ORDER BY start_offset DESC LIMIT 1`,
    [archiveId, offset],
  );
  return part;
}

export function createArchiveTransaction(
  runQuery: RunQuery,
  userId: string,
): ArchiveTransaction {
  return {
    findBackup: () => findBackup(runQuery, userId),

    // FOR UPDATE keeps cleanup from deleting an upload that expires during the transaction.
    listUploads: () =>
      runQuery<Archive>(
        `SELECT ${ARCHIVE_COLUMNS} FROM archives
         WHERE user_id = $1 AND status = 'upload' AND expires_at > now()
         ORDER BY updated_at DESC FOR UPDATE`,
        [userId],
      ),

    async createUpload({sha256, byteCount, snapshotVersion}) {
      const [upload] = await runQuery<Archive>(
        `INSERT INTO archives (user_id, status, sha256, byte_count, snapshot_version, expires_at)
         VALUES ($1, 'upload', $2, $3, $4, now() + make_interval(secs => $5))
         RETURNING ${ARCHIVE_COLUMNS}`,
        [userId, sha256, byteCount, snapshotVersion, UPLOAD_LIFETIME_SECONDS],
      );
      return upload;
    },

    async appendPart(uploadId, {startOffset, bytes}, hashState) {
      await runQuery(
        'INSERT INTO archive_parts (archive_id, start_offset, bytes) VALUES ($1, $2, $3)',
        [uploadId, startOffset, bytes],
      );
      await runQuery(
        `UPDATE archives
         SET received_byte_count = $2, hash_state = $3, updated_at = clock_timestamp(),
             expires_at = now() + make_interval(secs => $4)
         WHERE id = $1`,
        [
          uploadId,
          startOffset + bytes.length,
          hashState,
          UPLOAD_LIFETIME_SECONDS,
        ],
      );
    },

    async promoteUpload(uploadId) {
      const [backup] = await runQuery<Archive>(
        `UPDATE archives SET status = 'backup', expires_at = NULL
         WHERE id = $1 RETURNING ${ARCHIVE_COLUMNS}`,
        [uploadId],
      );
      return backup;
    },

    async discardArchive(archiveId) {
      await runQuery(
        `UPDATE archives SET status = 'discarded', expires_at = now() + make_interval(secs => $2)
         WHERE id = $1`,
        [archiveId, DISCARDED_ARCHIVE_LIFETIME_SECONDS],
      );
    },
  };
}
