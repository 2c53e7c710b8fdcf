import type {Snapshot} from '../../../contracts/snapshot';
import type {Settings} from '../../domain/userData';
import {
  getPhotoPath,
  openPhotoDirectory,
  PHOTO_DIRECTORY_NAME,
  removeUnreferencedPhotos,
} from '../photos/photoFiles';
import {updateSettings} from '../storage/settingsRepository';
import {getUserTables, replaceUserTables} from '../storage/snapshotRepository';
import type {BackupContext} from './BackupContext';

/**
 * Replaces the user's data with `snapshot`, whose photos are in `contentDirectory`.
 *
 * The photos move in under new names, so no current file is touched before the
 * one transaction that swaps the rows. A kill on either side of its commit
 * leaves only unreferenced files, which the next start-up cleanup removes.
 */
export async function replaceUserData(
  {database, device, fileSystem}: BackupContext,
  snapshot: Snapshot,
  contentDirectory: string,
  settingsChanges: Partial<Settings>,
): Promise<void> {
  const {tripPhotos: previousPhotos} = await getUserTables(database);
  const tripPhotos = snapshot.tripPhotos.map(photo => ({
    ...photo,
    localUri: `${PHOTO_DIRECTORY_NAME}/${device.createUuid()}.jpg`,
  }));
  await openPhotoDirectory(fileSystem);
  try {
    for (const [index, photo] of snapshot.tripPhotos.entries()) {
      await fileSystem.moveFile(
        `${contentDirectory}/${photo.localUri}`,
        getPhotoPath(fileSystem, tripPhotos[index].localUri),
      );
    }
    await database.runTransaction(async transaction => {
      await replaceUserTables(transaction, {...snapshot, tripPhotos});
      await updateSettings(transaction, settingsChanges);
    });
  } finally {
    // Removes the previous files after a commit and the new ones otherwise.
    // A failure here must not change the result.
    await removeUnreferencedPhotos(
      fileSystem,
      database,
      [...previousPhotos, ...tripPhotos].map(photo => photo.localUri),
    ).catch(() => undefined);
  }
}
