import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { deviceOrientation } from './orientation/device-orientation';
import type { Services } from './services';
import { deviceSecureStorage } from './storage/device-secure-storage';
import { deviceSystem } from './system/device-system';

export function createDeviceServices(): Services {
  return {
    storage: AsyncStorage,
    secureStorage: deviceSecureStorage,
    orientation: deviceOrientation,
    system: deviceSystem,
    createUuid: randomUUID,
  };
}
