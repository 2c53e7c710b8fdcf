import {readFileSync} from 'node:fs';

import {openApp} from './harness/openApp';

test('a trip becomes a previewed and shared PDF', async () => {
  const {page, tap} = await openApp({profile: 'demo'});
  await tap(page.getByRole('tab', {name: 'Trips'}));
  await tap(page.getByText('Autumn in Japan'));
  await tap(page.getByRole('button', {name: /travel book/i}));

  await tap(page.getByRole('button', {name: 'Create PDF'}));
  await page.getByTestId('pdf-page').nth(2).waitFor({timeout: 60_000});
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tap(page.getByRole('button', {name: 'Share or print'})),
  ]);

  expect(await page.getByText('Your book is ready: 3 pages').count()).toBe(1);
  expect(readFileSync(await download.path(), 'latin1')).toMatch(/^%PDF-/);
});
