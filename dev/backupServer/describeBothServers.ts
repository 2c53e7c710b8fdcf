import type {TestBackupServer} from './BackupServer';
import {startFakeBackupServer} from './startFakeBackupServer';
import {startRealBackupServer} from './startRealBackupServer';

const RATE_LIMIT_WINDOW_SECONDS = 60 * 60;

/** Runs `defineTests` against the real and the fake server. Each test starts with unused rate limits. */
export function describeBothServers(
  defineTests: (getServer: () => TestBackupServer) => void,
): void {
  describe.each([
    ['real server', startRealBackupServer],
    ['fake server', startFakeBackupServer],
  ])('%s', (_name, startServer) => {
    let server: TestBackupServer;

    beforeAll(async () => {
      server = await startServer();
    });
    beforeEach(() => server.advanceTime(RATE_LIMIT_WINDOW_SECONDS));
    afterAll(() => server?.stop());

    defineTests(() => server);
  });
}
