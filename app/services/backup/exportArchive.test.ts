import {readFileSync, rmSync} from 'node:fs';

import {strFromU8, unzipSync} from 'fflate';

import {
  catchFailure,
  createBackupDevice,
  createControl,
  listFiles,
} from '../../../dev/testing/backupDevice';
import {JAPAN_DATA} from '../../../dev/testing/backupSamples';
import {updateSettings} from '../storage/settingsRepository';
import {exportArchive} from './exportArchive';
import {removeBackupTemporaryFiles} from './temporaryFiles';

function readSnapshot(archivePath) {
  const entries = unzipSync(readFileSync(archivePath));
  return JSON.parse(strFromU8(entries['snapshot.json']));
}

test('the archive holds snapshot.json and the photos', async () => {
  const device = await createBackupDevice(JAPAN_DATA);

  const {path} = await exportArchive(device, createControl());

  expect(Object.keys(unzipSync(readFileSync(path))).sort()).toEqual([
    'photos/landscape.jpg',
    'photos/portrait.jpg',
    'snapshot.json',
  ]);
});

test('the snapshot holds no purchase or account data', async () => {
  const device = await createBackupDevice(JAPAN_DATA);
  await updateSettings(device.database, {isPro: true, purchaseId: 'order-1'});

  const {path} = await exportArchive(device, createControl());

  expect(readSnapshot(path).settings).toEqual({
    themeId: 'ice',
    showDisputed: false,
    locale: 'en',
  });
});

test('a photo without a file is counted and left out', async () => {
  const device = await createBackupDevice(JAPAN_DATA);
  rmSync(`${device.fileSystem.documentDirectory}/photos/landscape.jpg`);

  const {path, missingPhotoCount} = await exportArchive(
    device,
    createControl(),
  );

  expect(missingPhotoCount).toBe(1);
  expect(readSnapshot(path).tripPhotos).toMatchObject([
    {localUri: 'photos/portrait.jpg'},
  ]);
});

test('a full disk fails the export as diskFull', async () => {
  const device = await createBackupDevice(JAPAN_DATA);
  device.switches.isDiskFull = true;

  const failure = await catchFailure(exportArchive(device, createControl()));

  expect(failure).toEqual({kind: 'diskFull'});
});

test('a second export replaces the first', async () => {
  const device = await createBackupDevice(JAPAN_DATA);
  await exportArchive(device, createControl());

  await exportArchive(device, createControl());

  expect(listFiles(device.fileSystem.cacheDirectory)).toEqual([
    expect.stringMatching(/^archiveExport\/Farflung-\d{4}-\d\d-\d\d\.zip$/),
  ]);
});

test('the start-up cleanup removes the exported archive', async () => {
  const device = await createBackupDevice(JAPAN_DATA);
  await exportArchive(device, createControl());

  await removeBackupTemporaryFiles(device.fileSystem);

  expect(listFiles(device.fileSystem.cacheDirectory)).toEqual([]);
});
