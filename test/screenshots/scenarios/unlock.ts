import { createUnpaidEntitlement, TRIAL_SECONDS } from '@/models/entitlement';

function setBillingOutcome(app, billingOutcome) {
  return app.page.evaluate((outcome) => lullglass.billing.setOutcome(outcome), billingOutcome);
}

async function openUnlock(app, billingOutcome) {
  await setBillingOutcome(app, billingOutcome);
  await app.openScreen('/unlock');
}

async function startPurchase(app, billingOutcome) {
  await app.callStore('toast', 'dismissToast');
  await setBillingOutcome(app, billingOutcome);
  await app.pressControl('button', 'unlock.lifetime.action', { price: '$29.99' });
}

export async function captureUnlock(app) {
  await openUnlock(app, 'timeout');
  await app.captureScreen('unlock-loading');

  await openUnlock(app, 'error');
  await app.captureScreen('unlock-store-error');

  await openUnlock(app, 'success');
  await app.capturePages('unlock-trial');

  await app.setStoreState('entitlement', createUnpaidEntitlement(TRIAL_SECONDS));
  await app.captureScreen('unlock-expired');

  await app.pressControl('button', 'unlock.restore');
  await app.captureScreen('unlock-nothing-to-restore');

  await startPurchase(app, 'cancelled');
  await app.captureScreen('unlock-cancelled');

  await startPurchase(app, 'timeout');
  await app.captureScreen('unlock-purchasing');

  await app.openScreen('/');
  await app.captureScreen('pad-expired');

  await openUnlock(app, 'success');
  for (const state of ['pending', 'subscribed', 'lifetime']) {
    await app.callStore('entitlement', 'applyStoreReport', { state, renewsAt: null });
    await app.captureScreen(`unlock-${state}`);
  }

  await app.setStoreState('entitlement', { state: 'subscribed', lastVerifiedAt: null });
  await app.captureScreen('unlock-unverified');
}
