import {openTestReferenceDatabase} from '../../../dev/testing/testDatabases';
import {
  findCitiesByName,
  getCitiesByIds,
  getLargestCities,
  searchCities,
} from './cityRepository';

const KYOTO_ID = 1857910;
const VIENNA_ID = 2761369;

let database;

beforeEach(async () => {
  database = await openTestReferenceDatabase();
});

afterEach(() => database.close());

function searchMatches(query, options = {}) {
  return searchCities(database, {query, showDisputed: true, ...options});
}

async function searchNames(query, options = {}) {
  return (await searchMatches(query, options)).map(({city}) => city.name);
}

describe('searchCities', () => {
  test.each([
    ['sao paulo', 'São Paulo'],
    ['lodz', 'Łódź'],
    ['tromso', 'Tromsø'],
    ['saint etienne', 'Saint-Étienne'],
    ['st etienne', 'Saint-Étienne'],
    ['saint louis', 'St. Louis'],
    ['new york', 'New York City'],
    ['Hallstatt', 'Hallstatt'],
    ['  KYOTO ', 'Kyoto'],
  ])('%j finds %s first, by its own name', async (query, name) => {
    const [match] = await searchMatches(query);

    expect(match).toMatchObject({city: {name}, alternateName: null});
  });

  test.each([
    ['Wien', 'Vienna'],
    ['München', 'Munich'],
    ['東京', 'Tokyo'],
    ['교토', 'Kyoto'],
    ['Москва', 'Moscow'],
    ['Roma', 'Rome'],
    ['NYC', 'New York City'],
    ['LA', 'Los Angeles'],
  ])('the alternate name %s finds %s first', async (alternateName, name) => {
    const [match] = await searchMatches(alternateName);

    expect(match).toMatchObject({city: {name}, alternateName});
  });

  test('matches a later word of the name', async () => {
    expect(await searchNames('york')).toContain('New York City');
  });

  test('does not match inside a word', async () => {
    expect(await searchNames('allstatt')).toEqual([]);
  });

  test('ranks an exact name before a larger city', async () => {
    expect((await searchNames('par')).slice(0, 2)).toEqual(['Par', 'Paris']);
  });

  test('ranks a prefix of an alternate name after large cities whose own name matches', async () => {
    const names = await searchNames('sanc');

    expect(names.indexOf('Shanghai')).toBeGreaterThan(
      names.indexOf('Sancti Spíritus'),
    );
  });

  test('ranks a prefix of an alternate name before small towns', async () => {
    expect((await searchNames('münche'))[0]).toBe('Munich');
  });

  test('distinguishes cities of the same name by region and country', async () => {
    const cities = (await searchMatches('plymouth')).map(({city}) => city);

    expect(cities.slice(0, 2)).toMatchObject([
      {admin1: 'England', countryIso2: 'GB'},
      {admin1: 'Minnesota', countryIso2: 'US'},
    ]);
  });

  test.each(['s', 'sa', 'san'])(
    '%j returns 50 distinct cities',
    async query => {
      const matches = await searchMatches(query);

      expect(new Set(matches.map(({city}) => city.id)).size).toBe(50);
    },
  );

  test.each(['t', 'ta', 'q', 'xi'])(
    'the short prefix %j returns the cities that a scan of all keys does',
    async query => {
      const expectedRows = await database.query(
        `SELECT id FROM city_search_keys JOIN cities ON rank = city_rank
       WHERE search_key GLOB ? AND spellings IS NULL AND NOT is_disputed
       GROUP BY rank ORDER BY max(is_whole_name AND search_key = ?) DESC, rank LIMIT 50`,
        [`${query}*`, query],
      );

      const matches = await searchMatches(query, {showDisputed: false});

      expect(matches.map(({city}) => ({id: city.id}))).toEqual(expectedRows);
    },
  );

  test('countryIso2 limits the results to one country', async () => {
    const matches = await searchMatches('paris', {countryIso2: 'US'});

    expect(new Set(matches.map(({city}) => city.countryIso2))).toEqual(
      new Set(['US']),
    );
  });

  test('a short prefix within a country finds its small towns', async () => {
    expect(await searchNames('v', {countryIso2: 'LI'})).toEqual(['Vaduz']);
  });

  test.each([
    ['Hargeysa', 'XS'],
    ['Kyrenia', 'XC'],
    ['Sokhumi', 'XA'],
    ['Nicosia', 'CY'],
    ['Windhoek', 'NA'],
  ])('%s is in %s', async (query, countryIso2) => {
    const [match] = await searchMatches(query);

    expect(match.city.countryIso2).toBe(countryIso2);
  });

  test('a Vietnamese city has no region name, since its code was reassigned', async () => {
    const [match] = await searchMatches('tuyen quang');

    expect(match.city.admin1).toBeNull();
  });

  test('a Taiwanese city has no region name, since GeoNames has historical ones', async () => {
    const [match] = await searchMatches('kaohsiung');

    expect(match.city.admin1).toBeNull();
  });

  test('hides the cities of a disputed territory when showDisputed is false', async () => {
    expect(await searchNames('hargeysa', {showDisputed: false})).toEqual([]);
  });

  test.each([
    ['a percent sign', '%'],
    ['a LIKE pattern', 'par%'],
    ['an underscore', 'p_ris'],
    ['quotes', `'"`],
    ['a backslash', '\\'],
    ['SQL syntax', "' OR 1=1 --"],
    ['an emoji', '🗼'],
    ['half a surrogate pair', '\ud83d'],
    ['only spaces', '   '],
    ['1,000 characters', 'paris'.repeat(200)],
  ])('%s is plain text that matches nothing', async (_description, query) => {
    expect(await searchNames(query)).toEqual([]);
  });
});

