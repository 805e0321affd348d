import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { createHostEngine } from '@/services/engine/host-engine';
import type { Services } from '@/services/services';
import { deviceSystem } from '@/services/system/device-system';
import { FakeOrientation } from '../test/fakes/fake-orientation';
import { BrowserAudioHost } from './audio/browser-audio-host';
import { browserFiles } from './browser-files';
import { SimulatorRoutePicker } from './simulator/simulator-route-picker';

export function createDevServices(): Services {
  return {
    storage: AsyncStorage,
    secureStorage: AsyncStorage,
    orientation: new FakeOrientation(),
    // A page cannot override the browser's color scheme.
    system: {
      ...deviceSystem,
      setAppearance: (_appearance, backgroundColor) => setBackgroundColorAsync(backgroundColor),
    },
    engine: createHostEngine(new BrowserAudioHost()),
    RoutePicker: SimulatorRoutePicker,
    files: browserFiles,
    createUuid: randomUUID,
  };
}
