import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';

import {CITY_IDS} from '../../../dev/profiles/demoProfile';
import {
  enterQuery,
  renderSearch,
  searchFor,
} from '../../../dev/testing/placeSteps';
import {getMarks} from '../../services/storage/markRepository';

const PARIS_ROW = /^Paris, Île-de-France, France/;
const SPRING_TRIP = {
  name: 'Spring in Paris',
  startDate: '2025-04-03',
  endDate: '2025-04-07',
  countryIso2s: ['FR'],
};
const PARAGLIDING = {title: 'Paraglide over Pokhara', countryIso2s: ['NP']};

function getRecentQueries() {
  return screen
    .getAllByTestId('recent-search')
    .map(row => row.props.accessibilityLabel);
}

async function searchAndMarkParis(options) {
  const app = await renderSearch(options);
  await searchFor('par');
  await app.user.press(await screen.findByLabelText(PARIS_ROW));
  await screen.findByText('Paris marked Been');
  return app;
}

test('acceptance check 4: four taps cycle Kyoto through Been, Want, Lived and none', async () => {
  const {user} = await renderSearch();
  await searchFor('kyoto');
  let row = await screen.findByLabelText('Kyoto, Kyoto, Japan, Not marked');

  for (const status of ['Been', 'Want', 'Lived', 'Not marked']) {
    await user.press(row);
    row = await screen.findByLabelText(`Kyoto, Kyoto, Japan, ${status}`);
  }

  expect(screen.getByText('Kyoto cleared')).toBeOnTheScreen();
});

test('acceptance check 8: a hidden disputed territory is not found', async () => {
  await renderSearch({settings: {showDisputed: false}});

  await searchFor('kosov');

  expect(screen.queryByLabelText(/Kosovo, (Europe|Not marked)/)).toBeNull();
  expect(screen.queryByRole('heading', {name: 'Countries'})).toBeNull();
});

test('acceptance check 8: the total stays 195 with disputed territories hidden', async () => {
  const {user} = await renderSearch({settings: {showDisputed: false}});

  await user.press(screen.getByLabelText('Back'));

  expect(await screen.findByText('0 / 195 · 0.0%')).toBeOnTheScreen();
});

test('finds a disputed territory by default', async () => {
  await renderSearch();

  await searchFor('kosov');

  expect(
    await screen.findByLabelText(
      'Kosovo, Europe · Disputed territory, Not marked',
    ),
  ).toBeOnTheScreen();
});

test('acceptance check 9: "Par" is highlighted in Paris', async () => {
  await renderSearch();

  await searchFor('par');

  const row = screen.getByLabelText(PARIS_ROW);
  expect(within(row).getByTestId('highlight')).toHaveTextContent('Par');
});

test('acceptance check 9: "par" is first in recent searches after opening Paris', async () => {
  const {user} = await renderSearch();
  await searchFor('kyo');
  await user.press(await screen.findByLabelText(/^Kyoto, Kyoto/));
  await searchFor('par');
  await user.press(await screen.findByLabelText('Show Paris in France'));
  await screen.findByRole('heading', {name: 'Neighbours'});
  await user.press(screen.getByRole('button', {name: 'Back'}));

  await user.press(screen.getByLabelText('Clear text'));

  await waitFor(() => expect(getRecentQueries()).toEqual(['par', 'kyo']));
});

test.each([
  ['sao paulo', /^São Paulo, São Paulo, Brazil/, 'São Paulo'],
  ['lodz', /^Łódź, .*Poland/, 'Łódź'],
  ['tromso', /^Tromsø, .*Norway/, 'Tromsø'],
  ['saint etienne', /^Saint-Étienne, .*France/, 'Saint-Étienne'],
  ['york', /^New York City, /, 'York'],
  ['Wien', /^Wien · Vienna, .*Austria/, 'Wien'],
  ['München', /^München · Munich, /, 'München'],
  ['東京', /^東京 · Tokyo, /, '東京'],
  ['Hallstatt', /^Hallstatt, .*Austria/, 'Hallstatt'],
  ['usa', /^USA · United States, North America/, 'USA'],
])('"%s" finds %s and highlights "%s"', async (query, label, highlight) => {
  await renderSearch();

  await searchFor(query);

  const [row] = await screen.findAllByLabelText(label);
  expect(within(row).getByTestId('highlight')).toHaveTextContent(highlight);
});

