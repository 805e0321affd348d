import { addDays } from 'date-fns/addDays';
import { describe, expect, test } from 'vitest';
import { applyStoreEntitlement, createUnpaidEntitlement, getAccess, TRIAL_SECONDS } from './entitlement';

const PURCHASE_DATE = new Date('2027-01-10T12:00:00.000Z');
const getDate = (dayCount) => addDays(PURCHASE_DATE, dayCount);

function createPaidEntitlement(state, { renewalDay = null, trialUsedSec = TRIAL_SECONDS } = {}) {
  const renewsAt = renewalDay && getDate(renewalDay).toISOString();
  return applyStoreEntitlement(createUnpaidEntitlement(trialUsedSec), { state, renewsAt }, PURCHASE_DATE);
}

function applyReport(entitlement, state, dayCount) {
  return applyStoreEntitlement(entitlement, { state, renewsAt: null }, getDate(dayCount));
}

function getStateAfterReport(entitlement, state, dayCount) {
  return applyReport(entitlement, state, dayCount).state;
}

describe('without an answer from the store', () => {
  test('Lifetime never lapses', () => {
    expect(getAccess(createPaidEntitlement('lifetime'), getDate(3650))).toBe('lifetime');
  });

  test.each([
    [30, 37, 'subscribed'],
    [30, 38, 'unverified'],
    [null, 7, 'subscribed'],
    [null, 8, 'unverified'],
  ])('Monthly with renewal day %s is, on day %d, %s', (renewalDay, dayCount, expected) => {
    expect(getAccess(createPaidEntitlement('subscribed', { renewalDay }), getDate(dayCount))).toBe(expected);
  });
});

test('a renewal extends access', () => {
  const report = { state: 'subscribed', renewsAt: getDate(60).toISOString() };
  const renewed = applyStoreEntitlement(createPaidEntitlement('subscribed', { renewalDay: 30 }), report, getDate(30));
  expect(getAccess(renewed, getDate(66))).toBe('subscribed');
});

test.each(['subscribed', 'lifetime'])('an empty report within the grace period keeps the state %s', (state) => {
  expect(getStateAfterReport(createPaidEntitlement(state), 'none', 6)).toBe(state);
});

test('an empty report after the grace period ends a subscription', () => {
  expect(getStateAfterReport(createPaidEntitlement('subscribed'), 'none', 8)).toBe('expired');
});

describe('Lifetime that the store first omits on day 100', () => {
  const unlistedEntitlement = applyReport(createPaidEntitlement('lifetime'), 'none', 100);

  test.each([
    [107, 'lifetime'],
    [108, 'expired'],
  ])('is, after another empty report on day %d, %s', (dayCount, expected) => {
    expect(getStateAfterReport(unlistedEntitlement, 'none', dayCount)).toBe(expected);
  });

  test('gets a new grace period once the store has listed it again', () => {
    expect(getStateAfterReport(applyReport(unlistedEntitlement, 'lifetime', 101), 'none', 200)).toBe('lifetime');
  });
});

test('a refund ends access at once', () => {
  expect(getStateAfterReport(createPaidEntitlement('lifetime'), 'revoked', 1)).toBe('expired');
});

test('unused trial time remains after a refund', () => {
  expect(getStateAfterReport(createPaidEntitlement('lifetime', { trialUsedSec: 60 }), 'revoked', 1)).toBe('trial');
});

test('a pending purchase grants nothing', () => {
  expect(getStateAfterReport(createUnpaidEntitlement(TRIAL_SECONDS), 'pending', 0)).toBe('expired');
});
