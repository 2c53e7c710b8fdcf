import {
  FREE_PHOTO_LIMIT,
  getRemainingPhotoCount,
  toPlaceReferences,
  type TripSummary,
} from '../trips';
import {createCountryPlace, getPlaceKey, type Place} from './gazetteer';
import {getChosenPlace, type ImportChoices} from './importChoices';
import type {ResolvedTrip} from './resolveSource';

export interface PlannedTrip {
  key: string;
  trip: ResolvedTrip;
  /** The id to keep for a new trip, if the input has a usable one. */
  exportedId: string | null;
  /** The saved trip that this one merges into. Its name and dates stay. */
  savedTrip: TripSummary | null;
  /** The note that `savedTrip` gains because it has none. */
  addedNote: string | null;
  /** The countries and cities that `savedTrip` lacks. */
  addedPlaces: Place[];
  /** The places that become Been, as saving a trip in the editor would make them. */
  markedPlaces: Place[];
  /** The entries of `trip.photoPaths` that `savedTrip` is taken to lack. */
  photoPaths: readonly string[];
  /** How many of `photoPaths` are stored. */
  photoCount: number;
  /** How many of `photoPaths` exceed the photo limit. */
  excessPhotoCount: number;
  isExcluded: boolean;
}

/** Another spreadsheet's ids, such as 1 and 2, would collide from one file to the next. */
const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

function getContentKey({
  name,
  startDate,
  endDate,
}: ResolvedTrip | TripSummary): string {
  return [startDate, endDate, name.normalize('NFC').toLowerCase()].join();
}

/** Returns each trip's id, or null if it is not a UUID or an earlier trip has it. */
function getExportedIds(trips: readonly ResolvedTrip[]): (string | null)[] {
  const usedIds = new Set<string>();
  return trips.map(({id}) => {
    if (id === null || !UUID_PATTERN.test(id) || usedIds.has(id)) {
      return null;
    }
    usedIds.add(id);
    return id;
  });
}

/** Pairs trips with saved trips one to one: by id, and otherwise by name and dates. */
function findSavedTrips(
  trips: readonly ResolvedTrip[],
  exportedIds: readonly (string | null)[],
  savedTrips: readonly TripSummary[],
): (TripSummary | null)[] {
  const savedTripsById = new Map(savedTrips.map(trip => [trip.id, trip]));
  const claimedIds = new Set(exportedIds);
  const unclaimedTripsByKey = new Map<string, TripSummary[]>();
  for (const savedTrip of savedTrips.filter(({id}) => !claimedIds.has(id))) {
    const key = getContentKey(savedTrip);
    unclaimedTripsByKey.set(key, [
      ...(unclaimedTripsByKey.get(key) ?? []),
      savedTrip,
    ]);
  }
  return trips.map(
    (trip, index) =>
      savedTripsById.get(exportedIds[index] ?? '') ??
      unclaimedTripsByKey.get(getContentKey(trip))?.shift() ??
      null,
  );
}

/** A trip holds countries and cities, so a region is marked and only its country joins the trip. */
function planPlaces(
  trip: ResolvedTrip,
  savedTrip: TripSummary | null,
  choices: ImportChoices,
): Pick<PlannedTrip, 'addedPlaces' | 'markedPlaces'> {
  const knownKeys = new Set(
    savedTrip ? toPlaceReferences(savedTrip).map(getPlaceKey) : [],
  );
  const addedPlaces: Place[] = [];
  const markedPlaces: Place[] = [];
  for (const resolvedPlace of trip.places) {
    const chosenPlace = getChosenPlace(resolvedPlace, choices);
    if (chosenPlace === null) {
      continue;
    }
    const {isLiteral} = resolvedPlace;
    const places = isLiteral
      ? [chosenPlace]
      : [createCountryPlace(chosenPlace.countryIso2), chosenPlace];
    for (const place of places) {
      if (!knownKeys.has(getPlaceKey(place))) {
        knownKeys.add(getPlaceKey(place));
        addedPlaces.push(...(place.kind === 'region' ? [] : [place]));
        markedPlaces.push(...(isLiteral ? [] : [place]));
      }
    }
  }
  return {addedPlaces, markedPlaces};
}

/**
 * Stored photos are re-encoded and cannot be compared, so a trip that has any gets none.
 * The exception is a trip at the free limit, where an import without Pro stopped.
 */
function planPhotos(
  trip: ResolvedTrip,
  savedTrip: TripSummary | null,
  isPro: boolean,
): Pick<PlannedTrip, 'photoPaths' | 'photoCount' | 'excessPhotoCount'> {
  const savedCount = savedTrip?.photoCount ?? 0;
  const photoPaths =
    savedCount === 0 || savedCount === FREE_PHOTO_LIMIT
      ? trip.photoPaths.slice(savedCount)
      : [];
  const photoCount = Math.min(
    photoPaths.length,
    getRemainingPhotoCount(savedCount, isPro) ?? Infinity,
  );
  return {
    photoPaths,
    photoCount,
    excessPhotoCount: photoPaths.length - photoCount,
  };
}

export function planTrips(
  trips: readonly ResolvedTrip[],
  choices: ImportChoices,
  savedTrips: readonly TripSummary[],
  isPro: boolean,
): PlannedTrip[] {
  const exportedIds = getExportedIds(trips);
  const pairedTrips = findSavedTrips(trips, exportedIds, savedTrips);
  return trips.map((trip, index) => {
    const key = `trip:${index}`;
    const savedTrip = pairedTrips[index];
    return {
      key,
      trip,
      exportedId: exportedIds[index],
      savedTrip,
      addedNote: savedTrip && !savedTrip.note ? trip.note : null,
      ...planPlaces(trip, savedTrip, choices),
      ...planPhotos(trip, savedTrip, isPro),
      isExcluded: choices.excludedKeys.has(key),
    };
  });
}

export function changesTrip({
  savedTrip,
  addedNote,
  addedPlaces,
  photoCount,
}: PlannedTrip): boolean {
  return (
    savedTrip === null ||
    addedNote !== null ||
    addedPlaces.length > 0 ||
    photoCount > 0
  );
}

/** Returns whether the input's note is left out because the saved trip has another. */
export function hasConflictingNote({trip, savedTrip}: PlannedTrip): boolean {
  return Boolean(trip.note && savedTrip?.note && trip.note !== savedTrip.note);
}
