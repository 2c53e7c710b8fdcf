import {openTestUserDatabase} from '../../../dev/testing/testDatabases';
import {
  createStoredPhoto,
  createTripDraft,
  saveTestTrip,
} from '../../../dev/testing/tripFixtures';
import {deleteMarks, getMark, saveMarks} from './markRepository';
import {deleteTrip, getTripPhotos, getTrips} from './tripRepository';

const JAPAN = {kind: 'country', refId: 'JP'};

let database;

beforeEach(async () => {
  database = await openTestUserDatabase();
});

async function saveDraft(values) {
  const draft = createTripDraft(values);
  await saveTestTrip(database, draft);
  return draft;
}

function markJapan(status, firstVisitedYear = null) {
  return saveMarks(database, [
    {...JAPAN, id: 'mark', status, firstVisitedYear, updatedAt: '2020'},
  ]);
}

test('getTrips orders by start date, newest first', async () => {
  for (const year of ['2024', '2019', '2022']) {
    const date = `${year}-05-01`;
    await saveDraft({name: year, startDate: date, endDate: date});
  }

  const trips = await getTrips(database);

  expect(trips.map(trip => trip.name)).toEqual(['2024', '2022', '2019']);
});

test('getTrips keeps the order in which places and photos were added', async () => {
  await saveDraft({
    countryIso2s: ['KR', 'JP'],
    cityIds: [9, 3],
    photos: [createStoredPhoto('z'), createStoredPhoto('a')],
  });

  expect(await getTrips(database)).toMatchObject([
    {
      countryIso2s: ['KR', 'JP'],
      cityIds: [9, 3],
      photoCount: 2,
      coverUri: 'photos/z.jpg',
    },
  ]);
});

test.each(["'); DROP TABLE trip; --", '["JSON"]', '2024', '東京 "🗼" \\'])(
  'the name %s round-trips as text',
  async name => {
    await saveDraft({name});

    expect(await getTrips(database)).toMatchObject([{name}]);
  },
);

test('a note of only whitespace is stored as null', async () => {
  await saveDraft({note: ' \n'});

  expect(await getTrips(database)).toMatchObject([{note: null}]);
});

test('saving one draft twice stores one trip', async () => {
  const draft = createTripDraft({photos: [createStoredPhoto()]});

  await Promise.all([
    saveTestTrip(database, draft),
    saveTestTrip(database, draft),
  ]);

  expect(await getTrips(database)).toMatchObject([{photoCount: 1}]);
});

test('saveTrip rejects an end date before the start date', async () => {
  await expect(saveDraft({endDate: '2025-02-28'})).rejects.toThrow(
    'endBeforeStart',
  );
});

test('saveTrip marks an added country and city Been', async () => {
  await saveDraft({countryIso2s: ['JP'], cityIds: [9]});

  expect(await getMark(database, JAPAN)).toMatchObject({status: 'been'});
  expect(await getMark(database, {kind: 'city', refId: '9'})).toMatchObject({
    status: 'been',
  });
});

test.each([
  ['want', 'been'],
  ['been', 'been'],
  ['lived', 'lived'],
])('saveTrip leaves a %s country as %s', async (status, expectedStatus) => {
  await markJapan(status, 2016);

  await saveDraft({countryIso2s: ['JP']});

  expect(await getMark(database, JAPAN)).toMatchObject({
    status: expectedStatus,
    firstVisitedYear: 2016,
  });
});

test('removing a country from a trip keeps its mark', async () => {
  const draft = await saveDraft({countryIso2s: ['JP']});

  await saveDraft({...draft, countryIso2s: []});

  expect(await getMark(database, JAPAN)).toMatchObject({status: 'been'});
});

test('editing the note does not restore a cleared mark', async () => {
  const draft = await saveDraft({countryIso2s: ['JP']});
  await deleteMarks(database, [JAPAN]);

  await saveDraft({...draft, note: 'Ramen'});

  expect(await getMark(database, JAPAN)).toBeNull();
});

test('a failure in the last write rolls back the whole save', async () => {
  const draft = await saveDraft({
    name: 'Before',
    photos: [createStoredPhoto()],
  });
  await database.execute('DROP TABLE place_mark');

  await expect(
    saveDraft({...draft, name: 'After', countryIso2s: ['JP'], photos: []}),
  ).rejects.toThrow('place_mark');

  expect(await getTrips(database)).toMatchObject([
    {name: 'Before', countryIso2s: [], photoCount: 1},
  ]);
});

test('saveTrip returns the localUri of each removed photo', async () => {
  const photos = [createStoredPhoto('a'), createStoredPhoto('b')];
  const draft = await saveDraft({photos});

  const localUris = await saveTestTrip(database, {
    ...draft,
    photos: [photos[1]],
  });

  expect(localUris).toEqual(['photos/a.jpg']);
});

test('deleteTrip deletes the photo rows and returns their files', async () => {
  const {id} = await saveDraft({photos: [createStoredPhoto('a')]});

  expect(await deleteTrip(database, id)).toEqual(['photos/a.jpg']);
  expect(await getTripPhotos(database, id)).toEqual([]);
});

test('deleteTrip keeps the marks', async () => {
  const {id} = await saveDraft({countryIso2s: ['JP']});

  await deleteTrip(database, id);

  expect(await getMark(database, JAPAN)).toMatchObject({status: 'been'});
});
