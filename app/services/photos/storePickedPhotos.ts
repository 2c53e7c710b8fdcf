import type {StoredPhoto} from '../../domain/trips';
import {DiskFullError} from '../platform/FileSystem';
import {removePhotoFiles} from './photoFiles';
import {type PhotoServices, storePhoto} from './storePhoto';

export interface PickedPhotoOptions {
  /** The largest number of photos to store, or null for no limit. */
  maxPhotoCount: number | null;
  /** Aborting stops the batch and removes the photo in progress. */
  signal: AbortSignal;
  onPhotoStarted: (index: number) => void;
  onPhotoStored: (photo: StoredPhoto) => void;
}

export interface PickedPhotoReport {
  unreadableCount: number;
  stopReason: 'limitReached' | 'diskFull' | 'aborted' | null;
}

async function storeEachPhoto(
  services: PhotoServices,
  paths: readonly string[],
  options: PickedPhotoOptions,
): Promise<PickedPhotoReport> {
  let unreadableCount = 0;
  for (const [index, path] of paths.entries()) {
    if (options.signal.aborted) {
      return {unreadableCount, stopReason: 'aborted'};
    }
    if (index - unreadableCount === options.maxPhotoCount) {
      return {unreadableCount, stopReason: 'limitReached'};
    }
    options.onPhotoStarted(index);
    try {
      const photo = await storePhoto(services, path);
      if (options.signal.aborted) {
        await removePhotoFiles(services.fileSystem, [photo.localUri]);
        return {unreadableCount, stopReason: 'aborted'};
      }
      options.onPhotoStored(photo);
    } catch (error) {
      if (error instanceof DiskFullError) {
        return {unreadableCount, stopReason: 'diskFull'};
      }
      unreadableCount++;
    }
  }
  return {unreadableCount, stopReason: null};
}

/**
 * Stores the picker's temporary copies at `paths`, then removes them. Photos are
 * decoded one at a time to bound memory, and an unreadable one is skipped.
 */
export async function storePickedPhotos(
  services: PhotoServices,
  paths: readonly string[],
  options: PickedPhotoOptions,
): Promise<PickedPhotoReport> {
  const report = await storeEachPhoto(services, paths, options);
  await Promise.allSettled(
    paths.map(path => services.fileSystem.removePath(path)),
  );
  return report;
}
