import {countDistinctDays} from '../dates';
import {getVisitedRefIds} from '../marks';
import type {TripPlaces, TripSummary} from '../trips';
import type {MarkStatus} from '../userData';
import {computeYearReview, type TravelHistory} from '../yearReview';
import {selectBookTrips, type BookScope} from './scope';

/** The trips and places that a book of `scope` covers. */
export interface BookSummary extends TripPlaces {
  scope: BookScope;
  /** Oldest first. */
  trips: TripSummary[];
  /** The map colour of each of `countryIso2s`. */
  countryStatuses: ReadonlyMap<string, {status: MarkStatus}>;
  dayCount: number;
}

function getTotals(
  history: TravelHistory,
  scope: BookScope,
  trips: readonly TripSummary[],
): TripPlaces & {dayCount: number} {
  switch (scope.kind) {
    case 'all':
      return {
        countryIso2s: getVisitedRefIds(history.countryMarks),
        cityIds: getVisitedRefIds(history.cityMarks).map(Number),
        dayCount: countDistinctDays(trips),
      };
    case 'year':
      return computeYearReview(history, scope.year);
    case 'trip':
      return {
        countryIso2s: trips.flatMap(trip => trip.countryIso2s),
        cityIds: trips.flatMap(trip => trip.cityIds),
        dayCount: countDistinctDays(trips),
      };
  }
}

export function summarizeBook(
  history: TravelHistory,
  scope: BookScope,
): BookSummary {
  const trips = selectBookTrips(history.trips, scope);
  const {countryIso2s, cityIds, dayCount} = getTotals(history, scope, trips);
  const getStatus = (iso2: string): MarkStatus =>
    scope.kind === 'all' && history.countryMarks.get(iso2)?.status === 'lived'
      ? 'lived'
      : 'been';
  return {
    scope,
    trips,
    countryIso2s,
    countryStatuses: new Map(
      countryIso2s.map(iso2 => [iso2, {status: getStatus(iso2)}]),
    ),
    cityIds,
    dayCount,
  };
}

export function isBookEmpty({trips, countryIso2s}: BookSummary): boolean {
  return trips.length === 0 && countryIso2s.length === 0;
}
