import {findControlProblems} from './harness/controlProblems';
import {getLabelPosition} from './harness/mapActions';
import {openApp, type AppSession} from './harness/openApp';
import {openFirstResult, searchFor} from './harness/placeSteps';
import {openSettings} from './harness/settingsSteps';

const IN_FRANCE = {switches: {regionCode: 'FR'}};

const SCREEN_OPENERS: Record<string, (app: AppSession) => Promise<unknown>> = {
  Map: app => app.page.getByRole('button', {name: 'Zoom in'}).waitFor(),
  Cities: app => openTab(app, 'Cities', 'cities across'),
  Trips: app => openTab(app, 'Trips', 'Autumn in Japan'),
  Stats: app => openTab(app, 'Stats', 'Days abroad'),
  Wishlist: app => openTab(app, 'Wishlist', 'Iceland'),
  async Search(app) {
    await searchFor(app, 'Par');
    await app.page.getByTestId('highlight').first().waitFor();
  },
  async 'Country detail'(app) {
    await openFirstResult(app, 'Portugal');
    await app.page.getByRole('heading', {name: 'Portugal'}).waitFor();
  },
  async Settings(app) {
    await openSettings(app);
    await app.page.getByTestId('about-row').waitFor();
  },
};

async function openTab({page, tap}: AppSession, name: string, text: string) {
  await tap(page.getByRole('tab', {name}));
  await page.getByText(text).filter({visible: true}).first().waitFor();
}

async function openStatusSheet(app: AppSession) {
  await app.tap(await getLabelPosition(app, 'France'));
  await app.page.getByRole('button', {name: 'About France'}).tap({trial: true});
}

async function openAppWithReducedMotion() {
  const app = await openApp(IN_FRANCE);
  await app.page.emulateMedia({reducedMotion: 'reduce'});
  // Reanimated reads the setting once, at launch.
  await app.restart();
  return app;
}

/** Returns a handle to the set of on-screen `y` positions that the sheet's close button has had. */
function recordSheetPositions({page}: AppSession) {
  return page.evaluateHandle(() => {
    const positions = new Set<number>();
    setInterval(() => {
      const button = document.querySelector('[aria-label="Close"]');
      const y = button?.getBoundingClientRect().y ?? Infinity;
      if (y < window.innerHeight) {
        positions.add(y);
      }
    });
    return positions;
  });
}

test.each(Object.entries(SCREEN_OPENERS))(
  'each control of %s has a name and a 44-point target',
  async (_name, openScreen) => {
    const app = await openApp({profile: 'demo', width: 320});

    await openScreen(app);

    expect(await findControlProblems(app.page)).toEqual([]);
  },
);

test('the control check reports a small button without a name', async () => {
  const {page} = await openApp();

  await page.evaluate(() =>
    document.body.insertAdjacentHTML(
      'beforeend',
      '<div role="button" style="width: 60px; height: 43px"></div>',
    ),
  );

  expect(await findControlProblems(page)).toEqual([
    'button "" (60.0 × 43.0) has no accessible name',
    'button "" (60.0 × 43.0) is under 44 points',
  ]);
});

test('an open sheet hides the screen behind it from a screen reader', async () => {
  const app = await openApp(IN_FRANCE);

  await openStatusSheet(app);

  expect(await app.page.getByRole('tab').count()).toBe(0);
});

test('closing a sheet returns the screen to a screen reader', async () => {
  const app = await openApp(IN_FRANCE);
  await openStatusSheet(app);

  await app.tap(app.page.getByRole('button', {name: 'Close'}));

  await app.page.getByRole('tab', {name: 'Map'}).waitFor();
});

test("a sheet has none of its library's English labels", async () => {
  const app = await openApp(IN_FRANCE);

  await openStatusSheet(app);

  expect(await app.page.getByLabel(/bottom sheet/i).count()).toBe(0);
});

test('with Reduce Motion, a sheet opens without a slide', async () => {
  const app = await openAppWithReducedMotion();
  const positions = await recordSheetPositions(app);

  await openStatusSheet(app);

  expect(await positions.evaluate(values => values.size)).toBe(1);
});

test('with Reduce Motion, a sheet closes', async () => {
  const app = await openAppWithReducedMotion();
  await openStatusSheet(app);

  await app.tap(app.page.getByRole('button', {name: 'Close'}));

  await app.page.getByRole('tab', {name: 'Map'}).waitFor();
});

test('in Arabic, the progress figure runs from right to left', async () => {
  const {page} = await openApp({locale: 'ar'});

  const totalBox = await page.getByText('/ 195 ·', {exact: true}).boundingBox();
  const percentageBox = await page.getByText(/^0\.0/).boundingBox();

  expect(percentageBox.x).toBeLessThan(totalBox.x);
});
