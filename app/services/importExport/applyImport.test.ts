import {readdirSync} from 'node:fs';

import {CITY_IDS} from '../../../dev/profiles/demoProfile';
import {createImportControl} from '../../../dev/testing/createImportContext';
import {createImportHarness} from '../../../dev/testing/importHarness';
import {createPolarstepsArchive} from '../../../dev/testing/importSamples';
import {createSolidImage} from '../../../dev/testing/nodeImages';
import {DEFAULT_CHOICES} from '../../domain/import/importChoices';
import {openPhotoDirectory} from '../photos/photoFiles';
import {getAllMarks} from '../storage/importRepository';
import {updateSettings} from '../storage/settingsRepository';
import {getTrips, markPlacesVisited} from '../storage/tripRepository';
import {applyImport, readSavedData} from './applyImport';
import {undoImport} from './undoImport';

const TRIPS_CSV =
  'Trip,Start,End,Countries,Cities\nAndes,2022-08-01,2022-08-20,"Chile, Bolivia",Lima';
const SAVED_TRIP = {
  name: 'Andes',
  startDate: '2022-08-01',
  endDate: '2022-08-20',
  countryIso2s: ['CL'],
};

async function getMarks({userDatabase}) {
  const marks = await getAllMarks(userDatabase);
  return marks.map(mark =>
    [mark.refId, mark.status, mark.firstVisitedYear].join(' ').trim(),
  );
}

async function listPhotoFiles({fileSystem}) {
  return readdirSync(await openPhotoDirectory(fileSystem));
}

async function createArchive(photoCount) {
  return createPolarstepsArchive(
    Array(photoCount).fill(await createSolidImage()),
  );
}

describe('merging marks', () => {
  test.each([
    ['lived', 'been', 'lived'],
    ['lived', 'want', 'lived'],
    ['been', 'want', 'been'],
    ['been', 'lived', 'lived'],
    ['want', 'been', 'been'],
  ])(
    'a saved %s and an imported %s give %s',
    async (savedStatus, status, expectedStatus) => {
      const {context, importFile} = await createImportHarness({
        data: {countries: {PE: savedStatus}},
      });

      await importFile(`Country,Status\nPeru,${status}`);

      expect(await getMarks(context)).toEqual([`PE ${expectedStatus}`]);
    },
  );

  test('keeps the earlier year of two visits', async () => {
    const {context, importFile} = await createImportHarness({
      data: {countries: {CL: ['been', 2010], PE: ['been', 2020]}},
    });

    await importFile('Chile 2015, Peru 2015');

    expect(await getMarks(context)).toEqual(['CL been 2010', 'PE been 2015']);
  });

  test('keeps the year of a saved Want mark that becomes Been', async () => {
    const {context, importFile} = await createImportHarness({
      data: {countries: {PE: ['want', 2010]}},
    });

    await importFile('Peru');

    expect(await getMarks(context)).toEqual(['PE been 2010']);
  });

  test('does not take a first visit from a wish', async () => {
    const {context, importFile} = await createImportHarness();

    await importFile('Country,Status,Year\nPeru,want,2010\nPeru,been,2015');

    expect(await getMarks(context)).toEqual(['PE been 2015']);
  });

  test('does not downgrade a mark that was saved after the preview', async () => {
    const {context, previewFile} = await createImportHarness();
    const {resolvedImport} = await previewFile('Country,Status\nPeru,want');
    await markPlacesVisited(
      context.userDatabase,
      [{kind: 'country', refId: 'PE'}],
      {
        createUuid: context.device.createUuid,
        now: '2026-01-01T00:00:00.000Z',
      },
    );

    await applyImport(
      context,
      resolvedImport,
      DEFAULT_CHOICES,
      createImportControl(),
    );

    expect(await getMarks(context)).toEqual(['PE been']);
  });

  test('leaves out a proposed country that is deselected', async () => {
    const {context, importFile} = await createImportHarness();

    await importFile('Kyoto', {excludedKeys: new Set(['country:JP'])});

    expect(await getMarks(context)).toEqual([`${CITY_IDS.kyoto} been`]);
  });

  test('does not propose the country of a deselected city', async () => {
    const {context, importFile} = await createImportHarness();

    await importFile('Kyoto', {
      excludedKeys: new Set([`city:${CITY_IDS.kyoto}`]),
    });

    expect(await getMarks(context)).toEqual([]);
  });

  test('leaves out a name whose question has no answer', async () => {
    const {context, importFile} = await createImportHarness();

    await importFile('Springfield\nPeru');

    expect(await getMarks(context)).toEqual(['PE been']);
  });
});

