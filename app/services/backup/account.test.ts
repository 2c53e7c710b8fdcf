import {
  catchFailure,
  createBackupDevice,
  createControl,
  createSignedInDevice,
  normalizeUserData,
  readNormalizedUserData,
  startTestServer,
  TEST_EMAIL,
} from '../../../dev/testing/backupDevice';
import {JAPAN_DATA} from '../../../dev/testing/backupSamples';
import {requestCode} from '../api/accountRequests';
import {fetchBackupMetadata} from '../api/backupRequests';
import {getSettings} from '../storage/settingsRepository';
import {eraseAccount, signIn, signOut} from './account';
import {backUpToCloud} from './backUpToCloud';

async function createBackedUpDevice() {
  const server = await startTestServer();
  const device = await createSignedInDevice(server, JAPAN_DATA);
  await backUpToCloud(device, createControl());
  return {server, device};
}

async function switchAccount(device, server, email) {
  await signOut(device);
  await requestCode(device.httpClient, email);
  await signIn(device, email, server.getLatestCode(email));
}

test('a wrong code is codeIncorrect and stores no session', async () => {
  const server = await startTestServer();
  const device = await createBackupDevice(undefined, server.url);
  await requestCode(device.httpClient, TEST_EMAIL);
  const wrongCode =
    server.getLatestCode(TEST_EMAIL) === '000000' ? '111111' : '000000';

  const failure = await catchFailure(signIn(device, TEST_EMAIL, wrongCode));

  expect(failure).toEqual({kind: 'codeIncorrect'});
  expect(await device.keychain.getSession()).toBeNull();
});

test('a code older than ten minutes is codeExpired', async () => {
  const server = await startTestServer();
  const device = await createBackupDevice(undefined, server.url);
  await requestCode(device.httpClient, TEST_EMAIL);
  await server.advanceTime(601);

  const failure = await catchFailure(
    signIn(device, TEST_EMAIL, server.getLatestCode(TEST_EMAIL)),
  );

  expect(failure).toEqual({kind: 'codeExpired'});
});

test('signing in to the same account again keeps lastBackupAt', async () => {
  const {server, device} = await createBackedUpDevice();

  await switchAccount(device, server, TEST_EMAIL);

  expect((await getSettings(device.database)).lastBackupAt).not.toBeNull();
});

test('signing in to another account clears lastBackupAt', async () => {
  const {server, device} = await createBackedUpDevice();

  await switchAccount(device, server, 'other@example.com');

  expect((await getSettings(device.database)).lastBackupAt).toBeNull();
});

test('signing out revokes the token on the server', async () => {
  const {device} = await createBackedUpDevice();
  const session = await device.keychain.getSession();

  await signOut(device);

  await device.keychain.setSession(session);
  expect(await catchFailure(fetchBackupMetadata(device.httpClient))).toEqual({
    kind: 'unauthorized',
  });
});

test('signing out offline removes the session', async () => {
  const {device} = await createBackedUpDevice();
  device.switches.isOffline = true;

  await signOut(device);

  expect(await device.keychain.getSession()).toBeNull();
});

test("erasing the account removes its backup and keeps the device's data", async () => {
  const {server, device} = await createBackedUpDevice();

  await eraseAccount(device);

  const otherDevice = await createSignedInDevice(server);
  expect(await fetchBackupMetadata(otherDevice.httpClient)).toBeNull();
  expect(await readNormalizedUserData(device)).toEqual(
    normalizeUserData(JAPAN_DATA),
  );
});

test('a failed account deletion keeps the session', async () => {
  const {server, device} = await createBackedUpDevice();
  server.setFault('500');

  const failure = await catchFailure(eraseAccount(device));

  expect(failure).toEqual({kind: 'serverError'});
  expect(await device.keychain.getSession()).not.toBeNull();
});
