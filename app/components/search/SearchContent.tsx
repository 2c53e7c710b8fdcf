import type {ReactElement} from 'react';

import {PendingQueries} from '../../ui/PendingQueries';
import {useTrips} from '../trips/useTrips';
import {useWishItems} from '../wishlist/useWishItems';
import {POPULAR_CITY_IDS} from './popularCities';
import type {SearchContentProps} from './SearchFrame';
import {SearchResults} from './SearchResults';
import {useCitySearch} from './useCitySearch';

/** Loads the results below the search field, so their arrival does not re-render it. */
export function SearchContent({
  query,
  onChangeQuery,
}: SearchContentProps): ReactElement {
  const citySearch = useCitySearch(query, undefined, POPULAR_CITY_IDS);
  const trips = useTrips();
  const wishItems = useWishItems();

  return citySearch.data && trips.data && wishItems.data ? (
    <SearchResults
      cityResult={citySearch.data}
      trips={trips.data}
      wishItems={wishItems.data}
      onChangeQuery={onChangeQuery}
    />
  ) : (
    <PendingQueries queries={[citySearch, trips, wishItems]} />
  );
}
