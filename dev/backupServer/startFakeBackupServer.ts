import {DEFAULT_MAX_ARCHIVE_BYTE_COUNT} from '../../contracts/backupApi';
import {
  DEFAULT_RATE_LIMITS,
  type RateLimits,
} from '../../server/auth/rateLimits';
import {buildServer} from '../../server/buildServer';
import type {TestBackupServer} from './BackupServer';
import {LOOPBACK_HOST} from './listenOnPort';
import {createMailbox, type CodeListener} from './mailbox';
import {createMemoryStore} from './memoryStore';
import {
  startFaultProxy,
  type FaultProxy,
  type ListenOptions,
} from './startFaultProxy';

export interface FakeBackupServerOptions extends ListenOptions {
  maxArchiveByteCount?: number;
  rateLimits?: Partial<RateLimits>;
  onCode?: CodeListener;
}

export type FakeBackupServer = FaultProxy & TestBackupServer;

/** Starts the production routes over an in-memory store and mailbox, behind the fault switches. */
export async function startFakeBackupServer({
  maxArchiveByteCount = DEFAULT_MAX_ARCHIVE_BYTE_COUNT,
  rateLimits,
  onCode,
  ...listenOptions
}: FakeBackupServerOptions = {}): Promise<FakeBackupServer> {
  let clockOffsetMs = 0;
  const mailbox = createMailbox(onCode);
  const server = buildServer({
    store: createMemoryStore(() => Date.now() + clockOffsetMs),
    sendCode: async (email, code) => mailbox.receiveCode(email, code),
    rateLimits: {...DEFAULT_RATE_LIMITS, ...rateLimits},
    maxArchiveByteCount,
    trustedProxies: [],
    isLoggingEnabled: false,
  });
  const proxy = await startFaultProxy(
    {
      url: await server.listen({host: LOOPBACK_HOST, port: 0}),
      getLatestCode: mailbox.getLatestCode,
      async stop() {
        server.server.closeAllConnections();
        await server.close();
      },
    },
    listenOptions,
  );

  return {
    ...proxy,
    async advanceTime(seconds) {
      clockOffsetMs += seconds * 1000;
    },
  };
}
