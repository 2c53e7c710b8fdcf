import type {ReactElement} from 'react';

import type {ScreenProps} from '../../navigation/routes';
import {TripDetail} from './detail/TripDetail';
import {TripLoader} from './TripLoader';

export function TripDetailScreen({
  route,
}: ScreenProps<'TripDetail'>): ReactElement {
  return (
    <TripLoader tripId={route.params.tripId}>
      {details => <TripDetail details={details} />}
    </TripLoader>
  );
}
