import {screen} from '@testing-library/react-native';

import {CITY_IDS} from '../../../dev/profiles/demoProfile';
import {enterQuery, renderSearch} from '../../../dev/testing/placeSteps';
import {renderApp} from '../../../dev/testing/renderApp';
import {getUnescoVisits} from '../../services/storage/unescoVisitRepository';

const HIMEJI_ID = 661;
const DATED_VISIT = {siteId: HIMEJI_ID, visitedAt: '2024-11-03'};

async function openCountry(name, options) {
  const app = await renderSearch(options);
  enterQuery(name);
  await app.user.press(await screen.findByLabelText(`About ${name}`));
  await screen.findByLabelText('Add city');
  return app;
}

function findHimejiCheckbox() {
  return screen.findByRole('checkbox', {name: /^Himeji-jo/});
}

test('shows the capital, area and population', async () => {
  await openCountry('Spain');

  expect(screen.getByLabelText('Capital, Madrid')).toBeOnTheScreen();
  expect(screen.getByLabelText('Area, 505,992 km²')).toBeOnTheScreen();
  expect(screen.getByLabelText('Population, 47,280,400')).toBeOnTheScreen();
});

test('shows the status and the first-visited year', async () => {
  await openCountry('Spain', {data: {countries: {ES: ['been', 2016]}}});

  expect(screen.getByRole('button', {name: 'Been'})).toBeSelected();
  expect(screen.getByText('2016')).toBeOnTheScreen();
});

test('opens a neighbour above the current country', async () => {
  const {user} = await openCountry('Spain');
  await user.press(screen.getByRole('button', {name: 'Portugal'}));
  await screen.findByLabelText('Capital, Lisbon');

  await user.press(screen.getByRole('button', {name: 'Back'}));

  expect(await screen.findByLabelText('Capital, Madrid')).toBeOnTheScreen();
});

test.each([
  [true, 1],
  [false, 0],
])(
  'with showDisputed %s, Serbia lists Kosovo %d times',
  async (showDisputed, chipCount) => {
    await openCountry('Serbia', {settings: {showDisputed}});

    expect(screen.queryAllByLabelText('Kosovo')).toHaveLength(chipCount);
  },
);

test('an island has no neighbours section', async () => {
  await openCountry('Japan');

  expect(screen.queryByText('Neighbours')).toBeNull();
});

test('lists only the marked cities of the country', async () => {
  await openCountry('Japan', {
    data: {cities: {[CITY_IDS.kyoto]: 'want', [CITY_IDS.paris]: 'been'}},
  });

  expect(await screen.findByLabelText('Kyoto, Kyoto, Want')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Paris, /)).toBeNull();
});

test('opens at an unmarked city', async () => {
  const {user} = await renderSearch();
  enterQuery('hallstatt');

  await user.press(await screen.findByLabelText('Show Hallstatt in Austria'));

  expect(
    await screen.findByLabelText('Hallstatt, Upper Austria, Not marked'),
  ).toBeSelected();
});

test('a city marked among the largest cities joins the list', async () => {
  const {user} = await openCountry('Japan');
  await user.press(await screen.findByLabelText('Add city'));
  await screen.findByText('Largest cities');
  await user.press(await screen.findByLabelText(/^Tokyo, Tokyo, Japan/));

  await user.press(screen.getByRole('button', {name: 'Back'}));

  expect(await screen.findByLabelText('Tokyo, Tokyo, Been')).toBeOnTheScreen();
});

test('"Add city" searches only within the country', async () => {
  const {user} = await openCountry('Canada');
  await user.press(await screen.findByLabelText('Add city'));

  enterQuery('london');

  await screen.findByLabelText(/^London, Ontario, Canada/);
  expect(screen.queryByLabelText(/^London, England/)).toBeNull();
});

test('checking a site stores a visit without a date', async () => {
  const {user, database} = await openCountry('Japan');

  await user.press(await findHimejiCheckbox());

  await screen.findByText('Marked as visited');
  expect(await getUnescoVisits(database)).toEqual([
    {siteId: HIMEJI_ID, visitedAt: null},
  ]);
});

test('a visited site takes a date', async () => {
  const {user, pickDate} = await openCountry('Japan', {
    data: {unescoVisits: [{siteId: HIMEJI_ID, visitedAt: null}]},
  });
  await user.press(await screen.findByLabelText('Visit date for Himeji-jo'));

  await pickDate('2024-11-03');

  expect(
    await screen.findByText('Cultural · Visited 3 Nov 2024'),
  ).toBeOnTheScreen();
});

test('removing the date keeps the visit', async () => {
  const {user, database} = await openCountry('Japan', {
    data: {unescoVisits: [DATED_VISIT]},
  });
  await user.press(await screen.findByLabelText('Visit date for Himeji-jo'));

  await user.press(screen.getByText('Remove date'));

  await screen.findByText('Date removed');
  expect(await getUnescoVisits(database)).toEqual([
    {siteId: HIMEJI_ID, visitedAt: null},
  ]);
});

test('Undo restores an unchecked site with its date', async () => {
  const {user} = await openCountry('Japan', {
    data: {unescoVisits: [DATED_VISIT]},
  });
  await user.press(await findHimejiCheckbox());

  await user.press(await screen.findByText('Undo'));

  expect(
    await screen.findByText('Cultural · Visited 3 Nov 2024'),
  ).toBeOnTheScreen();
});

test('a failed write leaves a site unchecked', async () => {
  const {user, services} = await openCountry('Japan');
  services.switches.databaseFailure = 'write';

  await user.press(await findHimejiCheckbox());

  await screen.findByText(/couldn't be saved/);
  expect(await findHimejiCheckbox()).not.toBeChecked();
});

test('a tap marks a region and counts it', async () => {
  const {user} = await openCountry('Bhutan');

  await user.press(await screen.findByLabelText(/^Bumthang.*, Not marked$/));

  expect(await screen.findByText('1 of 20')).toBeOnTheScreen();
});

test('a marked region is listed before "Show all regions" is pressed', async () => {
  await openCountry('Bhutan', {data: {regions: {'BT-15': 'want'}}});

  expect(await screen.findByLabelText(/^Thimphu.*, Want$/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Mongar/)).toBeNull();
});

test('"Show all regions" lists the unmarked regions', async () => {
  const {user} = await openCountry('Bhutan');

  await user.press(await screen.findByLabelText('Show all regions'));

  expect(await screen.findByLabelText(/^Mongar/)).toBeOnTheScreen();
});

test('Retry shows the sections after a failed read', async () => {
  const {user, services} = await openCountry('Spain');
  services.switches.databaseFailure = 'read';
  await user.press(screen.getByRole('button', {name: 'Portugal'}));
  const retryButton = await screen.findByLabelText('Retry');
  services.switches.databaseFailure = null;

  await user.press(retryButton);

  expect(await screen.findByLabelText('Add city')).toBeOnTheScreen();
});

test('says so for a code that the reference data lacks', async () => {
  const trip = {
    name: 'Restored trip',
    startDate: '2025-03-01',
    endDate: '2025-03-10',
    countryIso2s: ['ZZ'],
  };
  const {user} = await renderApp({data: {trips: [trip]}});
  await user.press(screen.getByRole('tab', {name: 'Trips'}));
  await user.press(await screen.findByText('Restored trip'));

  await user.press(await screen.findByRole('button', {name: 'ZZ'}));

  expect(
    await screen.findByText("This place isn't in this version"),
  ).toBeOnTheScreen();
});
