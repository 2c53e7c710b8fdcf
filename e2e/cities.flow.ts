import {CITY_IDS} from '../dev/profiles/demoProfile';
import {openApp} from './harness/openApp';
import {getPlaceRow, openCitiesTab} from './harness/placeSteps';

async function openKyotoRow() {
  const app = await openApp({
    data: {cities: {[CITY_IDS.kyoto]: 'lived', [CITY_IDS.lima]: 'been'}},
  });
  await openCitiesTab(app);
  const row = getPlaceRow(app, 'Kyoto');
  await row.waitFor();
  return {app, row};
}

test('four fast taps on one point give four steps', async () => {
  const {app, row} = await openKyotoRow();
  const {x, y, width, height} = await row.boundingBox();

  for (let tapCount = 0; tapCount < 4; tapCount++) {
    await app.page.touchscreen.tap(x + width / 2, y + height / 2);
  }

  await app.page.getByText('Kyoto marked Lived').waitFor();
  expect(await row.getAttribute('aria-label')).toBe('Kyoto, Kyoto, Lived');
});

test('clearing a city moves no row', async () => {
  const {app, row} = await openKyotoRow();
  const nextRow = getPlaceRow(app, 'Lima');
  const expectedBox = await nextRow.boundingBox();

  await app.tap(row);

  await app.page.getByText('Kyoto cleared').waitFor();
  expect(await nextRow.boundingBox()).toEqual(expectedBox);
});

test('a long press opens the chooser without cycling', async () => {
  const {app, row} = await openKyotoRow();

  await app.longPress(row);

  const livedButton = app.page.getByRole('button', {
    name: 'Lived',
    exact: true,
  });
  expect(await livedButton.getAttribute('aria-selected')).toBe('true');
});
