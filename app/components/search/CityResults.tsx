import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useLocale} from '../../providers/LocaleProvider';
import {EmptyState} from '../../ui/EmptyState';
import {createCityRows} from './placeRows';
import {RecentSearches} from './RecentSearches';
import {ResultList} from './ResultList';
import type {CitySearchResult} from './useCitySearch';
import {useResultActions} from './useResultActions';

interface CityResultsProps {
  result: CitySearchResult;
  isWithinCountry: boolean;
  onChangeQuery: (query: string) => void;
}

/** The matching cities, or for a blank query the country's largest or the popular ones. */
export const CityResults = memo(function CityResultsView({
  result,
  isWithinCountry,
  onChangeQuery,
}: CityResultsProps): ReactElement {
  const {t} = useTranslation();
  const locale = useLocale();
  const {query, matches} = result;
  const {actions, chooser} = useResultActions(query);
  const isBlank = query.trim() === '';
  const blankTitle = t(
    isWithinCountry ? 'search.largestCities' : 'search.popularCities',
  );

  if (isBlank && matches.length === 0) {
    return (
      <EmptyState
        icon="image-filter-hdr"
        title={t('search.noCitiesTitle')}
        message={t('search.noCitiesMessage')}
      />
    );
  }
  return (
    <>
      <ResultList
        query={query}
        header={
          isBlank && !isWithinCountry ? (
            <RecentSearches onSelect={onChangeQuery} />
          ) : undefined
        }
        groups={[
          {
            title: isBlank ? blankTitle : t('search.groups.cities'),
            rows: createCityRows(matches, {query, actions, locale, t}),
          },
        ]}
      />
      {chooser}
    </>
  );
});
