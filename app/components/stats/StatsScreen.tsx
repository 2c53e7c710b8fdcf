import type {ReactElement} from 'react';

import {useUnescoVisits} from '../../hooks/useUnescoVisits';
import {TopBar} from '../../navigation/TopBar';
import {PendingQueries} from '../../ui/PendingQueries';
import {Screen} from '../../ui/Screen';
import {useTrips} from '../trips/useTrips';
import {StatsContent} from './StatsContent';
import {useCityCounts} from './useCityCounts';

export function StatsScreen(): ReactElement {
  const tripsQuery = useTrips();
  const cityCountsQuery = useCityCounts();
  const visitsQuery = useUnescoVisits();

  return (
    <Screen>
      <TopBar />
      {tripsQuery.data && cityCountsQuery.data && visitsQuery.data ? (
        <StatsContent
          trips={tripsQuery.data}
          cityCounts={cityCountsQuery.data}
          siteCount={visitsQuery.data.length}
        />
      ) : (
        <PendingQueries queries={[tripsQuery, cityCountsQuery, visitsQuery]} />
      )}
    </Screen>
  );
}
