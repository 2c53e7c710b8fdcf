import type {
  AmbiguousDate,
  DateOrder,
  ImportSource,
  IssueReason,
  TripEntry,
} from './importSource';
import {parseDate, type DateReadings} from './parseDate';
import {joinCells, type Table, type TableRow} from './readTable';
import {createRowQuery} from './rowQuery';

interface DatedRow extends TableRow {
  start: DateReadings | null;
  end: DateReadings | null;
}

/** A row without an end date is a one-day trip. */
function readDates(row: TableRow): DatedRow {
  const start = parseDate(row.cells.start ?? '');
  const end = row.cells.end === undefined ? start : parseDate(row.cells.end);
  return {...row, start, end};
}

/** Returns the order that the dates prove, or null if none does or they contradict each other. */
function inferDateOrder(rows: readonly DatedRow[]): DateOrder | null {
  const provenOrders = new Set(
    rows
      .flatMap(({start, end}) => [start?.provenOrder, end?.provenOrder])
      .filter(order => order !== null && order !== undefined),
  );
  return provenOrders.size === 1 ? [...provenOrders][0] : null;
}

function findAmbiguousDate(
  rows: readonly DatedRow[],
): AmbiguousDate | undefined {
  for (const row of rows) {
    for (const role of ['start', 'end'] as const) {
      const readings = row[role];
      if (readings !== null && readings.dayFirst !== readings.monthFirst) {
        const {dayFirst, monthFirst} = readings;
        return {
          line: row.line,
          text: row.cells[role] ?? '',
          dayFirst,
          monthFirst,
        };
      }
    }
  }
  return undefined;
}

/** A trip without a name is named after its places. */
function createTrip(
  {line, cells, start, end}: DatedRow,
  dateOrder: DateOrder,
): TripEntry | IssueReason {
  const name = cells.trip ?? cells.place ?? cells.city ?? cells.country;
  if (start === null || end === null) {
    return 'invalidDate';
  }
  if (end[dateOrder] < start[dateOrder]) {
    return 'reversedDates';
  }
  if (name === undefined) {
    return 'missingTripName';
  }
  return {
    id: cells.tripId ?? null,
    line,
    name,
    startDate: start[dateOrder],
    endDate: end[dateOrder],
    note: null,
    places: [],
    photoPaths: [],
  };
}

/** Rows with the same `trip_id`, name and dates are one trip. */
export function parseTripTable(
  table: Table,
  chosenOrder: DateOrder | null,
): ImportSource {
  const rows = table.rows.map(readDates);
  const dateOrder = chosenOrder ?? inferDateOrder(rows);
  const ambiguousDate = dateOrder ? undefined : findAmbiguousDate(rows);
  if (ambiguousDate !== undefined) {
    return {marks: [], trips: [], issues: [], ambiguousDate};
  }

  const tripsByKey = new Map<string, TripEntry>();
  const issues = [...table.issues];
  for (const row of rows) {
    const {line, rawCells, cells} = row;
    // Without an ambiguous date, either order gives the same result.
    const rowTrip = createTrip(row, dateOrder ?? 'dayFirst');
    if (typeof rowTrip === 'string') {
      issues.push({line, text: joinCells(rawCells), reason: rowTrip});
      continue;
    }
    const key = [
      rowTrip.id,
      rowTrip.startDate,
      rowTrip.endDate,
      rowTrip.name,
    ].join();
    const trip = tripsByKey.get(key) ?? rowTrip;
    tripsByKey.set(key, trip);
    if (cells.note !== undefined && cells.note !== trip.note) {
      trip.note =
        trip.note === null ? cells.note : `${trip.note}\n${cells.note}`;
    }
    const query = createRowQuery(row);
    if (query !== null) {
      trip.places.push({line, query});
    }
  }
  return {marks: [], trips: [...tripsByKey.values()], issues};
}
