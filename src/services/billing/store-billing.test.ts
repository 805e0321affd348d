import { describe, expect, test, vi } from 'vitest';
import { PRODUCT_IDS } from './billing';
import { createStoreBilling } from './store-billing';

const MONTHLY = { productId: PRODUCT_IDS.monthly, status: 'purchased' };
const LIFETIME = { productId: PRODUCT_IDS.lifetime, status: 'purchased' };
const rejectOffline = () => Promise.reject(new Error('The network is unavailable.'));

function createBilling(purchases, hostOverrides = {}) {
  return createStoreBilling({
    getPrice: async (_productId, isSubscription) => (isSubscription ? '2,99 €' : '29,99 €'),
    getPurchases: async () => purchases,
    startPurchase: async () => 'purchased',
    ...hostOverrides,
  });
}

test("products have the store's localized prices", async () => {
  expect(await createBilling([]).getProducts()).toEqual([
    { productId: PRODUCT_IDS.monthly, priceText: '2,99 €' },
    { productId: PRODUCT_IDS.lifetime, priceText: '29,99 €' },
  ]);
});

describe('currentEntitlements', () => {
  test.each([
    ['no purchase', 'none', []],
    ['an unknown product', 'none', [{ productId: 'other', status: 'purchased' }]],
    ['Monthly', 'subscribed', [MONTHLY]],
    ['both plans', 'lifetime', [MONTHLY, LIFETIME]],
    ['a pending payment', 'pending', [{ ...LIFETIME, status: 'pending' }]],
    ['a refund', 'revoked', [{ ...LIFETIME, status: 'revoked' }]],
    ['Monthly after a refund of Lifetime', 'subscribed', [{ ...LIFETIME, status: 'revoked' }, MONTHLY]],
  ])('maps %s to %s', async (_description, expected, purchases) => {
    expect((await createBilling(purchases).currentEntitlements()).state).toBe(expected);
  });

  test('reports the renewal date', async () => {
    const billing = createBilling([{ ...MONTHLY, expiresAtMs: Date.UTC(2027, 1, 10) }]);
    expect((await billing.currentEntitlements()).renewsAt).toBe('2027-02-10T00:00:00.000Z');
  });

  test('rejects an empty answer while offline', async () => {
    await expect(createBilling([], { getPrice: rejectOffline }).currentEntitlements()).rejects.toThrow('unavailable');
  });

  test('retries a failed acknowledgment on the next query', async () => {
    const acknowledgePurchase = vi.fn(rejectOffline);
    const billing = createBilling([MONTHLY, { ...LIFETIME, unacknowledgedToken: 'token-1' }], { acknowledgePurchase });
    await billing.currentEntitlements();
    await billing.currentEntitlements();
    expect(acknowledgePurchase.mock.calls).toEqual([['token-1'], ['token-1']]);
  });
});

describe('purchase', () => {
  test.each([
    ['cancelled', 'none'],
    ['pending', 'pending'],
    ['alreadyOwned', 'lifetime'],
  ])('maps the outcome %s to %s', async (outcome, expected) => {
    const billing = createBilling([LIFETIME], { startPurchase: async () => outcome });
    expect((await billing.purchase(PRODUCT_IDS.lifetime, null)).state).toBe(expected);
  });

  test('grants Lifetime to a subscriber when the following query lists only Monthly', async () => {
    expect((await createBilling([MONTHLY]).purchase(PRODUCT_IDS.lifetime, null)).state).toBe('lifetime');
  });

  test('grants a completed purchase when the following query fails', async () => {
    const billing = createBilling([], { getPurchases: rejectOffline });
    expect((await billing.purchase(PRODUCT_IDS.monthly, null)).state).toBe('subscribed');
  });
});

test('restore finds purchases that only a sign-in delivers', async () => {
  const purchases = [];
  const billing = createBilling(purchases, { syncPurchases: async () => purchases.push(LIFETIME) });
  await billing.signIn();
  expect((await billing.restore()).state).toBe('lifetime');
});
