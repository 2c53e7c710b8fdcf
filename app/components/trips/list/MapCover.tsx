import type {ReactElement} from 'react';

import type {TripPlaces} from '../../../domain/trips';
import {useCities} from '../../../hooks/useCities';
import {TripMap} from '../TripMap';

interface MapCoverProps {
  places: TripPlaces;
}

/** Draws the countries immediately, and the cities when they have loaded. */
export function MapCover({places}: MapCoverProps): ReactElement {
  const {data: cities, isPlaceholderData} = useCities(places.cityIds);
  // In a recycled card, the placeholder data is another trip's.
  return (
    <TripMap
      countryIso2s={places.countryIso2s}
      cities={isPlaceholderData ? undefined : cities}
    />
  );
}
