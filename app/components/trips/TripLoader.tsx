import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../ui/Button';
import {EmptyState} from '../../ui/EmptyState';
import {PendingQueries} from '../../ui/PendingQueries';
import {Screen} from '../../ui/Screen';
import {ScreenHeader} from '../../ui/ScreenHeader';
import {type TripDetails, useTripDetails} from './useTripDetails';

interface TripLoaderProps {
  tripId: string;
  children: (details: TripDetails) => ReactElement;
}

/** Renders `children` once the trip has loaded, and otherwise a loading, error or not-found screen. */
export function TripLoader({tripId, children}: TripLoaderProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const detailsQuery = useTripDetails(tripId);

  if (detailsQuery.data) {
    return children(detailsQuery.data);
  }
  return (
    <Screen>
      <ScreenHeader title={t('tabs.trips')} />
      {detailsQuery.isSuccess ? (
        <EmptyState
          icon="bag-suitcase-off-outline"
          title={t('trips.detail.missingTitle')}
          message={t('trips.detail.missingMessage')}>
          <Button
            label={t('common.close')}
            onPress={() => navigation.goBack()}
          />
        </EmptyState>
      ) : (
        <PendingQueries queries={[detailsQuery]} />
      )}
    </Screen>
  );
}
