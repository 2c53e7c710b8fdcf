import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../ui/EmptyState';
import {createCityRows} from './createCityRows';
import {ResultList} from './ResultList';
import type {CitySearchResult} from './useCitySearch';
import {useResultActions} from './useResultActions';

interface CityResultsProps {
  result: CitySearchResult;
}

/** The matching cities, or for a blank query the country's largest. */
export const CityResults = memo(function CityResultsView({
  result,
}: CityResultsProps): ReactElement {
  const {t} = useTranslation();
  const {query, matches} = result;
  const {actions, chooser} = useResultActions(query);
  const isBlank = query.trim() === '';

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
        groups={[
          {
            title: t(isBlank ? 'search.largestCities' : 'search.groups.cities'),
            rows: createCityRows(result, actions),
          },
        ]}
      />
      {chooser}
    </>
  );
});
