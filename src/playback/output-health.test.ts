import { expect, test, vi } from 'vitest';
import { AUDIBLE_LEVEL_DB, flushCommands, startPlayingRuntime } from '../../test/support/start-host-runtime';
import { RETRY_DELAY_TICKS } from './output-health';

async function startRecoveringRuntime() {
  const app = await startPlayingRuntime();
  const startOutput = vi.spyOn(app.host, 'startOutput');
  app.host.isOutputBroken = true;
  app.host.stopWithReason('streamFailed');
  await app.advanceSeconds(3);
  return { ...app, startOutput };
}

test.each(['configurationChanged', 'streamFailed', 'synthesizerTrapped'])('fades in again after %s', async (reason) => {
  const app = await startPlayingRuntime();
  app.host.stopWithReason(reason);
  await flushCommands();

  expect(app.renderLevelDb(0.05)).toBeLessThan(AUDIBLE_LEVEL_DB);
  expect(app.renderLevelDb(2)).toBeGreaterThan(AUDIBLE_LEVEL_DB);
});

test('does not display as playing between retries', async () => {
  const app = await startRecoveringRuntime();

  expect(app.getPlaybackState()).toMatchObject({ status: 'recovering', isPlaying: false });
});

test('retries on ticks until the output opens', async () => {
  const app = await startRecoveringRuntime();
  app.host.isOutputBroken = false;
  await app.advanceSeconds(3);

  expect(app.renderLevelDb()).toBeGreaterThan(AUDIBLE_LEVEL_DB);
});

test('releases the host after the last retry', async () => {
  const app = await startRecoveringRuntime();
  await app.advanceSeconds(300);

  expect(app.startOutput).toHaveBeenCalledTimes(RETRY_DELAY_TICKS.length);
  expect(app.getDeviceState().isIntended).toBe(false);
});

test('reports the failure after the last retry', async () => {
  const app = await startRecoveringRuntime();
  await app.advanceSeconds(300);

  expect(app.getPlaybackState().lastStop.cause).toBe('audioFailed');
});

test('abandons a retry that a suspension delayed for hours', async () => {
  const app = await startRecoveringRuntime();
  app.host.isOutputBroken = false;
  vi.setSystemTime(new Date(2027, 0, 11, 7, 0));
  await app.advanceSeconds(5);

  expect(app.getDeviceState().isRunning).toBe(false);
  expect(app.getToast().message).toMatch(/11:00\sPM/);
});

test('stops restarting a synthesizer that traps after every start', async () => {
  const app = await startPlayingRuntime();
  for (let second = 0; second < 100; second++) {
    app.host.stopWithReason('synthesizerTrapped');
    await app.advanceSeconds(1);
  }

  expect(app.getPlaybackState()).toMatchObject({ status: 'paused', lastStop: { cause: 'audioFailed' } });
});

test.each([
  ['configurationChanged', 1],
  ['streamFailed', 10],
])('recovers at once from any number of %s events %i s apart', async (reason, intervalSeconds) => {
  const app = await startPlayingRuntime();
  for (let failureIndex = 0; failureIndex <= RETRY_DELAY_TICKS.length; failureIndex++) {
    app.host.stopWithReason(reason);
    await flushCommands();
    expect(app.getDeviceState().isRunning).toBe(true);
    await app.advanceSeconds(intervalSeconds);
  }
});

test('restarts a stream that stalls without an event', async () => {
  const app = await startPlayingRuntime();
  app.host.isStalled = true;
  await app.advanceSeconds(4);

  expect(app.renderLevelDb()).toBeGreaterThan(AUDIBLE_LEVEL_DB);
});

test('stops a stream that stalls during a pause fade', async () => {
  const app = await startPlayingRuntime();
  app.host.isStalled = true;
  app.playback.pausePlayback();
  await app.advanceSeconds(3);

  expect(app.getDeviceState().isIntended).toBe(false);
});

test('does not mistake a burst of queued ticks for a stall', async () => {
  const app = await startPlayingRuntime();
  const startOutput = vi.spyOn(app.host, 'startOutput');
  app.renderLevelDb(10);
  for (let tickIndex = 0; tickIndex < 10; tickIndex++) app.host.emitTick();
  await flushCommands();

  expect(startOutput).not.toHaveBeenCalled();
});
