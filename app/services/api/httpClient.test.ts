import {AxiosError} from 'axios';

import {startFakeBackupServer} from '../../../dev/backupServer/startFakeBackupServer';
import {
  catchFailure,
  createBackupDevice,
  createSignedInDevice,
  interceptRequests,
  startTestServer,
  TEST_EMAIL,
} from '../../../dev/testing/backupDevice';
import {addCleanupTask} from '../../../dev/testing/cleanupTasks';
import {requestCode} from './accountRequests';
import {fetchBackupMetadata} from './backupRequests';

test('each request has a 15 s timeout and the bearer token', async () => {
  const device = await createSignedInDevice(await startTestServer());
  const {token} = await device.keychain.getSession();
  const handleRequest = jest.fn((_config, sendRequest) => sendRequest());
  interceptRequests(device.httpClient, handleRequest);

  await fetchBackupMetadata(device.httpClient);

  const [config] = handleRequest.mock.calls[0];
  expect(config.timeout).toBe(15000);
  expect(config.headers.Authorization).toBe(`Bearer ${token}`);
});

test('no request is sent while offline', async () => {
  const device = await createSignedInDevice(await startTestServer());
  const handleRequest = jest.fn();
  interceptRequests(device.httpClient, handleRequest);
  device.switches.isOffline = true;

  const failure = await catchFailure(fetchBackupMetadata(device.httpClient));

  expect(failure).toEqual({kind: 'offline'});
  expect(handleRequest).not.toHaveBeenCalled();
});

test('a server that does not answer is a timeout', async () => {
  const server = await startTestServer();
  const {httpClient} = await createSignedInDevice(server);
  httpClient.defaults.timeout = 50;
  server.setFault('timeout');

  expect(await catchFailure(fetchBackupMetadata(httpClient))).toEqual({
    kind: 'timeout',
  });
});

test('a network error after 15 s, as Android reports a timeout, is a timeout', async () => {
  const {httpClient} = await createBackupDevice();
  interceptRequests(httpClient, async config => {
    const now = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 15000);
    addCleanupTask(() => now.mockRestore());
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  });

  expect(await catchFailure(fetchBackupMetadata(httpClient))).toEqual({
    kind: 'timeout',
  });
});

test('an unreadable keychain does not prevent a sign-in request', async () => {
  const server = await startTestServer();
  const {httpClient, keychain} = await createBackupDevice(
    undefined,
    server.url,
  );
  jest.spyOn(keychain, 'getSession').mockRejectedValue(new Error('Bad key'));

  await requestCode(httpClient, TEST_EMAIL);

  expect(server.getLatestCode(TEST_EMAIL)).toMatch(/^\d{6}$/);
});

test('a stopped server is unreachable', async () => {
  const server = await startFakeBackupServer();
  const {httpClient} = await createSignedInDevice(server);
  await server.stop();

  expect(await catchFailure(fetchBackupMetadata(httpClient))).toEqual({
    kind: 'unreachable',
  });
});

test('a 401 removes the session from the keychain', async () => {
  const server = await startTestServer();
  const device = await createSignedInDevice(server);
  server.setFault('401');

  await catchFailure(fetchBackupMetadata(device.httpClient));

  expect(await device.keychain.getSession()).toBeNull();
});

test('a 429 carries its Retry-After', async () => {
  const server = await startTestServer();
  const {httpClient} = await createBackupDevice(undefined, server.url);
  for (let index = 0; index < 5; index++) {
    await requestCode(httpClient, TEST_EMAIL);
  }

  const failure = await catchFailure(requestCode(httpClient, TEST_EMAIL));

  expect(failure.kind).toBe('rateLimited');
  expect(failure.retryAfterSeconds).toBeGreaterThan(3000);
});

test('a 200 without the backup headers is a server error', async () => {
  const {httpClient} = await createBackupDevice();
  interceptRequests(httpClient, async config => ({
    config,
    status: 200,
    headers: {'content-type': 'text/html'},
  }));

  expect(await catchFailure(fetchBackupMetadata(httpClient))).toEqual({
    kind: 'serverError',
  });
});
