import type { PurchaseOutcome } from '@/models/analytics-event';
import { isPaidState } from '@/models/entitlement';
import { getPlanName, type Product, type ProductId } from '@/services/billing/billing';
import type { Services } from '@/services/services';
import type { Stores } from '@/stores/create-stores';
import { captureResult, type Result } from '@/utils/result';
import { applyTimeout } from '@/utils/timeout';

/** Applies to queries. A payment or sign-in sheet stays open for as long as the user needs. */
const STORE_TIMEOUT_MS = 15_000;

export type RestoreOutcome = 'success' | 'nothingToRestore' | 'error';

/** Connects the store's billing to the entitlement. An error never changes the entitlement. */
export interface PurchaseController {
  /** Call once, after the stores are loaded. Verifies the entitlement now and whenever it may have changed. */
  connectBilling(): void;
  loadProducts(): Promise<Result<Product[]>>;
  purchaseProduct(productId: ProductId): Promise<PurchaseOutcome>;
  restorePurchases(): Promise<RestoreOutcome>;
  verifyEntitlement(): Promise<'success' | 'error'>;
  manageSubscription(): Promise<'success' | 'error'>;
}

/** A query that completes after its timeout still takes effect. */
function runQuery<Value>(query: () => Promise<Value>): Promise<Result<Value>> {
  return captureResult(() => applyTimeout(query(), STORE_TIMEOUT_MS));
}

export function createPurchaseController({ billing, engine, system }: Services, stores: Stores): PurchaseController {
  const { applyStoreReport, loadSupportId } = stores.entitlement.getState();

  async function verifyEntitlement(): Promise<'success' | 'error'> {
    void loadSupportId();
    const result = await runQuery(async () => applyStoreReport(await billing.currentEntitlements()));
    return result.ok ? 'success' : 'error';
  }

  async function runPurchase(productId: ProductId): Promise<PurchaseOutcome> {
    const result = await captureResult(() => billing.purchase(productId, stores.entitlement.getState().supportId));
    if (!result.ok) return 'error';
    const { state } = result.value;
    if (!isPaidState(state) && state !== 'pending') return 'cancelled';
    applyStoreReport(result.value);
    return state === 'pending' ? 'pending' : 'success';
  }

  return {
    verifyEntitlement,

    connectBilling() {
      billing.onPurchasesChange(verifyEntitlement);
      system.onForegroundChange((isForeground) => {
        if (isForeground) void verifyEntitlement();
      });
      // A subscriber who plays only from the system controls would otherwise exceed the grace period.
      engine.addListener('remotePlay', verifyEntitlement);
      void verifyEntitlement();
    },

    loadProducts: () => runQuery(() => billing.getProducts()),

    async purchaseProduct(productId) {
      const outcome = await runPurchase(productId);
      stores.analytics.getState().recordEvent({ type: 'purchase', product: getPlanName(productId), outcome });
      return outcome;
    },

    async manageSubscription() {
      return (await captureResult(() => billing.manageSubscription())).ok ? 'success' : 'error';
    },

    async restorePurchases() {
      const signInResult = await captureResult(() => billing.signIn());
      if (!signInResult.ok) return 'error';
      const result = await runQuery<RestoreOutcome>(async () => {
        const report = await billing.restore();
        if (!isPaidState(report.state)) return 'nothingToRestore';
        applyStoreReport(report);
        return 'success';
      });
      return result.ok ? result.value : 'error';
    },
  };
}
