import {DELETION_TIMEOUT_MS, type Database} from './database';

/** Deletes expired codes, sessions, rate-limit windows, abandoned uploads and discarded archives. */
export async function deleteExpiredRows({runQuery}: Database): Promise<void> {
  await runQuery('DELETE FROM sign_in_codes WHERE expires_at <= now()');
  await runQuery('DELETE FROM sessions WHERE expires_at <= now()');
  await runQuery('DELETE FROM rate_limits WHERE expires_at <= now()');

  // One archive per statement bounds each transaction. SKIP LOCKED lets instances share the work.
  let deletedRows: object[];
  do {
    deletedRows = await runQuery(
      `DELETE FROM archives WHERE id = (
         SELECT id FROM archives WHERE expires_at <= now() LIMIT 1 FOR UPDATE SKIP LOCKED
       ) RETURNING id`,
      [],
      DELETION_TIMEOUT_MS,
    );
  } while (deletedRows.length > 0);
}
