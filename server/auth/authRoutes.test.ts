import {describeBothServers} from '../../dev/backupServer/describeBothServers';
import {
  createAuthorizedClient,
  createEmail,
  createTestClient,
  signIn,
} from '../../dev/backupServer/testClient';

const DAY_SECONDS = 24 * 60 * 60;

function getIncorrectCode(code) {
  return code === '000000' ? '000001' : '000000';
}

function sendConcurrently(requestCount, sendRequest) {
  return Promise.all(Array.from({length: requestCount}, sendRequest));
}

function countStatus(responses, status) {
  return responses.filter(response => response.status === status).length;
}

describeBothServers(getServer => {
  let server;
  let client;
  let email;

  beforeEach(() => {
    server = getServer();
    client = createTestClient(server.url);
    email = createEmail();
  });

  async function receiveCode() {
    await client.requestCode(email);
    return server.getLatestCode(email);
  }

  describe('POST /auth/code', () => {
    test('mails a six-digit code', async () => {
      expect(await receiveCode()).toMatch(/^\d{6}$/);
    });

    test('answers 204 for both a known and an unknown address', async () => {
      const account = await signIn(server);

      expect((await client.requestCode(account.email)).status).toBe(204);
      expect((await client.requestCode(email)).status).toBe(204);
    });

    test.each([
      '',
      'no-at-sign',
      'a@nodot',
      'a@example.test, b@example.test',
      'a@example.test\r\nBcc: b@example.test',
      `${'a'.repeat(250)}@example.test`,
      42,
      undefined,
    ])('rejects the address %j', async invalidEmail => {
      expect(await client.requestCode(invalidEmail)).toMatchObject({
        status: 400,
        body: {error: 'invalid_request'},
      });
    });

    test('rejects malformed JSON', async () => {
      const response = await client.sendRequest(
        'POST',
        '/auth/code',
        {'content-type': 'application/json'},
        '{',
      );

      expect(response).toMatchObject({
        status: 400,
        body: {error: 'invalid_request'},
      });
    });
  });

  describe('POST /auth/verify', () => {
    test('exchanges the code for a token', async () => {
      const response = await client.verifyCode(email, await receiveCode());

      expect(response).toMatchObject({
        status: 200,
        body: {token: expect.stringMatching(/^[\w-]{43}$/)},
      });
    });

    test('ignores case and outer spaces in the address', async () => {
      await (await signIn(server, email)).uploadWhole(Buffer.from('archive'));

      const account = await signIn(server, ` ${email.toUpperCase()} `);

      expect((await account.downloadBackup()).bytes.toString()).toBe('archive');
    });

    test('accepts an address with an apostrophe and a plus sign', async () => {
      const account = await signIn(server, "o'neill+trips@example.test");

      expect((await account.downloadBackup()).status).toBe(404);
    });

    test('reports an incorrect code', async () => {
      const response = await client.verifyCode(
        email,
        getIncorrectCode(await receiveCode()),
      );

      expect(response).toMatchObject({
        status: 401,
        body: {error: 'code_incorrect'},
      });
    });

    test('answers the same for a known and an unknown address', async () => {
      const account = await signIn(server);

      const knownResponse = await client.verifyCode(account.email, '123456');
      const unknownResponse = await client.verifyCode(email, '123456');

      expect(knownResponse.body.error).toBe('code_expired');
      expect(unknownResponse.body).toEqual(knownResponse.body);
    });

    test("rejects another address's code", async () => {
      const response = await client.verifyCode(
        createEmail(),
        await receiveCode(),
      );

      expect(response.status).toBe(401);
    });

    test('accepts a code once', async () => {
      const code = await receiveCode();
      await client.verifyCode(email, code);

      expect((await client.verifyCode(email, code)).body.error).toBe(
        'code_expired',
      );
    });

    test('gives one token for concurrent uses of a code', async () => {
      const code = await receiveCode();

      const responses = await sendConcurrently(10, () =>
        client.verifyCode(email, code),
      );

      expect(countStatus(responses, 200)).toBe(1);
      expect(countStatus(responses, 401)).toBe(9);
    });

    test.each([
      [9, 200],
      [10, 401],
    ])('answers a code aged %i minutes with %i', async (minutes, status) => {
      const code = await receiveCode();
      await server.advanceTime(minutes * 60);

      expect((await client.verifyCode(email, code)).status).toBe(status);
    });

    test.each([
      [4, 200],
      [5, 401],
    ])(
      'answers the code after %i incorrect attempts with %i',
      async (attemptCount, status) => {
        const code = await receiveCode();
        await sendConcurrently(attemptCount, () =>
          client.verifyCode(email, getIncorrectCode(code)),
        );

        expect((await client.verifyCode(email, code)).status).toBe(status);
      },
    );

    test('compares only five of many concurrent attempts', async () => {
      const incorrectCode = getIncorrectCode(await receiveCode());

      const responses = await sendConcurrently(20, () =>
        client.verifyCode(email, incorrectCode),
      );

      expect(
        responses.filter(({body}) => body.error === 'code_incorrect'),
      ).toHaveLength(5);
    });

    test('rejects a code that a newer one replaced', async () => {
      const previousCode = await receiveCode();
      await receiveCode();

      expect((await client.verifyCode(email, previousCode)).status).toBe(401);
    });
  });

  describe('sessions', () => {
    test.each([
      ['GET', '/backup'],
      ['HEAD', '/backup'],
      ['PUT', '/backup'],
      ['DELETE', '/auth/session'],
      ['DELETE', '/account'],
    ])('%s %s requires a known token', async (method, path) => {
      const unknownClient = createAuthorizedClient(server.url, 'unknown');

      expect((await client.sendRequest(method, path)).status).toBe(401);
      expect((await unknownClient.sendRequest(method, path)).status).toBe(401);
    });

    test('a token expires after 180 days', async () => {
      const account = await signIn(server);
      await server.advanceTime(180 * DAY_SECONDS);

      expect((await account.downloadBackup()).body.error).toBe('unauthorized');
    });

    test('signing out revokes that session only', async () => {
      const firstSession = await signIn(server, email);
      const secondSession = await signIn(server, email);

      const response = await firstSession.sendRequest(
        'DELETE',
        '/auth/session',
      );

      expect(response.status).toBe(204);
      expect((await firstSession.downloadBackup()).status).toBe(401);
      expect((await secondSession.downloadBackup()).status).toBe(404);
    });
  });

  describe('DELETE /account', () => {
    test('revokes every session', async () => {
      const firstSession = await signIn(server, email);
      const secondSession = await signIn(server, email);

      const response = await firstSession.sendRequest('DELETE', '/account');

      expect(response.status).toBe(204);
      expect((await secondSession.downloadBackup()).status).toBe(401);
    });

    test('erases the backup', async () => {
      const account = await signIn(server, email);
      await account.uploadWhole(Buffer.from('archive'));

      await account.sendRequest('DELETE', '/account');

      const newAccount = await signIn(server, email);
      expect((await newAccount.downloadBackup()).status).toBe(404);
    });

    test("keeps another user's backup", async () => {
      const otherAccount = await signIn(server);
      await otherAccount.uploadWhole(Buffer.from('archive'));

      await (await signIn(server)).sendRequest('DELETE', '/account');

      expect((await otherAccount.downloadBackup()).bytes.toString()).toBe(
        'archive',
      );
    });
  });

  describe('rate limits', () => {
    test('the sixth code for an address gets 429 with Retry-After', async () => {
      await sendConcurrently(5, () => client.requestCode(email));

      const {status, headers} = await client.requestCode(email.toUpperCase());

      expect(status).toBe(429);
      expect(Number(headers['retry-after'])).toBeGreaterThan(3500);
      expect(Number(headers['retry-after'])).toBeLessThanOrEqual(3600);
    });

    test('a limit resets after an hour', async () => {
      await sendConcurrently(6, () => client.requestCode(email));
      await server.advanceTime(3600);

      expect((await client.requestCode(email)).status).toBe(204);
    });

    test('an address gets 30 verifications an hour', async () => {
      const responses = await sendConcurrently(31, () =>
        client.verifyCode(email, '123456'),
      );

      expect(countStatus(responses, 429)).toBe(1);
    });

    test.each([
      ['POST', '/auth/code', 60],
      ['POST', '/auth/verify', 120],
      ['DELETE', '/auth/session', 120],
    ])(
      '%s %s allows a client %i requests, whatever its X-Forwarded-For',
      async (method, path, limit) => {
        const responses = await sendConcurrently(limit + 1, (_, index) =>
          client.sendRequest(method, path, {
            'x-forwarded-for': `192.0.2.${index}`,
          }),
        );

        expect(countStatus(responses, 429)).toBe(1);
      },
    );
  });
});
