import {openApp} from './harness/openApp';
import {getPlaceRow, openSearch, searchFor} from './harness/placeSteps';

test('acceptance check 4: four taps cycle Kyoto through Been, Want, Lived and none', async () => {
  const app = await openApp();
  await searchFor(app, 'kyoto');
  const row = getPlaceRow(app, 'Kyoto');

  for (const status of ['Been', 'Want', 'Lived', 'Mark']) {
    await app.tap(row);
    await row.getByText(status, {exact: true}).waitFor();
  }

  expect(await row.getAttribute('aria-label')).toBe(
    'Kyoto, Kyoto, Japan, Not marked',
  );
});

test('acceptance check 8: a hidden disputed territory is not found and the total stays 195', async () => {
  const app = await openApp({settings: {showDisputed: false}});
  const {page, tap} = app;

  await searchFor(app, 'somaliland');

  await page.getByText('No results').waitFor();
  await tap(page.getByRole('button', {name: 'Back'}));
  await page.getByText('0 / 195 · 0.0%').waitFor();
  expect(await page.getByText('Somaliland').count()).toBe(0);
});

test('acceptance check 9: "Par" is highlighted and "par" is first in recent searches', async () => {
  const app = await openApp();
  const {page, tap} = app;
  await openSearch(app);
  await page.keyboard.type('par');
  const highlight = getPlaceRow(app, 'Paris').getByTestId('highlight');
  await highlight.getByText('Par', {exact: true}).waitFor();

  await tap(page.getByLabel('Show Paris in France'));
  await page.getByText('Neighbours').waitFor();
  await tap(page.getByRole('button', {name: 'Back'}));
  await tap(page.getByLabel('Clear text'));

  expect(
    await page.getByTestId('recent-search').first().getAttribute('aria-label'),
  ).toBe('par');
});

test('scrolling to the end shows the last of 50 cities', async () => {
  const app = await openApp();
  const {page} = app;
  await searchFor(app, 'sant');
  await page.getByTestId('highlight').first().waitFor();
  const rows = page.getByLabel(/, Not marked$/);

  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 5000);

  await rows.nth(49).waitFor();
  expect(await rows.count()).toBe(50);
});

test("a city's chevron scrolls its country to that city", async () => {
  const app = await openApp({width: 320, height: 568});
  const {page, tap} = app;
  await searchFor(app, 'marseille');

  await tap(page.getByLabel('Show Marseille in France', {exact: true}));

  await page.getByLabel('Add city').waitFor();
  const row = await getPlaceRow(app, 'Marseille').elementHandle();
  await page.waitForFunction(
    element => element.getBoundingClientRect().bottom < innerHeight,
    row,
  );
  expect((await row.boundingBox()).y).toBeGreaterThan(100);
});
