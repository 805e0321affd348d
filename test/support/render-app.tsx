import { fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppProviders } from '@/providers/app-providers';
import { startRuntime } from './start-runtime';

/** Renders the app's routes on `runtime`. Switches Jest to fake timers. */
export function renderRuntime(runtime, initialUrl = '/') {
  const wrapper = ({ children }) => <AppProviders runtime={runtime}>{children}</AppProviders>;
  return renderRouter('./src/app', { initialUrl, wrapper });
}

/** Renders the app at `initialUrl` for a user who has seen the tour. `prepareState` receives the runtime first. */
export async function renderApp(initialUrl = '/', { services = {}, prepareState = undefined } = {}) {
  const runtime = await startRuntime(services);
  runtime.stores.prefs.getState().updatePrefs({ tourDone: true });
  await prepareState?.(runtime);
  const { getPathname } = await renderRuntime(runtime, initialUrl);
  return { ...runtime, getPathname };
}

export function pressControl(role, name) {
  return fireEvent.press(screen.getByRole(role, { name }));
}

/** Performs a screen reader action, such as `increment`, on the adjustable control `name`. */
export function adjustControl(name, actionName) {
  return fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', { nativeEvent: { actionName } });
}