describe('getCitiesByIds', () => {
  test('returns every field of a city', async () => {
    expect(await getCitiesByIds(database, [KYOTO_ID])).toEqual([
      {
        id: KYOTO_ID,
        name: 'Kyoto',
        asciiName: 'Kyoto',
        countryIso2: 'JP',
        admin1: 'Kyoto',
        lat: 35.02107,
        lon: 135.75385,
        population: 1463723,
      },
    ]);
  });

  test('leaves out an unknown id', async () => {
    expect(await getCitiesByIds(database, [-1, VIENNA_ID])).toMatchObject([
      {name: 'Vienna'},
    ]);
  });

  test('accepts more ids than SQLite has parameters', async () => {
    const ids = [...Array(40_000).fill(-1), VIENNA_ID];

    expect(await getCitiesByIds(database, ids)).toHaveLength(1);
  });
});

test('getLargestCities returns the cities of a country by population', async () => {
  const cities = await getLargestCities(database, 'JP');

  expect(cities.slice(0, 3).map(city => city.name)).toEqual([
    'Tokyo',
    'Yokohama',
    'Osaka',
  ]);
});

describe('findCitiesByName', () => {
  test('keys the matches by folded name', async () => {
    const matchesByName = await findCitiesByName(database, ['KYŌTO', 'Wien']);

    expect(Object.fromEntries(matchesByName)).toMatchObject({
      kyoto: [{city: {id: KYOTO_ID}, alternateName: null}],
      wien: [{city: {id: VIENNA_ID}, alternateName: 'Wien'}],
    });
  });

  test('lists cities of the same name by population', async () => {
    const matches = (await findCitiesByName(database, ['Plymouth'])).get(
      'plymouth',
    );

    expect(matches.slice(0, 2).map(({city}) => city.countryIso2)).toEqual([
      'GB',
      'US',
    ]);
  });

  test('does not match a prefix, a later word or a blank name', async () => {
    expect(
      await findCitiesByName(database, ['Hallstat', 'York City', '']),
    ).toEqual(new Map());
  });
});
