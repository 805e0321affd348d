import { createUnpaidEntitlement, TRIAL_SECONDS } from '@/models/entitlement';

async function openUnlock(app, billingOutcome) {
  await app.page.evaluate((outcome) => lullglass.billing.setOutcome(outcome), billingOutcome);
  await app.openScreen('/unlock');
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

  await app.page.evaluate(() => lullglass.billing.setOutcome('timeout'));
  await app.pressControl('button', 'unlock.lifetime.action', { price: '$29.99' });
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
