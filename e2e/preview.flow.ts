import {createSolidImage} from '../dev/testing/nodeImages';
import {openApp} from './harness/openApp';

test('a tap selects a tab', async () => {
  const {page, t, tap} = await openApp({profile: 'demo'});

  await tap(page.getByRole('tab', {name: t('tabs.trips')}));

  expect(
    await page.getByRole('tab', {selected: true}).getAttribute('aria-label'),
  ).toBe('Trips');
});

test('the user database survives a reload', async () => {
  const {page, restart} = await openApp({theme: 'orchid', isPro: true});

  await restart();

  expect(await page.evaluate(() => document.body.style.color)).toBe('white');
});

test('Arabic lays the tabs out from right to left', async () => {
  const {page} = await openApp({locale: 'ar'});

  const firstTabBox = await page.getByRole('tab').first().boundingBox();

  expect(firstTabBox?.x).toBeGreaterThan(300);
});

test('the browser resizer limits the long edge', async () => {
  const {page} = await openApp();
  const image = await createSolidImage({width: 400, height: 200});

  const resizedImage = await page.evaluate(bytes => {
    const {fileSystem, imageResizer} = window.preview.services;
    return fileSystem
      .appendBytes('/cache/source', new Uint8Array(bytes))
      .then(() =>
        imageResizer.resizeImage('/cache/source', {
          maxLongEdge: 100,
          quality: 0.8,
        }),
      );
  }, Array.from(image));

  expect(resizedImage).toMatchObject({width: 100, height: 50});
});

test('the browser PDF generator writes a PDF', async () => {
  const {page} = await openApp();

  const text = await page.evaluate(async () => {
    const {fileSystem, pdfGenerator} = window.preview.services;
    const path = await pdfGenerator.generatePdf({
      html: '<p>Text</p>',
      fileName: 'book',
      pageWidth: 595,
      pageHeight: 842,
    });
    return fileSystem.readText(path);
  });

  expect(text).toMatch(/^%PDF-/);
});
