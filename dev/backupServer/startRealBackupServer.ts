import type {TestBackupServer} from './BackupServer';
import {startServerProcess, type ServerProcess} from './startServerProcess';
import {startSmtpSink, type SmtpSink} from './startSmtpSink';
import {createTestDatabase, type TestDatabase} from './testDatabase';

export interface RealBackupServer extends TestBackupServer {
  database: TestDatabase;
  smtpSink: SmtpSink;
  /** The instance that listens at `url`. */
  instance: ServerProcess;
  /** Starts another instance on the same database and SMTP sink. `stop` ends it too. */
  startInstance(environment?: Record<string, string>): Promise<ServerProcess>;
}

/** Starts the production server, with `environment` added, on a new database and an SMTP sink. */
export async function startRealBackupServer(
  environment: Record<string, string> = {},
): Promise<RealBackupServer> {
  const database = await createTestDatabase();
  const smtpSink = await startSmtpSink();
  const instances: ServerProcess[] = [];

  async function startInstance(
    instanceEnvironment: Record<string, string> = {},
  ): Promise<ServerProcess> {
    const newInstance = await startServerProcess({
      DATABASE_URL: database.url,
      SMTP_URL: smtpSink.url,
      ...environment,
      ...instanceEnvironment,
    });
    instances.push(newInstance);
    return newInstance;
  }

  async function stopAll(): Promise<void> {
    await Promise.all(instances.map(({stop}) => stop('SIGKILL')));
    await smtpSink.stop();
    await database.drop();
  }

  const instance = await startInstance().catch(async error => {
    await stopAll();
    throw error;
  });
  return {
    url: instance.url,
    database,
    smtpSink,
    instance,
    startInstance,
    getLatestCode: smtpSink.getLatestCode,
    advanceTime: database.advanceTime,
    stop: stopAll,
  };
}
