import {writeFileSync} from 'node:fs';

import {ImageManipulator} from 'expo-image-manipulator';

import {
  CachesDirectoryPath,
  disk,
} from '../../../dev/testing/nativeLibraries/reactNativeFs';
import {DiskFullError} from '../platform/FileSystem';
import {imageResizer} from './imageResizer';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../../dev/testing/nativeLibraries/reactNativeFs'),
);
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: {manipulate: jest.fn()},
  SaveFormat: {JPEG: 'jpeg'},
}));

const OPTIONS = {maxLongEdge: 2048, quality: 0.8};
const OUTPUT_PATH = `${CachesDirectoryPath}/output.jpg`;

/** Returns the list that collects each rendered image. */
function mockSourceImage(width, height) {
  const renderedImages = [];
  let size = {width, height};
  ImageManipulator.manipulate.mockReturnValue({
    resize: newSize => {
      size = newSize;
    },
    release: () => {},
    renderAsync: async () => {
      const imageSize = size;
      const image = {
        ...imageSize,
        release: jest.fn(),
        // Android resolves with a truncated file when the disk is full.
        saveAsync: async () => {
          writeFileSync(OUTPUT_PATH, disk.isFull ? 'ffd8' : 'ffd8ffd9', 'hex');
          return {uri: `file://${OUTPUT_PATH}`, ...imageSize};
        },
      };
      renderedImages.push(image);
      return image;
    },
  });
  return renderedImages;
}

test.each([
  ['shrinks a landscape image', [4032, 3024], [2048, 1536]],
  ['shrinks a portrait image', [3024, 4032], [1536, 2048]],
  ['does not upscale', [800, 600], [800, 600]],
  ['keeps at least one pixel on the short edge', [9000, 1], [2048, 1]],
])('resizeImage %s', async (_name, sourceSize, [width, height]) => {
  mockSourceImage(...sourceSize);

  expect(await imageResizer.resizeImage('/photo.heic', OPTIONS)).toEqual({
    path: OUTPUT_PATH,
    width,
    height,
  });
});

test('resizeImage releases each native bitmap', async () => {
  const renderedImages = mockSourceImage(4032, 3024);

  await imageResizer.resizeImage('/photo.heic', OPTIONS);

  expect(renderedImages.map(image => image.release.mock.calls.length)).toEqual([
    1, 1,
  ]);
});

test('resizeImage rejects with DiskFullError when a full disk truncates the JPEG', async () => {
  mockSourceImage(800, 600);
  disk.isFull = true;

  await expect(
    imageResizer.resizeImage('/photo.heic', OPTIONS),
  ).rejects.toBeInstanceOf(DiskFullError);
});
