import {readFileSync} from 'node:fs';

import sharp from 'sharp';

import {THEMES} from '../app/styles/themes';
import {createPolarstepsArchive} from '../dev/testing/importSamples';
import {createSolidImage} from '../dev/testing/nodeImages';
import {openApp} from './harness/openApp';

/** Returns how many pixels of the screen have `color`, which is `#RRGGBB`. */
async function countPixels(page, color) {
  const pixels = await sharp(await page.screenshot())
    .removeAlpha()
    .raw()
    .toBuffer();
  const expectedValue = parseInt(color.slice(1), 16);
  let pixelCount = 0;
  for (let offset = 0; offset < pixels.length; offset += 3) {
    pixelCount += Number(pixels.readUIntBE(offset, 3) === expectedValue);
  }
  return pixelCount;
}

async function tapSettingsRow({page, tap}, name) {
  await tap(page.getByRole('button', {name: 'Settings'}));
  const row = page.getByRole('button', {name});
  await row.scrollIntoViewIfNeeded();
  await tap(row);
}

async function importFile({page, pickFiles, tap}, buffer) {
  await tap(page.getByRole('button', {name: 'Import from another app'}));
  await pickFiles(page.getByRole('button', {name: 'Spreadsheet'}), [
    {name: 'travels', mimeType: 'application/octet-stream', buffer},
  ]);
  await tap(page.getByRole('button', {name: 'Add to my map'}));
  await page.getByText('Your travels are in').waitFor();
}

test('a pasted list colours the map', async () => {
  const {page, tap} = await openApp();
  const livedColor = THEMES.coral.colors.lived;
  const initialPixelCount = await countPixels(page, livedColor);

  await tap(page.getByRole('button', {name: 'Import from another app'}));
  await page
    .getByRole('textbox', {name: 'Paste a list'})
    .fill('- México\n- Kanada\nAustin, TX\nMordor');
  await tap(page.getByRole('button', {name: 'Preview import'}));
  await tap(page.getByRole('radio', {name: 'Lived'}));
  await tap(page.getByRole('button', {name: 'Add to my map'}));
  await tap(page.getByRole('button', {name: 'See my map'}));
  await page
    .getByRole('button', {name: 'See my map'})
    .waitFor({state: 'detached'});
  await page.getByText('3 / 195 · 1.5%').waitFor();

  expect(await countPixels(page, livedColor)).toBeGreaterThan(
    initialPixelCount + 5000,
  );
});

test('a Polarsteps archive becomes a trip with its photos', async () => {
  const app = await openApp();
  const photo = await createSolidImage();

  await importFile(app, createPolarstepsArchive([photo, photo]));

  expect(
    await app.page
      .getByText('1 country · 2 cities · 1 trip · 2 photos')
      .count(),
  ).toBe(1);
});

test('exported marks import into another installation', async () => {
  const source = await openApp({
    data: {countries: {NA: 'lived', PE: 'been'}, regions: {'US-CA': 'been'}},
  });
  const download = source.page.waitForEvent('download');
  await tapSettingsRow(source, 'Export marks as CSV');
  const destination = await openApp();

  await importFile(destination, readFileSync(await (await download).path()));

  expect(
    await destination.page.getByText('2 countries · 1 region').count(),
  ).toBe(1);
});
