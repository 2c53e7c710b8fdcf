import {openApp} from './harness/openApp';

test('acceptance check 12: a checked Peru item moves to Done and marks nothing', async () => {
  const {page, tap} = await openApp();
  await tap(page.getByRole('tab', {name: 'Wishlist'}));
  await tap(page.getByRole('button', {name: 'Add a wish'}));
  await page.getByLabel('Title').fill('Walk the Inca Trail');
  await tap(page.getByRole('button', {name: 'Add countries'}));
  await page.getByRole('searchbox').fill('peru');
  await tap(page.getByRole('checkbox', {name: 'Peru'}));
  await tap(page.getByRole('button', {name: 'Done'}));
  await tap(page.getByRole('button', {name: 'Save'}));

  await tap(page.getByRole('checkbox', {name: 'Walk the Inca Trail'}));

  await page.getByText('1 of 1 done').waitFor();
  await tap(page.getByRole('radio', {name: 'Done'}));
  expect(
    await page.getByRole('checkbox', {name: 'Walk the Inca Trail'}).isChecked(),
  ).toBe(true);
  await tap(page.getByRole('tab', {name: 'Map'}));
  expect(await page.getByText('0 / 195 · 0.0%').isVisible()).toBe(true);
});
