import type {TFunction} from 'i18next';

import type {Locale} from '../../domain/locales';
import type {City} from '../../domain/places';
import {getCountryName} from '../../services/reference/countries';

/** Returns `name`, after the alternate name that matched a query if there is one: "Wien · Vienna". */
export function formatMatchName(
  name: string,
  alternateName: string | null,
): string {
  return alternateName ? `${alternateName} · ${name}` : name;
}

/** Returns the city's region and country: "Bavaria, Germany". */
export function describeCityLocation(
  city: City,
  locale: Locale,
  t: TFunction,
): string {
  return [city.admin1, getCountryName(city.countryIso2, locale)]
    .filter(Boolean)
    .join(t('common.listSeparator'));
}
