import {act, screen} from '@testing-library/react-native';

import {renderSettings} from '../../../dev/testing/renderSettings';
import {getSettings} from '../../services/storage/settingsRepository';

const BUY_LABEL = 'Unlock Pro · $9.99';
const TAGLINE = 'Pay once. No subscription.';

async function renderPaywall(switches = {}) {
  const app = await renderSettings({switches});
  await app.user.press(screen.getByRole('radio', {name: 'Orchid, needs Pro'}));
  await screen.findByText(TAGLINE);
  return app;
}

/** Opens the Paywall, applies `switches` once the price is shown, and presses the buy button. */
async function attemptPurchase(switches = {}) {
  const app = await renderPaywall();
  const buyButton = await screen.findByRole('button', {name: BUY_LABEL});
  Object.assign(app.services.switches, switches);
  await app.user.press(buyButton);
  return app;
}

test('acceptance check 10: a premium theme opens the Paywall and the theme does not change', async () => {
  const {user, database} = await renderPaywall();

  await user.press(screen.getByRole('button', {name: 'Close'}));

  expect(await screen.findByRole('radio', {name: 'Coral'})).toBeChecked();
  expect((await getSettings(database)).themeId).toBe('coral');
});

test('the button is busy until the price arrives', async () => {
  const {services} = await renderPaywall({isBillingPaused: true});
  expect(screen.getByRole('button', {name: 'Checking the price'})).toBeBusy();

  services.switches.isBillingPaused = false;

  expect(await screen.findByRole('button', {name: BUY_LABEL})).toBeEnabled();
});

test.each([
  [{priceError: 'unavailable'}, /can't offer Pro right now/],
  [{isOffline: true}, /Connect to the internet to see the price/],
])('with %j the missing price is explained', async (switches, expectedText) => {
  await renderPaywall(switches);

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedText);
});

test('Retry loads a price that was unavailable', async () => {
  const {user, services} = await renderPaywall({priceError: 'unavailable'});
  const retryButton = await screen.findByRole('button', {name: 'Retry'});
  services.switches.priceError = null;

  await user.press(retryButton);

  expect(await screen.findByRole('button', {name: BUY_LABEL})).toBeEnabled();
});

test('a purchase is stored', async () => {
  const {database} = await attemptPurchase();

  await screen.findByText('Pro is unlocked. Thank you!');

  expect(await getSettings(database)).toMatchObject({
    isPro: true,
    purchaseId: 'fake-purchase-1',
  });
});

test('a purchase closes the Paywall and applies the theme that opened it', async () => {
  await attemptPurchase();

  expect(
    await screen.findByRole('radio', {name: 'Orchid', checked: true}),
  ).toBeOnTheScreen();
  expect(screen.queryByText(TAGLINE)).not.toBeOnTheScreen();
});

test('both buttons are disabled during a purchase', async () => {
  const {services} = await attemptPurchase({isBillingPaused: true});

  expect(
    await screen.findByRole('button', {name: BUY_LABEL, busy: true}),
  ).toBeDisabled();
  expect(screen.getByRole('button', {name: 'Restore purchase'})).toBeDisabled();

  services.switches.isBillingPaused = false;
  await screen.findByRole('radio', {name: 'Orchid', checked: true});
});

test('a cancelled purchase shows no error', async () => {
  await attemptPurchase({billingError: 'cancelled'});

  await screen.findByRole('button', {name: BUY_LABEL, disabled: false});

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test.each([
  [{billingError: 'pending'}, /waiting for approval/],
  [{billingError: 'failed'}, /didn't go through/],
  [{billingError: 'unavailable'}, /can't offer Pro right now/],
  [{isOffline: true}, /You're offline/],
])(
  'with %j a purchase is explained and unlocks nothing',
  async (switches, expectedText) => {
    const {database} = await attemptPurchase(switches);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect((await getSettings(database)).isPro).toBe(false);
  },
);

test('a pending purchase that completes applies the theme that opened the Paywall', async () => {
  const {services} = await attemptPurchase({billingError: 'pending'});
  await screen.findByRole('alert');

  await act(async () => services.billing.completeLatePurchase());

  expect(
    await screen.findByRole('radio', {name: 'Orchid', checked: true}),
  ).toBeOnTheScreen();
});

test('buying what is already owned unlocks Pro', async () => {
  const {database} = await attemptPurchase({isProOwned: true});

  expect(await screen.findByText(/You already own Pro/)).toBeOnTheScreen();
  expect((await getSettings(database)).isPro).toBe(true);
});

test('a purchase that cannot be stored points to Restore purchase', async () => {
  await attemptPurchase({databaseFailure: 'write'});

  expect(await screen.findByText(/Your purchase is safe/)).toBeOnTheScreen();
});

test('Restore purchase closes the Paywall for an owner', async () => {
  const {user} = await renderPaywall({isProOwned: true});

  await user.press(screen.getByRole('button', {name: 'Restore purchase'}));

  expect(
    await screen.findByRole('radio', {name: 'Orchid', checked: true}),
  ).toBeOnTheScreen();
});
