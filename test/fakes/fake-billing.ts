import { addMonths } from 'date-fns/addMonths';
import type { StoreEntitlement } from '@/models/entitlement';
import {
  type Billing,
  getProductEntitlement,
  PRODUCT_IDS,
  type Product,
  type ProductId,
} from '@/services/billing/billing';
import { EventEmitter } from '@/utils/event-emitter';

/** `error` rejects every request and `timeout` never answers. The others decide only a purchase. */
export const BILLING_OUTCOMES = ['success', 'cancelled', 'pending', 'error', 'timeout'] as const;
export type BillingOutcome = (typeof BILLING_OUTCOMES)[number];

export class FakeBilling implements Billing {
  outcome: BillingOutcome = 'success';
  entitlement: StoreEntitlement = { state: 'none', renewsAt: null };
  managementOpenCount = 0;
  private readonly events = new EventEmitter<{ change: [] }>();

  async getProducts(): Promise<Product[]> {
    await this.simulateRequest();
    return [
      { productId: PRODUCT_IDS.monthly, priceText: '$2.99' },
      { productId: PRODUCT_IDS.lifetime, priceText: '$29.99' },
    ];
  }

  async purchase(productId: ProductId): Promise<StoreEntitlement> {
    await this.simulateRequest();
    if (this.outcome === 'cancelled') return { state: 'none', renewsAt: null };
    const renewsAt = productId === PRODUCT_IDS.monthly ? addMonths(new Date(), 1).toISOString() : null;
    this.entitlement =
      this.outcome === 'pending'
        ? { state: 'pending', renewsAt: null }
        : { ...getProductEntitlement(productId), renewsAt };
    return this.entitlement;
  }

  async signIn(): Promise<void> {}

  restore(): Promise<StoreEntitlement> {
    return this.currentEntitlements();
  }

  async currentEntitlements(): Promise<StoreEntitlement> {
    await this.simulateRequest();
    return this.entitlement;
  }

  onPurchasesChange(listener: () => void): () => void {
    return this.events.addListener('change', listener);
  }

  async manageSubscription(): Promise<void> {
    await this.simulateRequest();
    this.managementOpenCount += 1;
  }

  setOutcome(outcome: BillingOutcome): void {
    this.outcome = outcome;
  }

  /** Changes the entitlement outside the app, as a late payment or a refund does. */
  changeEntitlement(state: StoreEntitlement['state']): void {
    this.entitlement = { state, renewsAt: null };
    this.events.emitEvent('change');
  }

  private async simulateRequest(): Promise<void> {
    if (this.outcome === 'error') throw new Error('The store is unreachable.');
    if (this.outcome === 'timeout') await new Promise(() => {});
  }
}
