import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import type {TripSummary} from '../../domain/trips';
import {useDatabases} from '../../providers/DatabasesContext';
import {QUERY_KEYS} from '../../providers/queryClient';
import {getTrips} from '../../services/storage/tripRepository';

/** Loads every trip, newest start date first. */
export function useTrips(): UseQueryResult<TripSummary[]> {
  const {userDatabase} = useDatabases();
  return useQuery({
    queryKey: QUERY_KEYS.trips,
    queryFn: () => getTrips(userDatabase),
  });
}
