import {
  clipToYear,
  countDistinctDays,
  findLongestRange,
  getYear,
} from './dates';
import {isVisited, type MarkMap} from './marks';
import {getTripYears} from './streaks';
import type {TripSummary} from './trips';
import type {PlaceMark} from './userData';

export interface TravelHistory {
  /** Newest start date first. */
  trips: readonly TripSummary[];
  countryMarks: MarkMap;
  cityMarks: MarkMap;
}

export interface YearReview {
  year: number;
  /** Countries and territories, in the order of the year's trips. */
  countryIso2s: string[];
  /** Those of `countryIso2s` with no earlier trip, and no mark that implies an earlier visit. */
  firstTimeIso2s: string[];
  cityIds: number[];
  tripCount: number;
  dayCount: number;
  longestTrip: TripSummary | null;
}

/** Returns the Been and Lived places that are in `tripRefIds` or were first visited in `year`. */
function getPlacesOfYear(
  tripRefIds: readonly string[],
  marks: MarkMap,
  year: number,
): string[] {
  const refIds = new Set(tripRefIds);
  marks.forEach(mark => {
    if (mark.firstVisitedYear === year) {
      refIds.add(mark.refId);
    }
  });
  return [...refIds].filter(refId => isVisited(marks.get(refId)?.status));
}

/** A Lived mark without a year counts as earlier, so a trip at home is not a first visit. */
function impliesEarlierVisit(
  mark: PlaceMark | undefined,
  year: number,
): boolean {
  return mark?.firstVisitedYear
    ? mark.firstVisitedYear < year
    : mark?.status === 'lived';
}

export function computeYearReview(
  {trips, countryMarks, cityMarks}: TravelHistory,
  year: number,
): YearReview {
  const yearTrips = trips.filter(trip => clipToYear(trip, year)).reverse();
  const earlierIso2s = new Set(
    trips
      .filter(trip => getYear(trip.startDate) < year)
      .flatMap(trip => trip.countryIso2s),
  );
  const countryIso2s = getPlacesOfYear(
    yearTrips.flatMap(trip => trip.countryIso2s),
    countryMarks,
    year,
  );

  return {
    year,
    countryIso2s,
    firstTimeIso2s: countryIso2s.filter(
      iso2 =>
        !earlierIso2s.has(iso2) &&
        !impliesEarlierVisit(countryMarks.get(iso2), year),
    ),
    cityIds: getPlacesOfYear(
      yearTrips.flatMap(trip => trip.cityIds.map(String)),
      cityMarks,
      year,
    ).map(Number),
    tripCount: yearTrips.length,
    dayCount: countDistinctDays(
      yearTrips.flatMap(trip => clipToYear(trip, year) ?? []),
    ),
    longestTrip: findLongestRange(yearTrips),
  };
}

/** Returns the years that have a trip or a first visit, newest first. */
export function getReviewYears({
  trips,
  countryMarks,
  cityMarks,
}: TravelHistory): number[] {
  const years = getTripYears(trips);
  for (const mark of [...countryMarks.values(), ...cityMarks.values()]) {
    if (mark.firstVisitedYear !== null && isVisited(mark.status)) {
      years.add(mark.firstVisitedYear);
    }
  }
  return [...years].sort((left, right) => right - left);
}
