import {randomUUID} from 'node:crypto';

import sharp from 'sharp';

import type {FileSystem} from '../../app/services/platform/FileSystem';
import type {ImageResizer} from '../../app/services/platform/ImageResizer';
import type {PixelSize} from '../../app/services/platform/ViewCapture';

/** Returns an encoded image of one colour. */
export function createSolidImage(
  size: PixelSize = {width: 64, height: 48},
  format: 'jpeg' | 'png' = 'jpeg',
): Promise<Uint8Array> {
  return sharp({create: {...size, channels: 3, background: '#3A7CA5'}})
    .toFormat(format)
    .toBuffer();
}

export function createNodeImageResizer(fileSystem: FileSystem): ImageResizer {
  return {
    async resizeImage(sourcePath, {maxLongEdge, quality}) {
      const {data, info} = await sharp(sourcePath)
        .rotate()
        .resize(maxLongEdge, maxLongEdge, {
          fit: 'inside',
          withoutEnlargement: true,
        })
        .jpeg({quality: Math.round(quality * 100)})
        .toBuffer({resolveWithObject: true});
      const path = `${fileSystem.cacheDirectory}/${randomUUID()}.jpg`;
      await fileSystem.appendBytes(path, data);
      return {path, width: info.width, height: info.height};
    },
  };
}

export function convertSvgToJpeg(svg: string): Promise<Uint8Array> {
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
