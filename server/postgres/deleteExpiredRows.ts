import type {Database} from './database';

/** Deleting an archive takes seconds per GiB. */
const DELETION_TIMEOUT_MS = 100_000;

/** Deletes expired codes, sessions, rate-limit windows and archives, and the archives of deleted users. */
export async function deleteExpiredRows({runQuery}: Database): Promise<void> {
  await runQuery('DELETE FROM sign_in_codes WHERE expires_at <= now()');
  await runQuery('DELETE FROM sessions WHERE expires_at <= now()');
  await runQuery('DELETE FROM rate_limits WHERE expires_at <= now()');

  // Detaching first means that a slow deletion locks no row that a user's request needs.
  await runQuery(
    `UPDATE archives SET user_id = NULL WHERE id IN (
       SELECT id FROM archives WHERE expires_at <= now() FOR UPDATE SKIP LOCKED
     )`,
  );

  // One archive per statement bounds each transaction. SKIP LOCKED lets instances share the work.
  let deletedRows: object[];
  do {
    deletedRows = await runQuery(
      `DELETE FROM archives WHERE id = (
         SELECT id FROM archives WHERE user_id IS NULL LIMIT 1 FOR UPDATE SKIP LOCKED
       ) RETURNING id`,
      [],
      DELETION_TIMEOUT_MS,
    );
  } while (deletedRows.length > 0);
}
