import {AppState} from 'react-native';

import {createBilling} from './billing';

const UNFINISHED = {id: 'order-1', state: 'purchased', isFinished: false};
const FINISHED = {...UNFINISHED, isFinished: true};
const PENDING = {...UNFINISHED, state: 'pending'};
const REVOKED = {...FINISHED, state: 'revoked'};

function createStoreError(code) {
  return Object.assign(new Error(code), {code});
}

function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

function createFixture({transaction = null, isConnected = true} = {}) {
  const listeners = new Set();
  const store = {
    transaction,
    emitChange: () => listeners.forEach(listener => listener()),
    getPrice: jest.fn(async () => '9,99 €'),
    getTransaction: async () => store.transaction,
    purchase: jest.fn(async () => {
      store.transaction = UNFINISHED;
      store.emitChange();
      await flushPromises();
      return UNFINISHED;
    }),
    finishTransaction: jest.fn(async () => {
      store.transaction = {...store.transaction, isFinished: true};
    }),
    synchronize: jest.fn(async () => {}),
    addListener: (_eventName, listener) => {
      listeners.add(listener);
      return {remove: () => listeners.delete(listener)};
    },
  };
  const billing = createBilling(store, {isConnected: async () => isConnected});
  return {store, billing};
}

test.each(['getPrice', 'buy', 'restore'])(
  '%s returns offline without a connection',
  async methodName => {
    const {billing} = createFixture({isConnected: false});

    expect(await billing[methodName]()).toEqual({error: 'offline'});
  },
);

describe('getPrice', () => {
  test("returns the store's localized price", async () => {
    expect(await createFixture().billing.getPrice()).toEqual({price: '9,99 €'});
  });

  test('returns unavailable when the store has no product', async () => {
    const {store, billing} = createFixture();
    store.getPrice.mockRejectedValue(createStoreError('ERR_UNAVAILABLE'));

    expect(await billing.getPrice()).toEqual({error: 'unavailable'});
  });
});

describe('buy', () => {
  test('returns and finishes the purchase', async () => {
    const {store, billing} = createFixture();

    expect(await billing.buy()).toEqual({purchaseId: 'order-1'});
    expect(store.finishTransaction).toHaveBeenCalledWith('order-1');
  });

  test('returns the purchase even if finishing it fails', async () => {
    const {store, billing} = createFixture();
    store.finishTransaction.mockRejectedValue(createStoreError('ERR_OFFLINE'));

    expect(await billing.buy()).toEqual({purchaseId: 'order-1'});
  });

  test('does not finish a pending purchase', async () => {
    const {store, billing} = createFixture();
    store.purchase.mockResolvedValue(PENDING);

    expect(await billing.buy()).toEqual({error: 'pending'});
    expect(store.finishTransaction).not.toHaveBeenCalled();
  });

  test.each([
    ['alreadyOwned', FINISHED],
    ['pending', PENDING],
  ])(
    'returns %s for an earlier purchase without charging again',
    async (error, transaction) => {
      const {store, billing} = createFixture({transaction});

      expect(await billing.buy()).toEqual({error});
      expect(store.purchase).not.toHaveBeenCalled();
    },
  );

  test('sells the product again after a refund', async () => {
    const {billing} = createFixture({transaction: REVOKED});

    expect(await billing.buy()).toEqual({purchaseId: 'order-1'});
  });

  test.each([
    ['ERR_CANCELLED', 'cancelled'],
    ['ERR_PENDING', 'pending'],
    ['ERR_ALREADY_OWNED', 'alreadyOwned'],
    ['ERR_OFFLINE', 'offline'],
    ['ERR_UNAVAILABLE', 'unavailable'],
    ['ERR_UNEXPECTED', 'failed'],
  ])('maps %s to %s', async (code, error) => {
    const {store, billing} = createFixture();
    store.purchase.mockRejectedValue(createStoreError(code));

    expect(await billing.buy()).toEqual({error});
  });
});

describe('restore', () => {
  test('returns a cached purchase without asking the user to sign in', async () => {
    const {store, billing} = createFixture({transaction: FINISHED});

    expect(await billing.restore()).toEqual({purchaseId: 'order-1'});
    expect(store.synchronize).not.toHaveBeenCalled();
  });

  test('returns a purchase that only the store knew of', async () => {
    const {store, billing} = createFixture();
    store.synchronize.mockImplementation(async () => {
      store.transaction = FINISHED;
    });

    expect(await billing.restore()).toEqual({purchaseId: 'order-1'});
  });

  test('returns notOwned when the store has no purchase', async () => {
    expect(await createFixture().billing.restore()).toEqual({
      error: 'notOwned',
    });
  });

  test('returns notOwned for a revoked purchase', async () => {
    const {billing} = createFixture({transaction: REVOKED});

    expect(await billing.restore()).toEqual({error: 'notOwned'});
  });

  test('returns offline for a revoked purchase without a connection', async () => {
    const {billing} = createFixture({transaction: REVOKED, isConnected: false});

    expect(await billing.restore()).toEqual({error: 'offline'});
  });

  test('returns offline when the network is up but the store is unreachable', async () => {
    const {store, billing} = createFixture();
    store.synchronize.mockRejectedValue(createStoreError('ERR_OFFLINE'));

    expect(await billing.restore()).toEqual({error: 'offline'});
  });
});

describe('addPurchaseListener', () => {
  async function addListener(billing) {
    const listener = jest.fn();
    const removeListener = billing.addPurchaseListener(listener);
    await flushPromises();
    return {listener, removeListener};
  }

  function enterForeground() {
    AppState.addEventListener.mock.lastCall[1]('active');
  }

  test('delivers and finishes a purchase that completed while the app was closed', async () => {
    const {store, billing} = createFixture({transaction: UNFINISHED});

    const {listener} = await addListener(billing);

    expect(listener.mock.calls).toEqual([[{purchaseId: 'order-1'}]]);
    expect(store.transaction.isFinished).toBe(true);
  });

  test('delivers an approved purchase once when two events report it', async () => {
    const {store, billing} = createFixture({transaction: PENDING});
    const {listener} = await addListener(billing);

    store.transaction = UNFINISHED;
    store.emitChange();
    enterForeground();
    await flushPromises();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('retries a failed finish on the next foreground', async () => {
    const {store, billing} = createFixture({transaction: UNFINISHED});
    store.finishTransaction.mockRejectedValueOnce(
      createStoreError('ERR_OFFLINE'),
    );
    await addListener(billing);

    enterForeground();
    await flushPromises();

    expect(store.transaction.isFinished).toBe(true);
  });

  test.each([
    ['finished', FINISHED],
    ['pending', PENDING],
    ['revoked', {...REVOKED, isFinished: false}],
  ])('ignores a %s transaction', async (_name, transaction) => {
    const {listener} = await addListener(createFixture({transaction}).billing);

    expect(listener).not.toHaveBeenCalled();
  });

  test('ignores the purchase that buy returns', async () => {
    const {billing} = createFixture();
    const {listener} = await addListener(billing);

    await billing.buy();

    expect(listener).not.toHaveBeenCalled();
  });

  test('delivers nothing after the listener is removed', async () => {
    const {store, billing} = createFixture();
    const {listener, removeListener} = await addListener(billing);

    removeListener();
    store.transaction = UNFINISHED;
    store.emitChange();
    await flushPromises();

    expect(listener).not.toHaveBeenCalled();
  });
});
