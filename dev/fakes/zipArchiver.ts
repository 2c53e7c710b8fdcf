import {inflateSync, strFromU8, Zip, ZipPassThrough} from 'fflate';

import type {Archiver} from '../../app/services/platform/Archiver';
import type {FileSystem} from '../../app/services/platform/FileSystem';

const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_LENGTH = 22;
const MAX_COMMENT_LENGTH = 0xffff;
const DIRECTORY_HEADER_LENGTH = 46;
const LOCAL_HEADER_LENGTH = 30;

interface ArchiveEntry {
  name: string;
  isCompressed: boolean;
  checksum: number;
  storedSize: number;
  size: number;
  headerOffset: number;
}

function computeChecksum(bytes: Uint8Array): number {
  const stream = new ZipPassThrough('');
  stream.ondata = () => undefined;
  stream.push(bytes, true);
  return stream.crc;
}

/**
 * Holds one entry in memory at a time. It reads the central directory itself,
 * because fflate neither reads by offset nor verifies checksums. ZIP64 is not supported.
 */
export function createZipArchiver(fileSystem: FileSystem): Archiver {
  async function readView(
    path: string,
    offset: number,
    length: number,
  ): Promise<DataView> {
    const bytes = await fileSystem.readBytes(path, offset, length);
    return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  }

  async function readCentralDirectory(path: string): Promise<DataView> {
    const fileSize = await fileSystem.getFileSize(path);
    const tailSize = Math.min(fileSize, END_RECORD_LENGTH + MAX_COMMENT_LENGTH);
    const tail = await readView(path, fileSize - tailSize, tailSize);
    for (let offset = tailSize - END_RECORD_LENGTH; offset >= 0; offset--) {
      if (tail.getUint32(offset, true) === END_RECORD_SIGNATURE) {
        const length = tail.getUint32(offset + 12, true);
        return readView(path, tail.getUint32(offset + 16, true), length);
      }
    }
    throw new Error(`${path} is not a ZIP file`);
  }

  async function listEntries(archivePath: string): Promise<ArchiveEntry[]> {
    const view = await readCentralDirectory(archivePath);
    const entries: ArchiveEntry[] = [];
    for (let offset = 0; offset < view.byteLength;) {
      const nameLength = view.getUint16(offset + 28, true);
      const nameOffset = view.byteOffset + offset + DIRECTORY_HEADER_LENGTH;
      entries.push({
        name: strFromU8(new Uint8Array(view.buffer, nameOffset, nameLength)),
        isCompressed: view.getUint16(offset + 10, true) !== 0,
        checksum: view.getInt32(offset + 16, true),
        storedSize: view.getUint32(offset + 20, true),
        size: view.getUint32(offset + 24, true),
        headerOffset: view.getUint32(offset + 42, true),
      });
      offset +=
        DIRECTORY_HEADER_LENGTH +
        nameLength +
        view.getUint16(offset + 30, true) +
        view.getUint16(offset + 32, true);
    }
    return entries;
  }

  async function readEntry(
    archivePath: string,
    {name, isCompressed, checksum, storedSize, headerOffset}: ArchiveEntry,
  ): Promise<Uint8Array> {
    const header = await readView(
      archivePath,
      headerOffset,
      LOCAL_HEADER_LENGTH,
    );
    const dataOffset =
      headerOffset +
      LOCAL_HEADER_LENGTH +
      header.getUint16(26, true) +
      header.getUint16(28, true);
    const stored = await fileSystem.readBytes(
      archivePath,
      dataOffset,
      storedSize,
    );
    const bytes = isCompressed ? inflateSync(stored) : stored;
    if (computeChecksum(bytes) !== checksum) {
      throw new Error(`Entry ${name} has a wrong CRC-32`);
    }
    return bytes;
  }

  async function listFilePaths(directory: string): Promise<string[]> {
    const paths: string[] = [];
    for (const entry of await fileSystem.listDirectory(directory)) {
      const path = `${directory}/${entry.name}`;
      paths.push(...(entry.isDirectory ? await listFilePaths(path) : [path]));
    }
    return paths;
  }

  return {
    async createArchive(sourceDirectory, archivePath) {
      const pendingChunks: Uint8Array[] = [];
      const zip = new Zip((_error, chunk) => pendingChunks.push(chunk));

      async function flushChunks(): Promise<void> {
        for (const chunk of pendingChunks.splice(0)) {
          await fileSystem.appendBytes(archivePath, chunk);
        }
      }

      await fileSystem.removePath(archivePath);
      for (const path of await listFilePaths(sourceDirectory)) {
        const entry = new ZipPassThrough(
          path.slice(sourceDirectory.length + 1),
        );
        zip.add(entry);
        const size = await fileSystem.getFileSize(path);
        entry.push(await fileSystem.readBytes(path, 0, size), true);
        await flushChunks();
      }
      zip.end();
      await flushChunks();
    },
    async getUncompressedSize(archivePath) {
      const entries = await listEntries(archivePath);
      return entries.reduce((total, entry) => total + entry.size, 0);
    },
    async extractArchive(archivePath, outputDirectory) {
      const entries = await listEntries(archivePath);
      await fileSystem.createDirectory(outputDirectory);
      for (const entry of entries) {
        if (entry.name.split('/').includes('..')) {
          throw new Error(`Entry ${entry.name} leaves ${outputDirectory}`);
        }
        const path = `${outputDirectory}/${entry.name}`;
        await fileSystem.createDirectory(path.slice(0, path.lastIndexOf('/')));
        if (!entry.name.endsWith('/')) {
          await fileSystem.removePath(path);
          await fileSystem.appendBytes(
            path,
            await readEntry(archivePath, entry),
          );
        }
      }
    },
  };
}
