import type {
  Billing,
  BillingError,
  Purchase,
} from '../../app/services/platform/Billing';
import {createSwitches, type Switches} from './switches';
import {waitWhile} from './waitWhile';

export const FAKE_PRICE = '$9.99';

export const FAKE_PURCHASE: Purchase = {purchaseId: 'fake-purchase-1'};

export interface FakeBilling extends Billing {
  /** Completes a purchase outside `buy()`. Without a listener, the next listener receives it. */
  completeLatePurchase(): void;
}

export function createFakeBilling(
  switches: Switches = createSwitches(),
): FakeBilling {
  const listeners = new Set<(purchase: Purchase) => void>();
  let hasUndeliveredPurchase = false;

  function getTransactionError(): BillingError | null {
    return switches.isOffline ? 'offline' : switches.billingError;
  }

  return {
    async getPrice() {
      await waitWhile(() => switches.isBillingPaused);
      const error = switches.isOffline ? 'offline' : switches.priceError;
      return error ? {error} : {price: FAKE_PRICE};
    },
    async buy() {
      await waitWhile(() => switches.isBillingPaused);
      const error = getTransactionError();
      if (error) {
        return {error};
      }
      if (switches.isProOwned) {
        return {error: 'alreadyOwned'};
      }
      switches.isProOwned = true;
      return FAKE_PURCHASE;
    },
    async restore() {
      await waitWhile(() => switches.isBillingPaused);
      const error = getTransactionError();
      if (error) {
        return {error};
      }
      return switches.isProOwned ? FAKE_PURCHASE : {error: 'notOwned'};
    },
    addPurchaseListener(listener) {
      listeners.add(listener);
      if (hasUndeliveredPurchase) {
        hasUndeliveredPurchase = false;
        listener(FAKE_PURCHASE);
      }
      return () => {
        listeners.delete(listener);
      };
    },
    completeLatePurchase() {
      switches.isProOwned = true;
      hasUndeliveredPurchase = listeners.size === 0;
      listeners.forEach(listener => listener(FAKE_PURCHASE));
    },
  };
}
