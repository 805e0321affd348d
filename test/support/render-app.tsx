import { fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import { AppProviders } from '@/providers/app-providers';
import { startRuntime } from './start-runtime';

const PHONE_SIZE = { width: 390, height: 844 };

/** Renders the app's routes on `runtime`. Switches Jest to fake timers. */
export function renderRuntime(runtime, initialUrl = '/', windowSize = PHONE_SIZE) {
  Dimensions.set({ window: { scale: 3, fontScale: 1, ...windowSize } });
  const wrapInProviders = ({ children }) => <AppProviders runtime={runtime}>{children}</AppProviders>;
  return renderRouter('./src/app', { initialUrl, wrapper: wrapInProviders });
}

/** Renders the app at `initialUrl` for a user who has seen the tour. `prepareState` receives the runtime first. */
export async function renderApp(
  initialUrl = '/',
  { services = {}, prepareState = undefined, windowSize = PHONE_SIZE } = {},
) {
  const runtime = await startRuntime(services);
  runtime.stores.prefs.getState().updatePrefs({ tourDone: true });
  await prepareState?.(runtime);
  const { getPathname } = await renderRuntime(runtime, initialUrl, windowSize);
  return { ...runtime, getPathname };
}

export function pressControl(role, name) {
  return fireEvent.press(screen.getByRole(role, { name }));
}

/** Performs a screen reader action, such as `increment`, on the adjustable control `name`. */
export function adjustControl(name, actionName) {
  return fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', { nativeEvent: { actionName } });
}
