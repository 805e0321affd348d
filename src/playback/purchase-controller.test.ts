import { millisecondsInDay } from 'date-fns/constants';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { TRIAL_SECONDS } from '@/models/entitlement';
import { PRODUCT_IDS } from '@/services/billing/billing';
import { FakeBilling } from '../../test/fakes/fake-billing';
import { restartRuntime } from '../../test/support/start-runtime';
import { startTrialRuntime } from '../../test/support/trial';

const LIFETIME_REPORT = { state: 'lifetime', renewsAt: null };
const resolveAfter = (delayMs, value) => new Promise((resolve) => setTimeout(resolve, delayMs, value));

let runtime = null;
const getEntitlement = () => runtime.stores.entitlement.getState();

beforeEach(async () => {
  vi.useFakeTimers({ now: new Date(2027, 0, 10) });
  runtime = await startTrialRuntime(TRIAL_SECONDS);
});
afterEach(() => vi.useRealTimers());

test.each(['cancelled', 'pending', 'error'])('a purchase with the outcome %s grants nothing', async (outcome) => {
  runtime.services.billing.setOutcome(outcome);
  expect(await runtime.purchases.purchaseProduct(PRODUCT_IDS.monthly)).toBe(outcome);
  expect(getEntitlement().state).toBe('expired');
});

test('a purchase is recorded as an analytics event', async () => {
  await runtime.purchases.purchaseProduct(PRODUCT_IDS.monthly);
  expect(runtime.services.analytics.sentEvents).toMatchObject([
    { type: 'purchase', product: 'monthly', outcome: 'success' },
  ]);
});

test('a pending purchase unlocks when the store completes it', async () => {
  runtime.services.billing.setOutcome('pending');
  await runtime.purchases.purchaseProduct(PRODUCT_IDS.lifetime);
  runtime.services.billing.changeEntitlement('lifetime');
  await vi.runAllTimersAsync();
  expect(getEntitlement()).toMatchObject({ state: 'lifetime', isPurchasePending: false });
});

test('the payment sheet has no timeout', async () => {
  runtime.services.billing.purchase = () => resolveAfter(600_000, LIFETIME_REPORT);
  const outcome = runtime.purchases.purchaseProduct(PRODUCT_IDS.lifetime);
  await vi.runAllTimersAsync();
  expect(await outcome).toBe('success');
});

test("Restore's sign-in sheet has no timeout", async () => {
  runtime.services.billing.signIn = () => resolveAfter(600_000);
  const outcome = runtime.purchases.restorePurchases();
  await vi.runAllTimersAsync();
  expect(await outcome).toBe('nothingToRestore');
});

test('Restore finds a purchase that the store lists only after sign-in', async () => {
  const { billing } = runtime.services;
  billing.signIn = async () => {
    billing.entitlement = LIFETIME_REPORT;
  };
  await runtime.purchases.restorePurchases();
  expect(getEntitlement().state).toBe('lifetime');
});

test('a restore that answers after its timeout still unlocks', async () => {
  runtime.services.billing.restore = () => resolveAfter(20_000, LIFETIME_REPORT);
  void runtime.purchases.restorePurchases();
  await vi.runAllTimersAsync();
  expect(getEntitlement().state).toBe('lifetime');
});

test('returning to the foreground finds a purchase from another device', async () => {
  runtime.services.billing.entitlement = LIFETIME_REPORT;
  runtime.services.system.setForeground(true);
  await vi.runAllTimersAsync();
  expect(getEntitlement().state).toBe('lifetime');
});

test('Lifetime survives a launch years later with the store unreachable', async () => {
  await runtime.purchases.purchaseProduct(PRODUCT_IDS.lifetime);
  vi.setSystemTime(new Date(2030, 0, 1));
  const billing = new FakeBilling();
  billing.setOutcome('error');
  runtime = await restartRuntime(runtime, { billing });
  await vi.runAllTimersAsync();
  expect(getEntitlement().state).toBe('lifetime');
});

test('a subscriber who uses only the lock screen for two weeks can still play', async () => {
  const { billing, engine, system } = runtime.services;
  billing.changeEntitlement('subscribed');
  system.setForeground(false);
  for (let dayIndex = 0; dayIndex < 14; dayIndex++) {
    engine.stopWithReason('remotePause');
    await vi.advanceTimersByTimeAsync(millisecondsInDay);
    engine.emitEvent('remotePlay');
    await vi.runAllTimersAsync();
  }
  expect(engine.isRunning).toBe(true);
});
