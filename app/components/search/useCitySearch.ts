import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type {CityMatch} from '../../domain/places';
import {useSetting} from '../../hooks/useSettings';
import {useDatabases} from '../../providers/DatabasesContext';
import {
  getCitiesByIds,
  getLargestCities,
  searchCities,
} from '../../services/storage/cityRepository';

export interface CitySearchResult {
  /** The query that `matches` answer, which lags the typed one while a search runs. */
  query: string;
  matches: CityMatch[];
}

/**
 * Each query has its own cache key, so a slow earlier search never replaces a later one.
 * A blank `query` gives the largest cities of `countryIso2`, or without a country those of `suggestedCityIds`.
 */
export function useCitySearch(
  query: string,
  countryIso2?: string,
  suggestedCityIds: readonly number[] = [],
): UseQueryResult<CitySearchResult> {
  const {referenceDatabase} = useDatabases();
  const showDisputed = useSetting('showDisputed');

  async function findMatches(): Promise<CityMatch[]> {
    if (query.trim() === '') {
      const cities = await (countryIso2
        ? getLargestCities(referenceDatabase, countryIso2)
        : getCitiesByIds(referenceDatabase, suggestedCityIds));
      return cities.map(city => ({city, alternateName: null}));
    }
    return searchCities(referenceDatabase, {query, countryIso2, showDisputed});
  }

  return useQuery({
    queryKey: [
      'citySearch',
      query,
      countryIso2,
      showDisputed,
      suggestedCityIds,
    ],
    queryFn: async () => ({query, matches: await findMatches()}),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
