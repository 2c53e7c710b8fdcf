import {useMemo} from 'react';

import type {TripSummary} from '../../domain/trips';
import {
  computeYearReview,
  getReviewYears,
  type YearReview,
} from '../../domain/yearReview';
import {useTrips} from '../trips/useTrips';
import {useTravelHistory} from './useTravelHistory';

const NO_TRIPS: readonly TripSummary[] = [];

/** Stats opens the review only after it has loaded the trips, so there is no loading state. */
export function useYearReview(year: number): {
  review: YearReview;
  years: number[];
} {
  const history = useTravelHistory(useTrips().data ?? NO_TRIPS);
  return {
    review: useMemo(() => computeYearReview(history, year), [history, year]),
    years: useMemo(() => getReviewYears(history), [history]),
  };
}
