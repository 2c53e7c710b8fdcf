import {once} from 'node:events';
import http from 'node:http';

import {startRealBackupServer} from '../dev/backupServer/startRealBackupServer';
import {startServerProcess} from '../dev/backupServer/startServerProcess';
import {startTcpProxy} from '../dev/backupServer/startTcpProxy';
import {
  createAuthorizedClient,
  createEmail,
  createTestClient,
  getSha256,
  signIn,
} from '../dev/backupServer/testClient';
import {createTestDatabase} from '../dev/backupServer/testDatabase';
import {waitUntil} from '../dev/backupServer/waitUntil';
import {addCleanupTask} from '../dev/testing/cleanupTasks';

const OLD_ARCHIVE = Buffer.from('old archive');
const ARCHIVE = Buffer.from('0123456789');

let server;

beforeAll(async () => {
  server = await startRealBackupServer();
});
beforeEach(() => server.advanceTime(3600));
afterAll(() => server?.stop());

async function startInstance(environment?) {
  const instance = await server.startInstance(environment);
  addCleanupTask(() => instance.stop('SIGKILL'));
  return instance;
}

/** Resolves once the server has the headers of an upload whose body is still to be written. */
async function openUploadRequest(url, token) {
  const request = http.request(`${url}/backup`, {
    method: 'PUT',
    headers: {
      authorization: `Bearer ${token}`,
      expect: '100-continue',
      'content-type': 'application/zip',
      'content-length': ARCHIVE.length,
      'x-snapshot-version': '1',
      'x-archive-sha256': getSha256(ARCHIVE),
    },
  });
  await once(request, 'continue');
  return request;
}

describe('start-up', () => {
  test('exits naming a missing variable', async () => {
    const start = startServerProcess({
      DATABASE_URL: server.database.url,
      SMTP_URL: undefined,
    });

    await expect(start).rejects.toThrow(/code 1: .*SMTP_URL is required/);
  });

  test('exits naming DATABASE_URL when PostgreSQL is unreachable', async () => {
    const proxy = await startTcpProxy(server.database.url, 5432);
    addCleanupTask(proxy.stop);
    proxy.setOutage(true);

    await expect(startInstance({DATABASE_URL: proxy.url})).rejects.toThrow(
      'Cannot connect to PostgreSQL at DATABASE_URL',
    );
  });

  test('instances that start together migrate an empty database once', async () => {
    const database = await createTestDatabase();
    addCleanupTask(database.drop);

    await Promise.all(
      [1, 2, 3].map(() => startInstance({DATABASE_URL: database.url})),
    );

    expect(await database.runQuery('SELECT id FROM migrations')).toEqual([
      {id: 1},
    ]);
  });

  test('runs cleanup', async () => {
    await createTestClient(server.url).requestCode(createEmail());
    await server.advanceTime(600);
    const listCodes = () =>
      server.database.runQuery('SELECT * FROM sign_in_codes');
    expect(await listCodes()).not.toEqual([]);

    await startInstance();

    await waitUntil(async () => (await listCodes()).length === 0);
  });
});

describe('settings', () => {
  test('MAX_ARCHIVE_BYTES limits the archive', async () => {
    const {url} = await startInstance({MAX_ARCHIVE_BYTES: '9'});
    const account = await signIn({...server, url});

    expect((await account.uploadWhole(ARCHIVE)).status).toBe(413);
  });

  test('TRUSTED_PROXIES identifies a client by the entry that the proxy appended', async () => {
    const {url} = await startInstance({TRUSTED_PROXIES: '127.0.0.1'});
    const requestCodeAs = forwardedFor =>
      createTestClient(url, {'x-forwarded-for': forwardedFor}).requestCode('');
    for (let index = 0; index < 60; index++) {
      await requestCodeAs(`198.51.100.${index}, 192.0.2.1`);
    }

    expect((await requestCodeAs('198.51.100.99, 192.0.2.1')).status).toBe(429);
    expect((await requestCodeAs('192.0.2.2')).status).toBe(400);
  });
});

describe('two instances', () => {
  let urls;

  beforeAll(async () => {
    urls = [server.url, (await server.startInstance()).url];
  });

  test('give one token for concurrent uses of a code', async () => {
    const email = createEmail();
    await createTestClient(urls[0]).requestCode(email);

    const responses = await Promise.all(
      urls.map(url =>
        createTestClient(url).verifyCode(email, server.getLatestCode(email)),
      ),
    );

    expect(responses.map(({status}) => status).sort()).toEqual([200, 401]);
  });

  test('share a rate limit', async () => {
    const email = createEmail();

    const responses = await Promise.all(
      [...urls, ...urls, ...urls].map(url =>
        createTestClient(url).requestCode(email),
      ),
    );

    expect(responses.map(({status}) => status).sort()).toEqual([
      204, 204, 204, 204, 204, 429,
    ]);
  });

  test('share the parts of an upload', async () => {
    const account = await signIn(server);

    await account.uploadPart(ARCHIVE, 0, 5);
    await createAuthorizedClient(urls[1], account.token).uploadPart(
      ARCHIVE,
      5,
      10,
    );

    expect((await account.downloadBackup()).bytes).toEqual(ARCHIVE);
  });
});

describe('an instance killed mid-upload', () => {
  let restartedClient;

  beforeEach(async () => {
    const instance = await startInstance();
    const account = await signIn({...server, url: instance.url});
    await account.uploadWhole(OLD_ARCHIVE);
    await account.uploadPart(ARCHIVE, 0, 5);
    const request = await openUploadRequest(instance.url, account.token);
    request.write(ARCHIVE.subarray(0, 8));
    await Promise.all([once(request, 'error'), instance.stop('SIGKILL')]);
    restartedClient = createAuthorizedClient(
      (await startInstance()).url,
      account.token,
    );
  });

  test('serves the previous backup after a restart', async () => {
    expect((await restartedClient.downloadBackup()).bytes).toEqual(OLD_ARCHIVE);
  });

  test('resumes the upload after a restart', async () => {
    await restartedClient.uploadPart(ARCHIVE, 5, 10);

    expect((await restartedClient.downloadBackup()).bytes).toEqual(ARCHIVE);
  });
});

test('SIGTERM lets a running request finish and exits with 0', async () => {
  const instance = await startInstance();
  const {token} = await signIn(server);
  const request = await openUploadRequest(instance.url, token);

  const exitCodePromise = instance.stop('SIGTERM');
  await waitUntil(() => instance.getOutput().includes('Shutting down'));
  const [response] = await once(request.end(ARCHIVE), 'response');

  expect(response.statusCode).toBe(200);
  expect(await exitCodePromise).toBe(0);
});

test('logs hold no code, token or address', async () => {
  const instance = await startInstance();
  const account = await signIn({...server, url: instance.url});
  const code = server.getLatestCode(account.email);
  await account.uploadWhole(ARCHIVE);
  await account.sendRequest('GET', `/${account.email}?token=${account.token}`);
  await account.sendRequest(
    'POST',
    '/auth/code',
    {'content-type': 'application/json'},
    account.email,
  );
  server.smtpSink.setRejecting(true);
  addCleanupTask(() => server.smtpSink.setRejecting(false));
  await account.requestCode(account.email);
  await instance.stop();

  const output = instance.getOutput();

  expect(output).toContain('SMTP delivery failed');
  expect(output).not.toContain(account.email.split('@')[0]);
  expect(output).not.toContain(account.token);
  expect(output).not.toMatch(new RegExp(`(?<![\\d.]|"pid":)${code}(?!\\d)`));
  expect(output).not.toContain('remoteAddress');
});
