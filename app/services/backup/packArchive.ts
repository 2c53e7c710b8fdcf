import * as v from 'valibot';

import {
  SNAPSHOT_VERSION,
  snapshotSchema,
  type Snapshot,
} from '../../../contracts/snapshot';
import type {TripPhoto} from '../../domain/userData';
import {getPhotoPath, PHOTO_DIRECTORY_NAME} from '../photos/photoFiles';
import type {FileSystem} from '../platform/FileSystem';
import {getSettings} from '../storage/settingsRepository';
import {getUserTables} from '../storage/snapshotRepository';
import type {SqlDatabase} from '../storage/sqlDatabase';
import {
  assertWithinLimit,
  MAX_EXTRACTED_BYTE_COUNT,
  MAX_SNAPSHOT_BYTE_COUNT,
  SNAPSHOT_FILE_NAME,
} from './archiveFormat';
import type {BackupContext} from './BackupContext';
import {throwIfCancelled, type OperationControl} from './operationControl';
import {assertFreeSpace} from './temporaryFiles';

export interface PackedArchive {
  path: string;
  /** The number of photos left out because their file no longer exists. */
  missingPhotoCount: number;
}

interface ExistingPhotos {
  photos: TripPhoto[];
  byteCount: number;
}

/** Rejects if the rows fail the schema, so a backup that cannot be restored never replaces one that can. */
function readSnapshot(database: SqlDatabase): Promise<Snapshot> {
  return database.runTransaction(async transaction =>
    v.parse(snapshotSchema, {
      version: SNAPSHOT_VERSION,
      createdAt: new Date().toISOString(),
      // The schema drops the purchase and account fields.
      settings: await getSettings(transaction),
      ...(await getUserTables(transaction)),
    }),
  );
}

async function findExistingPhotos(
  fileSystem: FileSystem,
  tripPhotos: readonly TripPhoto[],
): Promise<ExistingPhotos> {
  const photos: TripPhoto[] = [];
  let byteCount = 0;
  for (const photo of tripPhotos) {
    const path = getPhotoPath(fileSystem, photo.localUri);
    if (await fileSystem.exists(path)) {
      photos.push(photo);
      byteCount += await fileSystem.getFileSize(path);
    }
  }
  return {photos, byteCount};
}

/** Writes the user's data and photos to a ZIP file in `stagingDirectory`. */
export async function packArchive(
  {archiver, database, fileSystem}: BackupContext,
  stagingDirectory: string,
  {signal, onProgress}: OperationControl,
): Promise<PackedArchive> {
  onProgress({phase: 'packing'});
  const snapshot = await readSnapshot(database);
  const {photos, byteCount: photoByteCount} = await findExistingPhotos(
    fileSystem,
    snapshot.tripPhotos,
  );

  const contentDirectory = `${stagingDirectory}/content`;
  const snapshotPath = `${contentDirectory}/${SNAPSHOT_FILE_NAME}`;
  await fileSystem.createDirectory(
    `${contentDirectory}/${PHOTO_DIRECTORY_NAME}`,
  );
  await fileSystem.writeText(
    snapshotPath,
    JSON.stringify({...snapshot, tripPhotos: photos}),
  );
  const snapshotByteCount = await fileSystem.getFileSize(snapshotPath);
  const contentByteCount = snapshotByteCount + photoByteCount;
  assertWithinLimit(snapshotByteCount, MAX_SNAPSHOT_BYTE_COUNT);
  assertWithinLimit(contentByteCount, MAX_EXTRACTED_BYTE_COUNT);
  // The copies and the archive exist at the same time.
  await assertFreeSpace(fileSystem, 2 * contentByteCount);

  for (const {localUri} of photos) {
    throwIfCancelled(signal);
    await fileSystem.copyFile(
      getPhotoPath(fileSystem, localUri),
      `${contentDirectory}/${localUri}`,
    );
  }
  const path = `${stagingDirectory}/archive.zip`;
  await archiver.createArchive(contentDirectory, path);
  await fileSystem.removePath(contentDirectory);
  throwIfCancelled(signal);
  return {path, missingPhotoCount: snapshot.tripPhotos.length - photos.length};
}