describe('merging trips', () => {
  const text = TRIPS_CSV.replace('Bolivia', 'Peru');

  test('saves a trip with its countries and cities', async () => {
    const {context, importFile} = await createImportHarness();

    await importFile(text);

    expect(await getTrips(context.userDatabase)).toMatchObject([
      {...SAVED_TRIP, countryIso2s: ['CL', 'PE'], cityIds: [CITY_IDS.lima]},
    ]);
  });

  test("marks a trip's places Been unless they are Lived", async () => {
    const {context, importFile} = await createImportHarness({
      data: {countries: {CL: 'lived'}},
    });

    await importFile(text);

    expect(await getMarks(context)).toEqual([
      'CL lived',
      'PE been',
      `${CITY_IDS.lima} been`,
    ]);
  });

  test('adds the missing places to a saved trip with the same name and dates', async () => {
    const {context, importFile} = await createImportHarness({
      data: {trips: [SAVED_TRIP]},
    });

    await importFile(text);

    expect(await getTrips(context.userDatabase)).toMatchObject([
      {countryIso2s: ['CL', 'PE']},
    ]);
  });
});

describe('merging a note', () => {
  const text = 'Trip,Start,End,Note\nAndes,2022-08-01,2022-08-20,Imported';

  test.each([
    [undefined, 'Imported'],
    ['Saved', 'Saved'],
  ])('a saved note %j becomes %j', async (note, expectedNote) => {
    const {context, importFile} = await createImportHarness({
      data: {trips: [{...SAVED_TRIP, note}]},
    });

    await importFile(text);

    expect(await getTrips(context.userDatabase)).toMatchObject([
      {note: expectedNote},
    ]);
  });

  test('an undo removes the note that a saved trip gained', async () => {
    const {context, importFile} = await createImportHarness({
      data: {trips: [SAVED_TRIP]},
    });
    const result = await importFile(text);

    await undoImport(context, result);

    expect(await getTrips(context.userDatabase)).toMatchObject([{note: null}]);
  });
});

describe('photos', () => {
  test('a second import with Pro adds those past the free limit', async () => {
    const {context, importFile} = await createImportHarness();
    await importFile(await createArchive(12));
    await updateSettings(context.userDatabase, {isPro: true});

    await importFile(await createArchive(12));

    expect(await getTrips(context.userDatabase)).toMatchObject([
      {photoCount: 12},
    ]);
  });

  test.each([
    [false, 10],
    [true, 12],
  ])('with isPro %s, %d of 12 are stored', async (isPro, expectedCount) => {
    const {context, importFile} = await createImportHarness({
      settings: {isPro},
    });

    await importFile(await createArchive(12));

    expect(await getTrips(context.userDatabase)).toMatchObject([
      {photoCount: expectedCount},
    ]);
  });

  test('an unreadable one is counted and the others are stored', async () => {
    const {importFile} = await createImportHarness();

    const result = await importFile(
      createPolarstepsArchive([Buffer.from('text'), await createSolidImage()]),
    );

    expect([
      result.unreadablePhotoCount,
      result.rows.tripPhotos.length,
    ]).toEqual([1, 1]);
  });

  test('cancelling removes the ones that were stored', async () => {
    const {context, previewFile} = await createImportHarness();
    const {resolvedImport} = await previewFile(await createArchive(4));
    const controller = new AbortController();
    const onProgress = fraction => fraction === 0.5 && controller.abort();

    await expect(
      applyImport(context, resolvedImport, DEFAULT_CHOICES, {
        signal: controller.signal,
        onProgress,
      }),
    ).rejects.toThrow('cancelled');

    expect(await listPhotoFiles(context)).toEqual([]);
  });
});

