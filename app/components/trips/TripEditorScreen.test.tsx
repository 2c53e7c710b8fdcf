import {act, fireEvent, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, Platform} from 'react-native';

import {CITY_IDS} from '../../../dev/profiles/demoProfile';
import {renderTripsTab} from '../../../dev/testing/tripScreens';
import {deleteMarks, getMarks} from '../../services/storage/markRepository';
import {getTrips} from '../../services/storage/tripRepository';

const JAPAN_TRIP = {
  name: 'Autumn',
  startDate: '2025-11-06',
  endDate: '2025-11-20',
  countryIso2s: ['JP'],
  cityIds: [CITY_IDS.kyoto],
};

async function renderNewTrip(options?) {
  const app = await renderTripsTab(options);
  await app.startNewTrip('Holiday');
  return app;
}

async function renderSavedTrip() {
  const app = await renderTripsTab({data: {trips: [JAPAN_TRIP]}});
  await app.openTripEditor('Autumn');
  return app;
}

async function addPlace(app, buttonName, query) {
  await app.pressButton(buttonName);
  await app.user.paste(screen.getByRole('searchbox'), query);
  const [option] = await screen.findAllByRole('checkbox', {
    name: new RegExp(`^${query}`),
  });
  await app.user.press(option);
  await app.pressButton('Done');
}

function getSaveButton() {
  return screen.getByRole('button', {name: 'Save trip'});
}

async function getCountryStatuses(database) {
  const marks = await getMarks(database, 'country');
  return Object.fromEntries(marks.map(mark => [mark.refId, mark.status]));
}

test('Save is disabled, with the reason, until the trip has a name', async () => {
  const app = await renderTripsTab();

  await app.startNewTrip('   ');

  expect(getSaveButton()).toBeDisabled();
  expect(screen.getByText('Add a name to save this trip.')).toBeVisible();
});

test('acceptance check 6: an end date before the start date disables Save and shows an error', async () => {
  const app = await renderNewTrip();

  await app.setDates('2025-03-10', '2025-03-01');

  expect(getSaveButton()).toBeDisabled();
  expect(
    screen.getByText("The trip can't end before it starts."),
  ).toBeVisible();
});

test('25 December to 25 December saves as 1 day', async () => {
  const app = await renderNewTrip();
  await app.setDates('2025-12-25', '2025-12-25');

  await app.saveTrip();

  expect(screen.getByText('25 Dec 2025 · 1 day')).toBeVisible();
});

test("a new trip's end date follows its start date", async () => {
  const app = await renderNewTrip();

  await app.pressButton(/^Start date/);
  await app.pickDate('2019-06-01');

  expect(
    screen.getByRole('button', {name: 'End date, 1 Jun 2019'}),
  ).toBeVisible();
});

test("a saved trip's end date does not follow its start date", async () => {
  const app = await renderSavedTrip();

  await app.pressButton(/^Start date/);
  await app.pickDate('2025-11-01');

  expect(
    screen.getByRole('button', {name: 'End date, 20 Nov 2025'}),
  ).toBeVisible();
});

test('adding a city adds its country', async () => {
  const app = await renderNewTrip();

  await addPlace(app, 'Add cities', 'Kyoto');

  expect(
    await screen.findByRole('button', {name: 'Remove Japan'}),
  ).toBeVisible();
});

test('the editor names only the places that saving will mark', async () => {
  const app = await renderNewTrip({data: {countries: {JP: 'lived'}}});

  await addPlace(app, 'Add cities', 'Kyoto');

  expect(
    await screen.findByText('Saving marks these as Been: Kyoto.'),
  ).toBeVisible();
});

test('a trip to Hargeysa marks Somaliland and not Somalia', async () => {
  const app = await renderNewTrip();
  await addPlace(app, 'Add cities', 'Hargeysa');

  await app.saveTrip();

  expect(screen.getByRole('button', {name: 'Somaliland'})).toBeVisible();
  expect(await getCountryStatuses(app.database)).not.toHaveProperty('SO');
});

test('adding Gibraltar marks only Gibraltar', async () => {
  const app = await renderNewTrip({data: {countries: {ES: 'want'}}});
  await addPlace(app, 'Add countries', 'Gibraltar');

  await app.saveTrip();

  expect(await getCountryStatuses(app.database)).toEqual({
    GI: 'been',
    ES: 'want',
  });
});

test.each([
  ['Peru', '1 / 195 · 0.5%'],
  ['Gibraltar', '0 / 195 · 0.0%'],
])(
  'after a trip to %s the map header reads %s',
  async (countryName, header) => {
    const app = await renderNewTrip();
    await addPlace(app, 'Add countries', countryName);
    await app.saveTrip();

    await app.pressButton('Back');
    await app.user.press(screen.getByRole('tab', {name: 'Map'}));

    expect(await screen.findByText(header)).toBeVisible();
  },
);

test('removing a country removes its cities from the trip', async () => {
  const app = await renderSavedTrip();
  await screen.findByRole('button', {name: 'Remove Kyoto'});

  await app.pressButton('Remove Japan');
  await app.saveTrip();

  expect(await getTrips(app.database)).toMatchObject([
    {countryIso2s: [], cityIds: []},
  ]);
});

test("a cleared country stays cleared after a restart and an edit of the trip's note", async () => {
  const app = await renderTripsTab({data: {trips: [JAPAN_TRIP]}});
  await screen.findByText('Autumn');
  await deleteMarks(app.database, [{kind: 'country', refId: 'JP'}]);
  await app.restart();
  await app.openTripsTab();
  await app.openTripEditor('Autumn');

  await app.user.paste(screen.getByLabelText('Note'), 'Maple season');
  await app.saveTrip();

  expect(screen.getByText('Maple season')).toBeVisible();
  expect(await getCountryStatuses(app.database)).toEqual({});
});

test('a double tap on Save makes one trip', async () => {
  const app = await renderNewTrip();
  const saveButton = getSaveButton();

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  await screen.findByRole('heading', {name: 'Holiday'});
  expect(await getTrips(app.database)).toHaveLength(1);
});

test('a failed save is reported and can be repeated', async () => {
  const app = await renderNewTrip();
  app.services.switches.databaseFailure = 'write';
  await app.pressButton('Save trip');
  await screen.findByText(/couldn't be saved/);
  app.services.switches.databaseFailure = null;

  await app.saveTrip();

  expect(await getTrips(app.database)).toMatchObject([{name: 'Holiday'}]);
});

test('closing with unsaved edits asks first and can keep them', async () => {
  const app = await renderNewTrip();

  await app.pressButton('Close');
  await app.pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Holiday');
});

if (Platform.OS === 'android') {
  test('the back button asks before discarding unsaved edits', async () => {
    await renderNewTrip();

    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
}

test('closing without edits does not ask', async () => {
  const app = await renderSavedTrip();

  await app.pressButton('Close');

  expect(await screen.findByRole('heading', {name: 'Autumn'})).toBeVisible();
});

test('deleting from the editor returns to the list without asking about edits', async () => {
  const app = await renderSavedTrip();
  await app.user.paste(screen.getByLabelText('Note'), 'Unsaved');

  await app.pressButton('Delete trip');
  await app.pressButton('Delete');

  expect(await screen.findByText('No trips yet')).toBeVisible();
});
