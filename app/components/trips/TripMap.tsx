import {memo, type ReactElement} from 'react';

import type {Coordinates} from '../../domain/places';
import type {MapInsets} from '../map/mapFrame';
import {StaticMap} from '../map/StaticMap';

interface TripMapProps {
  countryIso2s: readonly string[];
  cities?: readonly Coordinates[];
  insets?: MapInsets;
}

/** Fills its parent with a map on which only the trip's places are coloured. */
export const TripMap = memo(function TripMapView({
  countryIso2s,
  cities,
  insets,
}: TripMapProps): ReactElement {
  return (
    <StaticMap
      frame={{kind: 'places', countryIso2s, points: cities}}
      countryStatuses={
        new Map(countryIso2s.map(iso2 => [iso2, {status: 'been'}]))
      }
      cities={cities}
      insets={insets}
    />
  );
});
