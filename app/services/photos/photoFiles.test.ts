import {readdirSync} from 'node:fs';

import {createNodeFileSystem} from '../../../dev/testing/nodeFileSystem';
import {openTestUserDatabase} from '../../../dev/testing/testDatabases';
import {
  createStoredPhoto,
  createTripDraft,
  saveTestTrip,
} from '../../../dev/testing/tripFixtures';
import {
  openPhotoDirectory,
  removePhotoFiles,
  startPhotoCleanup,
} from './photoFiles';

let fileSystem;
let database;

beforeEach(async () => {
  fileSystem = createNodeFileSystem();
  database = await openTestUserDatabase();
});

async function writePhotoFile(fileName) {
  const photoDirectory = await openPhotoDirectory(fileSystem);
  await fileSystem.writeText(`${photoDirectory}/${fileName}`, 'image');
}

async function listPhotoFiles() {
  return readdirSync(await openPhotoDirectory(fileSystem));
}

test('the cleanup removes only the files that no row references', async () => {
  await writePhotoFile('saved.jpg');
  await writePhotoFile('orphan.jpg');
  await saveTestTrip(
    database,
    createTripDraft({photos: [createStoredPhoto('saved')]}),
  );

  startPhotoCleanup(fileSystem, database);

  expect(await listPhotoFiles()).toEqual(['saved.jpg']);
});

test('a photo written during a slow cleanup is kept', async () => {
  await writePhotoFile('orphan.jpg');
  const listDirectory = async path => {
    await new Promise(setImmediate);
    return fileSystem.listDirectory(path);
  };
  startPhotoCleanup({...fileSystem, listDirectory}, database);

  await writePhotoFile('unsaved.jpg');
  await new Promise(setImmediate);

  expect(await listPhotoFiles()).toEqual(['unsaved.jpg']);
});

test('the cleanup removes nothing when the database cannot be read', async () => {
  await writePhotoFile('saved.jpg');
  await database.execute('DROP TABLE trip_photo');

  startPhotoCleanup(fileSystem, database);

  expect(await listPhotoFiles()).toEqual(['saved.jpg']);
});

test('removePhotoFiles continues after a failed removal', async () => {
  await writePhotoFile('locked.jpg');
  await writePhotoFile('other.jpg');
  const removePath = path =>
    path.endsWith('locked.jpg')
      ? Promise.reject(new Error('EPERM'))
      : fileSystem.removePath(path);

  await removePhotoFiles({...fileSystem, removePath}, [
    'photos/locked.jpg',
    'photos/other.jpg',
  ]);

  expect(await listPhotoFiles()).toEqual(['locked.jpg']);
});
