import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { adjustControl, pressControl, renderApp } from '../../../test/support/render-app';

function renderSpace({ isHeadTrackingAvailable = false } = {}) {
  return renderApp('/space', {
    prepareState({ stores, services }) {
      stores.mix.getState().addNode({ env: 'rain', azimuthDeg: 315, distance: 0.5 });
      services.engine.setHeadTrackingAvailable(isHeadTrackingAvailable);
    },
  });
}

function getEngineNode(app) {
  return [...app.services.engine.nodes.values()][0];
}

test('the empty room leads to the Pad', async () => {
  const app = await renderApp('/space');
  await pressControl('button', 'Go to the Pad');
  expect(app.getPathname()).toBe('/');
});

test('a source speaks its direction and distance', async () => {
  await renderSpace();
  expect(screen.getByRole('adjustable', { name: 'Rain' })).toHaveAccessibilityValue({
    text: 'front left, across the room',
  });
});

test('incrementing a source turns it clockwise', async () => {
  const app = await renderSpace();
  await adjustControl('Rain', 'increment');
  expect(getEngineNode(app).azimuthDeg).toBe(0);
});

test('a custom action moves a source farther away', async () => {
  const app = await renderSpace();
  await adjustControl('Rain', 'moveFarther');
  expect(getEngineNode(app).distance).toBe(0.75);
});

test.each([
  ['Room size', { roomSize: 0.45 }],
  ['Echo', { echo: 0.3 }],
])('the %s slider reaches the engine', async (name, expected) => {
  const app = await renderSpace();
  await adjustControl(name, 'increment');
  expect(app.services.engine.space).toMatchObject(expected);
});

test('the Stereo hint switches to Spatial', async () => {
  const app = await renderSpace();
  await pressControl('button', 'Use Spatial');
  expect(app.services.engine.output.mode).toBe('spatial');
});

test('unsupported head tracking is disabled with its reason', async () => {
  await renderSpace();
  expect(screen.getByRole('switch', { name: 'Head tracking' })).toBeDisabled();
  expect(screen.getByText(Platform.OS === 'android' ? /Android doesn't/ : /Connect headphones/)).toBeOnTheScreen();
});

test('the head tracking switch selects the head-tracked mode', async () => {
  const app = await renderSpace({ isHeadTrackingAvailable: true });
  await pressControl('switch', 'Head tracking');
  expect(app.services.engine.output.mode).toBe('headTracked');
});

test('Recenter reaches the engine', async () => {
  const app = await renderSpace({ isHeadTrackingAvailable: true });
  await pressControl('switch', 'Head tracking');
  const previousCount = app.services.engine.recenterCount;
  await pressControl('button', 'Recenter');
  expect(app.services.engine.recenterCount).toBe(previousCount + 1);
});
