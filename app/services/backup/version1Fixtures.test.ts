import {cpSync, readFileSync} from 'node:fs';
import path from 'node:path';

import Database from 'better-sqlite3';

import {
  VERSION_1_ARCHIVE_PATH,
  VERSION_1_DATABASE_PATH,
  VERSION_1_USER_DATA,
} from '../../../dev/fixtures/version1/userData';
import {
  createBackupDevice,
  createControl,
  normalizeUserData,
  openBackupDevice,
  readNormalizedUserData,
} from '../../../dev/testing/backupDevice';
import {createTestServices} from '../../../dev/testing/createTestServices';
import {getSettings} from '../storage/settingsRepository';
import {restoreFromFile} from './restoreArchive';

function openVersion1Device() {
  const services = createTestServices();
  new Database(services.userDatabasePath)
    .exec(readFileSync(VERSION_1_DATABASE_PATH, 'utf8'))
    .close();
  cpSync(
    path.join(path.dirname(VERSION_1_DATABASE_PATH), 'photos'),
    `${services.fileSystem.documentDirectory}/photos`,
    {recursive: true},
  );
  return openBackupDevice(services);
}

test('a version 1 database opens with all of its data', async () => {
  const device = await openVersion1Device();

  expect(await readNormalizedUserData(device)).toEqual(
    normalizeUserData(VERSION_1_USER_DATA),
  );
});

test('a version 1 database keeps its purchase and backup record', async () => {
  const device = await openVersion1Device();

  expect(await getSettings(device.database)).toMatchObject({
    isPro: true,
    purchaseId: 'fixture-purchase',
    backupAccountEmailHidden: true,
    lastBackupAt: '2026-05-02T09:30:00.000Z',
  });
});

test('a version 1 archive restores all of its data', async () => {
  const device = await createBackupDevice();

  await restoreFromFile(device, VERSION_1_ARCHIVE_PATH, createControl());

  expect(await readNormalizedUserData(device)).toEqual(
    normalizeUserData(VERSION_1_USER_DATA),
  );
});
