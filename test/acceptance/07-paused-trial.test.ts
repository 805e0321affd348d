import { expect, test } from 'vitest';
import { createUnpaidEntitlement } from '@/models/entitlement';
import { EMPTY_MIX } from '@/models/mix';
import { startPlayingRuntime } from '../support/start-host-runtime';

/** Applies `prepareState` to a playing app, then returns the trial meter 60 s after it read 1,000 s. */
async function measureUsedSeconds(prepareState) {
  const app = await startPlayingRuntime();
  prepareState(app);
  await app.advanceSeconds(5);
  app.stores.entitlement.setState(createUnpaidEntitlement(1000));
  await app.advanceSeconds(60);
  return app.stores.entitlement.getState().trialUsedSec;
}

test('60 s of pause use no trial time', async () => {
  expect(await measureUsedSeconds((app) => app.playback.pausePlayback())).toBe(1000);
});

test('60 s of an empty mix use no trial time', async () => {
  expect(await measureUsedSeconds((app) => app.stores.mix.getState().loadMix(EMPTY_MIX, null))).toBe(1000);
});

test('60 s of sound on a locked phone use 60 s of trial time', async () => {
  expect(await measureUsedSeconds((app) => app.services.system.setForeground(false))).toBe(1060);
});
