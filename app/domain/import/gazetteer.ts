import type {City, CityMatch, Region} from '../places';
import type {PlaceReference} from '../userData';

export interface Place extends PlaceReference {
  countryIso2: string;
  /** Null unless `kind` is `city`. Country and region names depend on the locale. */
  city: City | null;
}

/** What one name in the input refers to. */
export interface PlaceMatch {
  /** The name as it was written. */
  text: string;
  /** Most likely first. Empty if the name is unknown. */
  candidates: Place[];
  /** Whether the user has to choose among `candidates`, or confirm the only one. */
  isAmbiguous: boolean;
}

/** Synchronous look-ups in the reference data. Each `name` is as the input spells it. */
export interface Gazetteer {
  /** Finds by name or alias, in any of the app's languages. */
  findCountries(name: string): readonly string[];
  /** Finds by ISO 3166-1 alpha-2 or alpha-3 code, in any letter case. */
  findCountryByCode(code: string): string | undefined;
  /** Finds by name or full ISO 3166-2 code. */
  findRegions(name: string): readonly Region[];
  findRegionByHascCode(code: string): Region | undefined;
  /** Returns the region with its English name. */
  getRegion(id: string): Region | undefined;
  /** Has results only for names that `getCityLookups` returned. */
  findCities(name: string): readonly CityMatch[];
  getCity(id: number): City | undefined;
}

export function createCountryPlace(iso2: string): Place {
  return {kind: 'country', refId: iso2, countryIso2: iso2, city: null};
}

export function createRegionPlace({id, countryIso2}: Region): Place {
  return {kind: 'region', refId: id, countryIso2, city: null};
}

export function createCityPlace(city: City): Place {
  const {id, countryIso2} = city;
  return {kind: 'city', refId: String(id), countryIso2, city};
}

/** Returns a match that is ambiguous if it has several `candidates`. */
export function createMatch(text: string, candidates: Place[]): PlaceMatch {
  return {text, candidates, isAmbiguous: candidates.length > 1};
}

export function getPlaceKey({kind, refId}: PlaceReference): string {
  return `${kind}:${refId}`;
}
