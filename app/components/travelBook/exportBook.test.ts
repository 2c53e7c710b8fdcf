import {readdirSync, writeFileSync} from 'node:fs';

import {CITY_IDS} from '../../../dev/profiles/demoProfile';
import {getSeedId} from '../../../dev/profiles/insertSeedData';
import {createSeededServices} from '../../../dev/testing/createSeededServices';
import {exportTestBook} from '../../../dev/testing/exportTestBook';
import {DiskFullError} from '../../services/platform/FileSystem';
import {BookTooLargeError} from '../../services/travelBook/bookFailure';

const JAPAN = {
  name: 'Autumn in Japan',
  startDate: '2025-11-06',
  endDate: '2025-11-20',
  note: 'Maple season.',
  countryIso2s: ['JP'],
  cityIds: [CITY_IDS.kyoto],
  photoCount: 3,
};
const PERU = {
  name: 'Andes overland',
  startDate: '2024-06-02',
  endDate: '2024-06-22',
  countryIso2s: ['PE'],
};

function createServices(data = {}, switches = {}) {
  return createSeededServices({
    data: {trips: [JAPAN, PERU], ...data},
    switches,
  });
}

function getPages(html) {
  return html.split('<section').slice(1);
}

function getText(pageHtml) {
  return `<${pageHtml}`.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ');
}

function countImages(html) {
  return html.split('src="data:image/jpeg').length - 1;
}

function listCacheFiles({fileSystem}) {
  return readdirSync(fileSystem.cacheDirectory, {
    recursive: true,
    withFileTypes: true,
  })
    .filter(entry => entry.isFile())
    .map(entry => entry.name);
}

test('a free book has the watermark on every page', async () => {
  const {html} = await exportTestBook(await createServices());

  expect(
    getPages(html).map(page => page.includes('Made with Farflung')),
  ).toEqual(Array(6).fill(true));
});

test('a Pro book has no watermark', async () => {
  const {html} = await exportTestBook(await createServices(), {
    hasWatermark: false,
  });

  expect(html).not.toContain('Farflung');
});

test.each([{kind: 'all'}, {kind: 'trip', tripId: getSeedId('trip', 0)}])(
  'markup in a name and a note is text in a book of scope $kind',
  async scope => {
    const text = '"></title><script>alert(1)</script>';
    const services = await createServices({
      trips: [{...JAPAN, name: text, note: text}, PERU],
    });

    const {html} = await exportTestBook(services, {scope});

    expect(html).not.toContain('<script');
    expect(html).toContain('&#60;script&#62;alert(1)');
  },
);

test('the cover has the years and the totals', async () => {
  const {html} = await exportTestBook(await createServices());

  expect(getText(getPages(html)[0])).toContain(
    'My travels 2024–2025 2 Countries 1 City 2 Trips 36 Days',
  );
});

test('the country list has Been and Lived countries and no Want country', async () => {
  const services = await createServices({countries: {FR: 'lived', IT: 'want'}});

  const {html} = await exportTestBook(services);

  expect(getText(getPages(html)[2])).toContain(
    'Countries Asia Japan Europe France Lived South America Peru',
  );
});

test('the contents give the first page of each trip', async () => {
  const {html} = await exportTestBook(await createServices());

  const pages = getPages(html).map(getText);
  expect(pages[2]).toContain('Autumn in Japan 6–20 Nov 2025 5');
  expect(pages[4]).toContain('15 days Autumn in Japan Japan Kyoto');
});

test('a book of one year omits the other years', async () => {
  const {html} = await exportTestBook(await createServices(), {
    scope: {kind: 'year', year: 2025},
  });

  expect(getPages(html).map(getText).join()).not.toMatch(/Peru|Andes/);
});

test('an Arabic book has right-to-left pages with Arabic country names', async () => {
  const {html} = await exportTestBook(await createServices(), {locale: 'ar'});

  expect(getPages(html)[2]).toMatch(/^ class="page" dir="rtl".*اليابان/s);
});

test('an unreadable photo is left out and counted', async () => {
  const services = await createServices();
  writeFileSync(
    `${services.fileSystem.documentDirectory}/photos/${getSeedId('photo', 1)}.jpg`,
    'truncated',
  );

  const {html, missingPhotoCount} = await exportTestBook(services);

  expect(missingPhotoCount).toBe(1);
  expect(countImages(html)).toBe(2);
  expect(html).not.toContain('src=""');
});

test('an export leaves only its PDF', async () => {
  const services = await createServices();

  await exportTestBook(services);

  expect(listCacheFiles(services)).toEqual(['Farflung.pdf']);
});

test.each(['photos', 'pages', 'printing'])(
  'cancelling in the %s phase leaves no file',
  async cancelledPhase => {
    const services = await createServices();
    const controller = new AbortController();

    const result = exportTestBook(services, {
      signal: controller.signal,
      onProgress: ({phase}) => phase === cancelledPhase && controller.abort(),
    });

    await expect(result).rejects.toMatchObject({failure: {kind: 'cancelled'}});
    expect(listCacheFiles(services)).toEqual([]);
  },
);

test('a full disk is a failure and not a missing photo', async () => {
  const services = await createServices({}, {isDiskFull: true});

  await expect(exportTestBook(services)).rejects.toBeInstanceOf(DiskFullError);
});

test('HTML above 40 MB is not sent to the PDF generator', async () => {
  const services = await createServices();
  services.fileSystem.readBase64 = async () => 'A'.repeat(14_000_000);

  await expect(exportTestBook(services)).rejects.toBeInstanceOf(
    BookTooLargeError,
  );
  expect(services.pdfGenerator.requests).toEqual([]);
});
