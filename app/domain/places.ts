export const CONTINENTS = ['AF', 'AS', 'EU', 'NA', 'SA', 'OC'] as const;

export type Continent = (typeof CONTINENTS)[number];

/** A sovereign state or a territory. Names are stored per locale: see `getCountryName`. */
export interface Country {
  iso2: string;
  /** Null for Antarctica and the uninhabited territories around it. */
  continent: Continent | null;
  capital: string | null;
  areaKm2: number;
  population: number;
  neighbours: readonly string[];
  isSovereign: boolean;
  isDisputed: boolean;
  hasRegions: boolean;
  flagEmoji: string;
}

export const REGION_TYPES = [
  'state',
  'province',
  'region',
  'prefecture',
  'county',
  'canton',
  'department',
  'district',
  'territory',
  'nation',
  'governorate',
  'municipality',
] as const;

export type RegionType = (typeof REGION_TYPES)[number];

export interface Region {
  /** Starts with `countryIso2` and a hyphen, and never changes between releases. */
  id: string;
  countryIso2: string;
  name: string;
  type: RegionType;
}

export interface Coordinates {
  lat: number;
  lon: number;
}

export interface City extends Coordinates {
  /** The GeoNames id. */
  id: number;
  name: string;
  asciiName: string;
  countryIso2: string;
  /** The name of the first-level administrative division. */
  admin1: string | null;
  population: number;
}

export interface CityMatch {
  city: City;
  /** The alternate name that matched the query, or null if the city's own name did. */
  alternateName: string | null;
}

export type UnescoCategory = 'cultural' | 'natural' | 'mixed';

export interface UnescoSite {
  id: number;
  name: string;
  countryIso2s: readonly string[];
  category: UnescoCategory;
  inscriptionYear: number;
}