test('distinguishes the Plymouths by region and country', async () => {
  await renderSearch();

  await searchFor('plymouth');

  await screen.findByLabelText(/^Plymouth, England, United Kingdom/);
  expect(
    screen.getByLabelText(/^Plymouth, Minnesota, United States/),
  ).toBeOnTheScreen();
});

test.each([
  ['a percent sign', '%'],
  ['an underscore', '_'],
  ['quotes', `'"; --`],
  ['an emoji', '🗼'],
  ['a 1,000-character paste', 'paris '.repeat(200).slice(0, 1000)],
])('treats %s as text without a match', async (_description, query) => {
  await renderSearch({data: {trips: [SPRING_TRIP]}});

  enterQuery(query);

  expect(await screen.findByText('No results')).toBeOnTheScreen();
});

test('treats only spaces as an empty query', async () => {
  await renderSearch();
  await searchFor('par');
  await screen.findByLabelText(PARIS_ROW);

  enterQuery('   ');

  expect(await screen.findByText('Popular cities')).toBeOnTheScreen();
});

test('a slow earlier query does not replace a later result', async () => {
  const {promise: slowQueryGate, resolve: releaseSlowQuery} = createGate();
  let isSlowQueryFinished = false;
  await renderSearch({
    prepare({databaseDriver}) {
      const {openReferenceDatabase} = databaseDriver;
      databaseDriver.openReferenceDatabase = async () => {
        const connection = await openReferenceDatabase();
        return {
          ...connection,
          async execute(sql, parameters) {
            const isSlow = parameters?.[0] === '["par"]';
            await (isSlow && slowQueryGate);
            const rows = await connection.execute(sql, parameters);
            isSlowQueryFinished ||= isSlow;
            return rows;
          },
        };
      };
    },
  });
  enterQuery('par');
  enterQuery('kyoto');

  await act(async () => releaseSlowQuery());

  await waitFor(() => expect(isSlowQueryFinished).toBe(true));
  expect(await screen.findByLabelText(/^Kyoto, Kyoto/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(PARIS_ROW)).toBeNull();
});

function createGate() {
  let resolve;
  const promise = new Promise(resolvePromise => {
    resolve = resolvePromise;
  });
  return {promise, resolve};
}

test('groups the results as countries, cities, trips and wishlist', async () => {
  await renderSearch({
    data: {
      trips: [{...SPRING_TRIP, name: 'Monaco weekend'}],
      wishItems: [{title: 'Monaco Grand Prix'}],
    },
  });

  await searchFor('monaco');

  await screen.findByRole('heading', {name: 'Countries'});
  expect(
    screen.getAllByRole('heading').map(heading => heading.props.children),
  ).toEqual(['Countries', 'Cities', 'Trips', 'Wishlist']);
});

test('"Show more" reveals the rest of a group', async () => {
  const {user} = await renderSearch({data: {trips: [SPRING_TRIP]}});
  await searchFor('par');
  const showMore = await screen.findByLabelText('Show 46 more');

  await user.press(showMore);

  expect(screen.getAllByLabelText(/, Not marked$/).length).toBeGreaterThan(5);
});

function getResultRows() {
  return screen.getAllByLabelText(/, Not marked$/);
}

function resizeResults(height) {
  fireEvent(screen.getByTestId('search-results'), 'layout', {
    nativeEvent: {layout: {height}},
  });
}

function scrollResults(y) {
  fireEvent.scroll(screen.getByTestId('search-results'), {
    nativeEvent: {contentOffset: {y}},
  });
}

test('renders only the results that fit above the keyboard', async () => {
  await renderSearch();
  await searchFor('sant');

  resizeResults(400);

  expect(getResultRows()).toHaveLength(7);
});

test('scrolling reaches all 50 cities', async () => {
  await renderSearch();
  await searchFor('sant');
  resizeResults(400);

  scrollResults(2200);

  expect(getResultRows()).toHaveLength(50);
});

test('scrolled results stay rendered when the keyboard opens', async () => {
  await renderSearch();
  await searchFor('sant');
  resizeResults(750);
  scrollResults(2200);

  resizeResults(400);

  expect(getResultRows()).toHaveLength(50);
});

test('a new query renders one viewport again after scrolling', async () => {
  await renderSearch();
  await searchFor('sant');
  resizeResults(400);
  scrollResults(2200);

  enterQuery('santa');

  await screen.findAllByText('Santa');
  expect(getResultRows()).toHaveLength(7);
});

test('opens a trip result', async () => {
  const {user} = await renderSearch({data: {trips: [SPRING_TRIP]}});
  await searchFor('spring in');

  await user.press(await screen.findByLabelText(/^Spring in Paris, /));

  expect(await screen.findByLabelText('Edit trip')).toBeOnTheScreen();
});

test('opens a wishlist result in the editor', async () => {
  const {user} = await renderSearch({data: {wishItems: [PARAGLIDING]}});
  await searchFor('paragl');

  await user.press(
    await screen.findByLabelText('Paraglide over Pokhara, Nepal'),
  );

  expect(await screen.findByDisplayValue(PARAGLIDING.title)).toBeOnTheScreen();
});

test('finds a wishlist item by its country', async () => {
  await renderSearch({data: {wishItems: [PARAGLIDING]}});

  await searchFor('nepal');

  const row = await screen.findByLabelText('Paraglide over Pokhara, Nepal');
  expect(within(row).getByTestId('highlight')).toHaveTextContent('Nepal');
});

test('clears a microstate from its row', async () => {
  const {user, database} = await renderSearch({
    data: {countries: {TV: 'been'}},
  });
  await searchFor('tuvalu');
  await user.longPress(await screen.findByLabelText('Tuvalu, Oceania, Been'));

  await user.press(screen.getByRole('button', {name: 'Clear'}));

  await screen.findByText('Tuvalu cleared');
  expect(await getMarks(database, 'country')).toEqual([]);
});

test('marking a city offers its country and leaves it unmarked', async () => {
  const {database} = await searchAndMarkParis();

  expect(screen.getByText('Mark France too')).toBeOnTheScreen();
  expect(await getMarks(database, 'country')).toEqual([]);
});

test('Undo restores the previous status of a city', async () => {
  const {user} = await renderSearch({
    data: {cities: {[CITY_IDS.paris]: ['lived', 2012]}},
  });
  await searchFor('paris');
  await user.press(await screen.findByLabelText(PARIS_ROW));

  await user.press(await screen.findByText('Undo'));

  expect(
    await screen.findByLabelText('Paris, Île-de-France, France · 2012, Lived'),
  ).toBeOnTheScreen();
});

test('a popular city is marked without typing', async () => {
  const {user} = await renderSearch();

  await user.press(await screen.findByLabelText(/^London, England/));

  expect(await screen.findByText('London marked Been')).toBeOnTheScreen();
});

test('does not save a query whose results were not opened', async () => {
  const {user} = await renderSearch();
  await searchFor('par');
  await screen.findByLabelText(PARIS_ROW);

  await user.press(screen.getByLabelText('Clear text'));

  await screen.findByText('Popular cities');
  expect(screen.queryByText('Recent searches')).toBeNull();
});

test('recent searches survive a restart', async () => {
  const {user, restart} = await searchAndMarkParis();

  await restart();

  await user.press(screen.getByLabelText('Search countries, cities, trips'));
  await waitFor(() => expect(getRecentQueries()).toEqual(['par']));
});

test('a recent search runs again when pressed', async () => {
  const {user} = await searchAndMarkParis();
  enterQuery('');

  await user.press(await screen.findByRole('button', {name: 'par'}));

  expect(await screen.findByLabelText(PARIS_ROW)).toBeOnTheScreen();
});

test('Clear removes the recent searches', async () => {
  const {user} = await searchAndMarkParis();
  enterQuery('');

  await user.press(await screen.findByLabelText('Clear recent searches'));

  await screen.findByText('Recent searches cleared');
  expect(screen.queryByTestId('recent-search')).toBeNull();
});

test('Retry shows the results after a failed read', async () => {
  const {user, services} = await renderSearch();
  services.switches.databaseFailure = 'read';
  enterQuery('par');
  const retryButton = await screen.findByLabelText('Retry');
  services.switches.databaseFailure = null;

  await user.press(retryButton);

  expect(await screen.findByLabelText(PARIS_ROW)).toBeOnTheScreen();
});
