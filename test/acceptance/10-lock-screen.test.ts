import { expect, test } from 'vitest';
import { measurePeak } from '../../scripts/audio/statistics';
import { AUDIBLE_LEVEL_DB, startPlayingRuntime } from '../support/start-host-runtime';

async function startLockedRuntime() {
  const app = await startPlayingRuntime();
  app.stores.mix.getState().markSaved({ presetId: 'stream', name: 'Stream' });
  app.services.system.setForeground(false);
  await app.advanceSeconds(5);
  return app;
}

test('continues to play on a locked phone', async () => {
  const app = await startLockedRuntime();

  expect(app.renderLevelDb()).toBeGreaterThan(AUDIBLE_LEVEL_DB);
});

test('shows the preset name on the lock screen', async () => {
  const app = await startLockedRuntime();

  expect(app.getDeviceState()).toMatchObject({ hasControls: true, nowPlaying: { title: 'Stream' } });
});

test('stops the audio on a lock-screen pause', async () => {
  const app = await startLockedRuntime();
  app.host.stopWithReason('remotePause');
  await app.advanceSeconds(5);

  expect(measurePeak(app.host.renderSeconds(1).left)).toBe(0);
  expect(app.getPlaybackState().isPlaying).toBe(false);
});

test('plays again on a lock-screen Play', async () => {
  const app = await startLockedRuntime();
  app.host.stopWithReason('remotePause');
  app.host.pressRemotePlay();
  await app.advanceSeconds(1);

  expect(app.renderLevelDb()).toBeGreaterThan(AUDIBLE_LEVEL_DB);
});
