import {openTestReferenceDatabase} from '../../../dev/testing/testDatabases';
import {getSitesByIds, getSitesOfCountry} from './unescoSiteRepository';

const PYRENEES_ID = 773;
const JERUSALEM_ID = 148;
const ILULISSAT_ID = 1149;
const VENICE_ID = 394;

let database;

beforeEach(async () => {
  database = await openTestReferenceDatabase();
});

afterEach(() => database.close());

test.each([
  ['a transboundary site', PYRENEES_ID, 'FR'],
  ['a transboundary site', PYRENEES_ID, 'ES'],
  ['Jerusalem', JERUSALEM_ID, 'IL'],
  ['Jerusalem', JERUSALEM_ID, 'PS'],
  ['a site in a territory', ILULISSAT_ID, 'GL'],
  ['a site in a territory', ILULISSAT_ID, 'DK'],
])(
  'getSitesOfCountry lists %s (%i) under %s',
  async (_description, id, countryIso2) => {
    const sites = await getSitesOfCountry(database, countryIso2, 'en');

    expect(sites.map(site => site.id)).toContain(id);
  },
);

test('getSitesOfCountry returns no site for a country without one', async () => {
  expect(await getSitesOfCountry(database, 'MC', 'en')).toEqual([]);
});

test('getSitesByIds returns a site in the requested language', async () => {
  expect(await getSitesByIds(database, [VENICE_ID], 'fr')).toEqual([
    {
      id: VENICE_ID,
      name: 'Venise et sa lagune',
      category: 'cultural',
      inscriptionYear: 1987,
      countryIso2s: ['IT'],
    },
  ]);
});

test('getSitesByIds falls back to the English name', async () => {
  expect(await getSitesByIds(database, [VENICE_ID], 'ko')).toMatchObject([
    {name: 'Venice and its Lagoon'},
  ]);
});

test('getSitesByIds leaves out an unknown id', async () => {
  expect(await getSitesByIds(database, [-1], 'en')).toEqual([]);
});
