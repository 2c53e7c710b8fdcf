import {LOCALES, type Locale} from '../../domain/locales';
import {foldText} from '../../domain/textSearch';
import {
  getCountries,
  getCountryAliases,
  getCountryName,
} from '../reference/countries';
import {loadRegionNames} from '../reference/outlineAssets';

/** Maps `createNameKey(name)` to the ids of the places with that name. */
type NameIndex = Map<string, string[]>;

/** English names that the reference data lacks. With the first, "Congo" has two candidates and the user chooses. */
const ADDED_NAMES: Record<string, string[] | undefined> = {
  CD: ['Congo'],
  'US-DC': ['District of Columbia'],
};

const countryIndexes = new Map<Locale, NameIndex>();
const regionIndexes = new Map<Locale, NameIndex>();

/** Gives "St. Kitts & Nevis" and "Saint Kitts and Nevis" one key, as it does "U.S.A." and "the USA". */
export function createNameKey(name: string): string {
  return foldText(name.replace(/&/g, ' and '))
    .replace(/\bst\b/g, 'saint')
    .replace(/\bthe\b| /g, '');
}

function createIndex(
  locale: Locale,
  namesById: readonly (readonly [string, readonly string[]])[],
): NameIndex {
  const index: NameIndex = new Map();
  for (const [id, names] of namesById) {
    const addedNames = locale === 'en' ? (ADDED_NAMES[id] ?? []) : [];
    for (const key of new Set([...names, ...addedNames].map(createNameKey))) {
      index.set(key, [...(index.get(key) ?? []), id]);
    }
  }
  return index;
}

function getCountryIndex(locale: Locale): NameIndex {
  const index =
    countryIndexes.get(locale) ??
    createIndex(
      locale,
      getCountries().map(({iso2}) => [
        iso2,
        [getCountryName(iso2, locale), ...getCountryAliases(iso2, locale)],
      ]),
    );
  countryIndexes.set(locale, index);
  return index;
}

function getRegionIndex(locale: Locale): NameIndex {
  const index =
    regionIndexes.get(locale) ??
    createIndex(
      locale,
      Object.entries(loadRegionNames()).map(([id, names]) => [
        id,
        [names[locale] ?? names.en],
      ]),
    );
  regionIndexes.set(locale, index);
  return index;
}

/** Returns one function per index that `locale` needs, so that the caller can yield between them. */
export function getIndexBuilders(locale: Locale): (() => void)[] {
  return [
    ...LOCALES.map(indexLocale => () => getCountryIndex(indexLocale)),
    ...(['en', locale] as const).map(
      indexLocale => () => getRegionIndex(indexLocale),
    ),
  ];
}

/** Searches `locale`, then every other language: a name may mean different countries in two. */
export function findCountryIso2sByKey(key: string, locale: Locale): string[] {
  for (const indexLocale of [locale, ...LOCALES]) {
    const iso2s = getCountryIndex(indexLocale).get(key);
    if (iso2s !== undefined) {
      return iso2s;
    }
  }
  return [];
}

/** Searches `locale` and English. */
export function findRegionIdsByKey(key: string, locale: Locale): string[] {
  return [
    ...new Set([
      ...(getRegionIndex(locale).get(key) ?? []),
      ...(getRegionIndex('en').get(key) ?? []),
    ]),
  ];
}
