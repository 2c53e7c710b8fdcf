import sharp from 'sharp';

import {getLabelPosition} from './harness/mapActions';
import {openApp} from './harness/openApp';

const OVERLAPPING_TRIPS = [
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
];

function openStats({page, tap}) {
  return tap(page.getByRole('tab', {name: 'Stats'}));
}

test('acceptance check 1: Stats of a fresh install shows zero progress and empty states', async () => {
  const app = await openApp();

  await openStats(app);

  await app.page.getByText('Your map is waiting').waitFor();
  expect(await app.page.getByText('0 / 195 · 0.0%').last().isVisible()).toBe(
    true,
  );
});

test('acceptance check 2: France marked on the map shows 1 in Europe', async () => {
  const app = await openApp({switches: {regionCode: 'FR'}});
  await app.tap(await getLabelPosition(app, 'France'));
  await app.tap(app.page.getByRole('button', {name: 'Been', exact: true}));
  await app.tap(app.page.getByRole('button', {name: 'Close'}));

  await openStats(app);

  expect(
    await app.page
      .getByRole('button', {name: /^Europe/})
      .getAttribute('aria-label'),
  ).toBe('Europe: 1 of 44 countries');
});

test('acceptance check 5: overlapping trips give 12 days abroad in Stats', async () => {
  const app = await openApp({data: {trips: OVERLAPPING_TRIPS}});

  await openStats(app);

  expect(
    await app.page
      .getByRole('button', {name: /^Days abroad/})
      .getAttribute('aria-label'),
  ).toBe('Days abroad, 12, 2 trips');
});

test('the share card is a 1080 by 1920 image', async () => {
  const app = await openApp({data: {trips: OVERLAPPING_TRIPS}, isPro: true});
  await openStats(app);
  await app.tap(app.page.getByRole('button', {name: 'Your 2025 in review'}));
  await app.tap(app.page.getByRole('button', {name: 'Share card'}));

  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.tap(app.page.getByRole('button', {name: 'Share', exact: true})),
  ]);

  expect(await sharp(await download.path()).metadata()).toMatchObject({
    width: 1080,
    height: 1920,
  });
});
