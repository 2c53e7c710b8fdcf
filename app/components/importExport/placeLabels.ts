import type {Place} from '../../domain/import/gazetteer';
import type {Locale} from '../../domain/locales';
import {getCountryName} from '../../services/reference/countries';
import {getRegion} from '../../services/reference/regions';

export function getPlaceName(
  {kind, refId, city}: Place,
  locale: Locale,
): string {
  if (kind === 'country') {
    return getCountryName(refId, locale);
  }
  return (city ?? getRegion(refId, locale))?.name ?? refId;
}

/** Returns the names of the region and the country that contain `place`. */
export function getParentNames(
  {kind, countryIso2, city}: Place,
  locale: Locale,
): string[] {
  if (kind === 'country') {
    return [];
  }
  const countryName = getCountryName(countryIso2, locale);
  return city?.admin1 ? [city.admin1, countryName] : [countryName];
}

/** Joins the parts of a row's subtitle, without the absent ones. */
export function joinDetails(
  details: readonly (string | false | null | undefined)[],
): string {
  return details.filter(Boolean).join(' · ');
}
