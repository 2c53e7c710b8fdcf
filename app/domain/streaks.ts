import {getYear} from './dates';
import type {DateRange} from './userData';

/** Consecutive calendar years that each have a trip. Both bounds are inclusive. */
export interface Streak {
  startYear: number;
  endYear: number;
  yearCount: number;
}

export interface Streaks {
  current: Streak;
  best: Streak;
}

/** Returns each year that one of `dateRanges` touches. */
export function getTripYears(dateRanges: readonly DateRange[]): Set<number> {
  const years = new Set<number>();
  for (const {startDate, endDate} of dateRanges) {
    for (let year = getYear(startDate); year <= getYear(endDate); year++) {
      years.add(year);
    }
  }
  return years;
}

/** Returns null if no trip is in or before `currentYear`. Later years are part of no streak yet. */
export function computeStreaks(
  dateRanges: readonly DateRange[],
  currentYear: number,
): Streaks | null {
  const years = [...getTripYears(dateRanges)]
    .filter(year => year <= currentYear)
    .sort((left, right) => left - right);
  let streaks: Streaks | null = null;
  for (const year of years) {
    const startYear: number =
      streaks?.current.endYear === year - 1 ? streaks.current.startYear : year;
    const current: Streak = {
      startYear,
      endYear: year,
      yearCount: year - startYear + 1,
    };
    streaks = {
      current,
      best:
        streaks && streaks.best.yearCount > current.yearCount
          ? streaks.best
          : current,
    };
  }
  return streaks;
}
