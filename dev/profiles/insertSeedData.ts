import type {
  MarkKind,
  PlaceMark,
  TripPhoto,
  TripPlace,
  WishItem,
} from '../../app/domain/userData';
import {saveMarks} from '../../app/services/storage/markRepository';
import type {SqlDatabase} from '../../app/services/storage/sqlDatabase';
import {
  insertTripPhotos,
  insertTripPlaces,
  markPlacesVisited,
  upsertTrips,
} from '../../app/services/storage/tripRepository';
import {saveUnescoVisits} from '../../app/services/storage/unescoVisitRepository';
import {saveWishItems} from '../../app/services/storage/wishRepository';
import {LANDSCAPE_SIZE} from './drawLandscape';
import type {SeedData, SeedMark, SeedTrip, SeedWishItem} from './seedData';

const SEED_TIME = '2025-01-01T12:00:00.000Z';
const ID_PREFIXES = {trip: 1, photo: 2, wishItem: 3};

/** Returns the UUID of the seeded row of `kind` at `index`. */
export function getSeedId(
  kind: keyof typeof ID_PREFIXES,
  index: number,
): string {
  return `0000000${ID_PREFIXES[kind]}-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

function toMarks(
  kind: MarkKind,
  marks: Record<string, SeedMark> = {},
): PlaceMark[] {
  return Object.entries(marks).map(([refId, mark]) => {
    const [status, firstVisitedYear] =
      typeof mark === 'string' ? [mark, null] : mark;
    return {
      id: crypto.randomUUID(),
      kind,
      refId,
      status,
      firstVisitedYear,
      updatedAt: SEED_TIME,
    };
  });
}

function toTripPlaces(
  {countryIso2s = [], cityIds = []}: SeedTrip,
  index: number,
): TripPlace[] {
  const tripId = getSeedId('trip', index);
  return [
    ...countryIso2s.map(refId => ({tripId, kind: 'country' as const, refId})),
    ...cityIds.map(id => ({tripId, kind: 'city' as const, refId: String(id)})),
  ];
}

function toTripPhotos(trips: readonly SeedTrip[]): TripPhoto[] {
  const tripIds = trips.flatMap(({photoCount = 0}, index) =>
    Array<string>(photoCount).fill(getSeedId('trip', index)),
  );
  return tripIds.map((tripId, index) => {
    const id = getSeedId('photo', index);
    return {
      ...LANDSCAPE_SIZE,
      id,
      tripId,
      localUri: `photos/${id}.jpg`,
      addedAt: SEED_TIME,
    };
  });
}

function toWishItem(
  {title, note, countryIso2s = [], done = false}: SeedWishItem,
  index: number,
): WishItem {
  return {
    id: getSeedId('wishItem', index),
    title,
    note: note ?? null,
    countryIso2s,
    done,
    doneAt: done ? SEED_TIME : null,
    createdAt: SEED_TIME,
  };
}

/** Inserts the rows of `data` in one transaction, and returns the photo rows. It writes no files. */
export async function insertSeedData(
  database: SqlDatabase,
  data: SeedData,
): Promise<TripPhoto[]> {
  const {trips = [], wishItems = [], unescoVisits = []} = data;
  const places = trips.flatMap(toTripPlaces);
  const photos = toTripPhotos(trips);

  await database.runTransaction(async transaction => {
    await saveMarks(transaction, [
      ...toMarks('country', data.countries),
      ...toMarks('region', data.regions),
      ...toMarks('city', data.cities),
    ]);
    await upsertTrips(
      transaction,
      trips.map(({name, startDate, endDate, note = null}, index) => ({
        id: getSeedId('trip', index),
        name,
        startDate,
        endDate,
        note,
        createdAt: SEED_TIME,
        updatedAt: SEED_TIME,
      })),
    );
    await insertTripPlaces(transaction, places);
    await markPlacesVisited(transaction, places, {
      createUuid: () => crypto.randomUUID(),
      now: SEED_TIME,
    });
    await insertTripPhotos(transaction, photos);
    await saveWishItems(transaction, wishItems.map(toWishItem));
    await saveUnescoVisits(transaction, unescoVisits);
  });
  return photos;
}
