import {Buffer} from 'node:buffer';

import fc from 'fast-check';

import {startRealBackupServer} from '../../../dev/backupServer/startRealBackupServer';
import {
  createControl,
  createSignedInDevice,
  normalizeUserData,
  readNormalizedUserData,
  writeUserData,
} from '../../../dev/testing/backupDevice';
import {addCleanupTask} from '../../../dev/testing/cleanupTasks';
import {addDays} from '../../domain/dates';
import {LOCALES} from '../../domain/locales';
import {MARK_KINDS, MARK_STATUSES} from '../../domain/userData';
import {backUpToCloud} from './backUpToCloud';
import {restoreFromCloud} from './restoreArchive';

function createText(maxLength) {
  return fc
    .oneof(
      fc.string({maxLength}),
      fc.string({maxLength, unit: 'binary', size: 'medium'}),
    )
    .map(text => text.replaceAll('\0', '').trim())
    .filter(text => text !== '');
}

function createRows(fields, selector) {
  return fc.uniqueArray(fc.record(fields), {selector, maxLength: 6});
}

const timestamp = fc
  .integer({min: 0, max: 2 ** 31 - 1})
  .map(seconds => new Date(seconds * 1000).toISOString());
const date = fc.nat(70_000).map(dayCount => addDays('1900-01-01', dayCount));
const refId = fc.stringMatching(/^[A-Z0-9-]{2,8}$/);
const getPlaceKey = place => `${place.kind}/${place.refId}`;

// A pattern of any length fills up to 600 kB, so archives span several parts.
const photoContent = fc
  .tuple(
    fc.uint8Array({minLength: 1, maxLength: 251, size: 'max'}),
    fc.integer({min: 1, max: 600_000}),
  )
  .map(([pattern, byteCount]) => Buffer.alloc(byteCount, pattern));

const tripWithChildren = fc.record({
  name: createText(80),
  startDate: date,
  dayCount: fc.nat(400),
  note: fc.option(createText(500)),
  createdAt: timestamp,
  updatedAt: timestamp,
  places: createRows(
    {kind: fc.constantFrom('country', 'city'), refId},
    getPlaceKey,
  ),
  photos: fc.array(
    fc.record({
      width: fc.integer({min: 1, max: 2048}),
      height: fc.integer({min: 1, max: 2048}),
      addedAt: timestamp,
      content: photoContent,
    }),
    {maxLength: 3},
  ),
});

function addIds(rows, prefix) {
  // Ids descend, so a query that sorts by id would change the order.
  return rows.map((row, index) => ({...row, id: `${prefix}-${99 - index}`}));
}

const userData = fc
  .record({
    settings: fc.record({
      themeId: fc.constantFrom('coral', 'ice', 'midnight'),
      showDisputed: fc.boolean(),
      locale: fc.constantFrom(...LOCALES),
    }),
    placeMarks: createRows(
      {
        kind: fc.constantFrom(...MARK_KINDS),
        refId,
        status: fc.constantFrom(...MARK_STATUSES),
        firstVisitedYear: fc.option(fc.integer({min: 1900, max: 2100})),
        updatedAt: timestamp,
      },
      getPlaceKey,
    ),
    unescoVisits: createRows(
      {siteId: fc.nat(5000), visitedAt: fc.option(date)},
      visit => visit.siteId,
    ),
    trips: fc.array(tripWithChildren, {maxLength: 4}),
    wishItems: fc.array(
      fc.record({
        title: createText(120),
        note: fc.option(createText(2000)),
        countryIso2s: fc.uniqueArray(refId),
        done: fc.boolean(),
        doneAt: fc.option(timestamp),
        createdAt: timestamp,
      }),
    ),
  })
  .map(data => {
    const trips = addIds(data.trips, 'trip');
    const photos = addIds(
      trips.flatMap(trip =>
        trip.photos.map(photo => ({...photo, tripId: trip.id})),
      ),
      'photo',
    );
    return {
      ...data,
      placeMarks: addIds(data.placeMarks, 'mark'),
      wishItems: addIds(data.wishItems, 'wish'),
      trips: trips.map(
        ({places: _places, photos: _photos, dayCount, ...trip}) => ({
          ...trip,
          endDate: addDays(trip.startDate, dayCount),
        }),
      ),
      tripPlaces: trips.flatMap(trip =>
        trip.places.map(place => ({...place, tripId: trip.id})),
      ),
      tripPhotos: photos.map(({content: _content, ...photo}) => ({
        ...photo,
        localUri: `photos/${photo.id}.jpg`,
      })),
      photoContents: photos.map(photo => photo.content),
    };
  });

test('any data survives a backup to the real server and a restore on another device, photos byte for byte', async () => {
  const server = await startRealBackupServer();
  addCleanupTask(() => server.stop());
  const sourceDevice = await createSignedInDevice(server);
  const targetDevice = await createSignedInDevice(server);

  await fc.assert(
    fc.asyncProperty(userData, async data => {
      await writeUserData(sourceDevice, data);

      await backUpToCloud(sourceDevice, createControl());
      await restoreFromCloud(targetDevice, createControl());

      expect(await readNormalizedUserData(targetDevice)).toEqual(
        normalizeUserData(data),
      );
    }),
    {seed: 20270111, numRuns: 30},
  );
});
