import {AppState} from 'react-native';

import type {
  StoreBillingModule,
  StoreTransaction,
} from '../../../modules/store-billing';
import {PRO_PRODUCT_ID} from '../../config/storeProduct';
import type {
  Billing,
  BillingError,
  Purchase,
  PurchaseResult,
} from '../platform/Billing';
import type {NetworkStatus} from '../platform/NetworkStatus';

/** `notOwned` is absent: it comes only from the store's answer, never from a failure. */
const BILLING_ERRORS_BY_CODE: Partial<Record<string, BillingError>> = {
  ERR_CANCELLED: 'cancelled',
  ERR_PENDING: 'pending',
  ERR_ALREADY_OWNED: 'alreadyOwned',
  ERR_OFFLINE: 'offline',
  ERR_UNAVAILABLE: 'unavailable',
};

function convertStoreError(error: unknown): {error: BillingError} {
  const {code = ''} = error as {code?: string};
  return {error: BILLING_ERRORS_BY_CODE[code] ?? 'failed'};
}

export function createBilling(
  store: StoreBillingModule,
  networkStatus: NetworkStatus,
): Billing {
  let isBuying = false;

  async function finishTransaction(
    transaction: StoreTransaction,
  ): Promise<void> {
    if (!transaction.isFinished) {
      // The user has paid either way. `deliverUnfinishedPurchase` retries on the next foreground.
      await store.finishTransaction(transaction.id).catch(() => undefined);
    }
  }

  async function resolveTransaction(
    transaction: StoreTransaction | null,
  ): Promise<PurchaseResult> {
    if (transaction === null) {
      return {error: 'notOwned'};
    }
    if (transaction.state === 'pending') {
      return {error: 'pending'};
    }
    await finishTransaction(transaction);
    return transaction.state === 'purchased'
      ? {purchaseId: transaction.id}
      : {error: 'notOwned'};
  }

  async function fetchPrice(): ReturnType<Billing['getPrice']> {
    if (!(await networkStatus.isConnected())) {
      return {error: 'offline'};
    }
    return {price: await store.getPrice(PRO_PRODUCT_ID)};
  }

  async function buyProduct(): Promise<PurchaseResult> {
    if (!(await networkStatus.isConnected())) {
      return {error: 'offline'};
    }
    const existingTransaction = await store.getTransaction(PRO_PRODUCT_ID);
    if (existingTransaction?.state === 'purchased') {
      await finishTransaction(existingTransaction);
      return {error: 'alreadyOwned'};
    }
    if (existingTransaction?.state === 'pending') {
      return {error: 'pending'};
    }
    return resolveTransaction(await store.purchase(PRO_PRODUCT_ID));
  }

  async function restorePurchase(): Promise<PurchaseResult> {
    const cachedTransaction = await store.getTransaction(PRO_PRODUCT_ID);
    if (cachedTransaction?.state === 'purchased') {
      return resolveTransaction(cachedTransaction);
    }
    if (!(await networkStatus.isConnected())) {
      return {error: 'offline'};
    }
    if (cachedTransaction !== null) {
      return resolveTransaction(cachedTransaction);
    }
    // An empty cache proves nothing until the store has been reached.
    await store.synchronize(PRO_PRODUCT_ID);
    return resolveTransaction(await store.getTransaction(PRO_PRODUCT_ID));
  }

  async function deliverUnfinishedPurchase(
    listener: (purchase: Purchase) => void,
  ): Promise<void> {
    if (isBuying) {
      return;
    }
    const transaction = await store.getTransaction(PRO_PRODUCT_ID);
    if (transaction?.state === 'purchased' && !transaction.isFinished) {
      listener({purchaseId: transaction.id});
      await finishTransaction(transaction);
    }
  }

  function addPurchaseListener(
    listener: (purchase: Purchase) => void,
  ): () => void {
    // Checks run one at a time, so a store event during a foreground check does not deliver twice.
    let queueTail = Promise.resolve();
    const enqueueCheck = (): void => {
      queueTail = queueTail
        .then(() => deliverUnfinishedPurchase(listener))
        .catch(() => undefined);
    };
    const subscriptions = [
      store.addListener('onTransactionsChanged', enqueueCheck),
      AppState.addEventListener('change', appState => {
        if (appState === 'active') {
          enqueueCheck();
        }
      }),
    ];
    enqueueCheck();
    return () => subscriptions.forEach(subscription => subscription.remove());
  }

  return {
    getPrice: () => fetchPrice().catch(convertStoreError),
    buy: async () => {
      isBuying = true;
      const result = await buyProduct().catch(convertStoreError);
      isBuying = false;
      return result;
    },
    restore: () => restorePurchase().catch(convertStoreError),
    addPurchaseListener,
  };
}
