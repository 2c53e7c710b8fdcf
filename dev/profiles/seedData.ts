import type {
  DateRange,
  MarkStatus,
  UnescoVisit,
} from '../../app/domain/userData';

/** A status, or a status with the year of the first visit. */
export type SeedMark = MarkStatus | readonly [MarkStatus, number];

export interface SeedTrip extends DateRange {
  name: string;
  note?: string;
  countryIso2s?: readonly string[];
  cityIds?: readonly number[];
  photoCount?: number;
}

export interface SeedWishItem {
  title: string;
  note?: string;
  countryIso2s?: readonly string[];
  done?: boolean;
}

/** User data as plain JSON. The places of a trip are marked Been unless they are Lived. */
export interface SeedData {
  countries?: Record<string, SeedMark>;
  regions?: Record<string, SeedMark>;
  cities?: Record<number, SeedMark>;
  trips?: readonly SeedTrip[];
  wishItems?: readonly SeedWishItem[];
  unescoVisits?: readonly UnescoVisit[];
  /** Inserts photo rows without writing their files. */
  omitsPhotoFiles?: boolean;
}
