import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type {CityMatch} from '../../domain/places';
import {useSetting} from '../../hooks/useSettings';
import {useDatabases} from '../../providers/DatabasesContext';
import {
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
 * A blank `query` gives the largest cities of `countryIso2`, or nothing without a country.
 */
export function useCitySearch(
  query: string,
  countryIso2?: string,
): UseQueryResult<CitySearchResult> {
  const {referenceDatabase} = useDatabases();
  const showDisputed = useSetting('showDisputed');

  async function findMatches(): Promise<CityMatch[]> {
    if (countryIso2 && query.trim() === '') {
      const cities = await getLargestCities(referenceDatabase, countryIso2);
      return cities.map(city => ({city, alternateName: null}));
    }
    return searchCities(referenceDatabase, {query, countryIso2, showDisputed});
  }

  return useQuery({
    queryKey: ['citySearch', query, countryIso2, showDisputed],
    queryFn: async () => ({query, matches: await findMatches()}),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

/** Also true while `result` still answers a blank query, so the first keystroke flashes no empty list. */
export function isSearchBlank(
  query: string,
  result: CitySearchResult | undefined,
): boolean {
  return query.trim() === '' || result?.query.trim() === '';
}
