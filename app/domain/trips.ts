import * as v from 'valibot';

import {getYear, isCalendarDate} from './dates';
import {MIN_VISIT_YEAR} from './marks';
import type {City} from './places';
import {countCodePoints} from './textLength';
import type {
  CalendarDate,
  DateRange,
  Trip,
  TripPhoto,
  TripPlace,
} from './userData';

export const MAX_TRIP_NAME_LENGTH = 80;
export const MAX_TRIP_NOTE_LENGTH = 10_000;
const MAX_TRIP_YEAR = 2100;
export const FREE_PHOTO_LIMIT = 10;

/** A trip's places, each list in the order that the user added them. */
export interface TripPlaces {
  countryIso2s: readonly string[];
  cityIds: readonly number[];
}

export interface TripSummary extends Trip, TripPlaces {
  photoCount: number;
  /** The `localUri` of the first photo. */
  coverUri: string | null;
}

/** A photo file in app storage, which may not belong to a saved trip yet. */
export type StoredPhoto = Omit<TripPhoto, 'tripId'>;

/** The editor's values. Saving the same `id` again updates the trip. */
export interface TripDraft extends DateRange, TripPlaces {
  id: string;
  name: string;
  note: string;
  photos: readonly StoredPhoto[];
}

/** The message of each issue of the schemas below. */
export type TripErrorCode =
  | 'nameRequired'
  | 'nameTooLong'
  | 'noteTooLong'
  | 'dateInvalid'
  | 'dateOutOfRange'
  | 'endBeforeStart';

export const tripNameSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty('nameRequired'),
  v.check(name => countCodePoints(name) <= MAX_TRIP_NAME_LENGTH, 'nameTooLong'),
);

export const tripNoteSchema = v.pipe(
  v.string(),
  v.trim(),
  v.check(note => countCodePoints(note) <= MAX_TRIP_NOTE_LENGTH, 'noteTooLong'),
);

export const tripDateSchema = v.pipe(
  v.string(),
  v.check(isCalendarDate, 'dateInvalid'),
  v.check(
    date => getYear(date) >= MIN_VISIT_YEAR && getYear(date) <= MAX_TRIP_YEAR,
    'dateOutOfRange',
  ),
);

export function isOrderedRange({startDate, endDate}: DateRange): boolean {
  return startDate <= endDate;
}

/** The typed fields of a trip. An empty `note` means that it has none. */
export const tripInputSchema = v.pipe(
  v.object({
    name: tripNameSchema,
    startDate: tripDateSchema,
    endDate: tripDateSchema,
    note: tripNoteSchema,
  }),
  v.forward(
    v.check(input => isOrderedRange(input), 'endBeforeStart'),
    ['endDate'],
  ),
);

export type TripInput = v.InferInput<typeof tripInputSchema>;

export type TripErrors = Partial<Record<keyof TripInput, TripErrorCode>>;

/** Returns the first error of each invalid field of `input`. */
export function getTripErrors(input: TripInput): TripErrors {
  const errors: TripErrors = {};
  for (const issue of v.safeParse(tripInputSchema, input).issues ?? []) {
    errors[v.getDotPath(issue) as keyof TripInput] ??=
      issue.message as TripErrorCode;
  }
  return errors;
}

/** Returns how many photos a trip with `photoCount` may still take, or null for no limit. */
export function getRemainingPhotoCount(
  photoCount: number,
  isPro: boolean,
): number | null {
  return isPro ? null : Math.max(0, FREE_PHOTO_LIMIT - photoCount);
}

export function isUpcoming(trip: DateRange, today: CalendarDate): boolean {
  return trip.startDate > today;
}

/** Returns `places` with `city` and its country. */
export function addTripCity(
  places: TripPlaces,
  city: Pick<City, 'id' | 'countryIso2'>,
): TripPlaces {
  return {
    countryIso2s: [...new Set([...places.countryIso2s, city.countryIso2])],
    cityIds: [...new Set([...places.cityIds, city.id])],
  };
}

/** Returns the entries of `cities` that `cityIds` lists, in its order. */
export function selectTripCities(
  cityIds: readonly number[],
  cities: readonly City[],
): City[] {
  const citiesById = new Map(cities.map(city => [city.id, city]));
  return cityIds.flatMap(id => citiesById.get(id) ?? []);
}

/** Returns `places` with the countries `countryIso2s`. A removed country takes its `cities` with it. */
export function setTripCountries(
  places: TripPlaces,
  countryIso2s: readonly string[],
  cities: readonly Pick<City, 'id' | 'countryIso2'>[],
): TripPlaces {
  const removedIso2s = places.countryIso2s.filter(
    iso2 => !countryIso2s.includes(iso2),
  );
  const removedCityIds = cities
    .filter(city => removedIso2s.includes(city.countryIso2))
    .map(city => city.id);
  return {
    countryIso2s,
    cityIds: places.cityIds.filter(id => !removedCityIds.includes(id)),
  };
}

export type TripPlaceReference = Omit<TripPlace, 'tripId'>;

export function toPlaceReferences(places: TripPlaces): TripPlaceReference[] {
  return [
    ...places.countryIso2s.map(refId => ({kind: 'country' as const, refId})),
    ...places.cityIds.map(id => ({kind: 'city' as const, refId: String(id)})),
  ];
}

/**
 * Returns the entries of `places` that `savedPlaces` lacks. Saving marks only
 * these, so an edit does not restore a mark that the user cleared.
 */
export function getAddedPlaces(
  savedPlaces: TripPlaces | null,
  places: TripPlaces,
): TripPlaces {
  const savedCountryIso2s = new Set(savedPlaces?.countryIso2s);
  const savedCityIds = new Set(savedPlaces?.cityIds);
  return {
    countryIso2s: places.countryIso2s.filter(
      iso2 => !savedCountryIso2s.has(iso2),
    ),
    cityIds: places.cityIds.filter(id => !savedCityIds.has(id)),
  };
}
