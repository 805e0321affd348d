import { expect, test } from 'vitest';
import { WIRED_HEADPHONES } from '../fakes/audio-routes';
import { startHostRuntime } from '../support/start-host-runtime';

test('switches from Stereo to Spatial when headphones connect', async () => {
  const { host, stores } = await startHostRuntime();
  expect(stores.output.getState()).toMatchObject({ mode: 'stereo', modeUserSet: false });

  host.changeRoute(WIRED_HEADPHONES);
  expect(stores.output.getState()).toMatchObject({ mode: 'spatial', modeUserSet: false });
});

test('switches back to Stereo when headphones disconnect', async () => {
  const { host, stores } = await startHostRuntime({ route: WIRED_HEADPHONES });
  host.disconnectDevice();

  expect(stores.output.getState().mode).toBe('stereo');
});

test('keeps a manually chosen Stereo when headphones reconnect', async () => {
  const { host, stores, playback } = await startHostRuntime({ route: WIRED_HEADPHONES });
  playback.selectOutputMode('stereo');
  host.disconnectDevice();
  host.changeRoute(WIRED_HEADPHONES);

  expect(stores.output.getState()).toMatchObject({ mode: 'stereo', modeUserSet: true });
});
