import {fireEvent, screen} from '@testing-library/react-native';

import {injectDatabaseFaults} from '../../../dev/fakes/injectFaults';
import {createSwitches} from '../../../dev/fakes/switches';
import {CITY_IDS} from '../../../dev/profiles/demoProfile';
import {searchFor} from '../../../dev/testing/placeSteps';
import {renderApp} from '../../../dev/testing/renderApp';
import {renderMap} from '../../../dev/testing/renderMap';
import {getMarks} from '../../services/storage/markRepository';

const {kyoto, lima, osaka, paris, tokyo} = CITY_IDS;

async function openCities(cities = {}, countries = {}) {
  const app = await renderApp({data: {cities, countries}});
  await app.user.press(screen.getByRole('tab', {name: 'Cities'}));
  return app;
}

function findKyotoRow() {
  return screen.findByLabelText(/^Kyoto, Kyoto/);
}

test('the rows are mounted before the first visit', async () => {
  await renderMap('FR', {data: {cities: {[paris]: 'been'}}});

  expect(
    await screen.findByLabelText(/^Paris, /, {includeHiddenElements: true}),
  ).not.toBeVisible();
});

test('a city marked from the empty state appears in the list', async () => {
  const {user} = await openCities();
  await screen.findByText('No cities yet');
  await user.press(screen.getByRole('button', {name: 'Search cities'}));
  await screen.findByText('Popular cities');
  await searchFor('kyoto');
  await user.press(await screen.findByLabelText(/^Kyoto, Kyoto, Japan/));

  await user.press(screen.getByRole('button', {name: 'Back'}));

  expect(await screen.findByText('1 city across 1 country')).toBeOnTheScreen();
});

test('counts Been and Lived cities, and Want cities separately', async () => {
  await openCities({
    [kyoto]: 'been',
    [tokyo]: 'lived',
    [paris]: 'been',
    [lima]: 'want',
  });

  expect(
    await screen.findByText('3 cities across 2 countries + 1 want'),
  ).toBeOnTheScreen();
});

test('sorts the countries and their cities by name', async () => {
  await openCities({[tokyo]: 'want', [kyoto]: 'want', [paris]: 'want'});
  await findKyotoRow();

  const labels = screen
    .getAllByLabelText(/, (\d (city|cities)|Want)$/)
    .map(row => row.props.accessibilityLabel.split(',')[0]);

  expect(labels).toEqual(['France', 'Paris', 'Japan', 'Kyoto', 'Tokyo']);
});

test('a header collapses only its own group', async () => {
  const {user} = await openCities({[kyoto]: 'been', [paris]: 'been'});

  await user.press(await screen.findByLabelText('Japan, 1 city'));

  expect(screen.queryByLabelText(/^Kyoto, /)).toBeNull();
  expect(screen.getByLabelText(/^Paris, /)).toBeOnTheScreen();
});

test('"Collapse all" hides every city', async () => {
  const {user} = await openCities({[kyoto]: 'been', [paris]: 'been'});

  await user.press(await screen.findByLabelText('Collapse all'));

  expect(screen.queryByLabelText(/^(Kyoto|Paris), /)).toBeNull();
});

test('three taps in one frame give three steps', async () => {
  await openCities({[kyoto]: 'been'});
  const row = await findKyotoRow();

  fireEvent.press(row);
  fireEvent.press(row);
  fireEvent.press(row);

  expect(
    await screen.findByLabelText('Kyoto, Kyoto, Not marked'),
  ).toBeOnTheScreen();
});

test('cycling on from none brings the first-visited year back', async () => {
  const {user} = await openCities({[kyoto]: ['lived', 2019]});
  await user.press(await findKyotoRow());

  await user.press(await screen.findByLabelText('Kyoto, Kyoto, Not marked'));

  expect(
    await screen.findByLabelText('Kyoto, Kyoto · 2019, Been'),
  ).toBeOnTheScreen();
});

test('a cleared city leaves the list after the user leaves the tab', async () => {
  const {user} = await openCities({[kyoto]: 'lived'});
  await user.press(await findKyotoRow());
  await screen.findByLabelText('Kyoto, Kyoto, Not marked');

  await user.press(screen.getByRole('tab', {name: 'Map'}));
  await user.press(screen.getByRole('tab', {name: 'Cities'}));

  expect(await screen.findByText('No cities yet')).toBeOnTheScreen();
});

test('a tap does not re-render another row', async () => {
  const {user} = await openCities(
    {[kyoto]: 'lived', [osaka]: 'been'},
    {JP: 'been'},
  );
  const row = await findKyotoRow();
  const otherRowProps = screen.getByLabelText(/^Osaka, /).props;

  await user.press(row);

  await screen.findByLabelText('Kyoto, Kyoto, Not marked');
  expect(screen.getByLabelText(/^Osaka, /).props).toBe(otherRowProps);
});

test('a long press opens the chooser', async () => {
  const {user} = await openCities({[kyoto]: 'been'});
  await user.longPress(await findKyotoRow());

  await user.press(screen.getByLabelText('Lived'));

  expect(await screen.findByText('Kyoto marked Lived')).toBeOnTheScreen();
});

test('a screen reader opens the chooser as an action', async () => {
  await openCities({[kyoto]: 'been'});

  fireEvent(await findKyotoRow(), 'accessibilityAction', {
    nativeEvent: {actionName: 'longpress'},
  });

  expect(screen.getByLabelText('Been')).toBeSelected();
});

test.each(['been', 'lived'])(
  'the group marks a Want country %s, like its city',
  async status => {
    const {user, database} = await openCities({[kyoto]: status}, {JP: 'want'});

    await user.press(await screen.findByLabelText('Mark Japan too'));

    await screen.findByText(/^Japan marked/);
    expect(await getMarks(database, 'country')).toMatchObject([
      {refId: 'JP', status},
    ]);
  },
);

test.each([
  ['the country is visited', 'been', {JP: 'been'}],
  ['its only city is Want', 'want', {}],
])('the group offers no mark when %s', async (_case, status, countries) => {
  await openCities({[kyoto]: status}, countries);

  await findKyotoRow();

  expect(screen.queryByLabelText('Mark Japan too')).toBeNull();
});

test('a failed write keeps the status and says so', async () => {
  const {user, services} = await openCities({[kyoto]: 'been'});
  const row = await findKyotoRow();
  services.switches.databaseFailure = 'write';

  await user.press(row);

  await screen.findByText(/couldn't be saved/);
  expect(screen.getByLabelText('Kyoto, Kyoto, Been')).toBeOnTheScreen();
});

test('Retry lists the cities after a failed read', async () => {
  const referenceSwitches = createSwitches({databaseFailure: 'read'});
  const {user} = await renderApp({
    data: {cities: {[kyoto]: 'been'}},
    prepare({databaseDriver}) {
      databaseDriver.openReferenceDatabase = injectDatabaseFaults(
        {...databaseDriver},
        referenceSwitches,
      ).openReferenceDatabase;
    },
  });
  await user.press(screen.getByRole('tab', {name: 'Cities'}));
  await screen.findByText("This couldn't be loaded");
  referenceSwitches.databaseFailure = null;

  await user.press(await screen.findByLabelText('Retry'));

  expect(await findKyotoRow()).toBeOnTheScreen();
});
