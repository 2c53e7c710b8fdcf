import {clipToYear} from '../dates';
import type {TripSummary} from '../trips';

export const MAX_BOOK_TRIP_COUNT = 100;
export const MAX_BOOK_PHOTO_COUNT = 1000;

export type BookScope =
  {kind: 'all'} | {kind: 'year'; year: number} | {kind: 'trip'; tripId: string};

/** Returns the entries of `trips` (newest first) that are in `scope`, oldest first. */
export function selectBookTrips(
  trips: readonly TripSummary[],
  scope: BookScope,
): TripSummary[] {
  const isInScope = (trip: TripSummary): boolean => {
    switch (scope.kind) {
      case 'all':
        return true;
      case 'year':
        return clipToYear(trip, scope.year) !== null;
      case 'trip':
        return trip.id === scope.tripId;
    }
  };
  return trips.filter(isInScope).reverse();
}

export function countPhotos(trips: readonly TripSummary[]): number {
  return trips.reduce((photoCount, trip) => photoCount + trip.photoCount, 0);
}

export function exceedsBookLimits(trips: readonly TripSummary[]): boolean {
  return (
    trips.length > MAX_BOOK_TRIP_COUNT ||
    countPhotos(trips) > MAX_BOOK_PHOTO_COUNT
  );
}
