import type {Locale} from '../domain/locales';

/** date-fns patterns. Hermes has no `Intl.DateTimeFormat.formatRange`. */
export interface DatePatterns {
  date: string;
  /** The patterns of the start and the end of a range within one month. */
  sameMonthRange: readonly [string, string];
  /** The patterns of the start and the end of a range within one year. */
  sameYearRange: readonly [string, string];
}

function createDayFirstPatterns(day: string): DatePatterns {
  const date = `${day} MMM yyyy`;
  return {
    date,
    sameMonthRange: [day, date],
    sameYearRange: [`${day} MMM`, date],
  };
}

function createYearFirstPatterns(
  year: string,
  month: string,
  day: string,
): DatePatterns {
  const date = `${year}${month}${day}`;
  return {
    date,
    sameMonthRange: [date, day],
    sameYearRange: [date, `${month}${day}`],
  };
}

export function getDatePatterns(locale: Locale): DatePatterns {
  switch (locale) {
    case 'ja':
    case 'zh':
      return createYearFirstPatterns('yyyy年', 'M月', 'd日');
    case 'ko':
      return createYearFirstPatterns('yyyy년 ', 'M월 ', 'd일');
    case 'de':
      return createDayFirstPatterns('d.');
    default:
      return createDayFirstPatterns('d');
  }
}
