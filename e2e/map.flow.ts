import {
  getLabelPosition,
  getMapShape,
  waitForRedraw,
} from './harness/mapActions';
import {openApp, type AppSession} from './harness/openApp';

const IN_FRANCE = {switches: {regionCode: 'FR'}};
const BEEN_COLOR = '#FF7F50';

async function tapBeenOnFrance(app: AppSession) {
  await app.tap(await getLabelPosition(app, 'France'));
  await app.tap(app.page.getByRole('button', {name: 'Been', exact: true}));
}

test('acceptance check 2: France marked Been on the map counts as 1 / 195, also after a restart', async () => {
  const app = await openApp(IN_FRANCE);

  await tapBeenOnFrance(app);
  await app.page.getByText('1 / 195 · 0.5%').waitFor();
  await app.restart();

  await app.page.getByText('1 / 195 · 0.5%').waitFor();
  expect(await getMapShape(app, 'FR').getAttribute('fill')).toBe(BEEN_COLOR);
});

test('acceptance check 3: Been again clears France and the count returns to 0', async () => {
  const app = await openApp({...IN_FRANCE, data: {countries: {FR: 'been'}}});

  await tapBeenOnFrance(app);

  await app.page.getByText('0 / 195 · 0.0%').waitFor();
  expect(await getMapShape(app, 'FR').getAttribute('fill')).not.toBe(
    BEEN_COLOR,
  );
});

test('after a pan, a tap selects the country that has moved under the finger', async () => {
  const app = await openApp(IN_FRANCE);
  const before = await getLabelPosition(app, 'Algeria');

  await waitForRedraw(app, () => app.pan({x: 150, y: 500}, {x: 0, y: -60}));
  const after = await getLabelPosition(app, 'Algeria');
  await app.tap(after);

  await app.page.getByRole('button', {name: 'About Algeria'}).waitFor();
  expect(after.y).toBeLessThan(before.y - 30);
});

test('a pinch reveals regions, which a tap marks', async () => {
  const app = await openApp({switches: {regionCode: 'US'}});
  const center = await getLabelPosition(app, 'United States');

  await waitForRedraw(app, () => app.pinch(center, 3));
  await app.tap(await getLabelPosition(app, 'Colorado'));
  await app.tap(app.page.getByRole('button', {name: 'Been', exact: true}));

  await app.page.getByText('State · United States · 1 of 51 visited').waitFor();
  expect(await getMapShape(app, 'US-CO').getAttribute('fill')).toBe(BEEN_COLOR);
});

test('nothing is drawn again while a finger drags the map', async () => {
  const app = await openApp(IN_FRANCE);
  const sendTouch = (type: 'touchStart' | 'touchMove', y: number) =>
    app.cdpSession.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [{x: 150, y}],
    });
  const before = await getLabelPosition(app, 'France');
  await getMapShape(app, 'LU').waitFor();
  await sendTouch('touchStart', 500);
  const markup = await app.page.getByTestId('map-detail-layer').innerHTML();

  for (const y of [480, 440, 400, 360]) {
    await sendTouch('touchMove', y);
  }

  await app.page.evaluate(() => new Promise(requestAnimationFrame));
  expect((await getLabelPosition(app, 'France')).y).toBeLessThan(before.y - 30);
  expect(await app.page.getByTestId('map-detail-layer').innerHTML()).toBe(
    markup,
  );
});

test('a long press opens the country', async () => {
  const app = await openApp(IN_FRANCE);

  await app.longPress(await getLabelPosition(app, 'Spain'));

  expect(await app.page.getByRole('heading', {name: 'Spain'}).innerText()).toBe(
    'Spain',
  );
});

test('a tap on the undimmed map closes the status sheet', async () => {
  const app = await openApp(IN_FRANCE);
  const aboutButton = app.page.getByRole('button', {name: 'About France'});
  await app.tap(await getLabelPosition(app, 'France'));
  await aboutButton.tap({trial: true});

  await app.tap({x: 40, y: 330});

  await app.page.getByRole('button', {name: 'Zoom in'}).waitFor();
  await aboutButton.waitFor({state: 'detached'});
});

test('a snackbar moves down when the sheet under it closes', async () => {
  const app = await openApp(IN_FRANCE);
  const undoButton = app.page.getByRole('button', {name: 'Undo'});
  await tapBeenOnFrance(app);
  await undoButton.tap({trial: true});
  const boxOverSheet = await undoButton.boundingBox();

  await app.tap(app.page.getByRole('button', {name: 'Close'}));

  await undoButton.tap({trial: true});
  expect((await undoButton.boundingBox()).y).toBeGreaterThan(
    boxOverSheet.y + 100,
  );
});

test('the progress card does not cover the zoom button in a short window', async () => {
  const {page} = await openApp({width: 320, height: 568});

  const card = await page.getByRole('button', {name: /195/}).boundingBox();
  const zoomButton = await page
    .getByRole('button', {name: 'Zoom in'})
    .boundingBox();

  expect(zoomButton.y).toBeGreaterThan(card.y + card.height);
});
