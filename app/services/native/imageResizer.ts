import {
  ImageManipulator,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator';

import type {ImageFile, ImageResizer} from '../platform/ImageResizer';
import {translateDiskFull} from './diskFull';
import {fileSystem} from './fileSystem';
import {convertPathToUri, convertUriToPath} from './fileUri';

/** Both platforms apply the EXIF orientation when they decode, so `width` and `height` are upright. */
async function renderImage(
  sourcePath: string,
  maxLongEdge: number,
): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(convertPathToUri(sourcePath));
  try {
    const original = await context.renderAsync();
    const {width, height} = original;
    const scale = maxLongEdge / Math.max(width, height);
    if (scale >= 1) {
      return original;
    }
    original.release();
    context.resize({
      width: Math.max(1, Math.round(width * scale)),
      height: Math.max(1, Math.round(height * scale)),
    });
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

async function hasEndOfImageMarker(path: string): Promise<boolean> {
  const offset = Math.max(0, (await fileSystem.getFileSize(path)) - 2);
  const [firstByte, secondByte] = await fileSystem.readBytes(path, offset, 2);
  return firstByte === 0xff && secondByte === 0xd9;
}

/** Encodes from pixels, so none of the source's metadata, such as its location, is written. */
async function saveJpeg(image: ImageRef, quality: number): Promise<ImageFile> {
  const {uri, width, height} = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: quality,
  });
  const path = convertUriToPath(uri);
  // On Android, `saveAsync` ignores the result of Bitmap.compress and resolves after a failed write.
  if (!(await hasEndOfImageMarker(path))) {
    await fileSystem.removePath(path);
    throw new Error(`JPEG file ${path} is truncated`);
  }
  return {path, width, height};
}

export const imageResizer: ImageResizer = {
  resizeImage: async (sourcePath, {maxLongEdge, quality}) => {
    const image = await renderImage(sourcePath, maxLongEdge);
    try {
      return await translateDiskFull(saveJpeg(image, quality));
    } finally {
      image.release();
    }
  },
};
