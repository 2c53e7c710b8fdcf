import {LOCALES} from '../../domain/locales';
import {
  getCapitalName,
  getCountries,
  getCountry,
  getCountryName,
  getIso2ForIso3,
  searchCountries,
} from './countries';

function searchCodes(query, options = {}) {
  return searchCountries(query, {
    locale: 'en',
    showDisputed: true,
    ...options,
  }).map(match => match.country.iso2);
}

describe('getCountries', () => {
  test.each([
    ['AF', 54],
    ['AS', 48],
    ['EU', 44],
    ['NA', 23],
    ['SA', 12],
    ['OC', 14],
  ])('continent %s has %i states', (continent, expectedCount) => {
    const states = getCountries().filter(
      country => country.isSovereign && country.continent === continent,
    );

    expect(states).toHaveLength(expectedCount);
  });

  test('six territories are disputed', () => {
    const disputed = getCountries().filter(country => country.isDisputed);

    expect(disputed.map(country => country.iso2)).toEqual([
      'EH',
      'TW',
      'XA',
      'XC',
      'XK',
      'XS',
    ]);
  });

  test('no disputed territory is sovereign', () => {
    expect(
      getCountries().filter(
        country => country.isDisputed && country.isSovereign,
      ),
    ).toEqual([]);
  });
});

describe('getCountry', () => {
  test('returns the facts of a state', () => {
    expect(getCountry('PT')).toMatchObject({
      continent: 'EU',
      capital: 'Lisbon',
      areaKm2: 92090,
      neighbours: ['ES'],
      isSovereign: true,
      flagEmoji: '🇵🇹',
    });
  });

  test('Sri Lanka has no neighbour', () => {
    expect(getCountry('LK').neighbours).toEqual([]);
  });

  test('returns undefined for an unknown code', () => {
    expect(getCountry('ZZ')).toBeUndefined();
  });
});

describe('names', () => {
  test.each([
    ['DE', 'fr', 'Allemagne'],
    ['JP', 'ja', '日本'],
    ['HK', 'en', 'Hong Kong'],
    ['XC', 'tr', 'Kuzey Kıbrıs'],
  ])('%s in %s is %s', (iso2, locale, expected) => {
    expect(getCountryName(iso2, locale)).toBe(expected);
  });

  test.each(LOCALES)('every country has a distinct name in %s', locale => {
    const names = getCountries()
      .map(({iso2}) => getCountryName(iso2, locale))
      .filter(name => !/^[A-Z]{2}$/.test(name));

    expect(new Set(names).size).toBe(253);
  });

  test.each([
    ['AT', 'de', 'Wien'],
    ['CN', 'ru', 'Пекин'],
    ['FR', 'de', 'Paris'],
  ])('the capital of %s in %s is %s', (iso2, locale, expected) => {
    expect(getCapitalName(iso2, locale)).toBe(expected);
  });

  test('Antarctica has no capital', () => {
    expect(getCapitalName('AQ', 'en')).toBeNull();
  });

  test.each([
    ['DEU', 'DE'],
    ['XKX', 'XK'],
    ['ZZZ', undefined],
  ])('the alpha-3 code %s maps to %s', (iso3, expected) => {
    expect(getIso2ForIso3(iso3)).toBe(expected);
  });
});

describe('searchCountries', () => {
  test.each([
    ['USA', 'US'],
    ['uk', 'GB'],
    ['Holland', 'NL'],
    ['turkey', 'TR'],
    ['Korea, South', 'KR'],
    ['ivory coast', 'CI'],
    ['cote divoire', 'CI'],
    ['saint lucia', 'LC'],
    ['trinidad and tobago', 'TT'],
    ['czech republic', 'CZ'],
    ['niger', 'NE'],
    ['zealand', 'NZ'],
  ])('%j finds %s first', (query, expectedIso2) => {
    expect(searchCodes(query)[0]).toBe(expectedIso2);
  });

  test('matches the name in the current language', () => {
    expect(searchCountries('герм', {locale: 'ru', showDisputed: true})).toEqual(
      [{country: getCountry('DE'), alternateName: null}],
    );
  });

  test('matches the English name in another language, and returns it', () => {
    expect(searchCountries('germ', {locale: 'ru', showDisputed: true})).toEqual(
      [{country: getCountry('DE'), alternateName: 'Germany'}],
    );
  });

  test('lists a country once when several of its names match', () => {
    expect(searchCodes('united k')).toEqual(['GB']);
  });

  test('finds a disputed territory when showDisputed is true', () => {
    expect(searchCodes('kosovo')).toEqual(['XK']);
  });

  test('hides a disputed territory when showDisputed is false', () => {
    expect(searchCodes('kosovo', {showDisputed: false})).toEqual([]);
  });

  test('a blank query matches nothing', () => {
    expect(searchCodes(' ')).toEqual([]);
  });
});
