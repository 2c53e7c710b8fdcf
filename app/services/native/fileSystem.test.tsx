import {disk} from '../../../dev/testing/nativeLibraries/reactNativeFs';
import {DiskFullError} from '../platform/FileSystem';
import {fileSystem, moveToCache} from './fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../../dev/testing/nativeLibraries/reactNativeFs'),
);

const path = `${fileSystem.documentDirectory}/file`;

beforeEach(() => fileSystem.appendBytes(path, Uint8Array.of(0, 128, 255)));

test('appendBytes adds to the end of the file', async () => {
  await fileSystem.appendBytes(path, Uint8Array.of(7));

  expect([...(await fileSystem.readBytes(path, 0, 4))]).toEqual([
    0, 128, 255, 7,
  ]);
});

test.each([
  {offset: 1, length: 1, expected: [128]},
  {offset: 1, length: 9, expected: [128, 255]},
  {offset: 0, length: 0, expected: []},
  {offset: 3, length: 1, expected: []},
])(
  'readBytes reads length $length at offset $offset',
  async ({offset, length, expected}) => {
    expect([...(await fileSystem.readBytes(path, offset, length))]).toEqual(
      expected,
    );
  },
);

test('removePath accepts a missing path', async () => {
  await expect(
    fileSystem.removePath(`${path}.missing`),
  ).resolves.toBeUndefined();
});

test('listDirectory distinguishes files from directories', async () => {
  await fileSystem.createDirectory(`${fileSystem.documentDirectory}/photos`);

  expect(await fileSystem.listDirectory(fileSystem.documentDirectory)).toEqual([
    {name: 'file', isDirectory: false},
    {name: 'photos', isDirectory: true},
  ]);
});

test.each([
  ['writeText', () => fileSystem.writeText(path, 'text')],
  ['appendBytes', () => fileSystem.appendBytes(path, Uint8Array.of(1))],
  ['copyFile', () => fileSystem.copyFile(path, `${path}.copy`)],
])('%s rejects with DiskFullError on a full disk', async (_name, writeFile) => {
  disk.isFull = true;

  await expect(writeFile()).rejects.toBeInstanceOf(DiskFullError);
});

test('a failed write keeps its own error when the disk has space', async () => {
  await expect(
    fileSystem.writeText(`${path}.missing/file`, 'text'),
  ).rejects.toMatchObject({code: 'ENOENT'});
});

test('getFileUri encodes reserved and non-ASCII characters', () => {
  expect(fileSystem.getFileUri('/cache/Été #1 100%.pdf')).toBe(
    'file:///cache/%C3%89t%C3%A9%20%231%20100%25.pdf',
  );
});

test('moveToCache replaces an existing file', async () => {
  await fileSystem.writeText(`${fileSystem.cacheDirectory}/book.pdf`, 'old');

  const cachePath = await moveToCache(path, 'book.pdf');

  expect(await fileSystem.readBase64(cachePath)).toBe('AID/');
});
