import type {BackupServer} from './BackupServer';
import {startFakeBackupServer} from './startFakeBackupServer';
import {
  startFaultProxy,
  type FaultProxy,
  type ListenOptions,
} from './startFaultProxy';
import {startServerProcess} from './startServerProcess';
import {startSmtpSink} from './startSmtpSink';
import {addDefaultUser} from './testDatabase';

export interface DevelopmentBackupServerOptions extends ListenOptions {
  databaseUrl?: string;
}

export interface DevelopmentBackupServer extends FaultProxy {
  kind: 'real' | 'fake';
}

function printCode(email: string, code: string): void {
  console.log(`Sign-in code for ${email}: ${code}`);
}

async function startServerWithSmtpSink(
  databaseUrl: string,
): Promise<BackupServer> {
  const smtpSink = await startSmtpSink(printCode);
  const instance = await startServerProcess({
    DATABASE_URL: addDefaultUser(databaseUrl),
    SMTP_URL: smtpSink.url,
  }).catch(async error => {
    await smtpSink.stop();
    throw error;
  });
  return {
    url: instance.url,
    getLatestCode: smtpSink.getLatestCode,
    async stop() {
      await instance.stop();
      await smtpSink.stop();
    },
  };
}

/** Starts the real server if `databaseUrl` is set, otherwise the fake. Both print each mailed code. */
export async function startDevelopmentBackupServer({
  databaseUrl,
  ...listenOptions
}: DevelopmentBackupServerOptions = {}): Promise<DevelopmentBackupServer> {
  if (databaseUrl) {
    const server = await startServerWithSmtpSink(databaseUrl);
    return {...(await startFaultProxy(server, listenOptions)), kind: 'real'};
  }
  const fakeServer = await startFakeBackupServer({
    ...listenOptions,
    onCode: printCode,
  });
  return {...fakeServer, kind: 'fake'};
}
