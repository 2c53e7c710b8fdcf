import {readFileSync} from 'node:fs';
import * as v from 'valibot';
import {LOCALES, type Locale} from '../../../app/domain/locales';
import {
  COUNTRIES_WITHOUT_CLDR_NAMES,
  ENGLISH_REGION_NAMES,
  REGION_NAME_SUFFIXES,
  REGION_TYPE_WORDS,
} from './corrections';
import type {Division} from './divisions';
import regionTranslations from './regionTranslations.json';

/** A locale is absent if its name is unknown or equals the English one. */
export type RegionNames = Partial<Record<Locale, string>>;

/** Model-written names, where the source has none (a group of features), a wrong one or an ambiguous one. */
const REGION_TRANSLATIONS: Readonly<Record<string, RegionNames>> =
  regionTranslations;

const TYPE_WORD_PATTERN = new RegExp(`^(?:${REGION_TYPE_WORDS.join('|')}) `);

/** A preposition with any lowercase type before it: "canton de Genève", "d'Anvers", "da Madeira". */
const PREPOSITION_PATTERN =
  /^(?:\p{Ll}+ )*(?:(?:d[aeiou]|de[ils]|dell[aeo]) |(?:d|dell|de l)')(?=\p{Lu})/u;

const subdivisionsSchema = v.object({
  subdivisions: v.object({
    localeDisplayNames: v.object({
      subdivisions: v.record(v.string(), v.string()),
    }),
  }),
});

function readCldrNames(locale: Locale): Record<string, string> {
  const filePath = require.resolve(
    `cldr-subdivisions-full/subdivisions/${locale}/${locale}.json`,
  );
  return v.parse(subdivisionsSchema, JSON.parse(readFileSync(filePath, 'utf8')))
    .subdivisions.localeDisplayNames.subdivisions;
}

/** Returns the names of every region in `divisionsByRegion`, by region id. */
export function buildRegionNames(
  divisionsByRegion: ReadonlyMap<string, readonly Division[]>,
): Record<string, RegionNames> {
  const namesByRegion: Record<string, RegionNames> = {};
  for (const locale of LOCALES) {
    const cldrNames = readCldrNames(locale);
    const entries = [...divisionsByRegion].map(([regionId, divisions]) => {
      const name =
        (locale === 'en'
          ? ENGLISH_REGION_NAMES[regionId]
          : REGION_TRANSLATIONS[regionId]?.[locale]) ??
        getCldrName(regionId, cldrNames) ??
        getSourceName(regionId, divisions, locale);
      return {regionId, name};
    });
    const keys = entries.map(({regionId, name}) => regionId.slice(0, 3) + name);
    entries.forEach(({regionId, name}, index) => {
      const isAmbiguous =
        keys.indexOf(keys[index]) !== keys.lastIndexOf(keys[index]);
      if (locale === 'en' && (!name || isAmbiguous)) {
        throw new Error(
          `Region ${regionId} has no unique English name: ${name}`,
        );
      }
      const names = (namesByRegion[regionId] ??= {});
      if (name && !isAmbiguous && name !== names.en) {
        names[locale] = name;
      }
    });
  }
  return namesByRegion;
}

function getCldrName(
  regionId: string,
  cldrNames: Record<string, string | undefined>,
): string | undefined {
  const countryIso2 = regionId.slice(0, 2);
  if (COUNTRIES_WITHOUT_CLDR_NAMES.includes(countryIso2)) {
    return undefined;
  }
  // CLDR tells equal names apart with a trailing superscript digit.
  return cldrNames[regionId.replace('-', '').toLowerCase()]
    ?.replace(/[¹²³]$/, '')
    .replace(REGION_NAME_SUFFIXES[countryIso2] ?? '', '');
}

function getSourceName(
  regionId: string,
  divisions: readonly Division[],
  locale: Locale,
): string | undefined {
  const namesake =
    divisions.length === 1
      ? divisions[0]
      : divisions.find(({properties}) => properties.iso_3166_2 === regionId);
  return namesake?.properties[`name_${locale}`]
    .replace(TYPE_WORD_PATTERN, '')
    .replace(PREPOSITION_PATTERN, '')
    .replace(/^\p{Ll}/u, letter => letter.toLocaleUpperCase(locale));
}
