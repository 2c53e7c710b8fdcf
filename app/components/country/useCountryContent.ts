import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useMemo} from 'react';

import {sortCitiesByName} from '../../domain/cityGroups';
import type {City, UnescoSite} from '../../domain/places';
import type {UnescoVisit} from '../../domain/userData';
import {useCities} from '../../hooks/useCities';
import {useUnescoVisits} from '../../hooks/useUnescoVisits';
import {useDatabases} from '../../providers/DatabasesContext';
import {useLocale} from '../../providers/LocaleProvider';
import {getSitesOfCountry} from '../../services/storage/unescoSiteRepository';
import {useListedCities} from '../places/useListedCities';

export interface CountryContent {
  /** The city that the screen opened at, marked or not, and then the marked cities by name. */
  cities: readonly City[];
  selectedCity: City | undefined;
  sites: readonly UnescoSite[];
  visits: readonly UnescoVisit[];
  /** Until this is true, the lists may be incomplete. */
  isLoaded: boolean;
  queries: readonly UseQueryResult[];
}

export function useCountryContent(
  iso2: string,
  cityId: number | undefined,
): CountryContent {
  const locale = useLocale();
  const {referenceDatabase} = useDatabases();
  const queries = [
    useListedCities(),
    useCities(cityId === undefined ? [] : [cityId]),
    useQuery({
      queryKey: ['countrySites', iso2, locale],
      queryFn: () => getSitesOfCountry(referenceDatabase, iso2, locale),
    }),
    useUnescoVisits(),
  ] as const;
  const [
    {data: listedCities},
    {data: selectedCities},
    {data: sites = []},
    {data: visits = []},
  ] = queries;

  const cities = useMemo(
    () => [
      ...(selectedCities ?? []),
      ...sortCitiesByName(
        (listedCities ?? []).filter(
          city => city.countryIso2 === iso2 && city.id !== cityId,
        ),
      ),
    ],
    [cityId, iso2, listedCities, selectedCities],
  );

  return {
    cities,
    selectedCity: selectedCities?.at(0),
    sites,
    visits,
    isLoaded: queries.every(query => query.data !== undefined),
    queries,
  };
}
