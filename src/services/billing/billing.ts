import type { StoreEntitlement } from '@/models/entitlement';

/** The identifiers are the same in App Store Connect and the Play Console. */
export const PRODUCT_IDS = { monthly: 'app.lullglass.monthly', lifetime: 'app.lullglass.lifetime' } as const;
export type ProductId = (typeof PRODUCT_IDS)[keyof typeof PRODUCT_IDS];

export interface Product {
  productId: ProductId;
  /** Localized by the store. */
  priceText: string;
}

export function getPlanName(productId: ProductId): keyof typeof PRODUCT_IDS {
  return productId === PRODUCT_IDS.lifetime ? 'lifetime' : 'monthly';
}

export function getProductEntitlement(productId: ProductId): StoreEntitlement {
  return { state: productId === PRODUCT_IDS.lifetime ? 'lifetime' : 'subscribed', renewsAt: null };
}

/** Every call rejects when the store is unreachable or refuses. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  /** Resolves to the state `none` when the user cancels. */
  purchase(productId: ProductId, supportId: string | null): Promise<StoreEntitlement>;
  /** Precedes `restore`. On iOS it shows the App Store's sign-in sheet. */
  signIn(): Promise<void>;
  restore(): Promise<StoreEntitlement>;
  currentEntitlements(): Promise<StoreEntitlement>;
  /** Reports renewals, refunds and late payments. Returns a function that unsubscribes. */
  onPurchasesChange(listener: () => void): () => void;
  manageSubscription(): Promise<void>;
}
