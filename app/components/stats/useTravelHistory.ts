import {useMemo} from 'react';

import type {TripSummary} from '../../domain/trips';
import type {TravelHistory} from '../../domain/yearReview';
import {useMarks} from '../marks/useMarks';

export function useTravelHistory(trips: readonly TripSummary[]): TravelHistory {
  const countryMarks = useMarks('country');
  const cityMarks = useMarks('city');
  return useMemo(
    () => ({trips, countryMarks, cityMarks}),
    [cityMarks, countryMarks, trips],
  );
}
