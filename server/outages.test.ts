import {Client} from 'pg';

import {startRealBackupServer} from '../dev/backupServer/startRealBackupServer';
import {startTcpProxy} from '../dev/backupServer/startTcpProxy';
import {createEmail, signIn} from '../dev/backupServer/testClient';
import {waitUntil} from '../dev/backupServer/waitUntil';
import {addCleanupTask} from '../dev/testing/cleanupTasks';

const OLD_ARCHIVE = Buffer.from('old archive');
const ARCHIVE = Buffer.from('0123456789');
const UNAVAILABLE_RESPONSE = {status: 503, body: {error: 'unavailable'}};

let server;
let databaseProxy;
let smtpProxy;
let url;
let account;

beforeAll(async () => {
  server = await startRealBackupServer();
  databaseProxy = await startTcpProxy(server.database.url, 5432);
  smtpProxy = await startTcpProxy(server.smtpSink.url);
  ({url} = await server.startInstance({
    DATABASE_URL: databaseProxy.url,
    SMTP_URL: smtpProxy.url,
  }));
});

beforeEach(async () => {
  databaseProxy.setOutage(false);
  smtpProxy.setOutage(false);
  account = await signIn({...server, url});
  await account.uploadWhole(OLD_ARCHIVE);
});

afterAll(async () => {
  databaseProxy?.stop();
  smtpProxy?.stop();
  await server?.stop();
});

/** Blocks every statement on `tableName` until the returned function is called. */
async function lockTable(tableName) {
  const client = new Client({connectionString: server.database.url});
  await client.connect();
  addCleanupTask(() => client.end());
  await client.query(`BEGIN; LOCK TABLE ${tableName}`);
  return () => client.query('ROLLBACK');
}

async function hasBlockedQuery() {
  const blockedQueries = await server.database.runQuery(
    "SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );
  return blockedQueries.length > 0;
}

/** Drops the database connections while `sendRequest` waits to access `archive_parts`. */
async function interruptRequest(sendRequest) {
  const unlockTable = await lockTable('archive_parts');
  const responsePromise = sendRequest();
  await waitUntil(hasBlockedQuery);
  databaseProxy.setOutage(true);
  const response = await responsePromise;
  await unlockTable();
  databaseProxy.setOutage(false);
  return response;
}

describe('database outage', () => {
  test('every route answers 503', async () => {
    databaseProxy.setOutage(true);

    const responses = await Promise.all([
      account.sendRequest('GET', '/health'),
      account.requestCode(account.email),
      account.verifyCode(account.email, '123456'),
      account.uploadWhole(ARCHIVE),
      account.downloadBackup(),
      account.sendRequest('DELETE', '/auth/session'),
      account.sendRequest('DELETE', '/account'),
    ]);

    expect(responses).toMatchObject(Array(7).fill(UNAVAILABLE_RESPONSE));
  });

  test('the server recovers without a restart', async () => {
    databaseProxy.setOutage(true);
    await account.sendRequest('GET', '/health');

    databaseProxy.setOutage(false);

    expect((await account.sendRequest('GET', '/health')).status).toBe(200);
    expect((await account.uploadWhole(ARCHIVE)).status).toBe(200);
  });

  test('an interrupted upload transaction keeps the previous backup', async () => {
    const response = await interruptRequest(() => account.uploadWhole(ARCHIVE));

    expect(response).toMatchObject(UNAVAILABLE_RESPONSE);
    expect((await account.downloadBackup()).bytes).toEqual(OLD_ARCHIVE);
  });

  test("an unresponsive database gives 503 before the app's 15 s timeout", async () => {
    await lockTable('archive_parts');

    expect(await account.uploadWhole(ARCHIVE)).toMatchObject(
      UNAVAILABLE_RESPONSE,
    );
  }, 15_000);

  test('a download interrupted before its first byte answers 503', async () => {
    const response = await interruptRequest(() =>
      account.downloadBackup({range: 'bytes=0-4'}),
    );

    expect(response).toMatchObject(UNAVAILABLE_RESPONSE);
  });
});

describe('SMTP outage', () => {
  beforeEach(() => smtpProxy.setOutage(true));

  test('POST /auth/code answers 503', async () => {
    expect(await account.requestCode(createEmail())).toMatchObject(
      UNAVAILABLE_RESPONSE,
    );
  });

  test('backups keep working', async () => {
    expect((await account.uploadWhole(ARCHIVE)).status).toBe(200);
  });

  test("failed requests do not consume the address's rate limit", async () => {
    const email = createEmail();
    for (let index = 0; index < 5; index++) {
      await account.requestCode(email);
    }

    smtpProxy.setOutage(false);

    expect((await account.requestCode(email)).status).toBe(204);
  });
});
