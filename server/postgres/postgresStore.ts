import {ApiError} from '../ApiError';
import type {RateLimitWindow, Store} from '../Store';
import {createArchiveTransaction, findBackup, findPart} from './archiveQueries';
import type {Database} from './database';

export function createPostgresStore({
  runQuery,
  runTransaction,
}: Database): Store {
  return {
    async checkConnection() {
      await runQuery('SELECT 1');
    },

    async incrementRateLimit(key, windowSeconds) {
      const [rateLimitWindow] = await runQuery<RateLimitWindow>(
        `INSERT INTO rate_limits AS stored (key, request_count, expires_at)
         VALUES ($1, 1, now() + make_interval(secs => $2))
         ON CONFLICT (key) DO UPDATE SET
           request_count = CASE WHEN stored.expires_at > now() THEN stored.request_count + 1 ELSE 1 END,
           expires_at = CASE WHEN stored.expires_at > now() THEN stored.expires_at ELSE excluded.expires_at END
         RETURNING request_count AS "requestCount",
           ceil(extract(epoch FROM expires_at - now()))::integer AS "remainingSeconds"`,
        [key, windowSeconds],
      );
      return rateLimitWindow;
    },

    async decrementRateLimit(key) {
      await runQuery(
        'UPDATE rate_limits SET request_count = request_count - 1 WHERE key = $1',
        [key],
      );
    },

    async saveCode(email, codeHash, lifetimeSeconds) {
      await runQuery(
        `INSERT INTO sign_in_codes (email, code_hash, expires_at)
         VALUES ($1, $2, now() + make_interval(secs => $3))
         ON CONFLICT (email) DO UPDATE SET
           code_hash = excluded.code_hash, expires_at = excluded.expires_at,
           attempt_count = 0, is_used = false`,
        [email, codeHash, lifetimeSeconds],
      );
    },

    async attemptCode(email, codeHash, maxAttemptCount) {
      // A concurrent attempt waits for the row lock and then re-evaluates the WHERE clause.
      const [attempt] = await runQuery<{isAccepted: boolean}>(
        `UPDATE sign_in_codes SET attempt_count = attempt_count + 1, is_used = (code_hash = $2)
         WHERE email = $1 AND NOT is_used AND attempt_count < $3 AND expires_at > now()
         RETURNING is_used AS "isAccepted"`,
        [email, codeHash, maxAttemptCount],
      );
      if (!attempt) {
        return 'expired';
      }
      return attempt.isAccepted ? 'accepted' : 'incorrect';
    },

    async createSession(email, tokenHash, lifetimeSeconds) {
      // DO NOTHING would return no row for an existing user.
      await runQuery(
        `WITH account AS (
           INSERT INTO users (email) VALUES ($1)
           ON CONFLICT (email) DO UPDATE SET email = excluded.email RETURNING id
         )
         INSERT INTO sessions (token_hash, user_id, expires_at)
         SELECT $2, id, now() + make_interval(secs => $3) FROM account`,
        [email, tokenHash, lifetimeSeconds],
      );
    },

    async findUserId(tokenHash) {
      const [session] = await runQuery<{userId: string}>(
        'SELECT user_id AS "userId" FROM sessions WHERE token_hash = $1 AND expires_at > now()',
        [tokenHash],
      );
      return session?.userId;
    },

    async deleteSession(tokenHash) {
      await runQuery('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);
    },

    async deleteUser(userId) {
      await runQuery(
        `WITH account AS (DELETE FROM users WHERE id = $1 RETURNING email)
         DELETE FROM sign_in_codes WHERE email IN (SELECT email FROM account)`,
        [userId],
      );
    },

    findBackup: userId => findBackup(runQuery, userId),

    findPart: (archiveId, offset) => findPart(runQuery, archiveId, offset),

    runArchiveTransaction: (userId, operation) =>
      runTransaction(async runTransactionQuery => {
        const users = await runTransactionQuery(
          'SELECT id FROM users WHERE id = $1 FOR UPDATE',
          [userId],
        );
        if (users.length === 0) {
          throw new ApiError('unauthorized', 'The account was deleted');
        }
        return operation(createArchiveTransaction(runTransactionQuery, userId));
      }),
  };
}
