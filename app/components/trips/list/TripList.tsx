import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {TripSummary} from '../../../domain/trips';
import {TabList} from '../../../ui/TabList';
import {AddTripButton} from '../AddTripButton';
import {TripsEmptyState} from '../TripsEmptyState';
import {TripCard} from './TripCard';

interface TripListProps {
  trips: readonly TripSummary[];
}

function renderTripCard({item}: {item: TripSummary}): ReactElement {
  return <TripCard trip={item} />;
}

export function TripList({trips}: TripListProps): ReactElement {
  const {t} = useTranslation();
  if (trips.length === 0) {
    return (
      <TripsEmptyState
        title={t('trips.empty.title')}
        message={t('trips.empty.message')}
      />
    );
  }
  return (
    <>
      <TabList
        data={trips}
        keyExtractor={trip => trip.id}
        getItemType={trip => (trip.coverUri ? 'photo' : 'map')}
        renderItem={renderTripCard}
      />
      <AddTripButton />
    </>
  );
}