test('a failure in the last statement leaves no row and no file', async () => {
  const {context, importFile} = await createImportHarness();
  await context.userDatabase.execute(
    "CREATE TRIGGER fail BEFORE INSERT ON trip_photo BEGIN SELECT RAISE(ABORT, 'injected'); END",
  );

  await expect(importFile(await createArchive(1))).rejects.toThrow('injected');

  expect(await readSavedData(context.userDatabase)).toMatchObject({
    marks: [],
    trips: [],
  });
  expect(await listPhotoFiles(context)).toEqual([]);
});

describe.each([
  ['a list', async () => 'Chile 2012, Peru (lived), Kyoto, Texas'],
  [
    'a table of trips',
    async () => `${TRIPS_CSV}\nAlps,2021-01-01,2021-01-05,Austria,`,
  ],
  ['a Polarsteps archive', () => createArchive(2)],
])('%s', (_, createContent) => {
  const data = {countries: {PE: 'want'}, trips: [SAVED_TRIP]};

  test('changes nothing when it is imported again', async () => {
    const {context, importFile} = await createImportHarness({data});
    await importFile(await createContent());
    const expectedData = await readSavedData(context.userDatabase);

    await importFile(await createContent());

    expect(await readSavedData(context.userDatabase)).toEqual(expectedData);
  });

  test('leaves no trace after an undo', async () => {
    const {context, importFile} = await createImportHarness({data});
    const expectedData = await readSavedData(context.userDatabase);
    const result = await importFile(await createContent());

    await undoImport(context, result);

    expect(await readSavedData(context.userDatabase)).toEqual(expectedData);
    expect(await listPhotoFiles(context)).toEqual([]);
  });
});

describe('an undo after later edits', () => {
  const EDIT_TRIP_SQL =
    "UPDATE trip SET note = 'Edited', updated_at = '2100-01-01T00:00:00.000Z'";

  test('keeps an edited mark and reverts the others', async () => {
    const {context, importFile} = await createImportHarness();
    const result = await importFile('Chile, Peru');
    await context.userDatabase.execute(
      "UPDATE place_mark SET status = 'lived', updated_at = '2100-01-01T00:00:00.000Z' WHERE ref_id = 'PE'",
    );

    await undoImport(context, result);

    expect(await getMarks(context)).toEqual(['PE lived']);
  });

  test('does not restore a mark that was cleared', async () => {
    const {context, importFile} = await createImportHarness({
      data: {countries: {PE: 'want'}},
    });
    const result = await importFile('Peru');
    await context.userDatabase.execute('DELETE FROM place_mark');

    await undoImport(context, result);

    expect(await getMarks(context)).toEqual([]);
  });

  test('keeps an edited trip with its places and photo files', async () => {
    const {context, importFile} = await createImportHarness();
    const result = await importFile(await createArchive(2));
    await context.userDatabase.execute(EDIT_TRIP_SQL);
    const expectedTrips = await getTrips(context.userDatabase);

    await undoImport(context, result);

    expect(await getTrips(context.userDatabase)).toEqual(expectedTrips);
    expect(await listPhotoFiles(context)).toHaveLength(2);
  });

  test('keeps the places that were merged into an edited trip', async () => {
    const {context, importFile} = await createImportHarness({
      data: {trips: [SAVED_TRIP]},
    });
    const result = await importFile(TRIPS_CSV);
    await context.userDatabase.execute(EDIT_TRIP_SQL);
    const expectedTrips = await getTrips(context.userDatabase);

    await undoImport(context, result);

    expect(await getTrips(context.userDatabase)).toEqual(expectedTrips);
  });
});
