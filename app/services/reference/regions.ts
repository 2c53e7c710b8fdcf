import type {RegionMetadata} from '../../domain/geometry/outline';
import type {Locale} from '../../domain/locales';
import type {Region} from '../../domain/places';
import {
  loadHascCodes,
  loadRegionMetadata,
  loadRegionNames,
} from './outlineAssets';

/** Returns the regions of `countryIso2` sorted by name, or an empty list if it has none. */
export function getRegions(countryIso2: string, locale: Locale): Region[] {
  const {compare} = new Intl.Collator(locale);
  return (loadRegionMetadata()[countryIso2] ?? [])
    .map(metadata => createRegion(metadata, locale))
    .sort((first, second) => compare(first.name, second.name));
}

export function getRegion(id: string, locale: Locale): Region | undefined {
  const metadata = loadRegionMetadata()[getRegionCountryIso2(id)]?.find(
    region => region.id === id,
  );
  return metadata && createRegion(metadata, locale);
}

/** Returns the region that is or contains the division with the HASC `code`, such as "US.CA". */
export function getRegionIdForHascCode(code: string): string | undefined {
  return loadHascCodes()[code];
}

export function getRegionCountryIso2(regionId: string): string {
  return regionId.slice(0, 2);
}

function createRegion({id, type}: RegionMetadata, locale: Locale): Region {
  const names = loadRegionNames()[id];
  return {
    id,
    countryIso2: getRegionCountryIso2(id),
    name: names[locale] ?? names.en,
    type,
  };
}
