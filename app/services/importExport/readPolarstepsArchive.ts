import {ImportError} from '../../domain/import/importError';
import type {ImportSource} from '../../domain/import/importSource';
import {assertArchiveSize} from '../../domain/import/limits';
import {
  parsePolarsteps,
  type StepPhotoPaths,
} from '../../domain/import/parsePolarsteps';
import {SNAPSHOT_FILE_NAME} from '../backup/archiveFormat';
import {assertFreeSpace} from '../backup/temporaryFiles';
import {DiskFullError, type FileSystem} from '../platform/FileSystem';
import type {ImportContext} from './ImportContext';
import {readTextFile} from './readTextFile';

const TRIP_FILE_NAME = 'trip.json';
/** An export has `trip/<trip>/trip.json`. Packing it again can add a directory or two above. */
const MAX_SEARCH_DEPTH = 4;
/** A top-level entry of an Excel, an OpenDocument and a Numbers file. */
const SPREADSHEET_ENTRY_NAMES = ['xl', 'content.xml', 'Index'];

function rethrowAsCorrupt(error: unknown): never {
  throw error instanceof DiskFullError
    ? error
    : new ImportError(
        'corruptArchive',
        `archive is unreadable: ${String(error)}`,
      );
}

/** Returns the sorted names in `directory`, without hidden files and macOS metadata. */
async function listNames(
  fileSystem: FileSystem,
  directory: string,
  type: 'file' | 'directory',
): Promise<string[]> {
  const entries = await fileSystem.listDirectory(directory);
  return entries
    .filter(
      ({name, isDirectory}) =>
        isDirectory === (type === 'directory') &&
        !name.startsWith('.') &&
        name !== '__MACOSX',
    )
    .map(({name}) => name)
    .sort();
}

async function findTripDirectories(
  fileSystem: FileSystem,
  directory: string,
  depth: number,
): Promise<string[]> {
  if (await fileSystem.exists(`${directory}/${TRIP_FILE_NAME}`)) {
    return [directory];
  }
  const names =
    depth < MAX_SEARCH_DEPTH
      ? await listNames(fileSystem, directory, 'directory')
      : [];
  const directories = await Promise.all(
    names.map(name =>
      findTripDirectories(fileSystem, `${directory}/${name}`, depth + 1),
    ),
  );
  return directories.flat();
}

/** A step's photos are in `<name>_<step id>/photos/`. */
async function listStepPhotos(
  fileSystem: FileSystem,
  tripDirectory: string,
): Promise<StepPhotoPaths> {
  const pathsByStepId = new Map<string, string[]>();
  for (const name of await listNames(fileSystem, tripDirectory, 'directory')) {
    const photoDirectory = `${tripDirectory}/${name}/photos`;
    if (await fileSystem.exists(photoDirectory)) {
      const fileNames = await listNames(fileSystem, photoDirectory, 'file');
      pathsByStepId.set(
        name.slice(name.lastIndexOf('_') + 1),
        fileNames.map(fileName => `${photoDirectory}/${fileName}`),
      );
    }
  }
  return pathsByStepId;
}

/** A trip that cannot be parsed becomes an issue, so that the others are still imported. */
async function readTrip(
  fileSystem: FileSystem,
  tripDirectory: string,
): Promise<ImportSource> {
  try {
    return parsePolarsteps(
      await readTextFile(fileSystem, `${tripDirectory}/${TRIP_FILE_NAME}`),
      await listStepPhotos(fileSystem, tripDirectory),
    );
  } catch (error) {
    if (!(error instanceof ImportError)) {
      throw error;
    }
    const text = tripDirectory.slice(tripDirectory.lastIndexOf('/') + 1);
    return {
      marks: [],
      trips: [],
      issues: [{line: null, text, reason: 'unreadableTrip'}],
    };
  }
}

async function createUnsupportedArchiveError(
  fileSystem: FileSystem,
  directory: string,
): Promise<ImportError> {
  const names = (await fileSystem.listDirectory(directory)).map(
    ({name}) => name,
  );
  const message = `archive has no ${TRIP_FILE_NAME}`;
  if (names.includes(SNAPSHOT_FILE_NAME)) {
    return new ImportError('farflungArchive', message);
  }
  const isSpreadsheet = SPREADSHEET_ENTRY_NAMES.some(name =>
    names.includes(name),
  );
  return new ImportError(
    isSpreadsheet ? 'spreadsheetFile' : 'unsupportedArchive',
    message,
  );
}

/** Extracts `archivePath` into `outputDirectory`, which the trips' `photoPaths` then point into. */
export async function readPolarstepsArchive(
  {archiver, fileSystem}: Pick<ImportContext, 'archiver' | 'fileSystem'>,
  archivePath: string,
  outputDirectory: string,
): Promise<ImportSource> {
  const byteCount = await archiver
    .getUncompressedSize(archivePath)
    .catch(rethrowAsCorrupt);
  assertArchiveSize(byteCount);
  await assertFreeSpace(fileSystem, byteCount);
  await fileSystem.createDirectory(outputDirectory);
  await archiver
    .extractArchive(archivePath, outputDirectory)
    .catch(rethrowAsCorrupt);

  const sources: ImportSource[] = [];
  for (const tripDirectory of await findTripDirectories(
    fileSystem,
    outputDirectory,
    0,
  )) {
    sources.push(await readTrip(fileSystem, tripDirectory));
  }
  if (sources.length === 0) {
    throw await createUnsupportedArchiveError(fileSystem, outputDirectory);
  }
  return {
    marks: [],
    trips: sources.flatMap(source => source.trips),
    issues: sources.flatMap(source => source.issues),
  };
}
