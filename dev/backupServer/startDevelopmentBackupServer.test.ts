import {startDevelopmentBackupServer} from './startDevelopmentBackupServer';
import {createEmail, createTestClient, signIn} from './testClient';
import {createTestDatabase} from './testDatabase';

const ARCHIVE = Buffer.from('archive');

describe.each(['fake', 'real'])('%s development server', kind => {
  let database;
  let server;
  let client;
  let logSpy;

  beforeAll(async () => {
    logSpy = jest.spyOn(console, 'log').mockImplementation();
    database = kind === 'real' ? await createTestDatabase() : undefined;
    server = await startDevelopmentBackupServer({databaseUrl: database?.url});
    client = createTestClient(server.url);
  });

  afterEach(() => server.setFault('none'));

  afterAll(async () => {
    logSpy.mockRestore();
    await server?.stop();
    await database?.drop();
  });

  test('is selected by databaseUrl', () => {
    expect(server.kind).toBe(kind);
  });

  test('prints the code that GET /dev/code returns', async () => {
    const email = createEmail();
    await client.requestCode(email);

    const {body} = await client.sendRequest('GET', `/dev/code?email=${email}`);

    expect(logSpy).toHaveBeenLastCalledWith(
      `Sign-in code for ${email}: ${body.code}`,
    );
  });

  test('exposes its response headers to any origin', async () => {
    const {headers} = await client.sendRequest('GET', '/health');

    expect(headers).toMatchObject({
      'access-control-allow-origin': '*',
      'access-control-expose-headers': '*',
    });
  });

  test.each([401, 500])(
    'fault %i refuses an upload and stores nothing',
    async status => {
      const account = await signIn(server);
      await client.sendRequest(
        'PUT',
        '/dev/fault',
        {},
        `{"fault": "${status}"}`,
      );

      const response = await account.uploadWhole(ARCHIVE);

      server.setFault('none');
      expect(response.status).toBe(status);
      expect((await account.downloadBackup()).status).toBe(404);
    },
  );

  test('fault timeout sends no response', async () => {
    server.setFault('timeout');

    const request = fetch(`${server.url}/health`, {
      signal: AbortSignal.timeout(200),
    });

    await expect(request).rejects.toMatchObject({name: 'TimeoutError'});
  });

  test('rejects an unknown fault', async () => {
    const response = await client.sendRequest(
      'PUT',
      '/dev/fault',
      {},
      '{"fault": "other"}',
    );

    expect(response.status).toBe(400);
  });
});
