import {screen} from '@testing-library/react-native';

import {CITY_IDS} from '../../../dev/profiles/demoProfile';
import {renderApp} from '../../../dev/testing/renderApp';
import {renderTripsTab} from '../../../dev/testing/tripScreens';

function createTrip(name, startDate, endDate = startDate) {
  return {name, startDate, endDate};
}

async function renderTimeline(data) {
  const app = await renderTripsTab({data});
  await app.user.press(screen.getByRole('radio', {name: 'Timeline'}));
  return app;
}

function getTexts(elements) {
  return elements.map(element => element.children.join(''));
}

test('the empty list offers a first trip and an import', async () => {
  await renderTripsTab();

  expect(await screen.findByRole('button', {name: 'Add a trip'})).toBeVisible();
  expect(
    screen.getByRole('button', {name: 'Import from a file'}),
  ).toBeVisible();
});

test('the empty list has no floating add button', async () => {
  await renderTripsTab();

  await screen.findByRole('button', {name: 'Add a trip'});

  expect(screen.queryByRole('button', {name: 'New trip'})).toBeNull();
});

test('a timeline without trips has the floating add button', async () => {
  await renderTimeline({countries: {PE: ['been', 2016]}});

  expect(await screen.findByRole('button', {name: 'New trip'})).toBeVisible();
});

test('acceptance check 5: trips on 1-10 and 8-12 March make 12 days abroad', async () => {
  const app = await renderTripsTab();

  for (const {name, startDate, endDate} of [
    createTrip('A', '2025-03-01', '2025-03-10'),
    createTrip('B', '2025-03-08', '2025-03-12'),
  ]) {
    await app.startNewTrip(name);
    await app.setDates(startDate, endDate);
    await app.saveTrip();
    await app.pressButton('Back');
  }

  expect(await screen.findByText('2 trips · 12 days abroad')).toBeVisible();
});

test('the list is ordered by start date, newest first', async () => {
  const trips = ['2024', '2019', '2022'].map(year =>
    createTrip(`Trip ${year}`, `${year}-05-01`),
  );

  await renderTripsTab({data: {trips}});

  expect(getTexts(await screen.findAllByText(/^Trip \d+$/))).toEqual([
    'Trip 2024',
    'Trip 2022',
    'Trip 2019',
  ]);
});

test('only a future trip is labelled Upcoming', async () => {
  const trips = [
    createTrip('Past', '2020-05-01'),
    createTrip('Future', '2099-05-01'),
  ];

  await renderTripsTab({data: {trips}});

  expect(await screen.findAllByText('Upcoming')).toHaveLength(1);
  expect(screen.getByRole('button', {name: /^Future, Upcoming/})).toBeVisible();
});

test('a failed read can be retried', async () => {
  const {services, user} = await renderApp({
    data: {trips: [createTrip('Alps', '2024-05-01')]},
  });
  services.switches.databaseFailure = 'read';
  await user.press(screen.getByRole('tab', {name: 'Trips'}));
  const retryButton = await screen.findByRole('button', {name: 'Retry'});
  services.switches.databaseFailure = null;

  await user.press(retryButton);

  expect(await screen.findByText('Alps')).toBeVisible();
});

test('the timeline splits a trip across New Year between its years', async () => {
  await renderTimeline({
    trips: [createTrip('Gap year', '2025-01-26', '2026-01-28')],
  });

  expect(
    getTexts(await screen.findAllByText(/^(\d{4}|1 trip · \d+ days)$/)),
  ).toEqual(['2026', '1 trip · 28 days', '2025', '1 trip · 340 days']);
});

test('the timeline lists first visits to countries, regions and cities', async () => {
  await renderTimeline({
    countries: {PE: ['been', 2016]},
    regions: {'US-CA': ['lived', 2016]},
    cities: {[CITY_IDS.kyoto]: ['been', 2016]},
  });

  expect(await screen.findByText('Kyoto')).toBeVisible();
  expect(screen.getByText('California')).toBeVisible();
  expect(screen.getByText('Peru')).toBeVisible();
});

test('the timeline lists a dated UNESCO visit', async () => {
  await renderTimeline({
    unescoVisits: [{siteId: 274, visitedAt: '2024-06-11'}],
  });

  expect(await screen.findByText(/Machu Picchu/)).toBeVisible();
  expect(screen.getByText('UNESCO site · 11 Jun 2024')).toBeVisible();
});

test('the empty timeline explains what appears in it', async () => {
  await renderTimeline({countries: {PE: 'been'}});

  expect(await screen.findByText('Your timeline starts here')).toBeVisible();
});
