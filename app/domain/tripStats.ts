import {countDistinctDays} from './dates';
import {computeStreaks, type Streaks} from './streaks';
import {getReviewYears, type TravelHistory} from './yearReview';

export interface TripStats {
  streaks: Streaks | null;
  daysAbroad: number;
  /** The latest year with travel up to the current one, or else the nearest after it. Null without any. */
  reviewYear: number | null;
}

export function computeTripStats(
  history: TravelHistory,
  currentYear: number,
): TripStats {
  const years = getReviewYears(history);
  return {
    streaks: computeStreaks(history.trips, currentYear),
    daysAbroad: countDistinctDays(history.trips),
    reviewYear:
      years.find(year => year <= currentYear) ??
      years[years.length - 1] ??
      null,
  };
}
