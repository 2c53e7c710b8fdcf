import {fromByteArray} from 'base64-js';
import * as indexedStore from 'idb-keyval';

import type {FileSystem} from '../../app/services/platform/FileSystem';

const DIRECTORY = 'directory';
const UNDECODABLE_URI = 'data:,';

type Entry = Blob | typeof DIRECTORY;

export interface BrowserFileSystem extends FileSystem {
  readBlob(path: string): Blob;
  /** Writes `blob` to a new file in the cache directory and returns its path. */
  writeTemporaryFile(blob: Blob, extension: string): Promise<string>;
}

function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

/** Stores files in IndexedDB. Their handles are also in memory, because `getFileUri` is synchronous. */
export async function openBrowserFileSystem(): Promise<BrowserFileSystem> {
  const documentDirectory = '/documents';
  const cacheDirectory = '/cache';
  const entries = new Map<string, Entry>([
    [documentDirectory, DIRECTORY],
    [cacheDirectory, DIRECTORY],
    ...(await indexedStore.entries<string, Entry>()),
  ]);
  const objectUrls = new WeakMap<Blob, string>();

  function readBlob(path: string): Blob {
    const entry = entries.get(path);
    if (!(entry instanceof Blob)) {
      throw new Error(`ENOENT: ${path} is not a file`);
    }
    return entry;
  }

  function assertDirectory(path: string): void {
    if (entries.get(path) !== DIRECTORY) {
      throw new Error(`ENOENT: ${path} is not a directory`);
    }
  }

  async function writeEntry(path: string, entry: Entry): Promise<void> {
    assertDirectory(getParentPath(path));
    entries.set(path, entry);
    await indexedStore.set(path, entry);
  }

  async function createDirectory(path: string): Promise<void> {
    if (!entries.has(path)) {
      await createDirectory(getParentPath(path));
      await writeEntry(path, DIRECTORY);
    }
  }

  async function copyFile(
    sourcePath: string,
    destinationPath: string,
  ): Promise<void> {
    if (entries.has(destinationPath)) {
      throw new Error(`destinationPath ${destinationPath} exists`);
    }
    await writeEntry(destinationPath, readBlob(sourcePath));
  }

  async function removePath(path: string): Promise<void> {
    const removedPaths = [...entries.keys()].filter(
      entryPath => entryPath === path || entryPath.startsWith(`${path}/`),
    );
    removedPaths.forEach(removedPath => entries.delete(removedPath));
    await indexedStore.delMany(removedPaths);
  }

  return {
    documentDirectory,
    cacheDirectory,
    copyFile,
    createDirectory,
    readBlob,
    removePath,
    exists: async path => entries.has(path),
    getFileSize: async path => readBlob(path).size,
    readText: async path => readBlob(path).text(),
    readBase64: async path =>
      fromByteArray(new Uint8Array(await readBlob(path).arrayBuffer())),
    readBytes: async (path, offset, length) =>
      new Uint8Array(
        await readBlob(path)
          .slice(offset, offset + length)
          .arrayBuffer(),
      ),
    writeText: (path, text) => writeEntry(path, new Blob([text])),
    async listDirectory(path) {
      assertDirectory(path);
      return [...entries]
        .filter(([entryPath]) => getParentPath(entryPath) === path)
        .map(([entryPath, entry]) => ({
          name: entryPath.slice(path.length + 1),
          isDirectory: entry === DIRECTORY,
        }));
    },
    async appendBytes(path, bytes) {
      const existingParts = entries.has(path) ? [readBlob(path)] : [];
      await writeEntry(path, new Blob([...existingParts, bytes.slice()]));
    },
    async moveFile(sourcePath, destinationPath) {
      await copyFile(sourcePath, destinationPath);
      await removePath(sourcePath);
    },
    async computeSha256(path) {
      const digest = await crypto.subtle.digest(
        'SHA-256',
        await readBlob(path).arrayBuffer(),
      );
      return Array.from(new Uint8Array(digest), byte =>
        byte.toString(16).padStart(2, '0'),
      ).join('');
    },
    async getFreeByteCount() {
      const {quota = 0, usage = 0} = await navigator.storage.estimate();
      return quota - usage;
    },
    getFileUri(path) {
      const entry = entries.get(path);
      if (!(entry instanceof Blob)) {
        return UNDECODABLE_URI;
      }
      const objectUrl = objectUrls.get(entry) ?? URL.createObjectURL(entry);
      objectUrls.set(entry, objectUrl);
      return objectUrl;
    },
    async writeTemporaryFile(blob, extension) {
      const path = `${cacheDirectory}/${crypto.randomUUID()}.${extension}`;
      await writeEntry(path, blob);
      return path;
    },
  };
}

export function removeAllFiles(): Promise<void> {
  return indexedStore.clear();
}
