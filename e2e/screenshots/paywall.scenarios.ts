import {FAKE_PRICE} from '../../dev/fakes/fakeBilling';
import type {Switches} from '../../dev/fakes/switches';
import type {AppSession} from '../harness/openApp';
import {openSettings} from '../harness/settingsSteps';
import type {Scenario} from './scenario';

async function openPaywall(app: AppSession): Promise<void> {
  await openSettings(app);
  await app.tap(app.page.getByRole('radio').nth(4));
}

function createPriceScenario(
  name: string,
  switches: Partial<Switches>,
): Scenario {
  return {name, options: {isPro: false, switches}, prepare: openPaywall};
}

function createPurchaseScenario(
  name: string,
  switches: Partial<Switches>,
): Scenario {
  return {
    name,
    options: {isPro: false},
    async prepare(app) {
      await openPaywall(app);
      const buyButton = app.page.getByRole('button', {name: FAKE_PRICE});
      await buyButton.waitFor();
      await app.setSwitches(switches);
      await app.tap(buyButton);
    },
  };
}

export const scenarios: Scenario[] = [
  createPriceScenario('ready', {}),
  {
    name: 'ready-small-phone',
    options: {isPro: false, width: 320, height: 568},
    prepare: openPaywall,
  },
  createPriceScenario('price-loading', {isBillingPaused: true}),
  createPriceScenario('price-unavailable', {priceError: 'unavailable'}),
  createPriceScenario('price-offline', {isOffline: true}),
  createPurchaseScenario('buying', {isBillingPaused: true}),
  createPurchaseScenario('pending', {billingError: 'pending'}),
  createPurchaseScenario('failed', {billingError: 'failed'}),
  createPurchaseScenario('offline', {isOffline: true}),
  createPurchaseScenario('already-owned', {isProOwned: true}),
  createPurchaseScenario('unlocked', {}),
];
