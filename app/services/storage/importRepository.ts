import {
  MARK_KINDS,
  type PlaceMark,
  type TripPlace,
} from '../../domain/userData';
import {getMarks} from './markRepository';
import type {SqlExecutor} from './sqlDatabase';

/** Returns the countries' marks, then the regions', then the cities'. */
export async function getAllMarks(executor: SqlExecutor): Promise<PlaceMark[]> {
  const marksByKind = await Promise.all(
    MARK_KINDS.map(kind => getMarks(executor, kind)),
  );
  return marksByKind.flat();
}

/** Deletes `tripIds` with their places and photo rows. */
export function deleteTrips(
  executor: SqlExecutor,
  tripIds: readonly string[],
): Promise<void> {
  return executor.execute(
    'DELETE FROM trip WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(tripIds)],
  );
}

export function deleteTripPlaces(
  executor: SqlExecutor,
  places: readonly TripPlace[],
): Promise<void> {
  return executor.execute(
    `DELETE FROM trip_place
     WHERE (trip_id, kind, ref_id) IN (
       SELECT value ->> 'tripId', value ->> 'kind', value ->> 'refId' FROM json_each(?))`,
    [JSON.stringify(places)],
  );
}

export function deleteTripPhotos(
  executor: SqlExecutor,
  photoIds: readonly string[],
): Promise<void> {
  return executor.execute(
    'DELETE FROM trip_photo WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(photoIds)],
  );
}
