import {getPlaceKey} from '../../domain/import/gazetteer';
import {removeUnreferencedPhotos} from '../photos/photoFiles';
import {
  deleteTripPhotos,
  deleteTripPlaces,
  deleteTrips,
  getAllMarks,
} from '../storage/importRepository';
import {deleteMarks, saveMarks} from '../storage/markRepository';
import type {SqlExecutor} from '../storage/sqlDatabase';
import {getTrips, upsertTrips} from '../storage/tripRepository';
import type {ImportResult} from './applyImport';
import type {ImportContext} from './ImportContext';

async function revertMarks(
  transaction: SqlExecutor,
  {changes, rows}: ImportResult,
): Promise<void> {
  const currentMarks = await getAllMarks(transaction);
  const updateTimesByKey = new Map(
    currentMarks.map(mark => [getPlaceKey(mark), mark.updatedAt]),
  );
  const uneditedMarks = rows.marks.filter(
    mark => updateTimesByKey.get(getPlaceKey(mark)) === mark.updatedAt,
  );
  const uneditedKeys = new Set(uneditedMarks.map(getPlaceKey));

  await deleteMarks(transaction, uneditedMarks);
  await saveMarks(
    transaction,
    changes.marks
      .filter(({key}) => uneditedKeys.has(key))
      .flatMap(({savedMark}) => savedMark ?? []),
  );
}

async function revertTrips(
  transaction: SqlExecutor,
  {changes, rows}: ImportResult,
): Promise<void> {
  const currentTrips = await getTrips(transaction);
  const updateTimesById = new Map(
    currentTrips.map(trip => [trip.id, trip.updatedAt]),
  );
  // Merging into a saved trip leaves its `updatedAt` unchanged.
  const mergedTrips = changes.trips.flatMap(({savedTrip}) => savedTrip ?? []);
  const uneditedIds = new Set(
    [...rows.trips, ...mergedTrips]
      .filter(trip => updateTimesById.get(trip.id) === trip.updatedAt)
      .map(trip => trip.id),
  );

  await upsertTrips(
    transaction,
    mergedTrips.filter(trip => uneditedIds.has(trip.id)),
  );
  await deleteTripPhotos(
    transaction,
    rows.tripPhotos
      .filter(photo => uneditedIds.has(photo.tripId))
      .map(photo => photo.id),
  );
  await deleteTripPlaces(
    transaction,
    rows.tripPlaces.filter(place => uneditedIds.has(place.tripId)),
  );
  await deleteTrips(
    transaction,
    rows.trips.map(trip => trip.id).filter(id => uneditedIds.has(id)),
  );
}

/**
 * Removes what the import added and restores what it changed, in one
 * transaction. A mark or trip that was edited or deleted since then stays as it is.
 */
export async function undoImport(
  {fileSystem, userDatabase}: ImportContext,
  result: ImportResult,
): Promise<void> {
  await userDatabase.runTransaction(async transaction => {
    await revertMarks(transaction, result);
    await revertTrips(transaction, result);
  });
  await removeUnreferencedPhotos(
    fileSystem,
    userDatabase,
    result.rows.tripPhotos.map(photo => photo.localUri),
  );
}
