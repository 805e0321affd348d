import { AppState } from 'react-native';
import { deviceSystem } from './device-system';

function getForegroundChanges(appStates) {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const listener = jest.fn();
  deviceSystem.onForegroundChange(listener);
  const [, handleChange] = addEventListener.mock.lastCall;
  for (const appState of appStates) handleChange(appState);
  return listener.mock.calls.flat();
}

test('a system dialog is not a return to the foreground', () => {
  expect(getForegroundChanges(['inactive', 'active'])).toEqual([]);
});

test('leaving the app and returning are reported once each', () => {
  expect(getForegroundChanges(['inactive', 'background', 'active'])).toEqual([false, true]);
});
