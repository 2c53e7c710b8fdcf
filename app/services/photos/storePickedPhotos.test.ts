import {readdirSync} from 'node:fs';

import sharp from 'sharp';

import {createTestServices} from '../../../dev/testing/createTestServices';
import {createSolidImage} from '../../../dev/testing/nodeImages';
import {DiskFullError} from '../platform/FileSystem';
import {getPhotoPath} from './photoFiles';
import {storePickedPhotos} from './storePickedPhotos';

const UNREADABLE_IMAGE = Buffer.from('not an image');

let services;
let image;

beforeEach(async () => {
  services = createTestServices();
  image = await createSolidImage();
});

async function storeImages(images, options = {}) {
  services.photoPicker.nextPhotos = images;
  const {paths} = await services.photoPicker.pickPhotos(null);
  const photos = [];
  const report = await storePickedPhotos(services, paths, {
    maxPhotoCount: null,
    signal: new AbortController().signal,
    onPhotoStarted: () => {},
    onPhotoStored: photo => photos.push(photo),
    ...options,
  });
  return {photos, report};
}

function listPhotoFiles() {
  return readdirSync(`${services.fileSystem.documentDirectory}/photos`);
}

test('a large photo is stored with a 2048 px long edge', async () => {
  const largeImage = await createSolidImage({width: 3000, height: 4000});

  const {photos} = await storeImages([largeImage]);

  const path = getPhotoPath(services.fileSystem, photos[0].localUri);
  expect(await sharp(path).metadata()).toMatchObject({
    width: 1536,
    height: 2048,
  });
});

test('localUri is relative to the document directory', async () => {
  const {photos} = await storeImages([image]);

  expect(photos[0].localUri).toBe(`photos/${photos[0].id}.jpg`);
});

test('an unreadable photo is skipped and counted', async () => {
  const {photos, report} = await storeImages([image, UNREADABLE_IMAGE, image]);

  expect(photos).toHaveLength(2);
  expect(report).toEqual({unreadableCount: 1, stopReason: null});
});

test('photos past maxPhotoCount are not stored', async () => {
  const {report} = await storeImages([image, image, image], {maxPhotoCount: 2});

  expect(listPhotoFiles()).toHaveLength(2);
  expect(report.stopReason).toBe('limitReached');
});

test('an unreadable photo does not count toward maxPhotoCount', async () => {
  const {photos} = await storeImages([UNREADABLE_IMAGE, image], {
    maxPhotoCount: 1,
  });

  expect(photos).toHaveLength(1);
});

test('a full disk stops the batch and keeps the earlier photos', async () => {
  const {photos, report} = await storeImages([image, image, image], {
    onPhotoStarted: index => {
      services.switches.isDiskFull = index > 0;
    },
  });

  expect(photos).toHaveLength(1);
  expect(report).toEqual({unreadableCount: 0, stopReason: 'diskFull'});
});

test('a move that fails midway leaves no partial file', async () => {
  const {fileSystem} = services;
  fileSystem.moveFile = async (_sourcePath, destinationPath) => {
    await fileSystem.writeText(destinationPath, 'partial');
    throw new DiskFullError();
  };

  await storeImages([image]);

  expect(listPhotoFiles()).toEqual([]);
  expect(readdirSync(fileSystem.cacheDirectory)).toEqual([]);
});

test('aborting removes the photo in progress', async () => {
  const controller = new AbortController();

  const {photos} = await storeImages([image, image], {
    signal: controller.signal,
    onPhotoStarted: () => controller.abort(),
  });

  expect(photos).toEqual([]);
  expect(listPhotoFiles()).toEqual([]);
});

test('every temporary copy is removed, stored or not', async () => {
  await storeImages([UNREADABLE_IMAGE, image, image], {maxPhotoCount: 1});

  expect(readdirSync(services.fileSystem.cacheDirectory)).toEqual([]);
});
