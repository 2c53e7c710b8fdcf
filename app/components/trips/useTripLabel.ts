import {useTranslation} from 'react-i18next';

import {getToday} from '../../domain/dates';
import {isUpcoming, type TripSummary} from '../../domain/trips';
import {useLocale} from '../../providers/LocaleProvider';
import {getCountryName} from '../../services/reference/countries';
import {useDescribeDates} from './useDescribeDates';

/** Returns the accessible name of a trip's row, with the countries that the row shows only as flags. */
export function useTripLabel(trip: TripSummary): string {
  const {t} = useTranslation();
  const locale = useLocale();
  const describeDates = useDescribeDates();
  return [
    trip.name,
    isUpcoming(trip, getToday()) && t('trips.upcoming'),
    describeDates(trip),
    ...trip.countryIso2s.map(iso2 => getCountryName(iso2, locale)),
    trip.photoCount > 0 && t('trips.photoCount', {count: trip.photoCount}),
  ]
    .filter(Boolean)
    .join(t('common.listSeparator'));
}
