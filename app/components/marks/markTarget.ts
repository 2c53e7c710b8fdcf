import type {Locale} from '../../domain/locales';
import type {City, Region} from '../../domain/places';
import type {PlaceReference} from '../../domain/userData';
import {getCountryName} from '../../services/reference/countries';

/** A place with what the status sheet and the snackbar show of it. */
export interface MarkTarget extends PlaceReference {
  name: string;
  countryIso2: string;
}

export function createCountryTarget(iso2: string, locale: Locale): MarkTarget {
  return {
    kind: 'country',
    refId: iso2,
    name: getCountryName(iso2, locale),
    countryIso2: iso2,
  };
}

export function createRegionTarget({
  id,
  name,
  countryIso2,
}: Region): MarkTarget {
  return {kind: 'region', refId: id, name, countryIso2};
}

export function createCityTarget({id, name, countryIso2}: City): MarkTarget {
  return {kind: 'city', refId: String(id), name, countryIso2};
}
