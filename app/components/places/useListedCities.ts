import type {UseQueryResult} from '@tanstack/react-query';
import {useMemo} from 'react';

import type {City} from '../../domain/places';
import {useCities} from '../../hooks/useCities';
import {useRetainedKeys} from '../../hooks/useRetainedKeys';
import {useMarks} from '../marks/useMarks';

/** Loads the marked cities, and those cleared since the screen gained focus. */
export function useListedCities(): UseQueryResult<City[]> {
  const marks = useMarks('city');
  const refIds = useRetainedKeys(useMemo(() => [...marks.keys()], [marks]));
  return useCities(useMemo(() => Array.from(refIds, Number), [refIds]));
}
