import {createI18n} from '../app/i18n/createI18n';
import {openApp} from './harness/openApp';
import {openLanguageSheet, openSettings} from './harness/settingsSteps';

test('acceptance check 8: the toggle hides a disputed territory from Search and the total stays 195', async () => {
  const app = await openApp();
  const {page, tap} = app;
  await openSettings(app);

  await tap(page.getByRole('switch', {name: 'Disputed territories'}));
  await page.getByRole('switch', {checked: false}).waitFor();
  await tap(page.getByRole('button', {name: 'Back', exact: true}));

  await page.getByText('0 / 195 · 0.0%').waitFor();
  await tap(page.getByRole('button', {name: /^Search/}));
  await page.getByRole('searchbox').fill('somaliland');
  await page.getByText('No results').waitFor();
  expect(await page.getByRole('button', {name: /Somaliland/}).count()).toBe(0);
});

test('acceptance check 10: a premium theme opens the Paywall and the theme does not change', async () => {
  const app = await openApp();
  const {page, tap} = app;
  await openSettings(app);

  await tap(page.getByRole('radio', {name: 'Midnight'}));

  await page.getByText('Pay once. No subscription.').waitFor();
  await tap(page.getByRole('button', {name: 'Close'}));
  expect(await page.getByRole('radio', {name: 'Coral'}).isChecked()).toBe(true);
});

test('a purchase applies the premium theme, which survives a restart', async () => {
  const app = await openApp();
  const {page, tap} = app;
  await openSettings(app);
  await tap(page.getByRole('radio', {name: 'Midnight'}));

  await tap(page.getByRole('button', {name: 'Unlock Pro · $9.99'}));
  await page.getByRole('radio', {name: 'Midnight', checked: true}).waitFor();
  await app.restart();

  expect(await page.evaluate(() => document.body.style.backgroundColor)).toBe(
    'rgb(11, 16, 32)',
  );
});

test('choosing Arabic in onboarding restarts once, right to left', async () => {
  const t = createI18n('ar').t;
  const app = await openApp({isOnboarded: false});
  const {page, tap} = app;
  await openLanguageSheet(app);
  await tap(page.getByRole('radio', {name: 'العربية'}));

  await Promise.all([
    page.waitForEvent('load'),
    tap(page.getByRole('button', {name: t('settings.direction.restart')})),
  ]);

  await tap(page.getByRole('button', {name: t('onboarding.getStarted')}));
  const firstTab = await page.getByRole('tab').first().boundingBox();
  const lastTab = await page.getByRole('tab').last().boundingBox();
  expect(firstTab.x).toBeGreaterThan(lastTab.x);
});
