import {getCountries} from './countries';
import PUBLISHED_REGION_CODES from './publishedRegionCodes.json';
import {getRegion, getRegionIdForHascCode, getRegions} from './regions';

// Users' marks refer to these ids. Removing one needs a migration of the marks.
test('the region ids are the published ones', () => {
  const codesByCountry = getCountries()
    .filter(country => country.hasRegions)
    .map(({iso2}) => [
      iso2,
      getRegions(iso2, 'en')
        .map(({id}) => id.slice(3))
        .sort()
        .join(' '),
    ]);

  expect(Object.fromEntries(codesByCountry)).toEqual(PUBLISHED_REGION_CODES);
});

test('at least 100 countries have regions', () => {
  expect(
    getCountries().filter(country => country.hasRegions).length,
  ).toBeGreaterThanOrEqual(100);
});

test.each(
  Object.entries({
    US: 51,
    CA: 13,
    MX: 32,
    BR: 27,
    AU: 8,
    NZ: 17,
    JP: 47,
    KR: 17,
    CN: 31,
    IN: 36,
    RU: 83,
    DE: 16,
    FR: 13,
    IT: 20,
    ES: 19,
    GB: 4,
    CH: 26,
    AT: 9,
    NL: 12,
    NO: 15,
    IE: 26,
    UA: 27,
  }),
)('%s has %d regions', (iso2, expectedCount) => {
  expect(getRegions(iso2, 'en')).toHaveLength(expectedCount);
});

test('getRegions sorts by name', () => {
  expect(getRegions('GB', 'en').map(({name}) => name)).toEqual([
    'England',
    'Northern Ireland',
    'Scotland',
    'Wales',
  ]);
});

test('getRegion returns the name in the locale', () => {
  expect(getRegion('JP-20', 'ja')).toEqual({
    id: 'JP-20',
    countryIso2: 'JP',
    name: '長野県',
    type: 'prefecture',
  });
});

test.each([
  ['US-DC', 'en', 'Washington, D.C.'],
  ['US-DC', 'de', 'Washington, D.C.'],
  ['FR-IDF', 'en', 'Île-de-France'],
  ['IT-52', 'it', 'Toscana'],
  ['IT-52', 'ko', '토스카나'],
  ['NO-46', 'de', 'Vestland'],
  ['RU-MOW', 'en', 'Moscow'],
  ['UA-43', 'en', 'Crimea'],
  ['UA-30', 'uk', 'Київ'],
  ['US-WA', 'ru', 'Вашингтон'],
  ['LT-VL', 'en', 'Vilnius'],
  ['CH-GE', 'fr', 'Genève'],
  ['JP-05', 'de', 'Akita'],
  ['BE-VAN', 'it', 'Anversa'],
  ['PT-30', 'pt', 'Madeira'],
  ['GY-DE', 'ru', 'Демерара-Махайка'],
])('%s in %s is called %s', (id, locale, expectedName) => {
  expect(getRegion(id, locale).name).toBe(expectedName);
});

test.each(['ru', 'uk', 'ar', 'hi', 'ja', 'ko', 'zh'])(
  'no region falls back to its English name in %s',
  locale => {
    const untranslatedIds = Object.keys(PUBLISHED_REGION_CODES)
      .flatMap(iso2 => getRegions(iso2, locale))
      .filter(({id, name}) => name === getRegion(id, 'en').name)
      .map(({id}) => id);

    expect(untranslatedIds).toEqual([]);
  },
);

test('getRegion returns undefined for an unknown id', () => {
  expect(getRegion('JP-99', 'en')).toBeUndefined();
});

test('getRegionIdForHascCode translates a code that ISO gives to another region', () => {
  expect(getRegionIdForHascCode('CN.HA')).toBe('CN-HI');
});
