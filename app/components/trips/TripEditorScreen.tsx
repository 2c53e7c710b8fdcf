import type {ReactElement} from 'react';

import type {ScreenProps} from '../../navigation/routes';
import {TripForm} from './editor/TripForm';
import {TripLoader} from './TripLoader';

export function TripEditorScreen({
  route,
}: ScreenProps<'TripEditor'>): ReactElement {
  const tripId = route.params?.tripId;
  if (tripId === undefined) {
    return <TripForm savedDetails={null} />;
  }
  return (
    <TripLoader tripId={tripId}>
      {details => <TripForm savedDetails={details} />}
    </TripLoader>
  );
}
