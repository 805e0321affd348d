import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { openSettings } from 'expo-linking';
import { captureResult } from '@/utils/result';
import type { Permissions } from './permissions';

export const devicePermissions: Permissions = {
  // On Android a request pauses the activity even when access is already granted.
  requestMicrophone: async () =>
    (await getRecordingPermissionsAsync()).granted || (await requestRecordingPermissionsAsync()).granted,
  openSettings: () => void captureResult(openSettings),
};
