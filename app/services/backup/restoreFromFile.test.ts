import {readFileSync, writeFileSync} from 'node:fs';

import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';

import {VERSION_1_ARCHIVE_PATH} from '../../../dev/fixtures/version1/userData';
import {
  catchFailure,
  createBackupDevice,
  createControl,
  listFiles,
  normalizeUserData,
  readNormalizedUserData,
} from '../../../dev/testing/backupDevice';
import {ICELAND_DATA, JAPAN_DATA} from '../../../dev/testing/backupSamples';
import {getSettings} from '../storage/settingsRepository';
import {restoreFromFile} from './restoreArchive';

const VALID_ARCHIVE = readFileSync(VERSION_1_ARCHIVE_PATH);

function editEntries(edit) {
  const entries = unzipSync(VALID_ARCHIVE);
  edit(entries);
  return zipSync(entries);
}

function editSnapshot(edit) {
  return editEntries(entries => {
    const snapshot = JSON.parse(strFromU8(entries['snapshot.json']));
    edit(snapshot);
    entries['snapshot.json'] = strToU8(JSON.stringify(snapshot));
  });
}

function flipByte(bytes, index) {
  return bytes.map((byte, byteIndex) =>
    byteIndex === index ? 255 - byte : byte,
  );
}

function restoreBytes(device, archive, control = createControl()) {
  const path = `${device.fileSystem.cacheDirectory}/picked.zip`;
  writeFileSync(path, archive);
  return restoreFromFile(device, path, control);
}

async function expectIcelandData(device) {
  expect(await readNormalizedUserData(device)).toEqual(
    normalizeUserData(ICELAND_DATA),
  );
  expect(listFiles(device.fileSystem.documentDirectory)).toEqual([
    'photos/iceland-0.jpg',
  ]);
}

test('a restore replaces every row and photo', async () => {
  const device = await createBackupDevice(ICELAND_DATA);

  await restoreBytes(device, VALID_ARCHIVE);

  expect(await readNormalizedUserData(device)).toEqual(
    normalizeUserData(JAPAN_DATA),
  );
  expect(listFiles(device.fileSystem.documentDirectory)).toHaveLength(2);
});

test('restoring over the same photos keeps them', async () => {
  const device = await createBackupDevice(JAPAN_DATA);

  await restoreBytes(device, VALID_ARCHIVE);

  expect(await readNormalizedUserData(device)).toEqual(
    normalizeUserData(JAPAN_DATA),
  );
});

test('the confirmation receives both sides', async () => {
  const device = await createBackupDevice(ICELAND_DATA);
  const confirmRestore = jest.fn(async () => true);

  await restoreBytes(device, VALID_ARCHIVE, createControl({confirmRestore}));

  expect(confirmRestore.mock.calls[0][0]).toMatchObject({
    currentTables: {trips: [{name: 'Ring Road'}]},
    snapshot: {
      trips: [{name: '京都 in spring 🌸'}, {name: 'Réveillon em Lisboa'}],
    },
  });
});

test('declining the confirmation changes nothing', async () => {
  const device = await createBackupDevice(ICELAND_DATA);
  const control = createControl({confirmRestore: async () => false});

  const failure = await catchFailure(
    restoreBytes(device, VALID_ARCHIVE, control),
  );

  expect(failure).toEqual({kind: 'cancelled'});
  await expectIcelandData(device);
});

test.each([
  ['an empty file', () => new Uint8Array()],
  ['a text file', () => strToU8('country,status\nJP,been\n')],
  ['a truncated archive', () => VALID_ARCHIVE.subarray(0, 2000)],
  ['a changed photo byte', () => flipByte(VALID_ARCHIVE, 200)],
  ['no snapshot', () => editEntries(files => delete files['snapshot.json'])],
  [
    'a snapshot that is not JSON',
    () => editEntries(files => (files['snapshot.json'] = strToU8('{"ver'))),
  ],
  [
    'a missing photo',
    () => editEntries(files => delete files['photos/portrait.jpg']),
  ],
  [
    'an entry outside the archive',
    () => editEntries(files => (files['../../outside.jpg'] = strToU8('x'))),
  ],
  [
    'a photo path outside photos/',
    () =>
      editSnapshot(
        snapshot =>
          (snapshot.tripPhotos[0].localUri = 'photos/../snapshot.json'),
      ),
  ],
  [
    'an invalid row',
    () => editSnapshot(snapshot => (snapshot.placeMarks[0].status = 'soon')),
  ],
])('%s is refused as corrupt', async (_description, createArchive) => {
  const device = await createBackupDevice(ICELAND_DATA);

  const failure = await catchFailure(restoreBytes(device, createArchive()));

  expect(failure).toEqual({kind: 'corruptArchive'});
  await expectIcelandData(device);
});

test('a newer version is refused whatever its shape', async () => {
  const device = await createBackupDevice(ICELAND_DATA);
  const archive = zipSync({'snapshot.json': strToU8('{"version":2}')});

  const failure = await catchFailure(restoreBytes(device, archive));

  expect(failure).toEqual({kind: 'newerVersion'});
  await expectIcelandData(device);
});

test('an archive over 16 GB is refused before extraction', async () => {
  const device = await createBackupDevice(ICELAND_DATA);
  jest
    .spyOn(device.archiver, 'getUncompressedSize')
    .mockResolvedValue(16e9 + 1);
  const extractArchive = jest.spyOn(device.archiver, 'extractArchive');

  const failure = await catchFailure(restoreBytes(device, VALID_ARCHIVE));

  expect(failure).toEqual({kind: 'archiveTooLarge', maxByteCount: 16e9});
  expect(extractArchive).not.toHaveBeenCalled();
});

test('a snapshot over 32 MB is refused', async () => {
  const device = await createBackupDevice(ICELAND_DATA);
  const archive = zipSync(
    {'snapshot.json': new Uint8Array(32e6 + 1)},
    {level: 0},
  );

  const failure = await catchFailure(restoreBytes(device, archive));

  expect(failure).toEqual({kind: 'archiveTooLarge', maxByteCount: 32e6});
});

test('an archive larger than the free space is refused as diskFull', async () => {
  const device = await createBackupDevice(ICELAND_DATA);
  jest.spyOn(device.fileSystem, 'getFreeByteCount').mockResolvedValue(100);

  const failure = await catchFailure(restoreBytes(device, VALID_ARCHIVE));

  expect(failure).toEqual({kind: 'diskFull'});
  await expectIcelandData(device);
});

test('a full database is reported as diskFull', async () => {
  const device = await createBackupDevice(ICELAND_DATA);
  device.switches.databaseFailure = 'write';

  const failure = await catchFailure(restoreBytes(device, VALID_ARCHIVE));

  expect(failure).toEqual({kind: 'diskFull'});
  await expectIcelandData(device);
});

test('a snapshot cannot grant Pro', async () => {
  const device = await createBackupDevice();
  const archive = editSnapshot(snapshot => (snapshot.settings.isPro = true));

  await restoreBytes(device, archive);

  expect((await getSettings(device.database)).isPro).toBe(false);
});

test('a restore from a file does not count as a cloud backup', async () => {
  const device = await createBackupDevice();

  await restoreBytes(device, VALID_ARCHIVE);

  expect((await getSettings(device.database)).lastBackupAt).toBeNull();
});
