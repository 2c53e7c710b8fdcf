import type {Locale} from './locales';

/** `YYYY-MM-DD`, with no time zone. */
export type CalendarDate = string;

/** An ISO 8601 instant in UTC. */
export type Timestamp = string;

export const MARK_KINDS = ['country', 'region', 'city'] as const;

export type MarkKind = (typeof MARK_KINDS)[number];

export const MARK_STATUSES = ['been', 'want', 'lived'] as const;

export type MarkStatus = (typeof MARK_STATUSES)[number];

/** `refId` is a country's `iso2`, a region's `id`, or a city's `id` in decimal. */
export interface PlaceReference {
  kind: MarkKind;
  refId: string;
}

export interface PlaceMark extends PlaceReference {
  id: string;
  status: MarkStatus;
  firstVisitedYear: number | null;
  updatedAt: Timestamp;
}

export interface UnescoVisit {
  siteId: number;
  visitedAt: CalendarDate | null;
}

/** Both bounds are inclusive. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export interface Trip extends DateRange {
  id: string;
  name: string;
  note: string | null;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export interface TripPlace {
  tripId: string;
  kind: 'country' | 'city';
  refId: string;
}

export interface TripPhoto {
  id: string;
  tripId: string;
  /** `photos/<file name>`, relative to the document directory, which moves when iOS updates the app. */
  localUri: string;
  width: number;
  height: number;
  addedAt: Timestamp;
}

export interface WishItem {
  id: string;
  title: string;
  note: string | null;
  countryIso2s: readonly string[];
  done: boolean;
  doneAt: Timestamp | null;
  createdAt: Timestamp;
}

export interface RecentSearch {
  query: string;
  searchedAt: Timestamp;
}

export interface Settings {
  themeId: string;
  showDisputed: boolean;
  locale: Locale;
  isPro: boolean;
  purchaseId: string | null;
  backupAccountEmailHidden: boolean;
  lastBackupAt: Timestamp | null;
  /** The SHA-256 of the archive that this device last uploaded or restored. */
  lastBackupChecksum: string | null;
}
