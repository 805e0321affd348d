import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { createHostEngine } from '@/services/engine/host-engine';
import { devicePermissions } from '@/services/permissions/device-permissions';
import type { Services } from '@/services/services';
import { deviceSystem } from '@/services/system/device-system';
import { browserFiles } from './browser-files';
import { FakeAnalytics } from './fake-analytics';
import type { SimulatedDevice } from './simulator/simulated-device';
import { SimulatorRoutePicker } from './simulator/simulator-route-picker';

export function createBrowserServices({ audioHost, orientation, appState, billing }: SimulatedDevice): Services {
  return {
    engine: createHostEngine(audioHost),
    RoutePicker: SimulatorRoutePicker,
    billing,
    analytics: new FakeAnalytics(),
    storage: AsyncStorage,
    secureStorage: AsyncStorage,
    files: browserFiles,
    permissions: devicePermissions,
    orientation,
    system: {
      ...deviceSystem,
      isForeground: () => appState.isForeground(),
      onForegroundChange: (listener) => appState.onForegroundChange(listener),
      // A page cannot override the browser's color scheme.
      setAppearance: (_appearance, backgroundColor) => setBackgroundColorAsync(backgroundColor),
    },
    createUuid: randomUUID,
  };
}
