import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import {getVisitedRefIds} from '../../domain/marks';
import {useDatabases} from '../../providers/DatabasesContext';
import {
  countCities,
  type CityCounts,
} from '../../services/storage/cityRepository';
import {useMarks} from '../marks/useMarks';

/** Counts the Been and Lived cities and the countries that they span. */
export function useCityCounts(): UseQueryResult<CityCounts> {
  const {referenceDatabase} = useDatabases();
  const refIds = getVisitedRefIds(useMarks('city'));
  return useQuery({
    queryKey: ['cityCounts', refIds.join()],
    queryFn: () => countCities(referenceDatabase, refIds.map(Number)),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
