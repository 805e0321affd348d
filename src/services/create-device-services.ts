import AsyncStorage from '@react-native-async-storage/async-storage';
import { setIsAudioActiveAsync } from 'expo-audio';
import { randomUUID } from 'expo-crypto';
import { I18nManager } from 'react-native';
import { captureResult } from '@/utils/result';
import { nativeAudioHost } from '../../modules/audio-engine';
import { RoutePicker } from '../../modules/audio-engine/route-picker';
import { nativeStoreHost } from '../../modules/store-billing';
import { discardingAnalytics } from './analytics/analytics';
import { createStoreBilling } from './billing/store-billing';
import { createHostEngine } from './engine/host-engine';
import { deviceFiles } from './files/device-files';
import { deviceOrientation } from './orientation/device-orientation';
import { devicePermissions } from './permissions/device-permissions';
import type { Services } from './services';
import { deviceSecureStorage } from './storage/device-secure-storage';
import { deviceSystem } from './system/device-system';

export function createDeviceServices(): Services {
  // Otherwise expo-audio activates the iOS audio session after every interruption, which silences other apps.
  // The call deactivates the session, so it must precede any playback.
  void captureResult(() => setIsAudioActiveAsync(false));
  // Safe-area insets are physical, so left and right must not swap on a right-to-left device.
  I18nManager.swapLeftAndRightInRTL(false);

  return {
    engine: createHostEngine(nativeAudioHost),
    RoutePicker,
    billing: createStoreBilling(nativeStoreHost),
    analytics: discardingAnalytics,
    storage: AsyncStorage,
    secureStorage: deviceSecureStorage,
    files: deviceFiles,
    permissions: devicePermissions,
    orientation: deviceOrientation,
    system: deviceSystem,
    createUuid: randomUUID,
  };
}
