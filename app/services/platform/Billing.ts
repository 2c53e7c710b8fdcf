export type BillingError =
  | 'cancelled'
  | 'pending'
  | 'alreadyOwned'
  | 'notOwned'
  | 'offline'
  | 'unavailable'
  | 'failed';

export interface Purchase {
  purchaseId: string;
}

export type PurchaseResult = Purchase | {error: BillingError};

/** The one-time Pro product. No method rejects: a failure is an `error` value. */
export interface Billing {
  /** Returns the store's localized price. */
  getPrice(): Promise<{price: string} | {error: BillingError}>;
  buy(): Promise<PurchaseResult>;
  /** Asks the store for an earlier purchase. `notOwned` is the store's definite answer that there is none. */
  restore(): Promise<PurchaseResult>;
  /**
   * Calls `listener` for a purchase that completed outside `buy()`, such as
   * while the app was closed. Returns the function that removes `listener`.
   */
  addPurchaseListener(listener: (purchase: Purchase) => void): () => void;
}
