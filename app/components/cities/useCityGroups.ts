import {useMemo} from 'react';

import {getVisitedCities, groupCitiesByCountry} from '../../domain/cityGroups';
import {isVisited} from '../../domain/marks';
import type {City} from '../../domain/places';
import {useRetainedKeys} from '../../hooks/useRetainedKeys';
import {useFormatters, useLocale} from '../../providers/LocaleProvider';
import {getCountryName} from '../../services/reference/countries';
import {useMarks} from '../marks/useMarks';

export interface CityGroup {
  iso2: string;
  cities: readonly City[];
  /** True if a city is visited and the country is not. */
  offersCountryMark: boolean;
}

/** Returns `cities` by country, in order of country name. Cycling a city keeps the array's identity. */
export function useCityGroups(cities: readonly City[]): CityGroup[] {
  const locale = useLocale();
  const {compareText} = useFormatters();
  const countryMarks = useMarks('country');
  const cityMarks = useMarks('city');
  const visitedCityIso2s = useRetainedKeys(
    useMemo(
      () => getVisitedCities(cities, cityMarks).map(city => city.countryIso2),
      [cities, cityMarks],
    ),
  );
  const sortedGroups = useMemo(
    () =>
      [...groupCitiesByCountry(cities)].sort(([first], [second]) =>
        compareText(
          getCountryName(first, locale),
          getCountryName(second, locale),
        ),
      ),
    [cities, compareText, locale],
  );

  return useMemo(
    () =>
      sortedGroups.map(([iso2, groupCities]) => ({
        iso2,
        cities: groupCities,
        offersCountryMark:
          visitedCityIso2s.has(iso2) &&
          !isVisited(countryMarks.get(iso2)?.status),
      })),
    [countryMarks, sortedGroups, visitedCityIso2s],
  );
}
