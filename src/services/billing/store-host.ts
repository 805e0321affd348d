export interface StorePurchase {
  productId: string;
  /** `purchased` is owned now, a billing grace period included. Only the App Store reports a refund as `revoked`. */
  status: 'purchased' | 'pending' | 'revoked';
  /** The end of the paid period. Absent for a one-time product and on Google Play. */
  expiresAtMs?: number | null;
  /** Google Play's token of a completed purchase that is not acknowledged yet. */
  unacknowledgedToken?: string | null;
}

export type StoreHostEvents = {
  /** A purchase changed outside `startPurchase`: a pending payment completed, a renewal or a refund. */
  billingPurchasesChanged(): void;
};

/** The surface of `modules/store-billing`. Every call rejects when the store reports an error. */
export interface StoreHost {
  /** Resolves to the localized price. Rejects when the store does not list the product. */
  getPrice(productId: string, isSubscription: boolean): Promise<string>;
  /** Omits lapsed subscriptions. The store answers from its cache while offline. */
  getPurchases(): Promise<StorePurchase[]>;
  /** Shows the payment sheet. `accountId` is a UUID that the store attaches to the purchase. */
  startPurchase(
    productId: string,
    isSubscription: boolean,
    accountId: string | null,
  ): Promise<'purchased' | 'pending' | 'cancelled' | 'alreadyOwned'>;
  /** Google Play only: it refunds a purchase that is not acknowledged within three days. */
  acknowledgePurchase(token: string): Promise<void>;
  /** Refreshes the App Store's cache, which can prompt for sign-in. Google Play needs no refresh. */
  syncPurchases(): Promise<void>;
  showSubscriptionManagement(productId: string): Promise<void>;
  addListener<Name extends keyof StoreHostEvents>(name: Name, listener: StoreHostEvents[Name]): { remove(): void };
}
