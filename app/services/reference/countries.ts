import {DEFAULT_LOCALE, type Locale} from '../../domain/locales';
import type {Country} from '../../domain/places';
import {
  foldText,
  getQueryVariants,
  getSearchKeys,
} from '../../domain/textSearch';
import {getCountryNames} from './countryNames';

export interface CountryMatch {
  country: Country;
  /** The alias or English name that matched the query, or null if the displayed name did. */
  alternateName: string | null;
}

export interface CountrySearchOptions {
  locale: Locale;
  showDisputed: boolean;
}

interface SearchEntry extends CountryMatch {
  keys: readonly string[];
}

const countries: readonly Country[] = require('../../../assets/generated/countries.json');
const countriesByIso2 = new Map(
  countries.map(country => [country.iso2, country]),
);
const searchEntriesByLocale = new Map<Locale, SearchEntry[]>();

/** Returns every state and territory, disputed ones included, in order of their codes. */
export function getCountries(): readonly Country[] {
  return countries;
}

export function getCountry(iso2: string): Country | undefined {
  return countriesByIso2.get(iso2);
}

/** Returns how many of `iso2s` are among the 195 states. */
export function countSovereignCountries(iso2s: readonly string[]): number {
  return iso2s.filter(iso2 => getCountry(iso2)?.isSovereign).length;
}

/** Returns `iso2` itself if no country has that code. */
export function getCountryName(iso2: string, locale: Locale): string {
  return getCountryNames(iso2, locale)?.name ?? iso2;
}

/** Returns null for a territory without a capital. */
export function getCapitalName(iso2: string, locale: Locale): string | null {
  return getCountryNames(iso2, locale)?.capital ?? null;
}

/** Returns the country's other names in `locale`. English also has native and official names. */
export function getCountryAliases(
  iso2: string,
  locale: Locale = DEFAULT_LOCALE,
): readonly string[] {
  return getCountryNames(iso2, locale)?.aliases ?? [];
}

export function getIso2ForIso3(iso3: string): string | undefined {
  const iso2ByIso3: Record<
    string,
    string | undefined
  > = require('../../../assets/generated/iso3Codes.json');
  return iso2ByIso3[iso3];
}

function createSearchEntries(country: Country, locale: Locale): SearchEntry[] {
  const {iso2} = country;
  const englishName = getCountryName(iso2, DEFAULT_LOCALE);
  const alternateNames = new Set([
    ...getCountryAliases(iso2, locale),
    englishName,
    ...getCountryAliases(iso2, DEFAULT_LOCALE),
  ]);
  return [
    {
      country,
      alternateName: null,
      keys: getSearchKeys(getCountryName(iso2, locale)),
    },
    ...Array.from(alternateNames, alternateName => ({
      country,
      alternateName,
      // An alias matches from its start only: many contain "of", "the" or "Islands".
      keys:
        alternateName === englishName
          ? getSearchKeys(alternateName)
          : [foldText(alternateName)],
    })),
  ];
}

function getSearchEntries(locale: Locale): SearchEntry[] {
  let entries = searchEntriesByLocale.get(locale);
  if (entries === undefined) {
    entries = [...countries]
      .sort((first, second) => second.population - first.population)
      .flatMap(country => createSearchEntries(country, locale));
    searchEntriesByLocale.set(locale, entries);
  }
  return entries;
}

/**
 * Returns exact matches first, then displayed names that start with `query`, then
 * those with a later word that does, then alternate names; each group by population.
 * A blank `query` matches nothing.
 */
export function searchCountries(
  query: string,
  {locale, showDisputed}: CountrySearchOptions,
): CountryMatch[] {
  const variants = getQueryVariants(query);
  const isMatchingKey = (key: string): boolean =>
    variants.some(variant => key.startsWith(variant));
  const entries = getSearchEntries(locale).filter(
    ({country, keys}) =>
      (showDisputed || !country.isDisputed) && keys.some(isMatchingKey),
  );
  const nameEntries = entries.filter(entry => entry.alternateName === null);
  const rankedEntries = [
    ...entries.filter(({keys}) => variants.includes(keys[0])),
    ...nameEntries.filter(({keys}) => isMatchingKey(keys[0])),
    ...nameEntries,
    ...entries,
  ];

  const matches = new Map<Country, CountryMatch>();
  for (const {country, alternateName} of rankedEntries) {
    if (!matches.has(country)) {
      const isNameMatch = nameEntries.some(entry => entry.country === country);
      matches.set(country, {
        country,
        alternateName: isNameMatch ? null : alternateName,
      });
    }
  }
  return [...matches.values()];
}
