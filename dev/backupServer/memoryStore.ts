import type {Store} from '../../server/Store';
import {
  createMemoryArchiveTransaction,
  type MemoryArchive,
} from './memoryArchives';

/** A `Store` whose user id is the email address. Expired entries are ignored, never freed. */
export function createMemoryStore(getTime: () => number): Store {
  type ExpiringMap<Value> = Map<string, Value & {expiresAt: number}>;
  const windowsByKey: ExpiringMap<{requestCount: number}> = new Map();
  const codesByEmail: ExpiringMap<{codeHash: string; attemptCount: number}> =
    new Map();
  const sessionsByTokenHash: ExpiringMap<{userId: string}> = new Map();
  const archivesById = new Map<string, MemoryArchive>();
  let lastTransaction: Promise<unknown> = Promise.resolve();

  function getExpiry(lifetimeSeconds: number): number {
    return getTime() + lifetimeSeconds * 1000;
  }

  function findUnexpired<Entry extends {expiresAt: number}>(
    entries: Map<string, Entry>,
    key: string,
  ): Entry | undefined {
    const entry = entries.get(key);
    return entry && entry.expiresAt > getTime() ? entry : undefined;
  }

  return {
    async checkConnection() {},

    async incrementRateLimit(key, windowSeconds) {
      const rateLimitWindow = findUnexpired(windowsByKey, key) ?? {
        requestCount: 0,
        expiresAt: getExpiry(windowSeconds),
      };
      rateLimitWindow.requestCount += 1;
      windowsByKey.set(key, rateLimitWindow);
      return {
        requestCount: rateLimitWindow.requestCount,
        remainingSeconds: Math.ceil(
          (rateLimitWindow.expiresAt - getTime()) / 1000,
        ),
      };
    },

    async decrementRateLimit(key) {
      const rateLimitWindow = windowsByKey.get(key);
      if (rateLimitWindow) {
        rateLimitWindow.requestCount -= 1;
      }
    },

    async saveCode(email, codeHash, lifetimeSeconds) {
      const expiresAt = getExpiry(lifetimeSeconds);
      codesByEmail.set(email, {codeHash, attemptCount: 0, expiresAt});
    },

    async attemptCode(email, codeHash, maxAttemptCount) {
      const code = findUnexpired(codesByEmail, email);
      if (!code || code.attemptCount >= maxAttemptCount) {
        return 'expired';
      }
      if (code.codeHash !== codeHash) {
        code.attemptCount += 1;
        return 'incorrect';
      }
      codesByEmail.delete(email);
      return 'accepted';
    },

    async createSession(email, tokenHash, lifetimeSeconds) {
      const expiresAt = getExpiry(lifetimeSeconds);
      sessionsByTokenHash.set(tokenHash, {userId: email, expiresAt});
    },

    findUserId: async tokenHash =>
      findUnexpired(sessionsByTokenHash, tokenHash)?.userId,

    async deleteSession(tokenHash) {
      sessionsByTokenHash.delete(tokenHash);
    },

    async deleteUser(userId) {
      codesByEmail.delete(userId);
      for (const entries of [sessionsByTokenHash, archivesById]) {
        for (const [key, entry] of entries) {
          if (entry.userId === userId) {
            entries.delete(key);
          }
        }
      }
    },

    findBackup: userId =>
      createMemoryArchiveTransaction(
        archivesById,
        userId,
        getTime,
      ).findBackup(),

    findPart: async (archiveId, offset) =>
      archivesById
        .get(archiveId)
        ?.parts.find(part => offset < part.startOffset + part.bytes.length),

    runArchiveTransaction(userId, operation) {
      const result = lastTransaction.then(() =>
        operation(
          createMemoryArchiveTransaction(archivesById, userId, getTime),
        ),
      );
      lastTransaction = Promise.allSettled([result]);
      return result;
    },
  };
}
