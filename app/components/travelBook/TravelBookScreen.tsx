import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ScreenProps} from '../../navigation/routes';
import {PendingQueries} from '../../ui/PendingQueries';
import {Screen} from '../../ui/Screen';
import {ScreenHeader} from '../../ui/ScreenHeader';
import {useTrips} from '../trips/useTrips';
import {BookSteps} from './BookSteps';

export function TravelBookScreen({
  route,
}: ScreenProps<'TravelBook'>): ReactElement {
  const {t} = useTranslation();
  const tripsQuery = useTrips();
  return (
    <Screen>
      <ScreenHeader title={t('travelBook.title')} />
      {tripsQuery.data ? (
        <BookSteps
          trips={tripsQuery.data}
          initialTripId={route.params?.tripId}
        />
      ) : (
        <PendingQueries queries={[tripsQuery]} />
      )}
    </Screen>
  );
}
