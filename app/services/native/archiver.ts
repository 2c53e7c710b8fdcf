import {
  getUncompressedSize,
  NO_COMPRESSION,
  unzip,
  zip,
} from 'react-native-zip-archive';

import type {Archiver} from '../platform/Archiver';
import {translateDiskFull} from './diskFull';
import {fileSystem} from './fileSystem';

export const archiver: Archiver = {
  createArchive: async (sourceDirectory, archivePath) => {
    // On Android, `zip` adds entries to an existing archive.
    await fileSystem.removePath(archivePath);
    await translateDiskFull(zip(sourceDirectory, archivePath, NO_COMPRESSION));
  },
  getUncompressedSize: archivePath => getUncompressedSize(archivePath),
  extractArchive: async (archivePath, outputDirectory) => {
    await translateDiskFull(unzip(archivePath, outputDirectory));
  },
};
