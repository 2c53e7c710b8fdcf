import {useMemo} from 'react';

import {useSetting} from '../../hooks/useSettings';
import {useMarks} from '../marks/useMarks';
import {getHiddenIso2s} from './hiddenCountries';
import {
  selectMapStatuses,
  type MapStatuses,
  type StatusFilter,
} from './mapStatuses';
import {useCityPoints, type CityPoints} from './useCityPoints';

/** The user's data as the map draws it. */
export interface MapContent {
  statuses: MapStatuses;
  cityPoints: CityPoints;
  hiddenIso2s: ReadonlySet<string>;
}

export function useMapContent(filter: StatusFilter): MapContent {
  const hiddenIso2s = getHiddenIso2s(useSetting('showDisputed'));
  const countryMarks = useMarks('country');
  const regionMarks = useMarks('region');
  const cityPoints = useCityPoints(filter, hiddenIso2s);
  const statuses = useMemo(
    () => selectMapStatuses([countryMarks, regionMarks], filter, hiddenIso2s),
    [countryMarks, filter, hiddenIso2s, regionMarks],
  );
  return {statuses, cityPoints, hiddenIso2s};
}
