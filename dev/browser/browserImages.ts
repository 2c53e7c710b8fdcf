import {toCanvas} from 'html-to-image';

import type {ImageResizer} from '../../app/services/platform/ImageResizer';
import type {
  PixelSize,
  ViewCapture,
} from '../../app/services/platform/ViewCapture';
import type {BrowserFileSystem} from './browserFileSystem';

function encodeImage(
  image: CanvasImageSource,
  {width, height}: PixelSize,
  options: ImageEncodeOptions,
): Promise<Blob> {
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
  return canvas.convertToBlob(options);
}

export async function convertSvgToJpeg(svg: string): Promise<Uint8Array> {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  const blob = await encodeImage(image, image, {type: 'image/jpeg'});
  return new Uint8Array(await blob.arrayBuffer());
}

export function createBrowserImageResizer(
  fileSystem: BrowserFileSystem,
): ImageResizer {
  return {
    async resizeImage(sourcePath, {maxLongEdge, quality}) {
      const bitmap = await createImageBitmap(fileSystem.readBlob(sourcePath));
      const scale = Math.min(
        1,
        maxLongEdge / Math.max(bitmap.width, bitmap.height),
      );
      const size = {
        width: Math.round(bitmap.width * scale),
        height: Math.round(bitmap.height * scale),
      };
      const blob = await encodeImage(bitmap, size, {
        type: 'image/jpeg',
        quality,
      });
      return {...size, path: await fileSystem.writeTemporaryFile(blob, 'jpg')};
    },
  };
}

export function createBrowserViewCapture(
  fileSystem: BrowserFileSystem,
): ViewCapture {
  return {
    async captureView(viewRef, size) {
      // react-native-web sets a view's ref to its DOM element.
      const element = viewRef.current as unknown as HTMLElement;
      const canvas = await toCanvas(element, {
        pixelRatio: size.width / element.offsetWidth,
      });
      const blob = await encodeImage(canvas, size, {type: 'image/png'});
      return fileSystem.writeTemporaryFile(blob, 'png');
    },
  };
}
