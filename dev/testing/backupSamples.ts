import {randomBytes} from 'node:crypto';

import {VERSION_1_USER_DATA} from '../fixtures/version1/userData';
import type {UserData} from './backupDevice';

const TIMESTAMP = '2026-08-20T18:00:00.000Z';

/** Three visited countries, two trips and two photos. */
export const JAPAN_DATA: UserData = VERSION_1_USER_DATA;

/** Returns data that shares no row with `JAPAN_DATA`: one country, one trip and one photo for each of `photoContents`. */
export function createIcelandData(photoContents: Uint8Array[]): UserData {
  return {
    settings: {themeId: 'coral', showDisputed: true, locale: 'en'},
    placeMarks: [
      {
        id: 'iceland-mark',
        kind: 'country',
        refId: 'IS',
        status: 'been',
        firstVisitedYear: null,
        updatedAt: TIMESTAMP,
      },
    ],
    unescoVisits: [{siteId: 1152, visitedAt: null}],
    trips: [
      {
        id: 'iceland-trip',
        name: 'Ring Road',
        startDate: '2026-08-01',
        endDate: '2026-08-09',
        note: null,
        createdAt: TIMESTAMP,
        updatedAt: TIMESTAMP,
      },
    ],
    tripPlaces: [{tripId: 'iceland-trip', kind: 'country', refId: 'IS'}],
    tripPhotos: photoContents.map((_content, index) => ({
      id: `iceland-photo-${index}`,
      tripId: 'iceland-trip',
      localUri: `photos/iceland-${index}.jpg`,
      width: 2048,
      height: 1536,
      addedAt: TIMESTAMP,
    })),
    photoContents,
    wishItems: [],
  };
}

/** Its archive takes three parts. */
export const ICELAND_DATA: UserData = createIcelandData([
  randomBytes(1_200_000),
]);
