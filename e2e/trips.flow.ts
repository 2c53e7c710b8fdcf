import {openApp} from './harness/openApp';
import {
  createPhotoFile,
  fillNewTrip,
  getButton,
  openTrip,
  openTripEditor,
  openTripsTab,
  pickPhotos,
  searchCities,
  tapButton,
} from './tripActions';

const MARCH_RANGE = {startDate: '2025-03-01', endDate: '2025-03-10'};
const SCREEN_CENTER = {x: 195, y: 422};

function openAppWithPhotos(photoCount) {
  return openApp({data: {trips: [{name: 'Alps', ...MARCH_RANGE, photoCount}]}});
}

async function openViewer() {
  const app = await openAppWithPhotos(3);
  await openTrip(app, 'Alps');
  await tapButton(app, 'Photo 1 of 3');
  await app.page.getByTestId('zoomable-photo').first().waitFor();
  return app;
}

function getFirstPhotoBox({page}) {
  return page.getByTestId('zoomable-photo').first().boundingBox();
}

function setTimeZone({cdpSession}, timezoneId) {
  return cdpSession.send('Emulation.setTimezoneOverride', {timezoneId});
}

test('acceptance check 5: trips on 1-10 and 8-12 March make 12 days abroad', async () => {
  const app = await openApp();
  await openTripsTab(app);

  for (const [name, dateRange] of Object.entries({
    A: MARCH_RANGE,
    B: {startDate: '2025-03-08', endDate: '2025-03-12'},
  })) {
    await fillNewTrip(app, name, dateRange);
    await tapButton(app, 'Save trip');
    await tapButton(app, 'Back');
  }

  expect(await app.page.getByText(/days abroad/).textContent()).toBe(
    '2 trips · 12 days abroad',
  );
});

test('acceptance check 6: an end date before the start date disables Save and shows an error', async () => {
  const app = await openApp();
  await openTripsTab(app);

  await fillNewTrip(app, 'Alps', {
    startDate: '2025-03-10',
    endDate: '2025-03-01',
  });

  expect(await app.page.getByRole('alert').textContent()).toBe(
    "The trip can't end before it starts.",
  );
  expect(await getButton(app, 'Save trip').isDisabled()).toBe(true);
});

test('acceptance check 7: at 10 photos the add button opens the Paywall', async () => {
  const app = await openAppWithPhotos(10);
  await openTripEditor(app, 'Alps');

  await tapButton(app, 'Add photos');

  expect(
    await app.page.getByRole('heading', {name: /Pro$/}).textContent(),
  ).toBe('Farflung Pro');
});

test('3 December saved in UTC-8 is 3 December in UTC+14', async () => {
  const app = await openApp();
  await setTimeZone(app, 'America/Los_Angeles');
  await openTripsTab(app);
  await fillNewTrip(app, 'Alps', {
    startDate: '2025-12-03',
    endDate: '2025-12-03',
  });
  await tapButton(app, 'Save trip');
  await getButton(app, 'Edit trip').waitFor();

  await setTimeZone(app, 'Pacific/Kiritimati');
  await app.restart();
  await openTripsTab(app);

  expect(await app.page.getByText(/Dec 2025/).textContent()).toBe(
    '3 Dec 2025 · 1 day',
  );
});

test('a trip keeps its city and photo after a restart', async () => {
  const app = await openApp();
  await openTripsTab(app);
  await fillNewTrip(app, 'Spring', MARCH_RANGE);
  await searchCities(app, 'kyoto');
  await app.tap(app.page.getByRole('checkbox', {name: 'Kyoto'}).first());
  await tapButton(app, 'Done');
  await pickPhotos(app, [await createPhotoFile(4000, 3000)]);
  await getButton(app, 'Remove photo 1').waitFor();
  await tapButton(app, 'Save trip');
  await getButton(app, 'Edit trip').waitFor();

  await app.restart();
  await openTrip(app, 'Spring');

  const photoWidth = await getButton(app, 'Photo 1 of 1')
    .locator('img')
    .evaluate(image => image.decode().then(() => image.naturalWidth));
  expect(photoWidth).toBe(2048);
  expect(await getButton(app, 'Kyoto').count()).toBe(1);
});

test('a horizontal swipe shows the next photo', async () => {
  const app = await openViewer();

  await app.pan({x: 340, y: 422}, {x: -280, y: 0});

  expect(await app.page.getByText(/^Photo [23] of 3$/).textContent()).toBe(
    'Photo 2 of 3',
  );
});

test('a pinch enlarges the photo', async () => {
  const app = await openViewer();

  await app.pinch(SCREEN_CENTER, 3);

  expect((await getFirstPhotoBox(app)).width).toBeGreaterThan(700);
});

test('a swipe pans an enlarged photo and does not page', async () => {
  const app = await openViewer();
  await app.pinch(SCREEN_CENTER, 3);
  const {x: initialX} = await getFirstPhotoBox(app);

  await app.pan({x: 340, y: 422}, {x: -280, y: 0});

  expect((await getFirstPhotoBox(app)).x).toBeLessThan(initialX - 100);
  expect(await app.page.getByText(/^Photo \d of 3$/).textContent()).toBe(
    'Photo 1 of 3',
  );
});

test('a vertical swipe closes the viewer', async () => {
  const app = await openViewer();

  await app.pan(SCREEN_CENTER, {x: 0, y: 260});

  await app.page.getByTestId('photo-viewer').waitFor({state: 'detached'});
  expect(await getButton(app, 'Edit trip').isVisible()).toBe(true);
});

test('a new query in a scrolled city picker shows its best match', async () => {
  const app = await openApp();
  const {page} = app;
  await openTripsTab(app);
  await tapButton(app, 'Add a trip');
  await searchCities(app, 's');
  await page.getByRole('checkbox', {name: /^Shanghai/}).hover();
  await page.mouse.wheel(0, 2000);
  await page
    .getByRole('checkbox', {name: /^Shanghai/})
    .waitFor({state: 'detached'});

  await page.getByRole('searchbox').fill('par');

  const bestMatch = page.getByRole('checkbox', {name: /^Paris.*France/});
  expect((await bestMatch.boundingBox()).y).toBeGreaterThan(
    (await page.getByRole('searchbox').boundingBox()).y,
  );
});
