import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { TRIAL_SECONDS } from '@/models/entitlement';
import { restartRuntime, startRuntime } from '../../test/support/start-runtime';
import { startPlayingTrial, startTrialRuntime } from '../../test/support/trial';

const getUsedSeconds = ({ stores }) => stores.entitlement.getState().trialUsedSec;

beforeEach(() => vi.useFakeTimers({ now: new Date(2027, 0, 10, 23, 0) }));
afterEach(() => vi.useRealTimers());

test('an interruption saves the seconds before it and counts none during it', async () => {
  const runtime = await startPlayingTrial(0);
  const { engine } = runtime.services;
  engine.advanceSeconds(7);
  engine.beginInterruption();
  engine.advanceSeconds(60);
  expect(getUsedSeconds(runtime)).toBe(7);
});

test('fractions of a second accumulate', async () => {
  const runtime = await startPlayingTrial(0);
  for (let index = 0; index < 40; index++) runtime.services.engine.emitEvent('outputCounted', 0.25);
  expect(getUsedSeconds(runtime)).toBe(10);
});

test('a process killed in the background loses less than 15 s', async () => {
  const { services } = await startPlayingTrial(0);
  services.system.setForeground(false);
  services.engine.advanceSeconds(3599);
  expect(getUsedSeconds(await startRuntime({ storage: services.storage }))).toBeGreaterThan(3599 - 15);
});

test('a paying user uses no trial time', async () => {
  const runtime = await startPlayingTrial(100);
  runtime.stores.entitlement.getState().applyStoreReport({ state: 'subscribed', renewsAt: null });
  runtime.services.engine.advanceSeconds(60);
  expect(getUsedSeconds(runtime)).toBe(100);
});

test('after expiry, Play on the lock screen is blocked and requests Unlock', async () => {
  const { services, stores } = await startTrialRuntime(TRIAL_SECONDS);
  services.engine.emitEvent('remotePlay');
  expect(services.engine.isRunning).toBe(false);
  expect(stores.entitlement.getState().isUnlockRequested).toBe(true);
});

test('a trial that ended at night reports its time and cause at the next launch', async () => {
  const runtime = await startPlayingTrial(TRIAL_SECONDS - 1);
  runtime.services.system.setForeground(false);
  runtime.services.engine.advanceSeconds(5);
  expect((await restartRuntime(runtime)).stores.toast.getState().toast).toEqual({
    message: expect.stringMatching(/^The sound stopped at 11:00\sPM$/),
    detail: 'Your free listening ran out.',
  });
});
