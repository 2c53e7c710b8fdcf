import {format} from 'date-fns/format';

import {toLocalDate} from '../domain/dates';
import type {Locale} from '../domain/locales';
import type {CalendarDate, DateRange, Timestamp} from '../domain/userData';
import {getDatePatterns} from './datePatterns';
import {LOCALE_LOADERS} from './localeLoaders';

export interface Formatters {
  formatNumber: (value: number) => string;
  /** Formats `percentage`, from 0 to 100, with one decimal. */
  formatPercentage: (percentage: number) => string;
  formatDate: (date: CalendarDate) => string;
  formatDateRange: (range: DateRange) => string;
  /** Formats the date and time of `timestamp` in the device's time zone. */
  formatTimestamp: (timestamp: Timestamp) => string;
  compareText: (first: string, second: string) => number;
}

export function createFormatters(locale: Locale): Formatters {
  // date-fns writes Latin digits, so numbers use them too.
  const languageTag = `${locale}-u-nu-latn`;
  const numberFormat = new Intl.NumberFormat(languageTag);
  const percentFormat = new Intl.NumberFormat(languageTag, {
    style: 'percent',
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
  const patterns = getDatePatterns(locale);
  const options = {locale: LOCALE_LOADERS[locale]().dateLocale};

  function formatWithPattern(date: CalendarDate, pattern: string): string {
    return format(toLocalDate(date), pattern, options);
  }

  function formatDateRange({startDate, endDate}: DateRange): string {
    const joinBounds = (
      [startPattern, endPattern]: readonly [string, string],
      separator: string,
    ): string =>
      formatWithPattern(startDate, startPattern) +
      separator +
      formatWithPattern(endDate, endPattern);

    if (startDate === endDate) {
      return formatWithPattern(startDate, patterns.date);
    }
    if (startDate.slice(0, 7) === endDate.slice(0, 7)) {
      return joinBounds(patterns.sameMonthRange, '–');
    }
    if (startDate.slice(0, 4) === endDate.slice(0, 4)) {
      return joinBounds(patterns.sameYearRange, ' – ');
    }
    return joinBounds([patterns.date, patterns.date], ' – ');
  }

  return {
    formatNumber: value => numberFormat.format(value),
    formatPercentage: percentage => percentFormat.format(percentage / 100),
    formatDate: date => formatWithPattern(date, patterns.date),
    formatDateRange,
    formatTimestamp: timestamp =>
      format(new Date(timestamp), `${patterns.date}, p`, options),
    compareText: new Intl.Collator(locale).compare,
  };
}
