import {appendFileSync, readFileSync, writeFileSync} from 'node:fs';

import {unzip, zip} from 'react-native-zip-archive';

import {
  CachesDirectoryPath,
  disk,
} from '../../../dev/testing/nativeLibraries/reactNativeFs';
import {DiskFullError} from '../platform/FileSystem';
import {archiver} from './archiver';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../../dev/testing/nativeLibraries/reactNativeFs'),
);
jest.mock('react-native-zip-archive', () => ({
  unzip: jest.fn(),
  zip: jest.fn(),
}));

const ARCHIVE_PATH = `${CachesDirectoryPath}/archive.zip`;
const CONTENT_DIRECTORY = `${CachesDirectoryPath}/content`;

test('createArchive keeps no entry of an existing archive', async () => {
  writeFileSync(ARCHIVE_PATH, 'old entries');
  // Android adds to an existing archive.
  zip.mockImplementation(async (_source, path) =>
    appendFileSync(path, 'new entries'),
  );

  await archiver.createArchive(CONTENT_DIRECTORY, ARCHIVE_PATH);

  expect(readFileSync(ARCHIVE_PATH, 'utf8')).toBe('new entries');
});

test('createArchive rejects with DiskFullError although iOS names no cause', async () => {
  disk.isFull = true;
  zip.mockRejectedValue(new Error('unable to zip'));

  await expect(
    archiver.createArchive(CONTENT_DIRECTORY, ARCHIVE_PATH),
  ).rejects.toBeInstanceOf(DiskFullError);
});

test("extractArchive rejects with the library's error while there is space", async () => {
  const error = new Error('Zip headers not found');
  unzip.mockRejectedValue(error);

  await expect(
    archiver.extractArchive(ARCHIVE_PATH, CONTENT_DIRECTORY),
  ).rejects.toBe(error);
});
