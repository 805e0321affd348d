import type { StoreEntitlement } from '@/models/entitlement';
import { captureResult } from '@/utils/result';
import { type Billing, getProductEntitlement, PRODUCT_IDS, type Product, type ProductId } from './billing';
import type { StoreHost, StorePurchase } from './store-host';

function mapPurchases(purchases: StorePurchase[]): StoreEntitlement {
  const findOwned = (productId: ProductId): StorePurchase | undefined =>
    purchases.find((purchase) => purchase.productId === productId && purchase.status === 'purchased');

  if (findOwned(PRODUCT_IDS.lifetime)) return { state: 'lifetime', renewsAt: null };
  const subscription = findOwned(PRODUCT_IDS.monthly);
  if (subscription) {
    return {
      state: 'subscribed',
      renewsAt: subscription.expiresAtMs ? new Date(subscription.expiresAtMs).toISOString() : null,
    };
  }
  if (purchases.some(({ status }) => status === 'pending')) return { state: 'pending', renewsAt: null };
  return { state: purchases.some(({ status }) => status === 'revoked') ? 'revoked' : 'none', renewsAt: null };
}

export function createStoreBilling(host: StoreHost): Billing {
  async function getProduct(productId: ProductId): Promise<Product> {
    return { productId, priceText: await host.getPrice(productId, productId === PRODUCT_IDS.monthly) };
  }

  async function queryEntitlement(): Promise<StoreEntitlement> {
    const purchases = await host.getPurchases();
    for (const { unacknowledgedToken } of purchases) {
      // The next query retries a failed acknowledgment.
      if (unacknowledgedToken) void captureResult(() => host.acknowledgePurchase(unacknowledgedToken));
    }
    const entitlement = mapPurchases(purchases);
    // Offline, an empty cache proves nothing. A price query rejects unless the store is reachable.
    if (entitlement.state === 'none') await getProduct(PRODUCT_IDS.lifetime);
    return entitlement;
  }

  return {
    getProducts: () => Promise.all(Object.values(PRODUCT_IDS).map(getProduct)),

    async purchase(productId, supportId) {
      const outcome = await host.startPurchase(productId, productId === PRODUCT_IDS.monthly, supportId);
      if (outcome === 'cancelled') return { state: 'none', renewsAt: null };
      if (outcome === 'pending') return { state: 'pending', renewsAt: null };
      if (outcome === 'alreadyOwned') return queryEntitlement();
      const purchasedEntitlement = getProductEntitlement(productId);
      // The user has paid, so a query that fails or lags must not withhold access.
      const query = await captureResult(queryEntitlement);
      const isConfirmed = query.ok && [purchasedEntitlement.state, 'lifetime'].includes(query.value.state);
      return isConfirmed ? query.value : purchasedEntitlement;
    },

    signIn: () => host.syncPurchases(),
    restore: queryEntitlement,
    currentEntitlements: queryEntitlement,

    onPurchasesChange(listener) {
      const subscription = host.addListener('billingPurchasesChanged', listener);
      return () => subscription.remove();
    },

    manageSubscription: () => host.showSubscriptionManagement(PRODUCT_IDS.monthly),
  };
}
