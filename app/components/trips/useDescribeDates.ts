import {useTranslation} from 'react-i18next';

import {countDays} from '../../domain/dates';
import type {DateRange} from '../../domain/userData';
import {useFormatters} from '../../providers/LocaleProvider';

/** Returns a function that formats a range with its day count: "4–19 Jul 2026 · 16 days". */
export function useDescribeDates(): (dateRange: DateRange) => string {
  const {t} = useTranslation();
  const {formatDateRange} = useFormatters();
  return dateRange =>
    `${formatDateRange(dateRange)} · ${t('trips.dayCount', {count: countDays(dateRange)})}`;
}
