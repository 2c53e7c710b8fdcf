import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import type {City} from '../../domain/places';
import {selectTripCities, type TripSummary} from '../../domain/trips';
import type {TripPhoto} from '../../domain/userData';
import {type Databases, useDatabases} from '../../providers/DatabasesContext';
import {QUERY_KEYS} from '../../providers/queryClient';
import {getCitiesByIds} from '../../services/storage/cityRepository';
import {getTrip, getTripPhotos} from '../../services/storage/tripRepository';

export interface TripDetails {
  trip: TripSummary;
  photos: TripPhoto[];
  /** In the order of `trip.cityIds`, without the ids that the reference data lacks. */
  cities: City[];
}

async function loadTripDetails(
  {userDatabase, referenceDatabase}: Databases,
  tripId: string,
): Promise<TripDetails | null> {
  const trip = await getTrip(userDatabase, tripId);
  if (!trip) {
    return null;
  }
  const [photos, cities] = await Promise.all([
    getTripPhotos(userDatabase, tripId),
    getCitiesByIds(referenceDatabase, trip.cityIds),
  ]);
  return {trip, photos, cities: selectTripCities(trip.cityIds, cities)};
}

/** The data is null if no trip has `tripId`. */
export function useTripDetails(
  tripId: string,
): UseQueryResult<TripDetails | null> {
  const databases = useDatabases();
  return useQuery({
    queryKey: [...QUERY_KEYS.trips, tripId],
    queryFn: () => loadTripDetails(databases, tripId),
    gcTime: 0,
  });
}
