import * as v from 'valibot';

import {addDays} from '../dates';
import {LOCALES, type Locale} from '../locales';
import {foldText} from '../textSearch';
import {tripDateSchema} from '../trips';
import type {CalendarDate} from '../userData';
import type {DateOrder} from './importSource';

/** Both readings are equal unless the text is ambiguous. */
export interface DateReadings extends Record<DateOrder, CalendarDate> {
  /** The order that the text proves: 25/12/2024 can only be day-first. */
  provenOrder: DateOrder | null;
}

const TWO_DIGIT_YEAR_PIVOT = 50;
const MAX_DATE_LENGTH = 60;
/** Spreadsheets store a date as the number of days since this one. */
const SERIAL_NUMBER_EPOCH = '1899-12-30';

const YEAR_PATTERN = /^(19|20)\d\d$/;
const TIME_PATTERN = /[T\s,]\s*\d{1,2}:\d{2}.*$/;
/** The last hexadecimal digit of an Arabic-Indic digit's code point is its value. */
const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g;

const monthsByLocale = new Map<Locale, Map<string, number>>();

function getWords(text: string): string[] {
  return foldText(text.replace(/\d/g, ' '))
    .split(' ')
    .filter(word => word.length >= 3);
}

/** Returns the long and short month names of `locale`, as they are inflected after a day. */
function getMonthsByName(locale: Locale): Map<string, number> {
  let monthsByName = monthsByLocale.get(locale);
  if (monthsByName === undefined) {
    monthsByName = new Map(locale === 'en' ? [['sept', 9]] : []);
    for (const width of ['long', 'short'] as const) {
      const formatter = new Intl.DateTimeFormat(locale, {
        day: 'numeric',
        month: width,
        timeZone: 'UTC',
      });
      for (let month = 1; month <= 12; month++) {
        const text = formatter.format(Date.UTC(2001, month - 1, 15));
        for (const word of getWords(text)) {
          monthsByName.set(word, month);
        }
      }
    }
    monthsByLocale.set(locale, monthsByName);
  }
  return monthsByName;
}

function findNamedMonth(text: string): number | undefined {
  // The month follows the weekday, and Tuesday is "mar" in Spanish, French and Italian.
  for (const word of getWords(text).reverse()) {
    for (const locale of LOCALES) {
      const month = getMonthsByName(locale).get(word);
      if (month !== undefined) {
        return month;
      }
    }
  }
  return undefined;
}

function expandYear(digits: string): number {
  const year = Number(digits);
  if (digits.length !== 2) {
    return year;
  }
  return year + (year < TWO_DIGIT_YEAR_PIVOT ? 2000 : 1900);
}

function createDate(
  yearDigits: string,
  monthDigits: string,
  dayDigits: string,
): CalendarDate | null {
  const date = `${expandYear(yearDigits)}-${monthDigits.padStart(2, '0')}-${dayDigits.padStart(2, '0')}`;
  return v.is(tripDateSchema, date) ? date : null;
}

function parseUnorderedDate(
  text: string,
  numbers: readonly string[],
): CalendarDate | null {
  if (/^\d{5}$/.test(text)) {
    const [year, month, day] = addDays(SERIAL_NUMBER_EPOCH, Number(text)).split(
      '-',
    );
    return createDate(year, month, day);
  }
  if (/^\d{8}$/.test(text)) {
    return createDate(text.slice(0, 4), text.slice(4, 6), text.slice(6));
  }
  if (numbers.length === 3) {
    return createDate(numbers[0], numbers[1], numbers[2]);
  }
  const month = numbers.length === 2 ? findNamedMonth(text) : undefined;
  if (month === undefined) {
    return null;
  }
  return numbers[0].length === 4
    ? createDate(numbers[0], String(month), numbers[1])
    : createDate(numbers[1], String(month), numbers[0]);
}

function normalizeDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(ARABIC_DIGIT_PATTERN, digit => String(digit.charCodeAt(0) % 16));
}

/** Returns null if `text` is not a date from 1900 to 2100. A time of day is ignored. */
export function parseDate(text: string): DateReadings | null {
  if (text.length > MAX_DATE_LENGTH) {
    return null;
  }
  const dateText = normalizeDigits(text).replace(TIME_PATTERN, '').trim();
  const numbers = dateText.match(/\d+/g) ?? ([] as string[]);
  if (numbers.length !== 3 || numbers[0].length === 4) {
    const date = parseUnorderedDate(dateText, numbers);
    return date === null
      ? null
      : {dayFirst: date, monthFirst: date, provenOrder: null};
  }

  const [first, second, year] = numbers;
  const dayFirst = createDate(year, second, first);
  const monthFirst = createDate(year, first, second);
  if (dayFirst !== null && monthFirst !== null) {
    return {dayFirst, monthFirst, provenOrder: null};
  }
  const date = dayFirst ?? monthFirst;
  const provenOrder = dayFirst === null ? 'monthFirst' : 'dayFirst';
  return date === null ? null : {dayFirst: date, monthFirst: date, provenOrder};
}

/** Returns the year of a date, or the earliest year in text such as "May 2019" or "2018, 2021". */
export function parseYear(text: string): number | null {
  if (YEAR_PATTERN.test(text)) {
    return Number(text);
  }
  const years = (normalizeDigits(text).match(/\d+/g) ?? [])
    .filter(digits => YEAR_PATTERN.test(digits))
    .map(Number);
  if (years.length > 0) {
    return years.reduce((earliest, year) => Math.min(earliest, year));
  }
  const readings = parseDate(text);
  return readings && Number(readings.dayFirst.slice(0, 4));
}
