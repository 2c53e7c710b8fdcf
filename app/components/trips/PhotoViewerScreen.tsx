import type {ReactElement} from 'react';

import type {ScreenProps} from '../../navigation/routes';
import {TripLoader} from './TripLoader';
import {PhotoViewer} from './viewer/PhotoViewer';

export function PhotoViewerScreen({
  route,
}: ScreenProps<'PhotoViewer'>): ReactElement {
  const {tripId, initialIndex} = route.params;
  return (
    <TripLoader tripId={tripId}>
      {({trip, photos}) => (
        <PhotoViewer
          title={trip.name}
          photos={photos}
          initialIndex={initialIndex}
        />
      )}
    </TripLoader>
  );
}
