import { isLiquidGlassAvailable } from 'expo-glass-effect';
import { getCalendars, getLocales } from 'expo-localization';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { AccessibilityInfo, Appearance, AppState } from 'react-native';
import { captureResult } from '@/utils/result';
import type { System } from './system';

/** iOS reports `inactive` while the app is still visible behind a system dialog, such as a payment sheet. */
function isForegroundState(state: typeof AppState.currentState): boolean {
  return state !== 'background';
}

export const deviceSystem: System = {
  isForeground: () => isForegroundState(AppState.currentState),

  onForegroundChange(listener) {
    let isForeground = isForegroundState(AppState.currentState);
    const subscription = AppState.addEventListener('change', (state) => {
      if (isForegroundState(state) === isForeground) return;
      isForeground = !isForeground;
      listener(isForeground);
    });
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
    Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance);
    void captureResult(() => setBackgroundColorAsync(backgroundColor));
  },
};
