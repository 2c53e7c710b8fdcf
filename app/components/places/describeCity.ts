import type {TFunction} from 'i18next';

import {
  isRightToLeft,
  LEFT_TO_RIGHT_MARK,
  type Locale,
} from '../../domain/locales';
import type {City} from '../../domain/places';
import {getCountryName} from '../../services/reference/countries';

/** Returns `name`, after the alternate name that matched a query if there is one: "Wien · Vienna". */
export function formatMatchName(
  name: string,
  alternateName: string | null,
): string {
  return alternateName ? `${alternateName} · ${name}` : name;
}

/** Region names are in Latin script. In right-to-left text, the last period of "D.C." would move to its start. */
export function describeCityRegion(
  {admin1}: City,
  locale: Locale,
): string | null {
  return admin1 && isRightToLeft(locale) ? admin1 + LEFT_TO_RIGHT_MARK : admin1;
}

/** Returns the city's region and country: "Bavaria, Germany". */
export function describeCityLocation(
  city: City,
  locale: Locale,
  t: TFunction,
): string {
  return [
    describeCityRegion(city, locale),
    getCountryName(city.countryIso2, locale),
  ]
    .filter(Boolean)
    .join(t('common.listSeparator'));
}
