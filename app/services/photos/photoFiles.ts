import type {FileSystem} from '../platform/FileSystem';
import type {SqlExecutor} from '../storage/sqlDatabase';
import {findUnreferencedPhotoUris} from '../storage/tripRepository';

export const PHOTO_DIRECTORY_NAME = 'photos';

let activeCleanup: Promise<unknown> = Promise.resolve();

/** Returns the absolute path of the photo whose stored path is `localUri`. */
export function getPhotoPath(fileSystem: FileSystem, localUri: string): string {
  return `${fileSystem.documentDirectory}/${localUri}`;
}

function getPhotoDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.documentDirectory}/${PHOTO_DIRECTORY_NAME}`;
}

/**
 * Creates the photo directory and returns its path, after the start-up cleanup has
 * ended. Call it before writing there: the cleanup removes a file that has no row yet.
 */
export async function openPhotoDirectory(
  fileSystem: FileSystem,
): Promise<string> {
  await activeCleanup;
  const photoDirectory = getPhotoDirectory(fileSystem);
  await fileSystem.createDirectory(photoDirectory);
  return photoDirectory;
}

/** Never rejects: the next start-up cleanup removes a file whose removal fails. */
export async function removePhotoFiles(
  fileSystem: FileSystem,
  localUris: readonly string[],
): Promise<void> {
  await Promise.allSettled(
    localUris.map(localUri =>
      fileSystem.removePath(getPhotoPath(fileSystem, localUri)),
    ),
  );
}

/** Removes the files of those `localUris` that no photo row references. */
export async function removeUnreferencedPhotos(
  fileSystem: FileSystem,
  executor: SqlExecutor,
  localUris: readonly string[],
): Promise<void> {
  await removePhotoFiles(
    fileSystem,
    await findUnreferencedPhotoUris(executor, localUris),
  );
}

async function listPhotoUris(fileSystem: FileSystem): Promise<string[]> {
  const photoDirectory = getPhotoDirectory(fileSystem);
  if (!(await fileSystem.exists(photoDirectory))) {
    return [];
  }
  const entries = await fileSystem.listDirectory(photoDirectory);
  return entries.map(entry => `${PHOTO_DIRECTORY_NAME}/${entry.name}`);
}

/**
 * Starts removing the photo files that a crash left without a row. Call it once,
 * before any screen mounts. A failed cleanup runs again at the next start-up.
 */
export function startPhotoCleanup(
  fileSystem: FileSystem,
  executor: SqlExecutor,
): void {
  activeCleanup = listPhotoUris(fileSystem)
    .then(localUris =>
      removeUnreferencedPhotos(fileSystem, executor, localUris),
    )
    .catch(() => undefined);
}
