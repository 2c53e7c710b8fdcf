import {useNavigation} from '@react-navigation/native';
import {memo, useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {createItemIndex, searchItems} from '../../domain/itemSearch';
import type {TripSummary} from '../../domain/trips';
import type {WishItem} from '../../domain/userData';
import {useSetting} from '../../hooks/useSettings';
import {useFormatters, useLocale} from '../../providers/LocaleProvider';
import {searchCountries} from '../../services/reference/countries';
import {ItemResultRow} from './ItemResultRow';
import {createCityRows, createCountryRows} from './placeRows';
import {RecentSearches} from './RecentSearches';
import {ResultList} from './ResultList';
import type {CitySearchResult} from './useCitySearch';
import {useResultActions} from './useResultActions';

interface SearchResultsProps {
  trips: readonly TripSummary[];
  wishItems: readonly WishItem[];
  cityResult: CitySearchResult;
  onChangeQuery: (query: string) => void;
}

/** Every group answers the query of `cityResult`, so all of them change in the same frame. */
export const SearchResults = memo(function SearchResultsView({
  cityResult,
  trips,
  wishItems,
  onChangeQuery,
}: SearchResultsProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const locale = useLocale();
  const {formatDateRange} = useFormatters();
  const showDisputed = useSetting('showDisputed');
  const {query, matches} = cityResult;
  const isBlank = query.trim() === '';
  const {actions, chooser, handleOpenResult} = useResultActions(query);
  const tripIndex = useMemo(
    () => createItemIndex(trips, trip => trip.name),
    [trips],
  );
  const wishIndex = useMemo(
    () => createItemIndex(wishItems, wish => wish.title),
    [wishItems],
  );

  const countryMatches = searchCountries(query, {locale, showDisputed});
  // Only a match on the displayed name can be highlighted in a trip's or an item's row.
  const matchedIso2s = new Set(
    countryMatches
      .filter(match => match.alternateName === null)
      .map(match => match.country.iso2),
  );

  const rowContext = {query, actions, locale, t};
  const countryRows = createCountryRows(countryMatches, rowContext);
  const tripRows = searchItems(tripIndex, query, matchedIso2s).map(trip => ({
    key: trip.id,
    type: 'item',
    render: () => (
      <ItemResultRow
        icon="bag-suitcase-outline"
        title={trip.name}
        detail={formatDateRange(trip)}
        countryIso2s={trip.countryIso2s}
        query={query}
        onPress={() => {
          handleOpenResult();
          navigation.navigate('TripDetail', {tripId: trip.id});
        }}
      />
    ),
  }));
  const wishRows = searchItems(wishIndex, query, matchedIso2s).map(wish => ({
    key: wish.id,
    type: 'item',
    render: () => (
      <ItemResultRow
        icon={wish.done ? 'check' : 'heart-outline'}
        title={wish.title}
        detail={wish.done ? t('wishlist.filters.done') : undefined}
        countryIso2s={wish.countryIso2s}
        query={query}
        onPress={() => {
          handleOpenResult();
          navigation.navigate('WishEditor', {wishId: wish.id});
        }}
      />
    ),
  }));

  return (
    <>
      <ResultList
        query={query}
        header={
          isBlank ? <RecentSearches onSelect={onChangeQuery} /> : undefined
        }
        groups={[
          {title: t('search.groups.countries'), rows: countryRows},
          {
            title: t(isBlank ? 'search.popularCities' : 'search.groups.cities'),
            rows: createCityRows(matches, rowContext),
          },
          {title: t('search.groups.trips'), rows: tripRows},
          {title: t('search.groups.wishlist'), rows: wishRows},
        ]}
      />
      {chooser}
    </>
  );
});
