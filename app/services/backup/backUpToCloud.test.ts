import {rmSync} from 'node:fs';

import {AxiosError} from 'axios';

import {
  catchFailure,
  createControl,
  createSignedInDevice,
  interceptRequests,
  listFiles,
  startTestServer,
} from '../../../dev/testing/backupDevice';
import {ICELAND_DATA, JAPAN_DATA} from '../../../dev/testing/backupSamples';
import {fetchBackupMetadata} from '../api/backupRequests';
import {getSettings} from '../storage/settingsRepository';
import {backUpToCloud} from './backUpToCloud';
import {restoreFromCloud} from './restoreArchive';

async function getLastBackupAt(device) {
  return (await getSettings(device.database)).lastBackupAt;
}

/** Returns a device with ICELAND_DATA whose account has a backup from another device. */
async function createNewPhone() {
  const server = await startTestServer();
  const oldPhone = await createSignedInDevice(server, JAPAN_DATA);
  await backUpToCloud(oldPhone, createControl());
  return {
    oldPhone,
    oldBackup: await fetchBackupMetadata(oldPhone.httpClient),
    newPhone: await createSignedInDevice(server, ICELAND_DATA),
  };
}

test('a backup records the time and checksum that the server stored', async () => {
  const device = await createSignedInDevice(
    await startTestServer(),
    JAPAN_DATA,
  );

  await backUpToCloud(device, createControl());

  const storedBackup = await fetchBackupMetadata(device.httpClient);
  expect(await getSettings(device.database)).toMatchObject({
    lastBackupAt: storedBackup.storedAt,
    lastBackupChecksum: storedBackup.sha256,
  });
});

test('a backup leaves no temporary file', async () => {
  const device = await createSignedInDevice(
    await startTestServer(),
    JAPAN_DATA,
  );

  await backUpToCloud(device, createControl());

  expect(listFiles(device.fileSystem.documentDirectory)).toEqual([
    'photos/landscape.jpg',
    'photos/portrait.jpg',
  ]);
});

test('progress is reported before each part', async () => {
  const device = await createSignedInDevice(
    await startTestServer(),
    ICELAND_DATA,
  );
  const onProgress = jest.fn();

  await backUpToCloud(device, createControl({onProgress}));

  expect(onProgress.mock.calls.flat()).toMatchObject([
    {phase: 'connecting'},
    {phase: 'packing'},
    {phase: 'uploading', transferredByteCount: 0},
    {phase: 'uploading', transferredByteCount: 524288},
    {phase: 'uploading', transferredByteCount: 1048576},
  ]);
});

test('a missing photo file is reported and does not stop the backup', async () => {
  const device = await createSignedInDevice(
    await startTestServer(),
    JAPAN_DATA,
  );
  rmSync(`${device.fileSystem.documentDirectory}/photos/portrait.jpg`);

  const result = await backUpToCloud(device, createControl());

  expect(result).toEqual({missingPhotoCount: 1});
  expect(await getLastBackupAt(device)).not.toBeNull();
});

test('a device replaces its own backup without asking', async () => {
  const {oldPhone} = await createNewPhone();
  const confirmOverwrite = jest.fn();

  await backUpToCloud(oldPhone, createControl({confirmOverwrite}));

  expect(confirmOverwrite).not.toHaveBeenCalled();
});

test('a device replaces the backup that it restored without asking', async () => {
  const {newPhone} = await createNewPhone();
  await restoreFromCloud(newPhone, createControl());
  const confirmOverwrite = jest.fn();

  await backUpToCloud(newPhone, createControl({confirmOverwrite}));

  expect(confirmOverwrite).not.toHaveBeenCalled();
});

test("another device's backup stays if the user declines", async () => {
  const {newPhone, oldBackup} = await createNewPhone();
  const confirmOverwrite = jest.fn(async () => false);

  const failure = await catchFailure(
    backUpToCloud(newPhone, createControl({confirmOverwrite})),
  );

  expect(failure).toEqual({kind: 'cancelled'});
  expect(confirmOverwrite).toHaveBeenCalledWith(oldBackup);
  expect(await fetchBackupMetadata(newPhone.httpClient)).toEqual(oldBackup);
});

