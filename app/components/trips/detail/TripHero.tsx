import type {ReactElement} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {DetailHero, HERO_EDGE_HEIGHT} from '../../../ui/DetailHero';
import {StatusBarScrim} from '../../../ui/StatusBarScrim';
import {TripMap} from '../TripMap';
import {TripPhotoImage} from '../TripPhotoImage';
import type {TripDetails} from '../useTripDetails';

interface TripHeroProps {
  details: TripDetails;
}

/** The cover photo, or the trip's map if it has none. */
export function TripHero({
  details: {trip, cities},
}: TripHeroProps): ReactElement {
  const {top} = useSafeAreaInsets();
  return (
    <DetailHero>
      {trip.coverUri ? (
        <>
          <TripPhotoImage localUri={trip.coverUri} />
          <StatusBarScrim />
        </>
      ) : (
        <TripMap
          countryIso2s={trip.countryIso2s}
          cities={cities}
          insets={{top, bottom: HERO_EDGE_HEIGHT}}
        />
      )}
    </DetailHero>
  );
}
