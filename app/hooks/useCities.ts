import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useMemo} from 'react';

import type {City} from '../domain/places';
import {useDatabases} from '../providers/DatabasesContext';
import {getCachedCities} from '../services/storage/cityCache';

/**
 * Returns the cities of `ids`, in that order, without the ids that this build does not know.
 * After `ids` changes, the previous cities stay until the new ones load.
 */
export function useCities(ids: readonly number[]): UseQueryResult<City[]> {
  const {referenceDatabase} = useDatabases();
  const idsKey = useMemo(() => ids.join(), [ids]);
  return useQuery({
    queryKey: ['cities', idsKey],
    queryFn: () => getCachedCities(referenceDatabase, ids),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
