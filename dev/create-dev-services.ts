import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { setBackgroundColorAsync } from 'expo-system-ui';
import type { Services } from '@/services/services';
import { deviceSystem } from '@/services/system/device-system';
import { FakeOrientation } from '../test/fakes/fake-orientation';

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
    createUuid: randomUUID,
  };
}
