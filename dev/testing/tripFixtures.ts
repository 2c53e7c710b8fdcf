import {randomUUID} from 'node:crypto';

import type {StoredPhoto, TripDraft} from '../../app/domain/trips';
import type {SqlDatabase} from '../../app/services/storage/sqlDatabase';
import {saveTrip} from '../../app/services/storage/tripRepository';

const FIXTURE_TIMESTAMP = '2026-01-01T00:00:00.000Z';

export function createTripDraft(values: Partial<TripDraft> = {}): TripDraft {
  return {
    id: randomUUID(),
    name: 'Spring in Japan',
    startDate: '2025-03-01',
    endDate: '2025-03-10',
    note: '',
    countryIso2s: [],
    cityIds: [],
    photos: [],
    ...values,
  };
}

/** Returns a photo at `photos/<id>.jpg`. It writes no file. */
export function createStoredPhoto(id: string = randomUUID()): StoredPhoto {
  return {
    id,
    localUri: `photos/${id}.jpg`,
    width: 64,
    height: 48,
    addedAt: FIXTURE_TIMESTAMP,
  };
}

export function saveTestTrip(
  database: SqlDatabase,
  draft: TripDraft,
): Promise<string[]> {
  return saveTrip(database, draft, {
    createUuid: randomUUID,
    now: FIXTURE_TIMESTAMP,
  });
}
