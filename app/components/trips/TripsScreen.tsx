import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {countDistinctDays} from '../../domain/dates';
import {useUnescoVisits} from '../../hooks/useUnescoVisits';
import {TopBar} from '../../navigation/TopBar';
import {SPACING} from '../../styles/tokens';
import {PendingQueries} from '../../ui/PendingQueries';
import {Screen} from '../../ui/Screen';
import {SegmentedControl} from '../../ui/SegmentedControl';
import {TabTitle} from '../../ui/TabTitle';
import {TripList} from './list/TripList';
import {Timeline} from './timeline/Timeline';
import {useTrips} from './useTrips';

type ViewMode = 'list' | 'timeline';

export function TripsScreen(): ReactElement {
  const {t} = useTranslation();
  const tripsQuery = useTrips();
  // Loaded with the trips, so that the timeline opens without a spinner.
  const visitsQuery = useUnescoVisits();
  const trips = tripsQuery.data;
  const [viewMode, setViewMode] = useState<ViewMode>('list');

  const subtitle = useMemo(
    () =>
      trips?.length
        ? `${t('trips.tripCount', {count: trips.length})} · ${t('trips.daysAbroad', {count: countDistinctDays(trips)})}`
        : undefined,
    [t, trips],
  );

  function renderContent(): ReactElement {
    if (!tripsQuery.isSuccess || !visitsQuery.isSuccess) {
      return <PendingQueries queries={[tripsQuery, visitsQuery]} />;
    }
    return viewMode === 'list' ? (
      <TripList trips={tripsQuery.data} />
    ) : (
      <Timeline trips={tripsQuery.data} unescoVisits={visitsQuery.data} />
    );
  }

  return (
    <Screen>
      <TopBar />
      <View style={styles.title}>
        <TabTitle
          title={t('tabs.trips')}
          subtitle={subtitle}
          trailing={
            <SegmentedControl<ViewMode>
              options={[
                {value: 'list', label: t('trips.list')},
                {value: 'timeline', label: t('trips.timeline.title')},
              ]}
              value={viewMode}
              onChange={setViewMode}
            />
          }
        />
      </View>
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: {paddingHorizontal: SPACING.lg},
});
