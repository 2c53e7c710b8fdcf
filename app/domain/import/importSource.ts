import type {Coordinates} from '../places';
import type {
  CalendarDate,
  DateRange,
  MarkStatus,
  PlaceReference,
} from '../userData';

/** One name in a list, with the annotations that were written beside it. */
export interface NameToken {
  text: string;
  /** The country of an adjacent flag emoji. */
  flagIso2?: string;
  status?: MarkStatus;
  year?: number;
}

/** Places as the input describes them, before they are matched to reference data. */
export type PlaceQuery =
  | {type: 'names'; tokens: NameToken[]}
  | {
      type: 'columns';
      countries: NameToken[];
      regions: NameToken[];
      cities: NameToken[];
      /** Names of any kind of place. */
      places: NameToken[];
    }
  | {type: 'reference'; reference: PlaceReference}
  | {type: 'beansCode'; code: string}
  | {
      type: 'location';
      names: string[];
      countryIso2: string;
      coordinates: Coordinates;
    };

export interface PlaceEntry {
  /** One-based. Null for JSON input, where a line number identifies nothing. */
  line: number | null;
  query: PlaceQuery;
}

export interface MarkEntry extends PlaceEntry {
  /** Null if the input gives no status, or only `unknownStatusLabel`. */
  status: MarkStatus | null;
  /** A status word or group name that the user has to interpret. */
  unknownStatusLabel?: string;
  year: number | null;
}

export interface TripEntry extends DateRange {
  /** The id in a Farflung export. */
  id: string | null;
  line: number | null;
  name: string;
  note: string | null;
  places: PlaceEntry[];
  photoPaths: string[];
}

export type IssueReason =
  | 'unknownPlace'
  | 'missingPlace'
  | 'extraCells'
  | 'invalidYear'
  | 'invalidDate'
  | 'reversedDates'
  | 'missingTripName'
  | 'unreadableTrip'
  | 'notVisited'
  | 'aboveHeader'
  | 'ignoredColumn'
  | 'shortenedName'
  | 'shortenedNote';

/** A part of the input that is not imported, or not in full. */
export interface ImportIssue {
  line: number | null;
  text: string;
  reason: IssueReason;
}

export type DateOrder = 'dayFirst' | 'monthFirst';

export interface AmbiguousDate extends Record<DateOrder, CalendarDate> {
  line: number;
  text: string;
}

export interface ImportSource {
  marks: MarkEntry[];
  trips: TripEntry[];
  issues: ImportIssue[];
  /** If set, `trips` is empty: parse again with the `DateOrder` that the user chooses. */
  ambiguousDate?: AmbiguousDate;
}
