import {useMemo} from 'react';

import type {Point} from '../../domain/geometry/bounds';
import {projectCoordinates} from '../../domain/geometry/projection';
import {isVisited} from '../../domain/marks';
import {useCities} from '../../hooks/useCities';
import {useMarks} from '../marks/useMarks';
import {matchesFilter, type StatusFilter} from './mapStatuses';

/** In world units. */
export interface CityPoints {
  visited: readonly Point[];
  want: readonly Point[];
}

/** Returns the positions of the marked cities. They load after the map's first frame. */
export function useCityPoints(
  filter: StatusFilter,
  hiddenIso2s: ReadonlySet<string>,
): CityPoints {
  const marks = useMarks('city');
  const ids = useMemo(() => Array.from(marks.keys(), Number), [marks]);
  const {data: cities} = useCities(ids);

  return useMemo(() => {
    const visited: Point[] = [];
    const want: Point[] = [];
    for (const city of cities ?? []) {
      const status = marks.get(String(city.id))?.status;
      if (
        status &&
        matchesFilter(status, filter) &&
        !hiddenIso2s.has(city.countryIso2)
      ) {
        (isVisited(status) ? visited : want).push(projectCoordinates(city));
      }
    }
    return {visited, want};
  }, [cities, filter, hiddenIso2s, marks]);
}
