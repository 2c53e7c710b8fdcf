import {readdirSync} from 'node:fs';

import {act, screen, waitFor} from '@testing-library/react-native';

import {createSolidImage} from '../../../../dev/testing/nodeImages';
import {renderTripsTab} from '../../../../dev/testing/tripScreens';
import {openPhotoDirectory} from '../../../services/photos/photoFiles';
import {
  getTripPhotos,
  getTrips,
} from '../../../services/storage/tripRepository';

const UNREADABLE_IMAGE = Buffer.from('not an image');

let image;

beforeAll(async () => {
  image = await createSolidImage();
});

async function renderEditor(photoCount, options = {}) {
  const trip = {
    name: 'Alps',
    startDate: '2025-03-01',
    endDate: '2025-03-10',
    photoCount,
  };
  const app = await renderTripsTab({data: {trips: [trip]}, ...options});
  await app.openTripEditor('Alps');
  return app;
}

function addPhotos(app, images) {
  app.services.photoPicker.nextPhotos = images;
  return app.pressButton('Add photos');
}

async function listPhotoFiles({services}) {
  return readdirSync(await openPhotoDirectory(services.fileSystem));
}

/** Holds each resize until the returned function is called. */
function pauseResizer({services: {imageResizer}}) {
  const {resizeImage} = imageResizer;
  let resumeResizer;
  const resumed = new Promise(resolve => (resumeResizer = resolve));
  imageResizer.resizeImage = (...parameters) =>
    resumed.then(() => resizeImage(...parameters));
  return () => act(async () => resumeResizer());
}

test('picked photos are saved with the trip', async () => {
  const app = await renderEditor(0);
  await addPhotos(app, [image, image]);
  await screen.findByText('2 of 10');

  await app.saveTrip();

  expect(await getTrips(app.database)).toMatchObject([{photoCount: 2}]);
  expect(await listPhotoFiles(app)).toHaveLength(2);
});

test('Save is disabled while the progress of a batch shows', async () => {
  const app = await renderEditor(0);
  pauseResizer(app);

  await addPhotos(app, [image, image]);

  expect(await screen.findByText('Adding photo 1 of 2')).toBeVisible();
  expect(screen.getByRole('button', {name: 'Save trip'})).toBeDisabled();
});

test('acceptance check 7: at 10 photos the add button opens the Paywall for a free user', async () => {
  const app = await renderEditor(10);

  await app.pressButton('Add photos');

  expect(
    await screen.findByRole('heading', {name: 'Farflung Pro'}),
  ).toBeVisible();
  expect(app.services.photoPicker.selectionLimits).toEqual([]);
});

test('a purchase at the limit continues with an unlimited picker', async () => {
  const app = await renderEditor(10);
  await addPhotos(app, [image]);

  await app.pressButton(/^Unlock Pro/);

  expect(await screen.findByText('11 photos')).toBeVisible();
  expect(app.services.photoPicker.selectionLimits).toEqual([null]);
});

test('a free trip stops at 10 photos when the picker ignores its limit', async () => {
  const app = await renderEditor(8);

  await addPhotos(app, [image, image, image]);

  expect(await screen.findByText(/^Free trips hold 10 photos/)).toBeVisible();
  expect(await listPhotoFiles(app)).toHaveLength(10);
});

test('a Pro user passes 10 photos', async () => {
  const app = await renderEditor(10, {settings: {isPro: true}});

  await addPhotos(app, [image]);

  expect(await screen.findByText('11 photos')).toBeVisible();
});

test('a free user keeps the photos past the tenth when editing', async () => {
  const app = await renderEditor(12);

  await app.saveTrip();

  expect(await getTrips(app.database)).toMatchObject([{photoCount: 12}]);
});

test('denied permission links to the system settings', async () => {
  const app = await renderEditor(0, {
    switches: {isPhotoPermissionDenied: true},
  });

  await app.pressButton('Add photos');
  await app.pressButton('Open settings');

  expect(app.services.device.appSettingsOpenCount).toBe(1);
});

test('an unreadable photo is reported and the others are added', async () => {
  const app = await renderEditor(0);

  await addPhotos(app, [UNREADABLE_IMAGE, image]);

  expect(
    await screen.findByText("1 photo couldn't be read and was left out."),
  ).toBeVisible();
  expect(screen.getByText('1 of 10')).toBeVisible();
});

test('a full disk is reported and the earlier photos stay', async () => {
  const app = await renderEditor(2);
  app.services.switches.isDiskFull = true;

  await addPhotos(app, [image]);

  expect(await screen.findByText(/out of space/)).toBeVisible();
  expect(screen.getByText('2 of 10')).toBeVisible();
});

test('a picker failure is reported', async () => {
  const app = await renderEditor(0);
  app.services.photoPicker.pickPhotos = () =>
    Promise.reject(new Error('No activity found'));

  await app.pressButton('Add photos');

  expect(await screen.findByText(/couldn't be opened/)).toBeVisible();
});

test('discarding an edit restores the saved set of files', async () => {
  const app = await renderEditor(1);
  const savedFiles = await listPhotoFiles(app);
  await app.pressButton('Remove photo 1');
  await addPhotos(app, [image, image]);
  await screen.findByText('2 of 10');

  await app.pressButton('Close');
  await app.pressButton('Discard');

  await waitFor(async () =>
    expect(await listPhotoFiles(app)).toEqual(savedFiles),
  );
});

test('discarding an edit during a batch leaves no file', async () => {
  const app = await renderEditor(0);
  const resumeResizer = pauseResizer(app);
  await addPhotos(app, [image, image]);
  await screen.findByText('Adding photo 1 of 2');

  await app.pressButton('Close');
  await app.pressButton('Discard');
  await resumeResizer();

  await waitFor(() =>
    expect(readdirSync(app.services.fileSystem.cacheDirectory)).toEqual([]),
  );
  expect(await listPhotoFiles(app)).toEqual([]);
});

test('saving removes the file of a removed photo', async () => {
  const app = await renderEditor(2);
  await app.pressButton('Remove photo 1');

  await app.saveTrip();

  expect(await listPhotoFiles(app)).toHaveLength(1);
});

test('a file orphaned by a crash is removed at the next start', async () => {
  const app = await renderEditor(1);
  const {fileSystem} = app.services;
  const savedFiles = await listPhotoFiles(app);
  await fileSystem.writeText(
    `${await openPhotoDirectory(fileSystem)}/orphan.jpg`,
    'image',
  );

  await app.restart();

  await waitFor(async () =>
    expect(await listPhotoFiles(app)).toEqual(savedFiles),
  );
});

test('tapping a photo makes it the cover', async () => {
  const app = await renderEditor(3);
  const [{id}] = await getTrips(app.database);
  const photos = await getTripPhotos(app.database, id);

  await app.pressButton('Make photo 3 the cover');
  await app.saveTrip();

  expect(await getTrips(app.database)).toMatchObject([
    {coverUri: photos[2].localUri},
  ]);
});
