import { act, screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../../test/support/render-app';

function renderVisualizer() {
  return renderApp('/visualizer', { prepareState: ({ stores }) => stores.mix.getState().addNode() });
}

function hasSubscriber(app, eventName) {
  return app.services.engine.monitor.hasListeners(eventName);
}

function rotateDevice(app, rotation) {
  return act(() => app.services.orientation.rotateDevice(rotation));
}

test('tapping the spectrum starts playback', async () => {
  const app = await renderVisualizer();
  await pressControl('button', 'Visualizer');
  expect(app.services.engine.isRunning).toBe(true);
});

test('the microphone is not requested before Room is selected', async () => {
  const app = await renderVisualizer();
  expect(app.services.permissions.microphoneRequestCount).toBe(0);
});

test('Room analyzes the microphone while playback is paused', async () => {
  const app = await renderVisualizer();
  await pressControl('radio', 'Room');
  expect(hasSubscriber(app, 'microphoneSpectrum')).toBe(true);
});

test('the microphone is released in the background', async () => {
  const app = await renderVisualizer();
  await pressControl('radio', 'Room');
  await act(() => app.services.system.setForeground(false));
  expect(hasSubscriber(app, 'microphoneSpectrum')).toBe(false);
});

test('the microphone is released when the screen closes', async () => {
  const app = await renderVisualizer();
  await pressControl('radio', 'Room');
  await pressControl('button', 'Close');
  expect(hasSubscriber(app, 'microphoneSpectrum')).toBe(false);
});

test('a microphone failure selects the engine again', async () => {
  const app = await renderVisualizer();
  app.services.engine.microphoneError = new Error('The input has 0 channels.');
  await pressControl('radio', 'Room');
  expect(screen.getByRole('radio', { name: 'Sound' })).toBeChecked();
});

describe('rotation', () => {
  test.each([
    ['left', '/visualizer'],
    ['right', '/keys'],
  ])('a %s turn opens %s', async (rotation, expectedPathname) => {
    const app = await renderApp('/space');
    await rotateDevice(app, rotation);
    expect(app.getPathname()).toBe(expectedPathname);
  });

  test('turning back after both landscapes returns to the previous screen', async () => {
    const app = await renderApp('/space');
    for (const rotation of ['left', 'right', 'portrait']) await rotateDevice(app, rotation);
    expect(app.getPathname()).toBe('/space');
  });

  test('a visualizer that a button opened stays open in every orientation', async () => {
    const app = await renderVisualizer();
    for (const rotation of ['right', 'portrait']) await rotateDevice(app, rotation);
    expect(app.getPathname()).toBe('/visualizer');
  });

  test('turning a tablet opens nothing', async () => {
    const app = await renderApp('/space', { windowSize: { width: 1180, height: 820 } });
    await rotateDevice(app, 'left');
    expect(app.getPathname()).toBe('/space');
  });
});
