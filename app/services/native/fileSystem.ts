import * as nativeFs from '@dr.pogodin/react-native-fs';
import {fromByteArray, toByteArray} from 'base64-js';
import {Platform} from 'react-native';

import type {DirectoryEntry, FileSystem} from '../platform/FileSystem';
import {translateDiskFull} from './diskFull';
import {convertPathToUri} from './fileUri';

/** react-native-fs saturates the offset to a 32-bit integer on Android, and would return the wrong bytes. */
const MAX_ANDROID_READ_OFFSET = 2 ** 31 - 1;

async function listDirectory(path: string): Promise<DirectoryEntry[]> {
  const entries = await nativeFs.readDir(path);
  return entries.map(entry => ({
    name: entry.name,
    isDirectory: entry.isDirectory(),
  }));
}

async function getFileSize(path: string): Promise<number> {
  return (await nativeFs.stat(path)).size;
}

async function readBytes(
  path: string,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  if (Platform.OS === 'android' && offset > MAX_ANDROID_READ_OFFSET) {
    throw new RangeError(`offset ${offset} exceeds ${MAX_ANDROID_READ_OFFSET}`);
  }
  // iOS reads to the end of the file for a length of 0, and Android rejects a read at the end.
  if (length === 0 || offset >= (await getFileSize(path))) {
    return new Uint8Array(0);
  }
  return toByteArray(await nativeFs.read(path, length, offset, 'base64'));
}

async function removePath(path: string): Promise<void> {
  if (await nativeFs.exists(path)) {
    await nativeFs.unlink(path);
  }
}

export const fileSystem: FileSystem = {
  documentDirectory: nativeFs.DocumentDirectoryPath,
  cacheDirectory: nativeFs.CachesDirectoryPath,
  exists: path => nativeFs.exists(path),
  createDirectory: path => translateDiskFull(nativeFs.mkdir(path)),
  listDirectory,
  getFileSize,
  readText: path => nativeFs.readFile(path, 'utf8'),
  readBase64: path => nativeFs.readFile(path, 'base64'),
  readBytes,
  writeText: (path, text) =>
    translateDiskFull(nativeFs.writeFile(path, text, 'utf8')),
  appendBytes: (path, bytes) =>
    translateDiskFull(
      nativeFs.appendFile(path, fromByteArray(bytes), 'base64'),
    ),
  copyFile: (sourcePath, destinationPath) =>
    translateDiskFull(nativeFs.copyFile(sourcePath, destinationPath)),
  moveFile: (sourcePath, destinationPath) =>
    translateDiskFull(nativeFs.moveFile(sourcePath, destinationPath)),
  removePath,
  computeSha256: path => nativeFs.hash(path, 'sha256'),
  getFreeByteCount: async () => (await nativeFs.getFSInfo()).freeSpace,
  getFileUri: convertPathToUri,
};

/** Moves `sourcePath` to `fileName` in the cache directory, replacing any file there, and returns the new path. */
export async function moveToCache(
  sourcePath: string,
  fileName: string,
): Promise<string> {
  const cachePath = `${fileSystem.cacheDirectory}/${fileName}`;
  await removePath(cachePath);
  await fileSystem.moveFile(sourcePath, cachePath);
  return cachePath;
}
