import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { TRIAL_SECONDS } from '@/models/entitlement';
import { startOutput, startPlayingTrial, startTrialRuntime } from '../../test/support/trial';

const USED_SECONDS_WITH_3_HOURS_LEFT = TRIAL_SECONDS - 3 * 3600;
const NOTICE = { message: expect.stringMatching(/^The sound will stop at 2:00\sAM$/) };

const getToast = ({ stores }) => stores.toast.getState().toast;

async function startPlayingWithTimer() {
  const runtime = await startTrialRuntime(USED_SECONDS_WITH_3_HOURS_LEFT);
  runtime.playback.startSleepTimer({ kind: 'duration', durationMinutes: 45 });
  await startOutput(runtime);
  return runtime;
}

beforeEach(() => vi.useFakeTimers({ now: new Date(2027, 0, 10, 23, 0) }));
afterEach(() => vi.useRealTimers());

test('Play gives the stop time when less than a night remains', async () => {
  expect(getToast(await startPlayingTrial(USED_SECONDS_WITH_3_HOURS_LEFT))).toMatchObject(NOTICE);
});

test('Play shows no notice when more than a night remains', async () => {
  expect(getToast(await startPlayingTrial(0))).toBeNull();
});

test('Play shows no notice when the sleep timer ends first', async () => {
  expect(getToast(await startPlayingWithTimer())).toBeNull();
});

test.each([
  ['cancelling the sleep timer', (playback) => playback.cancelSleepTimer()],
  ['a sleep timer that outlasts the trial', (playback) => playback.startSleepTimer({ durationMinutes: 480 })],
])('%s gives the stop time', async (_name, changeTimer) => {
  const runtime = await startPlayingWithTimer();
  changeTimer(runtime.playback);
  expect(getToast(runtime)).toMatchObject(NOTICE);
});

test('a pause dismisses the notice, whose time no longer holds', async () => {
  const runtime = await startPlayingTrial(USED_SECONDS_WITH_3_HOURS_LEFT);
  runtime.services.engine.stopWithReason('remotePause');
  expect(getToast(runtime)).toBeNull();
});

test('a resume after a call does not repeat the notice', async () => {
  const runtime = await startPlayingTrial(USED_SECONDS_WITH_3_HOURS_LEFT);
  runtime.services.engine.beginInterruption();
  runtime.services.engine.endInterruption(true);
  await vi.runAllTimersAsync();
  expect(getToast(runtime)).toBeNull();
});
