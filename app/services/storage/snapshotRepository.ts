import type {UserTables} from '../../../contracts/snapshot';
import {
  MARK_KINDS,
  type PlaceMark,
  type Trip,
  type TripPhoto,
  type TripPlace,
} from '../../domain/userData';
import {getMarks, saveMarks} from './markRepository';
import type {SqlExecutor} from './sqlDatabase';
import {
  insertTripPhotos,
  insertTripPlaces,
  upsertTrips,
} from './tripRepository';
import {getUnescoVisits, saveUnescoVisits} from './unescoVisitRepository';
import {getWishItems, saveWishItems} from './wishRepository';

/** Each table comes before the tables that it references. */
const USER_TABLE_NAMES = [
  'trip_photo',
  'trip_place',
  'trip',
  'place_mark',
  'unesco_visit',
  'wish_item',
];

/** Returns every row of the user's tables. Trip places and photos are in the user's order. */
export async function getUserTables(
  transaction: SqlExecutor,
): Promise<UserTables> {
  const marksByKind: PlaceMark[][] = [];
  for (const kind of MARK_KINDS) {
    marksByKind.push(await getMarks(transaction, kind));
  }
  return {
    placeMarks: marksByKind.flat(),
    unescoVisits: await getUnescoVisits(transaction),
    trips: await transaction.query<Trip>(
      `SELECT id, name, start_date AS startDate, end_date AS endDate, note,
              created_at AS createdAt, updated_at AS updatedAt
       FROM trip ORDER BY rowid`,
    ),
    tripPlaces: await transaction.query<TripPlace>(
      'SELECT trip_id AS tripId, kind, ref_id AS refId FROM trip_place ORDER BY rowid',
    ),
    tripPhotos: await transaction.query<TripPhoto>(
      `SELECT id, trip_id AS tripId, local_uri AS localUri, width, height, added_at AS addedAt
       FROM trip_photo ORDER BY rowid`,
    ),
    wishItems: await getWishItems(transaction),
  };
}

/** Replaces every row of the user's tables with `tables`. */
export async function replaceUserTables(
  transaction: SqlExecutor,
  tables: UserTables,
): Promise<void> {
  for (const tableName of USER_TABLE_NAMES) {
    await transaction.execute(`DELETE FROM ${tableName}`);
  }
  await saveMarks(transaction, tables.placeMarks);
  await saveUnescoVisits(transaction, tables.unescoVisits);
  await upsertTrips(transaction, tables.trips);
  await insertTripPlaces(transaction, tables.tripPlaces);
  await insertTripPhotos(transaction, tables.tripPhotos);
  await saveWishItems(transaction, tables.wishItems);
}
