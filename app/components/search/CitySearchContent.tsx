import type {ReactElement} from 'react';

import {PendingQueries} from '../../ui/PendingQueries';
import {CityResults} from './CityResults';
import {POPULAR_CITY_IDS} from './popularCities';
import type {SearchContentProps} from './SearchFrame';
import {useCitySearch} from './useCitySearch';

interface CitySearchContentProps extends SearchContentProps {
  countryIso2?: string;
}

export function CitySearchContent({
  query,
  onChangeQuery,
  countryIso2,
}: CitySearchContentProps): ReactElement {
  const citySearch = useCitySearch(query, countryIso2, POPULAR_CITY_IDS);

  return citySearch.data ? (
    <CityResults
      result={citySearch.data}
      isWithinCountry={countryIso2 !== undefined}
      onChangeQuery={onChangeQuery}
    />
  ) : (
    <PendingQueries queries={[citySearch]} />
  );
}
