import {findLayoutDifferences} from './harness/layoutDifferences';
import {openApp} from './harness/openApp';

test('Yoga lays out a trip as Chromium does', async () => {
  const {page, tap} = await openApp({profile: 'demo'});

  await tap(page.getByRole('tab', {name: 'Trips'}));
  await tap(page.getByText('Autumn in Japan'));
  await page.getByRole('button', {name: /^Photo 1 of/}).waitFor();

  expect(await findLayoutDifferences(page)).toEqual([]);
});

test('the layout check reports a parent that a growing child stretches in Yoga', async () => {
  const {page} = await openApp();

  await page.locator('#root').evaluate(root =>
    root.insertAdjacentHTML(
      'beforeend',
      `<div style="position: absolute; top: 0; left: 0; width: 300px; display: flex; align-items: center">
         <div style="display: flex"><div style="flex-grow: 1; width: 50px; height: 20px"></div></div>
       </div>`,
    ),
  );

  expect(await findLayoutDifferences(page)).toContainEqual(
    expect.stringContaining(
      'is 50 × 20 at 0, 0 in Chromium but 300 × 20 at 0, 0 in Yoga',
    ),
  );
});

test('the layout check reports a text that shrinks only in Chromium', async () => {
  const {page} = await openApp();

  await page.locator('#root').evaluate(root =>
    root.insertAdjacentHTML(
      'beforeend',
      `<div style="position: absolute; top: 0; left: 0; width: 100px; display: flex">
         <div style="width: 40px"></div><div dir="auto" style="line-height: 20px">a b c d e f g h i j k</div>
       </div>`,
    ),
  );

  expect(await findLayoutDifferences(page)).toContainEqual(
    expect.stringMatching(/"a b c .* but 100 × \d+ at 40, 0 in Yoga/),
  );
});
