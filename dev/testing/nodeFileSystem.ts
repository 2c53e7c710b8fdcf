import {createHash} from 'node:crypto';
import fs from 'node:fs';
import {pathToFileURL} from 'node:url';

import type {FileSystem} from '../../app/services/platform/FileSystem';
import {createTemporaryDirectory} from './temporaryDirectory';

function readByteRange(
  path: string,
  offset: number,
  length: number,
): Uint8Array {
  const descriptor = fs.openSync(path, 'r');
  try {
    const bytes = new Uint8Array(length);
    const byteCount = fs.readSync(descriptor, bytes, 0, length, offset);
    return bytes.subarray(0, byteCount);
  } finally {
    fs.closeSync(descriptor);
  }
}

export function createNodeFileSystem(
  rootDirectory: string = createTemporaryDirectory(),
): FileSystem {
  const documentDirectory = `${rootDirectory}/documents`;
  const cacheDirectory = `${rootDirectory}/cache`;
  fs.mkdirSync(documentDirectory, {recursive: true});
  fs.mkdirSync(cacheDirectory, {recursive: true});

  return {
    documentDirectory,
    cacheDirectory,
    exists: async path => fs.existsSync(path),
    createDirectory: async path => {
      fs.mkdirSync(path, {recursive: true});
    },
    listDirectory: async path =>
      Array.from(fs.readdirSync(path, {withFileTypes: true}), entry => ({
        name: entry.name,
        isDirectory: entry.isDirectory(),
      })),
    getFileSize: async path => fs.statSync(path).size,
    readText: async path => fs.readFileSync(path, 'utf8'),
    readBase64: async path => fs.readFileSync(path, 'base64'),
    readBytes: async (path, offset, length) =>
      readByteRange(path, offset, length),
    writeText: async (path, text) => fs.writeFileSync(path, text),
    appendBytes: async (path, bytes) => fs.appendFileSync(path, bytes),
    copyFile: async (sourcePath, destinationPath) =>
      fs.copyFileSync(sourcePath, destinationPath, fs.constants.COPYFILE_EXCL),
    moveFile: async (sourcePath, destinationPath) => {
      if (fs.existsSync(destinationPath)) {
        throw new Error(`destinationPath ${destinationPath} exists`);
      }
      fs.renameSync(sourcePath, destinationPath);
    },
    removePath: async path => fs.rmSync(path, {recursive: true, force: true}),
    computeSha256: async path => {
      const hash = createHash('sha256');
      for await (const chunk of fs.createReadStream(path)) {
        hash.update(chunk);
      }
      return hash.digest('hex');
    },
    getFreeByteCount: async () => {
      const {bavail, bsize} = fs.statfsSync(rootDirectory);
      return bavail * bsize;
    },
    getFileUri: path => pathToFileURL(path).href,
  };
}
