// Mocks @dr.pogodin/react-native-fs on a temporary directory, with the platform differences of its source.
import {createHash} from 'node:crypto';
import * as fs from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {Platform} from 'react-native';

type Encoding = 'utf8' | 'base64';

const rootDirectory = fs.mkdtempSync(path.join(tmpdir(), 'farflung-'));

export const DocumentDirectoryPath = path.join(rootDirectory, 'documents');
export const CachesDirectoryPath = path.join(rootDirectory, 'caches');
/** Holds Android's assets too. */
export const MainBundlePath = path.join(rootDirectory, 'bundle');

export const disk = {isFull: false};

beforeEach(() => {
  disk.isFull = false;
  for (const directory of [
    DocumentDirectoryPath,
    CachesDirectoryPath,
    MainBundlePath,
  ]) {
    fs.rmSync(directory, {recursive: true, force: true});
    fs.mkdirSync(directory);
  }
});

afterAll(() => fs.rmSync(rootDirectory, {recursive: true}));

function assertFreeSpace(iosCode: string): void {
  if (disk.isFull) {
    throw Platform.OS === 'android'
      ? new Error('write failed: ENOSPC (No space left on device)')
      : Object.assign(new Error('The write failed'), {code: iosCode});
  }
}

export async function getFSInfo(): Promise<{freeSpace: number}> {
  return {freeSpace: disk.isFull ? 0 : 1e10};
}

export async function exists(filePath: string): Promise<boolean> {
  return fs.existsSync(filePath);
}

export const mkdir = jest.fn(async (directory: string) => {
  fs.mkdirSync(directory, {recursive: true});
});

export async function readDir(directory: string): Promise<fs.Dirent[]> {
  return fs.readdirSync(directory, {withFileTypes: true});
}

export async function stat(filePath: string): Promise<fs.Stats> {
  return fs.statSync(filePath);
}

export async function readFile(
  filePath: string,
  encoding: Encoding,
): Promise<string> {
  return fs.readFileSync(filePath, encoding);
}

export async function read(
  filePath: string,
  length: number,
  position: number,
  encoding: Encoding,
): Promise<string> {
  const remainingBytes = fs.readFileSync(filePath).subarray(position);
  if (Platform.OS === 'android' && remainingBytes.length === 0) {
    throw new Error('bad base-64 length');
  }
  const isUnbounded = Platform.OS === 'ios' && length === 0;
  return remainingBytes.toString(encoding, 0, isUnbounded ? undefined : length);
}

export async function writeFile(
  filePath: string,
  content: string,
  encoding: Encoding,
): Promise<void> {
  assertFreeSpace('ENOENT');
  fs.writeFileSync(filePath, content, encoding);
}

export async function appendFile(
  filePath: string,
  content: string,
  encoding: Encoding,
): Promise<void> {
  assertFreeSpace('RNFS:0');
  fs.appendFileSync(filePath, content, encoding);
}

export async function copyFile(from: string, into: string): Promise<void> {
  // NSFileManager rejects an existing destination. A failed copy leaves a partial file.
  fs.writeFileSync(into, '', {flag: Platform.OS === 'ios' ? 'wx' : 'w'});
  assertFreeSpace('NSCocoaErrorDomain:640');
  fs.copyFileSync(from, into);
}

export function copyFileAssets(from: string, into: string): Promise<void> {
  return Platform.OS === 'android'
    ? copyFile(path.join(MainBundlePath, from), into)
    : Promise.reject(new Error('This method is not implemented for iOS'));
}

export async function moveFile(from: string, into: string): Promise<void> {
  if (Platform.OS === 'ios' && fs.existsSync(into)) {
    throw new Error(`${into} already exists`);
  }
  fs.renameSync(from, into);
}

/** Rejects if `filePath` is missing. */
export async function unlink(filePath: string): Promise<void> {
  fs.rmSync(filePath, {recursive: true});
}

export async function hash(
  filePath: string,
  algorithm: string,
): Promise<string> {
  return createHash(algorithm).update(fs.readFileSync(filePath)).digest('hex');
}
