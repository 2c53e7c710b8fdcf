import * as v from 'valibot';

import {
  getAddedPlaces,
  toPlaceReferences,
  type TripDraft,
  tripInputSchema,
  type TripSummary,
} from '../../domain/trips';
import type {
  PlaceReference,
  Timestamp,
  Trip,
  TripPhoto,
  TripPlace,
} from '../../domain/userData';
import type {SqlDatabase, SqlExecutor} from './sqlDatabase';

export interface WriteContext {
  createUuid: () => string;
  now: Timestamp;
}

const SELECT_TRIP_SUMMARIES = `
  SELECT json_object(
    'id', id, 'name', name, 'startDate', start_date, 'endDate', end_date, 'note', note,
    'createdAt', created_at, 'updatedAt', updated_at,
    'countryIso2s', (SELECT json_group_array(ref_id ORDER BY rowid)
                     FROM trip_place WHERE trip_id = trip.id AND kind = 'country'),
    'cityIds', (SELECT json_group_array(CAST(ref_id AS INTEGER) ORDER BY rowid)
                FROM trip_place WHERE trip_id = trip.id AND kind = 'city'),
    'photoCount', (SELECT count(*) FROM trip_photo WHERE trip_id = trip.id),
    'coverUri', (SELECT local_uri FROM trip_photo WHERE trip_id = trip.id ORDER BY rowid LIMIT 1)
  ) AS summary
  FROM trip`;

/** Returns every trip, newest start date first. */
export async function getTrips(executor: SqlExecutor): Promise<TripSummary[]> {
  const rows = await executor.query<{summary: string}>(
    `${SELECT_TRIP_SUMMARIES} ORDER BY start_date DESC, end_date DESC, created_at DESC, id`,
  );
  return rows.map(row => JSON.parse(row.summary));
}

export async function getTrip(
  executor: SqlExecutor,
  tripId: string,
): Promise<TripSummary | null> {
  const [row] = await executor.query<{summary: string}>(
    `${SELECT_TRIP_SUMMARIES} WHERE id = ?`,
    [tripId],
  );
  return row ? JSON.parse(row.summary) : null;
}

/** Returns the photos of `tripId`, cover first. */
export function getTripPhotos(
  executor: SqlExecutor,
  tripId: string,
): Promise<TripPhoto[]> {
  return executor.query<TripPhoto>(
    `SELECT id, trip_id AS tripId, local_uri AS localUri, width, height, added_at AS addedAt
     FROM trip_photo WHERE trip_id = ? ORDER BY rowid`,
    [tripId],
  );
}

/** Returns the entries of `localUris` that no photo row references. */
export async function findUnreferencedPhotoUris(
  executor: SqlExecutor,
  localUris: readonly string[],
): Promise<string[]> {
  const rows = await executor.query<{localUri: string}>(
    `SELECT value AS localUri FROM json_each(?)
     WHERE value NOT IN (SELECT local_uri FROM trip_photo)`,
    [JSON.stringify(localUris)],
  );
  return rows.map(row => row.localUri);
}

/** Inserts `trips`. An existing trip keeps its `createdAt`, places and photos. */
export function upsertTrips(
  executor: SqlExecutor,
  trips: readonly Trip[],
): Promise<void> {
  return executor.execute(
    `INSERT INTO trip (id, name, start_date, end_date, note, created_at, updated_at)
     SELECT value ->> 'id', value ->> 'name', value ->> 'startDate', value ->> 'endDate',
            value ->> 'note', value ->> 'createdAt', value ->> 'updatedAt'
     FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET
       name = excluded.name,
       start_date = excluded.start_date,
       end_date = excluded.end_date,
       note = excluded.note,
       updated_at = excluded.updated_at`,
    [JSON.stringify(trips)],
  );
}

/** Appends `places` to their trips, and skips those that a trip already has. */
export function insertTripPlaces(
  executor: SqlExecutor,
  places: readonly TripPlace[],
): Promise<void> {
  return executor.execute(
    `INSERT INTO trip_place (trip_id, kind, ref_id)
     SELECT value ->> 'tripId', value ->> 'kind', value ->> 'refId'
     FROM json_each(?) WHERE true
     ON CONFLICT DO NOTHING`,
    [JSON.stringify(places)],
  );
}

export function insertTripPhotos(
  executor: SqlExecutor,
  photos: readonly TripPhoto[],
): Promise<void> {
  return executor.execute(
    `INSERT INTO trip_photo (id, trip_id, local_uri, width, height, added_at)
     SELECT value ->> 'id', value ->> 'tripId', value ->> 'localUri',
            value ->> 'width', value ->> 'height', value ->> 'addedAt'
     FROM json_each(?)`,
    [JSON.stringify(photos)],
  );
}

/** Marks each of `places` Been. A Been or Lived mark stays unchanged. */
export function markPlacesVisited(
  executor: SqlExecutor,
  places: readonly PlaceReference[],
  {createUuid, now}: WriteContext,
): Promise<void> {
  const rows = places.map(({kind, refId}) => ({id: createUuid(), kind, refId}));
  return executor.execute(
    `INSERT INTO place_mark (id, kind, ref_id, status, updated_at)
     SELECT value ->> 'id', value ->> 'kind', value ->> 'refId', 'been', ?
     FROM json_each(?) WHERE true
     ON CONFLICT (kind, ref_id) DO UPDATE SET status = 'been', updated_at = excluded.updated_at
     WHERE status = 'want'`,
    [now, JSON.stringify(rows)],
  );
}

/**
 * Creates or updates the trip `draft.id` and marks its newly added places, in
 * one transaction. Returns the `localUri` of each photo that the trip no longer has.
 */
export async function saveTrip(
  database: SqlDatabase,
  draft: TripDraft,
  context: WriteContext,
): Promise<string[]> {
  const input = v.parse(tripInputSchema, draft);
  const tripId = draft.id;
  return database.runTransaction(async transaction => {
    const savedTrip = await getTrip(transaction, tripId);
    const savedPhotos = await getTripPhotos(transaction, tripId);
    await upsertTrips(transaction, [
      {
        ...input,
        id: tripId,
        note: input.note || null,
        createdAt: context.now,
        updatedAt: context.now,
      },
    ]);
    // Reinserting the rows gives them the draft's order.
    await transaction.execute('DELETE FROM trip_place WHERE trip_id = ?', [
      tripId,
    ]);
    await transaction.execute('DELETE FROM trip_photo WHERE trip_id = ?', [
      tripId,
    ]);
    await insertTripPlaces(
      transaction,
      toPlaceReferences(draft).map(place => ({...place, tripId})),
    );
    await insertTripPhotos(
      transaction,
      draft.photos.map(photo => ({...photo, tripId})),
    );
    await markPlacesVisited(
      transaction,
      toPlaceReferences(getAddedPlaces(savedTrip, draft)),
      context,
    );
    return findUnreferencedPhotoUris(
      transaction,
      savedPhotos.map(photo => photo.localUri),
    );
  });
}

/** Deletes `tripId` with its places and photo rows, and keeps the marks. Returns each photo's `localUri`. */
export function deleteTrip(
  database: SqlDatabase,
  tripId: string,
): Promise<string[]> {
  return database.runTransaction(async transaction => {
    const photos = await getTripPhotos(transaction, tripId);
    await transaction.execute('DELETE FROM trip WHERE id = ?', [tripId]);
    return photos.map(photo => photo.localUri);
  });
}
