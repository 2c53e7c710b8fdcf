import {screen, waitFor} from '@testing-library/react-native';
import sharp from 'sharp';

import {CITY_IDS} from '../../../dev/profiles/demoProfile';
import {renderApp} from '../../../dev/testing/renderApp';

const TRIPS = [
  {
    name: 'A',
    startDate: '2025-03-01',
    endDate: '2025-03-10',
    countryIso2s: ['FR'],
  },
  {
    name: 'B',
    startDate: '2025-03-08',
    endDate: '2025-03-12',
    countryIso2s: ['ES'],
  },
  {
    name: 'C',
    startDate: '2023-05-01',
    endDate: '2023-05-03',
    countryIso2s: ['PE'],
  },
];

async function openStats(options = {}) {
  const app = await renderApp(options);
  await app.user.press(screen.getByRole('tab', {name: 'Stats'}));
  await screen.findByText('Days abroad');
  return app;
}

async function openReview(settings = {}) {
  const app = await openStats({data: {trips: TRIPS}, settings});
  await app.user.press(
    screen.getByRole('button', {name: 'Your 2025 in review'}),
  );
  return app;
}

test('acceptance check 1: a fresh install shows zero progress and empty states', async () => {
  await openStats();

  expect(screen.getByText('0 / 195 · 0.0%')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', {name: 'Mark countries'}),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Add a trip'})).toBeOnTheScreen();
});

test('acceptance check 2: France marked Been shows 1 in Europe', async () => {
  await openStats({data: {countries: {FR: 'been'}}});

  expect(
    screen.getByRole('button', {name: 'Europe: 1 of 44 countries'}),
  ).toBeOnTheScreen();
});

test('acceptance check 5: overlapping trips give 12 days abroad', async () => {
  await openStats({data: {trips: TRIPS.slice(0, 2)}});

  expect(
    screen.getByRole('button', {name: 'Days abroad, 12, 2 trips'}),
  ).toBeOnTheScreen();
});

test('the city count leaves out Want cities', async () => {
  const cities = {
    [CITY_IDS.paris]: 'been',
    [CITY_IDS.lyon]: 'lived',
    [CITY_IDS.seoul]: 'want',
  };

  await openStats({data: {cities}});

  expect(
    screen.getByRole('button', {name: 'Cities, 2, in 1 country'}),
  ).toBeOnTheScreen();
});

test("a continent bar opens that continent's checklist", async () => {
  const {user} = await openStats();

  await user.press(screen.getByRole('button', {name: /^South America/}));

  expect(await screen.findByText('Argentina')).toBeOnTheScreen();
});

test('Retry loads the figures after a failed read', async () => {
  const {user, services} = await renderApp();
  services.switches.databaseFailure = 'read';
  await user.press(screen.getByRole('tab', {name: 'Stats'}));
  const retryButton = await screen.findByRole('button', {name: 'Retry'});
  services.switches.databaseFailure = null;

  await user.press(retryButton);

  expect(await screen.findByText('Days abroad')).toBeOnTheScreen();
});

test('the year picker shows the review of another year', async () => {
  const {user} = await openReview();

  await user.press(screen.getByRole('button', {name: '2023'}));

  expect(screen.getByRole('button', {name: 'Peru'})).toBeOnTheScreen();
});

test('Share card opens the Paywall for a free user', async () => {
  const {user} = await openReview();

  await user.press(screen.getByRole('button', {name: 'Share card'}));

  expect(await screen.findByText('Farflung Pro')).toBeOnTheScreen();
});

test('a Pro user shares a 1080 by 1920 image', async () => {
  const {user, services} = await openReview({isPro: true});
  await user.press(screen.getByRole('button', {name: 'Share card'}));

  await user.press(await screen.findByRole('button', {name: 'Share'}));

  await waitFor(() => expect(services.shareSheet.sharedFiles).toHaveLength(1));
  const [{content}] = services.shareSheet.sharedFiles;
  expect(await sharp(content).metadata()).toMatchObject({
    width: 1080,
    height: 1920,
  });
});

test('a share on a full disk explains the failure', async () => {
  const {user, services} = await openReview({isPro: true});
  await user.press(screen.getByRole('button', {name: 'Share card'}));
  services.switches.isDiskFull = true;

  await user.press(await screen.findByRole('button', {name: 'Share'}));

  expect(
    await screen.findByText(/^The card couldn't be created/),
  ).toBeOnTheScreen();
});

test('the UNESCO tile lists the visited sites under their country', async () => {
  const {user} = await openStats({
    data: {unescoVisits: [{siteId: 274, visitedAt: null}]},
  });

  await user.press(screen.getByRole('button', {name: 'UNESCO sites, 1'}));

  expect(
    await screen.findByRole('checkbox', {name: /Machu Picchu/}),
  ).toBeChecked();
  expect(screen.getByRole('heading', {name: 'Peru'})).toBeOnTheScreen();
});
