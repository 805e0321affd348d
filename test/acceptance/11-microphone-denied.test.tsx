import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../support/render-app';

function renderDeniedVisualizer() {
  return renderApp('/visualizer', {
    prepareState({ stores, services, playback }) {
      services.permissions.isMicrophoneGranted = false;
      stores.prefs.getState().updatePrefs({ micVisualizer: true });
      stores.mix.getState().addNode();
      playback.startPlayback();
    },
  });
}

test("a denied permission falls back to the engine's spectrum", async () => {
  const { monitor } = (await renderDeniedVisualizer()).services.engine;
  expect(monitor.hasListeners('spectrum')).toBe(true);
  expect(monitor.hasListeners('microphoneSpectrum')).toBe(false);
});

test('a denied permission shows a notice', async () => {
  await renderDeniedVisualizer();
  expect(screen.getByText('Microphone access is off')).toBeOnTheScreen();
});

test('the notice opens the system settings', async () => {
  const { services } = await renderDeniedVisualizer();
  await pressControl('button', 'Settings');
  expect(services.permissions.settingsOpenCount).toBe(1);
});
