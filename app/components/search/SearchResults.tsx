import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {searchItems} from '../../domain/itemSearch';
import {useSetting} from '../../hooks/useSettings';
import {useFormatters, useLocale} from '../../providers/LocaleProvider';
import {searchCountries} from '../../services/reference/countries';
import {CountryResultRow} from './CountryResultRow';
import {createCityRows} from './createCityRows';
import {ItemResultRow} from './ItemResultRow';
import {ResultList} from './ResultList';
import type {CitySearchResult} from './useCitySearch';
import type {ItemIndexes} from './useItemIndexes';
import {useResultActions} from './useResultActions';

interface SearchResultsProps extends ItemIndexes {
  cityResult: CitySearchResult;
}

/** Every group answers the query of `cityResult`, so all of them change in the same frame. */
export const SearchResults = memo(function SearchResultsView({
  cityResult,
  tripIndex,
  wishIndex,
}: SearchResultsProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const locale = useLocale();
  const {formatDateRange} = useFormatters();
  const showDisputed = useSetting('showDisputed');
  const {query} = cityResult;
  const {actions, chooser, handleOpenResult} = useResultActions(query);

  const countryMatches = searchCountries(query, {locale, showDisputed});
  // Only a match on the displayed name can be highlighted in a trip's or an item's row.
  const matchedIso2s = new Set(
    countryMatches
      .filter(match => match.alternateName === null)
      .map(match => match.country.iso2),
  );

  const countryRows = countryMatches.map(match => ({
    key: match.country.iso2,
    type: 'country',
    render: () => (
      <CountryResultRow match={match} query={query} actions={actions} />
    ),
  }));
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
        groups={[
          {title: t('search.groups.countries'), rows: countryRows},
          {
            title: t('search.groups.cities'),
            rows: createCityRows(cityResult, actions),
          },
          {title: t('search.groups.trips'), rows: tripRows},
          {title: t('search.groups.wishlist'), rows: wishRows},
        ]}
      />
      {chooser}
    </>
  );
});
