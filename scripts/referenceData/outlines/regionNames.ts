import {readFileSync} from 'node:fs';
import * as v from 'valibot';
import {LOCALES, type Locale} from '../../../app/domain/locales';
import {
  COUNTRIES_WITHOUT_CLDR_NAMES,
  REGION_NAME_CORRECTIONS,
} from './corrections';
import type {Division} from './divisions';
import groupedRegionNames from './groupedRegionNames.json';

/** A locale is absent if its name is unknown or equals the English one. */
export type RegionNames = Partial<Record<Locale, string>>;

/** Model-written translations for the regions that are groups of source features, which no source translates. */
const GROUPED_REGION_NAMES: Readonly<Record<string, RegionNames>> =
  groupedRegionNames;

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
      const cldrName = COUNTRIES_WITHOUT_CLDR_NAMES.includes(
        divisions[0].countryIso2,
      )
        ? undefined
        : cldrNames[regionId.replace('-', '').toLowerCase()];
      const name =
        REGION_NAME_CORRECTIONS[regionId]?.[locale] ??
        GROUPED_REGION_NAMES[regionId]?.[locale] ??
        cldrName ??
        getSourceName(regionId, divisions, locale);
      // CLDR tells equal names apart with a trailing superscript digit.
      return {regionId, name: name?.replace(/[¹²³]$| Voivodeship$/, '')};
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

function getSourceName(
  regionId: string,
  divisions: readonly Division[],
  locale: Locale,
): string | undefined {
  const namesake =
    divisions.length === 1
      ? divisions[0]
      : divisions.find(({properties}) => properties.iso_3166_2 === regionId);
  return namesake?.properties[`name_${locale}`];
}
