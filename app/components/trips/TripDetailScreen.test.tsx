import {readdirSync} from 'node:fs';

import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {CITY_IDS} from '../../../dev/profiles/demoProfile';
import {renderTripsTab} from '../../../dev/testing/tripScreens';
import {getMarks} from '../../services/storage/markRepository';
import {deleteTrip, getTrips} from '../../services/storage/tripRepository';

const TRIP = {
  name: 'Autumn',
  startDate: '2025-11-06',
  endDate: '2025-11-20',
  note: 'Maple season',
  countryIso2s: ['JP'],
  cityIds: [CITY_IDS.kyoto],
  photoCount: 3,
};

async function renderDetail() {
  const app = await renderTripsTab({data: {trips: [TRIP]}});
  await app.openTrip('Autumn');
  return app;
}

async function confirmDeletion(app) {
  await app.pressButton('Delete trip');
  await app.pressButton('Delete');
}

test.each(['6–20 Nov 2025 · 15 days', 'Japan', 'Kyoto', 'Maple season'])(
  'the detail shows "%s"',
  async text => {
    await renderDetail();

    expect(screen.getByText(text)).toBeVisible();
  },
);

test('the Invite row is disabled and marked PRO', async () => {
  await renderDetail();

  const row = screen.getByRole('button', {name: 'Invite (coming soon)'});

  expect(row).toBeDisabled();
  expect(within(row).getByText('PRO')).toBeVisible();
});

test('a photo that fails to load shows a placeholder', async () => {
  await renderDetail();
  const cell = screen.getByRole('button', {name: 'Photo 2 of 3'});

  fireEvent(within(cell).getByTestId('trip-photo'), 'error', {
    nativeEvent: {error: 'ENOENT'},
  });

  expect(
    within(cell).getByLabelText('This photo is no longer on your phone'),
  ).toBeVisible();
});

test('the viewer opens at the tapped photo', async () => {
  const app = await renderDetail();

  await app.pressButton('Photo 2 of 3');

  expect(await screen.findByText('Photo 2 of 3')).toBeVisible();
});

test('the viewer stops at the last photo', async () => {
  const app = await renderDetail();
  await app.pressButton('Photo 2 of 3');

  await app.pressButton('Next photo');

  expect(screen.getByText('Photo 3 of 3')).toBeVisible();
  expect(screen.getByRole('button', {name: 'Next photo'})).toBeDisabled();
});

test('the viewer announces the next photo', async () => {
  const app = await renderDetail();
  await app.pressButton('Photo 2 of 3');

  await app.pressButton('Next photo');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Photo 3 of 3',
  );
});

test('cancelling the confirmation keeps the trip', async () => {
  const app = await renderDetail();

  await app.pressButton('Delete trip');
  await app.pressButton('Cancel');

  expect(await getTrips(app.database)).toHaveLength(1);
});

test('deleting removes the photo files', async () => {
  const app = await renderDetail();

  await confirmDeletion(app);

  await waitFor(() =>
    expect(
      readdirSync(`${app.services.fileSystem.documentDirectory}/photos`),
    ).toEqual([]),
  );
});

test('deleting keeps the marks', async () => {
  const app = await renderDetail();

  await confirmDeletion(app);

  await screen.findByText('No trips yet');
  expect(await getMarks(app.database, 'country')).toMatchObject([
    {refId: 'JP', status: 'been'},
  ]);
});

test('a failed deletion is reported and keeps the photo files', async () => {
  const app = await renderDetail();
  app.services.switches.databaseFailure = 'write';

  await confirmDeletion(app);

  expect(await screen.findByText(/Nothing has changed/)).toBeOnTheScreen();
  expect(
    readdirSync(`${app.services.fileSystem.documentDirectory}/photos`),
  ).toHaveLength(3);
});

test('opening a trip that no longer exists says so', async () => {
  const app = await renderTripsTab({data: {trips: [TRIP]}});
  await screen.findByText('Autumn');
  const [{id}] = await getTrips(app.database);
  await deleteTrip(app.database, id);

  await app.pressButton(/^Autumn/);

  expect(await screen.findByText('This trip is no longer here')).toBeVisible();
});
