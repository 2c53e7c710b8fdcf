import type {ImportChoices} from '../../domain/import/importChoices';
import {
  getSelectedChanges,
  planImport,
  type ImportPlan,
  type SavedData,
} from '../../domain/import/planImport';
import type {PlannedTrip} from '../../domain/import/planTrips';
import type {ResolvedImport} from '../../domain/import/resolveSource';
import type {StoredPhoto} from '../../domain/trips';
import type {
  PlaceMark,
  Trip,
  TripPhoto,
  TripPlace,
} from '../../domain/userData';
import {removePhotoFiles} from '../photos/photoFiles';
import {storePhoto} from '../photos/storePhoto';
import {DiskFullError} from '../platform/FileSystem';
import {getAllMarks} from '../storage/importRepository';
import {saveMarks} from '../storage/markRepository';
import {getSettings} from '../storage/settingsRepository';
import type {SqlExecutor} from '../storage/sqlDatabase';
import {
  getTrips,
  insertTripPhotos,
  insertTripPlaces,
  upsertTrips,
} from '../storage/tripRepository';
import type {ImportContext, ImportControl} from './ImportContext';
import {reportProgress} from './reportProgress';

interface ImportRows {
  marks: PlaceMark[];
  trips: Trip[];
  /** The saved trips that gain a note. */
  updatedTrips: Trip[];
  tripPlaces: TripPlace[];
  tripPhotos: TripPhoto[];
}

/** What an import wrote, which is all that `undoImport` needs. */
export interface ImportResult {
  changes: ImportPlan;
  rows: ImportRows;
  unreadablePhotoCount: number;
}

interface PhotoBatch {
  photosByTripKey: Map<string, StoredPhoto[]>;
  unreadableCount: number;
}

export async function readSavedData(executor: SqlExecutor): Promise<SavedData> {
  return {
    marks: await getAllMarks(executor),
    trips: await getTrips(executor),
    isPro: (await getSettings(executor)).isPro,
  };
}

/** Adds to `batch` as it goes, so that the caller can remove the files after a failure. */
async function storeTripPhotos(
  context: ImportContext,
  trips: readonly PlannedTrip[],
  batch: PhotoBatch,
  control: ImportControl,
): Promise<void> {
  const totalCount = trips.reduce((count, trip) => count + trip.photoCount, 0);
  let storedCount = 0;
  for (const {key, photoPaths, photoCount} of trips) {
    const photos: StoredPhoto[] = [];
    batch.photosByTripKey.set(key, photos);
    for (const path of photoPaths) {
      if (photos.length === photoCount) {
        break;
      }
      await reportProgress(control, storedCount / totalCount);
      try {
        photos.push(await storePhoto(context, path));
        storedCount++;
      } catch (error) {
        if (error instanceof DiskFullError) {
          throw error;
        }
        batch.unreadableCount++;
      }
    }
  }
}

function createRows(
  changes: ImportPlan,
  batch: PhotoBatch,
  {device}: ImportContext,
): ImportRows {
  const now = new Date().toISOString();
  const trips = changes.trips.map(plannedTrip => ({
    ...plannedTrip,
    tripId:
      plannedTrip.savedTrip?.id ??
      plannedTrip.exportedId ??
      device.createUuid(),
  }));
  return {
    marks: changes.marks.map(({place: {kind, refId}, value}) => ({
      id: device.createUuid(),
      kind,
      refId,
      ...value,
      updatedAt: now,
    })),
    trips: trips
      .filter(({savedTrip}) => savedTrip === null)
      .map(({tripId, trip: {name, startDate, endDate, note}}) => ({
        id: tripId,
        name,
        startDate,
        endDate,
        note,
        createdAt: now,
        updatedAt: now,
      })),
    updatedTrips: trips.flatMap(({savedTrip, addedNote}) =>
      savedTrip && addedNote ? [{...savedTrip, note: addedNote}] : [],
    ),
    tripPlaces: trips.flatMap(({tripId, addedPlaces}) =>
      addedPlaces.map(({kind, refId}): TripPlace => ({
        tripId,
        kind: kind === 'city' ? 'city' : 'country',
        refId,
      })),
    ),
    tripPhotos: trips.flatMap(({tripId, key}) =>
      (batch.photosByTripKey.get(key) ?? []).map(photo => ({...photo, tripId})),
    ),
  };
}

/**
 * Stores the photos, then merges everything in one transaction. The plan is made again
 * inside it, so the merge rules hold even if the data changed after the preview.
 * A failure or cancellation leaves no row and no file.
 */
export async function applyImport(
  context: ImportContext,
  resolvedImport: ResolvedImport,
  choices: ImportChoices,
  control: ImportControl,
): Promise<ImportResult> {
  const {fileSystem, userDatabase} = context;
  const planChanges = async (executor: SqlExecutor): Promise<ImportPlan> =>
    getSelectedChanges(
      planImport(resolvedImport, choices, await readSavedData(executor)),
    );
  const batch: PhotoBatch = {photosByTripKey: new Map(), unreadableCount: 0};
  try {
    await storeTripPhotos(
      context,
      (await planChanges(userDatabase)).trips,
      batch,
      control,
    );
    await reportProgress(control, 1);
    return await userDatabase.runTransaction(async transaction => {
      const changes = await planChanges(transaction);
      const rows = createRows(changes, batch, context);
      await saveMarks(transaction, rows.marks);
      await upsertTrips(transaction, [...rows.trips, ...rows.updatedTrips]);
      await insertTripPlaces(transaction, rows.tripPlaces);
      await insertTripPhotos(transaction, rows.tripPhotos);
      return {changes, rows, unreadablePhotoCount: batch.unreadableCount};
    });
  } catch (error) {
    const photos = [...batch.photosByTripKey.values()].flat();
    await removePhotoFiles(
      fileSystem,
      photos.map(photo => photo.localUri),
    );
    throw error;
  }
}