test('a backup stored after the question is not replaced', async () => {
  const {newPhone, oldPhone} = await createNewPhone();
  async function confirmOverwrite() {
    await backUpToCloud(oldPhone, createControl());
    return true;
  }

  const failure = await catchFailure(
    backUpToCloud(newPhone, createControl({confirmOverwrite})),
  );

  expect(failure).toEqual({kind: 'backupChanged'});
});

test('cancelling between parts keeps the previous backup', async () => {
  const {newPhone, oldBackup} = await createNewPhone();
  const controller = new AbortController();
  const control = createControl({
    signal: controller.signal,
    onProgress: progress =>
      progress.transferredByteCount > 0 && controller.abort(),
  });

  const failure = await catchFailure(backUpToCloud(newPhone, control));

  expect(failure).toEqual({kind: 'cancelled'});
  expect(await fetchBackupMetadata(newPhone.httpClient)).toEqual(oldBackup);
  expect(await getLastBackupAt(newPhone)).toBeNull();
});

test('a last part that times out after it was stored counts as a backup', async () => {
  const device = await createSignedInDevice(
    await startTestServer(),
    JAPAN_DATA,
  );
  interceptRequests(device.httpClient, async (config, sendRequest) => {
    const response = await sendRequest();
    if (config.method === 'put') {
      throw new AxiosError('timeout', AxiosError.ETIMEDOUT);
    }
    return response;
  });

  await backUpToCloud(device, createControl());

  expect(await getLastBackupAt(device)).not.toBeNull();
});

test('a last part that times out before it was stored is a timeout', async () => {
  const {newPhone} = await createNewPhone();
  interceptRequests(newPhone.httpClient, async (config, sendRequest) => {
    if (config.headers['Content-Range']?.startsWith('bytes 1048576-')) {
      throw new AxiosError('timeout', AxiosError.ETIMEDOUT);
    }
    return sendRequest();
  });

  const failure = await catchFailure(backUpToCloud(newPhone, createControl()));

  expect(failure).toEqual({kind: 'timeout'});
  expect(await getLastBackupAt(newPhone)).toBeNull();
});

test('a part whose connection drops is sent again', async () => {
  const device = await createSignedInDevice(
    await startTestServer(),
    ICELAND_DATA,
  );
  let requestCount = 0;
  interceptRequests(device.httpClient, async (_config, sendRequest) => {
    if (++requestCount === 3) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    }
    return sendRequest();
  });

  await backUpToCloud(device, createControl());

  expect(await getLastBackupAt(device)).not.toBeNull();
});

test("an archive over the server's limit is uploadTooLarge", async () => {
  const server = await startTestServer({maxArchiveByteCount: 1_000_000});
  const device = await createSignedInDevice(server, ICELAND_DATA);

  const failure = await catchFailure(backUpToCloud(device, createControl()));

  expect(failure).toEqual({kind: 'uploadTooLarge'});
});

test.each([
  ['offline', ({device}) => (device.switches.isOffline = true)],
  ['diskFull', ({device}) => (device.switches.isDiskFull = true)],
  ['unauthorized', ({server}) => server.setFault('401')],
  ['serverError', ({server}) => server.setFault('500')],
])('a backup that fails as %s keeps lastBackupAt', async (kind, setFault) => {
  const server = await startTestServer();
  const device = await createSignedInDevice(server, JAPAN_DATA);
  await backUpToCloud(device, createControl());
  const lastBackupAt = await getLastBackupAt(device);
  setFault({device, server});

  const failure = await catchFailure(backUpToCloud(device, createControl()));

  expect(failure).toEqual({kind});
  expect(await getLastBackupAt(device)).toBe(lastBackupAt);
});
