import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useMemo} from 'react';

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
  const marks = useMarks('city');
  const refIds = useMemo(() => getVisitedRefIds(marks), [marks]);
  const refIdsKey = useMemo(() => refIds.join(), [refIds]);
  return useQuery({
    queryKey: ['cityCounts', refIdsKey],
    queryFn: () => countCities(referenceDatabase, refIds.map(Number)),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
