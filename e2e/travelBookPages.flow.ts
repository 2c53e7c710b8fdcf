import {A4_PAPER, LETTER_PAPER} from '../app/domain/travelBook/paper';
import {getCountries} from '../app/services/reference/countries';
import {launchChromium} from '../dev/previewServer/chromium';
import {printPdf} from '../dev/previewServer/printPdf';
import {getSeedId} from '../dev/profiles/insertSeedData';
import {createSeededServices} from '../dev/testing/createSeededServices';
import {exportTestBook} from '../dev/testing/exportTestBook';

const DATES = {startDate: '2024-12-28', endDate: '2025-01-10'};
const SENTENCE = 'We walked the old town until the lamps came on. ';

let browser;
beforeAll(async () => {
  browser = await launchChromium();
});
afterAll(() => browser.close());

function createLongNote(text) {
  return [...text.repeat(10_000)].slice(0, 10_000).join('');
}

function createTrip(text) {
  const note = createLongNote(text);
  const name = [...note.replace(/\n/g, ' ')].slice(0, 80).join('');
  return {...DATES, name, note, countryIso2s: ['JP'], photoCount: 30};
}

async function openBook(data, options = {}) {
  const services = await createSeededServices({data});
  const {html} = await exportTestBook(services, options);
  const page = await browser.newPage({offline: true});
  await page.setContent(html);
  await page.evaluate(() => document.fonts.ready);
  return page;
}

/** Returns the text of each element that comes within 20 pixels of a page edge or reaches the footer. */
function findOverflow(page) {
  return page.$$eval('.page', pages =>
    pages.flatMap(section => {
      const {left, right} = section.getBoundingClientRect();
      const {top} = section.querySelector('footer').getBoundingClientRect();
      return [...section.querySelectorAll('.block p, .block img, .flag')]
        .filter(element => {
          const range = document.createRange();
          range.selectNode(element);
          const box = range.getBoundingClientRect();
          return (
            box.left < left + 20 || box.right > right - 20 || box.bottom > top
          );
        })
        .map(element => element.textContent);
    }),
  );
}

test.each([
  ['prose', 'en', SENTENCE],
  ['one unbroken word', 'en', 'W'],
  ['many short lines', 'en', 'Day one\n'],
  ['capitals', 'ru', 'ДОЛГО ШЛИ ПО ГОРОДУ '],
  ['emoji', 'en', '🏔️🇯🇵😀'],
  ['CJK characters', 'ja', '京都の紅葉は、美しかった。'],
  ['Arabic', 'ar', 'مشينا في المدينة القديمة حتى أضاءت المصابيح. '],
  ['Hindi', 'hi', 'हम शाम तक पुराने शहर में घूमते रहे। '],
])(
  'a 10,000-character note of %s with 30 photos is printed whole',
  async (_name, locale, text) => {
    const trip = createTrip(text);

    const page = await openBook(
      {trips: [trip, {...DATES, name: 'Alps'}]},
      {locale},
    );

    const printedNote = (await page.locator('.note').allTextContents()).join(
      '',
    );
    expect(printedNote.replace(/\s/g, '')).toBe(trip.note.replace(/\s/g, ''));
    expect(await page.locator('img').count()).toBe(30);
    expect(await findOverflow(page)).toEqual([]);
  },
);

test.each([{kind: 'all'}, {kind: 'trip', tripId: getSeedId('trip', 0)}])(
  'a trip to every country fits Letter pages in a German book of scope $kind',
  async scope => {
    const countryIso2s = getCountries().map(country => country.iso2);
    const trip = {...DATES, name: 'W'.repeat(80), countryIso2s};

    const page = await openBook(
      {trips: [trip]},
      {scope, locale: 'de', paper: LETTER_PAPER},
    );

    expect(await findOverflow(page)).toEqual([]);
  },
);

test('a script in a trip name is shown as text', async () => {
  const name = '<script>x()</script>';

  const page = await openBook({trips: [{...DATES, name}]});

  expect(await page.locator('script').count()).toBe(0);
  expect(await page.locator('.title').last().textContent()).toBe(name);
});

test.each([A4_PAPER, LETTER_PAPER])(
  'each page prints on exactly one $id sheet',
  async paper => {
    const services = await createSeededServices({
      data: {trips: [createTrip(SENTENCE)]},
    });
    const {pageCount} = await exportTestBook(services, {paper});

    const pdf = await printPdf(services.pdfGenerator.requests[0]);

    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(
      pageCount,
    );
  },
);
