import type {StoredPhoto} from '../../domain/trips';
import type {ResizeOptions} from '../platform/ImageResizer';
import type {Services} from '../platform/Services';
import {
  getPhotoPath,
  openPhotoDirectory,
  PHOTO_DIRECTORY_NAME,
  removePhotoFiles,
} from './photoFiles';

const RESIZE_OPTIONS: ResizeOptions = {maxLongEdge: 2048, quality: 0.82};

export type PhotoServices = Pick<
  Services,
  'device' | 'fileSystem' | 'imageResizer'
>;

/**
 * Writes a reduced copy of the image at `sourcePath` to the photo directory.
 * Rejects, leaving no file, if the image is unreadable or the disk is full (`DiskFullError`).
 */
export async function storePhoto(
  {device, fileSystem, imageResizer}: PhotoServices,
  sourcePath: string,
): Promise<StoredPhoto> {
  await openPhotoDirectory(fileSystem);
  const id = device.createUuid();
  const localUri = `${PHOTO_DIRECTORY_NAME}/${id}.jpg`;
  const {path, width, height} = await imageResizer.resizeImage(
    sourcePath,
    RESIZE_OPTIONS,
  );
  try {
    await fileSystem.moveFile(path, getPhotoPath(fileSystem, localUri));
  } catch (error) {
    await removePhotoFiles(fileSystem, [localUri]);
    await fileSystem.removePath(path);
    throw error;
  }
  return {id, localUri, width, height, addedAt: new Date().toISOString()};
}
