import { isLiquidGlassAvailable } from 'expo-glass-effect';
import { getCalendars, getLocales } from 'expo-localization';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { AccessibilityInfo, Appearance, AppState } from 'react-native';
import { captureResult } from '@/utils/result';
import type { System } from './system';

export const deviceSystem: System = {
  // iOS reports `inactive` while the app is still visible behind a system dialog.
  isForeground: () => AppState.currentState !== 'background',

  onForegroundChange(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(state !== 'background'));
    return () => subscription.remove();
  },

  getLanguageTags: () => getLocales().map((locale) => locale.languageTag),

  uses24HourClock: () => getCalendars()[0].uses24hourClock,

  onGlassAvailability(listener) {
    if (!isLiquidGlassAvailable()) return () => {};
    const subscription = AccessibilityInfo.addEventListener('reduceTransparencyChanged', (isReduced) =>
      listener(!isReduced),
    );
    void captureResult(async () => listener(!(await AccessibilityInfo.isReduceTransparencyEnabled())));
    return () => subscription.remove();
  },

  setAppearance(appearance, backgroundColor) {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
    void captureResult(() => setBackgroundColorAsync(backgroundColor));
  },
};
