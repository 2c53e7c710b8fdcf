import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {PendingQueries} from '../../ui/PendingQueries';
import {useTrips} from '../trips/useTrips';
import {useWishItems} from '../wishlist/useWishItems';
import {POPULAR_CITY_IDS} from './popularCities';
import {SearchFrame} from './SearchFrame';
import {SearchResults} from './SearchResults';
import {useCitySearch} from './useCitySearch';

export function SearchScreen(): ReactElement {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const citySearch = useCitySearch(query, undefined, POPULAR_CITY_IDS);
  const trips = useTrips();
  const wishItems = useWishItems();

  return (
    <SearchFrame
      label={t('topBar.search')}
      query={query}
      onChangeQuery={setQuery}
      autoFocus>
      {citySearch.data && trips.data && wishItems.data ? (
        <SearchResults
          cityResult={citySearch.data}
          trips={trips.data}
          wishItems={wishItems.data}
          onChangeQuery={setQuery}
        />
      ) : (
        <PendingQueries queries={[citySearch, trips, wishItems]} />
      )}
    </SearchFrame>
  );
}
