import fc from 'fast-check';
import Papa from 'papaparse';

import {CITY_IDS} from '../../../dev/profiles/demoProfile';
import {createImportHarness} from '../../../dev/testing/importHarness';
import {addDays} from '../../domain/dates';
import {LOCALES} from '../../domain/locales';
import {MARK_STATUSES} from '../../domain/userData';
import {getCountries} from '../reference/countries';
import {loadRegionNames} from '../reference/outlineAssets';
import {readSavedData} from './applyImport';
import {createCsv} from './exportCsv';

const DATE_RANGE = {startDate: '2024-05-01', endDate: '2024-05-03'};

const iso2Arbitrary = fc.constantFrom(
  ...getCountries().map(country => country.iso2),
);
const cityIdArbitrary = fc.constantFrom(...Object.values(CITY_IDS));
const markArbitrary = fc.tuple(
  fc.constantFrom(...MARK_STATUSES),
  fc.option(fc.integer({min: 1900, max: 2026})),
);
const textArbitrary = fc
  .string({
    unit: fc.constantFrom(...'=+-@\'",;|\t\n aZ1é京🌍'),
    minLength: 1,
    maxLength: 12,
  })
  .map(text => text.trim())
  .filter(text => text !== '');
const tripArbitrary = fc
  .record({
    name: textArbitrary,
    note: fc.option(textArbitrary, {nil: undefined}),
    dayOffset: fc.nat(60_000),
    dayCount: fc.nat(400),
    countryIso2s: fc.uniqueArray(iso2Arbitrary, {maxLength: 3}),
    cityIds: fc.uniqueArray(cityIdArbitrary, {maxLength: 3}),
  })
  .map(({dayOffset, dayCount, ...trip}) => ({
    ...trip,
    startDate: addDays('1900-01-01', dayOffset),
    endDate: addDays('1900-01-01', dayOffset + dayCount),
  }));
const dataArbitrary = fc.record({
  countries: fc.dictionary(iso2Arbitrary, markArbitrary, {minKeys: 1}),
  regions: fc.dictionary(
    fc.constantFrom(...Object.keys(loadRegionNames())),
    markArbitrary,
  ),
  cities: fc.dictionary(cityIdArbitrary.map(String), markArbitrary),
  trips: fc.array(tripArbitrary, {minLength: 1, maxLength: 5}),
});

/** Returns the data without the values that an import generates: timestamps and mark ids. */
async function readComparableData({userDatabase}) {
  const {marks, trips} = await readSavedData(userDatabase);
  return {
    marks: marks.map(mark => ({...mark, id: null, updatedAt: null})),
    trips: Object.fromEntries(
      trips.map(trip => [trip.id, {...trip, createdAt: null, updatedAt: null}]),
    ),
  };
}

test('marks and trips import back to the same data', async () => {
  const property = fc.asyncProperty(
    dataArbitrary,
    fc.constantFrom(...LOCALES),
    async (data, locale) => {
      const source = await createImportHarness({data});
      const destination = await createImportHarness();

      await destination.importFile(
        await createCsv(source.context, 'trips', locale),
      );
      await destination.importFile(
        await createCsv(source.context, 'marks', locale),
      );

      expect(await readComparableData(destination.context)).toEqual(
        await readComparableData(source.context),
      );
    },
  );

  await fc.assert(property, {seed: 20260101, numRuns: 40});
});

test('two trips with the same name and dates stay two', async () => {
  const trip = {name: 'Twin', ...DATE_RANGE};
  const source = await createImportHarness({data: {trips: [trip, trip]}});
  const destination = await createImportHarness();

  const {rows} = await destination.importFile(
    await createCsv(source.context, 'trips', 'en'),
  );

  expect(rows.trips).toHaveLength(2);
});

test('an exported trip that was renamed since is not added again', async () => {
  const {context, importFile} = await createImportHarness({
    data: {trips: [{name: 'Old', ...DATE_RANGE}]},
  });
  const text = await createCsv(context, 'trips', 'en');
  await context.userDatabase.execute("UPDATE trip SET name = 'New'");

  const {rows} = await importFile(text);

  expect(rows.trips).toEqual([]);
});

test('exported trips mark no place', async () => {
  const source = await createImportHarness({
    data: {trips: [{name: 'Kansai', ...DATE_RANGE, cityIds: [CITY_IDS.kyoto]}]},
  });
  const destination = await createImportHarness();

  const {rows} = await destination.importFile(
    await createCsv(source.context, 'trips', 'en'),
  );

  expect(rows.marks).toEqual([]);
});

test('the marks file has a byte order mark, CRLF and readable names', async () => {
  const {context} = await createImportHarness({
    data: {
      countries: {NA: ['lived', 2019]},
      cities: {[CITY_IDS.kyoto]: 'want'},
    },
  });

  expect(await createCsv(context, 'marks', 'fr')).toBe(
    '\ufeffcountry,region,city,status,first_visited_year,kind,ref_id\r\n' +
      'Namibie,,,lived,2019,country,NA\r\n' +
      'Japon,Kyoto,Kyoto,want,,city,1857910\r\n',
  );
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1\n+1'])(
  'the note %j stays text in a spreadsheet',
  async note => {
    const {context} = await createImportHarness({
      data: {trips: [{name: 'Trip', ...DATE_RANGE, note}]},
    });

    const {data} = Papa.parse(await createCsv(context, 'trips', 'en'), {
      header: true,
    });

    expect(data[0].note).toBe(`'${note}`);
  },
);
