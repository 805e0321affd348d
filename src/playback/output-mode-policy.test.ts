import { expect, test } from 'vitest';
import { TRACKING_EARBUDS, WIRED_HEADPHONES } from '../../test/fakes/audio-routes';
import { flushCommands, startHostRuntime, startPlayingRuntime } from '../../test/support/start-host-runtime';
import { restartRuntime } from '../../test/support/start-runtime';

function getMode(app) {
  return app.stores.output.getState().mode;
}

test.each([
  ['WH-1000XM5', 'spatial'],
  ["Oscar's AirPods", 'spatial'],
  ['Echo Buds', 'spatial'],
  ['Echo Dot', 'stereo'],
  ['JBL Flip 6', 'stereo'],
  ['Kitchen speaker', 'stereo'],
  ['My Car', 'stereo'],
])('launches on the Bluetooth device "%s" in %s mode', async (name, expectedMode) => {
  const app = await startHostRuntime({ route: { kind: 'ambiguous', name } });

  expect(getMode(app)).toBe(expectedMode);
});

test('follows a route that changed without an event while the app was suspended', async () => {
  const app = await startHostRuntime();
  app.services.system.setForeground(false);
  app.host.device.setState({ route: WIRED_HEADPHONES });
  app.services.system.setForeground(true);
  await flushCommands();

  expect(getMode(app)).toBe('spatial');
});

test('follows the route again when Automatic is switched on', async () => {
  const app = await startHostRuntime({ route: WIRED_HEADPHONES });
  app.playback.selectOutputMode('stereo');
  app.playback.setAutomaticOutputMode(true);

  expect(app.stores.output.getState()).toMatchObject({ mode: 'spatial', modeUserSet: false });
});

test('falls back to spatial with a message when head tracking is unavailable', async () => {
  const app = await startHostRuntime({ route: WIRED_HEADPHONES });
  app.playback.selectOutputMode('headTracked');

  expect(getMode(app)).toBe('spatial');
  expect(app.getToast().message).toBe("Head tracking isn't available");
});

test('falls back to spatial with a message when head tracking is lost', async () => {
  const app = await startPlayingRuntime({ route: TRACKING_EARBUDS });
  app.playback.selectOutputMode('headTracked');
  app.host.changeRoute(WIRED_HEADPHONES);

  expect(getMode(app)).toBe('spatial');
  expect(app.getToast().message).toBe("Head tracking isn't available");
});

test('reports the stop rather than the fallback when tracking headphones disconnect', async () => {
  const app = await startPlayingRuntime({ route: TRACKING_EARBUDS });
  app.playback.selectOutputMode('headTracked');
  app.host.disconnectDevice();

  expect(app.getToast().detail).toBe('Your headphones or speaker disconnected.');
});

test('restores head tracking when it becomes available after a launch', async () => {
  const app = await startHostRuntime({ route: TRACKING_EARBUDS });
  app.playback.selectOutputMode('headTracked');
  const restartedApp = await restartRuntime(app);
  expect(getMode(restartedApp)).toBe('spatial');

  restartedApp.services.engine.setHeadTrackingAvailable(true);
  expect(getMode(restartedApp)).toBe('headTracked');
});

test('switches the motion sensors with the mode', async () => {
  const app = await startPlayingRuntime({ route: TRACKING_EARBUDS });
  app.playback.selectOutputMode('headTracked');
  expect(app.getDeviceState().isHeadTrackingEnabled).toBe(true);

  app.playback.selectOutputMode('spatial');
  expect(app.getDeviceState().isHeadTrackingEnabled).toBe(false);
});

test.each([
  { route: TRACKING_EARBUDS, mode: 'spatial', expectedMode: 'headTracked' },
  { route: TRACKING_EARBUDS, mode: 'stereo', expectedMode: 'stereo' },
  { route: WIRED_HEADPHONES, mode: 'spatial', expectedMode: 'spatial' },
])("turns $mode on $route.name into $expectedMode for a preset's head tracking", async (testCase) => {
  const app = await startHostRuntime({ route: testCase.route });
  app.playback.selectOutputMode(testCase.mode);
  app.playback.applyPresetHeadTracking(true);

  expect(getMode(app)).toBe(testCase.expectedMode);
});
