import Papa from 'papaparse';

import {toPlaceReferences, type TripSummary} from '../trips';
import type {PlaceMark, PlaceReference} from '../userData';
import {FORMULA_PATTERN} from './formulaEscape';

/** The names beside a row's `ref_id`. They are for the reader: an import ignores them. */
export interface PlaceNames {
  country: string;
  region: string;
  city: string;
}

type GetPlaceNames = (reference: PlaceReference) => PlaceNames;

/** Without it, Excel reads a CSV file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

function formatCsv(rows: (string | number | null)[][]): string {
  return `${BYTE_ORDER_MARK}${Papa.unparse(rows, {escapeFormulae: FORMULA_PATTERN})}\r\n`;
}

export function formatMarksCsv(
  marks: readonly PlaceMark[],
  getPlaceNames: GetPlaceNames,
): string {
  return formatCsv([
    [
      'country',
      'region',
      'city',
      'status',
      'first_visited_year',
      'kind',
      'ref_id',
    ],
    ...marks.map(mark => {
      const {country, region, city} = getPlaceNames(mark);
      return [
        country,
        region,
        city,
        mark.status,
        mark.firstVisitedYear,
        mark.kind,
        mark.refId,
      ];
    }),
  ]);
}

/** Writes one row per place of each trip, and one for a trip without places. The first has the note. */
export function formatTripsCsv(
  trips: readonly TripSummary[],
  getPlaceNames: GetPlaceNames,
): string {
  const rows = trips.flatMap(trip => {
    const placeCells = toPlaceReferences(trip).map(reference => {
      const {country, city} = getPlaceNames(reference);
      return [country, city, reference.kind, reference.refId];
    });
    return (placeCells.length > 0 ? placeCells : [['', '', '', '']]).map(
      (cells, index) => [
        trip.name,
        trip.startDate,
        trip.endDate,
        index === 0 ? trip.note : null,
        ...cells,
        trip.id,
      ],
    );
  });
  return formatCsv([
    [
      'trip',
      'start_date',
      'end_date',
      'note',
      'country',
      'city',
      'kind',
      'ref_id',
      'trip_id',
    ],
    ...rows,
  ]);
}
