import sharp from 'sharp';

import {createTestServices} from '../../../dev/testing/createTestServices';
import {embedPhotos} from './embedPhotos';

const PHOTO_SIZE = {width: 1200, height: 900};

/** Embeds `slotCount` photos of noise, which compresses worse than any real photo. */
async function embedNoise(slotCount, slotSize, byteBudget) {
  const services = createTestServices();
  const noise = {type: 'gaussian', mean: 128, sigma: 90};
  await sharp({create: {...PHOTO_SIZE, channels: 3, noise}}).toFile(
    `${services.fileSystem.documentDirectory}/noise.jpg`,
  );
  const slots = Array.from({length: slotCount}, (_, index) => ({
    ...slotSize,
    photo: {...PHOTO_SIZE, id: String(index), localUri: 'noise.jpg'},
  }));
  const dataUris = await embedPhotos(services, slots, {
    byteBudget,
    signal: new AbortController().signal,
    onProgress: () => {},
  });
  return [...dataUris.values()];
}

test('a photo is resized to 240 pixels per inch of its slot', async () => {
  const [dataUri] = await embedNoise(1, {width: 144, height: 108}, 1e7);

  const image = sharp(Buffer.from(dataUri.split(',')[1], 'base64'));
  expect(await image.metadata()).toMatchObject({width: 480, height: 360});
});

test('the total size is within 5% of byteBudget', async () => {
  const dataUris = await embedNoise(20, {width: 400, height: 300}, 2e6);

  expect(dataUris.join('').length / 2e6).toBeCloseTo(1, 1);
});
