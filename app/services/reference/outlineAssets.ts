import type {
  CountryMetadata,
  DetailLevel,
  EncodedPolygon,
  RegionMetadata,
} from '../../domain/geometry/outline';
import type {Locale} from '../../domain/locales';

// Each asset is required inside a function, so that it is parsed on first use and not at start-up.

export function loadCountryMetadata(): readonly CountryMetadata[] {
  return require('../../../assets/generated/outlines/countries.json');
}

/** Returns the regions of each country that has any, by `iso2`. */
export function loadRegionMetadata(): Record<
  string,
  readonly RegionMetadata[] | undefined
> {
  return require('../../../assets/generated/outlines/regions.json');
}

/** Returns the names of each region, by id. */
export function loadRegionNames(): Record<
  string,
  Partial<Record<Locale, string>> & {en: string}
> {
  return require('../../../assets/generated/outlines/regionNames.json');
}

/** Returns region ids by HASC code. */
export function loadHascCodes(): Record<string, string | undefined> {
  return require('../../../assets/generated/outlines/hascCodes.json');
}

/** Returns the polygons of each country and region, by id. The world level has no regions. */
export function loadEncodedPolygons(
  level: DetailLevel,
): Record<string, readonly EncodedPolygon[] | undefined> {
  switch (level) {
    case 'world':
      return require('../../../assets/generated/outlines/world.json');
    case 'medium':
      return require('../../../assets/generated/outlines/medium.json');
    case 'fine':
      return require('../../../assets/generated/outlines/fine.json');
  }
}
