import {
  catchFailure,
  createControl,
  createSignedInDevice,
  interceptRequests,
  listFiles,
  normalizeUserData,
  readNormalizedUserData,
  startTestServer,
} from '../../../dev/testing/backupDevice';
import {ICELAND_DATA, JAPAN_DATA} from '../../../dev/testing/backupSamples';
import {getSettings} from '../storage/settingsRepository';
import {backUpToCloud} from './backUpToCloud';
import {restoreFromCloud} from './restoreArchive';

/** Returns a device with JAPAN_DATA whose account has a backup of ICELAND_DATA. */
async function createDevices() {
  const server = await startTestServer();
  const sourceDevice = await createSignedInDevice(server, ICELAND_DATA);
  await backUpToCloud(sourceDevice, createControl());
  return {sourceDevice, device: await createSignedInDevice(server, JAPAN_DATA)};
}

function changeResponses(device, method, changeResponse) {
  interceptRequests(device.httpClient, async (config, sendRequest) => {
    const response = await sendRequest();
    if (config.method === method) {
      await changeResponse(response);
    }
    return response;
  });
}

async function expectUnchangedAfter(device, control, kind) {
  expect(await catchFailure(restoreFromCloud(device, control))).toEqual({kind});
  expect(await readNormalizedUserData(device)).toEqual(
    normalizeUserData(JAPAN_DATA),
  );
  expect(listFiles(device.fileSystem.documentDirectory)).toHaveLength(2);
}

test("a restore takes over the backup's time", async () => {
  const {device, sourceDevice} = await createDevices();

  await restoreFromCloud(device, createControl());

  expect((await getSettings(device.database)).lastBackupAt).toBe(
    (await getSettings(sourceDevice.database)).lastBackupAt,
  );
});

test('an account without a backup is noBackup', async () => {
  const device = await createSignedInDevice(
    await startTestServer(),
    JAPAN_DATA,
  );

  await expectUnchangedAfter(device, createControl(), 'noBackup');
});

test('a newer version is refused before the download', async () => {
  const {device} = await createDevices();
  changeResponses(device, 'head', response => {
    response.headers['x-snapshot-version'] = '2';
  });
  const onProgress = jest.fn();

  await expectUnchangedAfter(
    device,
    createControl({onProgress}),
    'newerVersion',
  );
  expect(onProgress.mock.calls).toEqual([[{phase: 'connecting'}]]);
});

test('a download with a wrong checksum is refused before extraction', async () => {
  const {device} = await createDevices();
  changeResponses(device, 'get', response => {
    response.data[1000] = 255 - response.data[1000];
  });
  const extractArchive = jest.spyOn(device.archiver, 'extractArchive');

  await expectUnchangedAfter(device, createControl(), 'corruptArchive');
  expect(extractArchive).not.toHaveBeenCalled();
});

test('a short range is a server error', async () => {
  const {device} = await createDevices();
  changeResponses(device, 'get', response => {
    response.data = response.data.subarray(1);
  });

  await expectUnchangedAfter(device, createControl(), 'serverError');
});

test('a backup replaced during the download is backupChanged', async () => {
  const {device, sourceDevice} = await createDevices();
  changeResponses(device, 'get', () =>
    backUpToCloud(sourceDevice, createControl()),
  );

  await expectUnchangedAfter(device, createControl(), 'backupChanged');
});

test('a full disk is diskFull', async () => {
  const {device} = await createDevices();
  device.switches.isDiskFull = true;

  await expectUnchangedAfter(device, createControl(), 'diskFull');
});

test.each(['connecting', 'downloading', 'verifying'])(
  'cancelling while %s changes nothing',
  async phase => {
    const {device} = await createDevices();
    const controller = new AbortController();
    const control = createControl({
      signal: controller.signal,
      onProgress: progress => progress.phase === phase && controller.abort(),
    });

    await expectUnchangedAfter(device, control, 'cancelled');
  },
);
