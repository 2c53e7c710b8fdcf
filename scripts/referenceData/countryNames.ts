import * as v from 'valibot';
import type {Locale} from '../../app/domain/locales';
import {foldText} from '../../app/domain/textSearch';
import type {CountryNames} from '../../app/services/reference/countryNames';
import capitalTranslations from './capitalTranslations.json';
import {
  ADDED_TERRITORIES,
  COUNTRY_ALIASES,
  SHORT_NAME_COUNTRIES,
} from './corrections';
import type {CountryFacts, SourceCountry} from './countries';
import {readPackageJson} from './files';

const territoryNamesSchema = v.object({
  main: v.record(
    v.string(),
    v.object({
      localeDisplayNames: v.object({
        territories: v.record(v.string(), v.string()),
      }),
    }),
  ),
});

/** Keys are a code ("CZ"), or a code with an alternative form ("CZ-alt-variant"). */
function readTerritoryNames(locale: Locale): Record<string, string> {
  return readPackageJson(
    `cldr-localenames-full/main/${locale}/territories.json`,
    territoryNamesSchema,
  ).main[locale].localeDisplayNames.territories;
}

function getEnglishAliases(
  iso2: string,
  sourceCountries: readonly SourceCountry[],
): string[] {
  const sourceNames = sourceCountries
    .filter(({cca2}) => cca2 === iso2)
    .flatMap(({name, altSpellings}) => [
      name.common,
      name.official,
      ...altSpellings,
    ])
    .filter(name => name !== iso2);
  return [...(COUNTRY_ALIASES[iso2] ?? []), ...sourceNames];
}

function removeFoldedDuplicates(names: readonly string[]): string[] {
  const foldedNames = names.map(foldText);
  return names.filter(
    (_, index) => foldedNames.indexOf(foldedNames[index]) === index,
  );
}

/** No source package translates capitals. The table omits a language that uses the English spelling. */
function translateCapital(englishName: string, locale: Locale): string {
  const translations: Record<
    string,
    Partial<Record<Locale, string>> | undefined
  > = capitalTranslations;
  const names = translations[englishName];
  if (names === undefined) {
    throw new Error(`capitalTranslations.json has no entry for ${englishName}`);
  }
  return names[locale] ?? englishName;
}

export function createCountryNames(
  countries: readonly CountryFacts[],
  sourceCountries: readonly SourceCountry[],
  locale: Locale,
): Record<string, CountryNames> {
  const territoryNames = readTerritoryNames(locale);

  function createNames({iso2, capital}: CountryFacts): CountryNames {
    const defaultName =
      ADDED_TERRITORIES[iso2]?.names[locale] ?? territoryNames[iso2];
    const preferredName = SHORT_NAME_COUNTRIES.includes(iso2)
      ? (territoryNames[`${iso2}-alt-short`] ?? defaultName)
      : defaultName;
    const cldrNames = Object.keys(territoryNames)
      .filter(key => key.startsWith(iso2))
      .map(key => territoryNames[key]);
    const [name, ...aliases] = removeFoldedDuplicates([
      preferredName,
      ...cldrNames,
      ...(locale === 'en' ? getEnglishAliases(iso2, sourceCountries) : []),
    ]);
    return {
      name,
      aliases,
      capital: capital && translateCapital(capital, locale),
    };
  }

  return Object.fromEntries(
    countries.map(country => [country.iso2, createNames(country)]),
  );
}
