import {compareDates, countDistinctDaysByYear, getYear} from './dates';
import {isVisited} from './marks';
import type {TripSummary} from './trips';
import type {CalendarDate, PlaceMark, UnescoVisit} from './userData';

type DatedEntry =
  | {type: 'trip'; date: CalendarDate; trip: TripSummary}
  | {type: 'siteVisit'; date: CalendarDate; siteId: number};

export type TimelineEntry = DatedEntry | {type: 'firstVisit'; mark: PlaceMark};

export interface TimelineYear {
  year: number;
  tripCount: number;
  /** The distinct trip days in `year`. */
  dayCount: number;
  /** Trips and site visits, newest first, then first visits, which have no date. */
  entries: TimelineEntry[];
}

export interface TimelineSources {
  trips: readonly TripSummary[];
  marks: readonly PlaceMark[];
  unescoVisits: readonly UnescoVisit[];
}

function getDatedEntries({trips, unescoVisits}: TimelineSources): DatedEntry[] {
  const entries: DatedEntry[] = trips.map(trip => ({
    type: 'trip',
    // By its end date, a trip sorts above the visits that were made during it.
    date: trip.endDate,
    trip,
  }));
  for (const {siteId, visitedAt} of unescoVisits) {
    if (visitedAt !== null) {
      entries.push({type: 'siteVisit', date: visitedAt, siteId});
    }
  }
  return entries.sort((left, right) => compareDates(right.date, left.date));
}

/** Groups trips and dated visits by year, newest first. A trip appears in every year that it spans. */
export function buildTimeline(sources: TimelineSources): TimelineYear[] {
  const dayCounts = countDistinctDaysByYear(sources.trips);
  const groups = new Map<number, TimelineYear>();

  function addEntry(year: number, entry: TimelineEntry): void {
    let group = groups.get(year);
    if (!group) {
      const dayCount = dayCounts.get(year) ?? 0;
      group = {year, tripCount: 0, dayCount, entries: []};
      groups.set(year, group);
    }
    group.entries.push(entry);
    if (entry.type === 'trip') {
      group.tripCount++;
    }
  }

  for (const entry of getDatedEntries(sources)) {
    const firstDate = entry.type === 'trip' ? entry.trip.startDate : entry.date;
    for (let year = getYear(firstDate); year <= getYear(entry.date); year++) {
      addEntry(year, entry);
    }
  }
  for (const mark of sources.marks) {
    if (mark.firstVisitedYear !== null && isVisited(mark.status)) {
      addEntry(mark.firstVisitedYear, {type: 'firstVisit', mark});
    }
  }
  return [...groups.values()].sort((left, right) => right.year - left.year);
}
