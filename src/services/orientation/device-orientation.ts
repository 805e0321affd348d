import * as ScreenOrientation from 'expo-screen-orientation';
import { Dimensions, Platform } from 'react-native';
import { TABLET_MIN_SIDE } from '@/constants/layout';
import { captureResult } from '@/utils/result';
import type { DeviceRotation, Orientation } from './orientation';

const LANDSCAPE_POLL_INTERVAL_MS = 1000;

/** A narrow split view on a tablet has the phone layout, but its rotation must be neither reported nor locked. */
function isTabletScreen(): boolean {
  const { width, height } = Dimensions.get('screen');
  return Math.min(width, height) >= TABLET_MIN_SIDE;
}

/** The interface rotates against the device, so a left turn reports `LANDSCAPE_RIGHT`. */
function getRotation(orientation: ScreenOrientation.Orientation): DeviceRotation {
  if (isTabletScreen()) return 'portrait';
  if (orientation === ScreenOrientation.Orientation.LANDSCAPE_RIGHT) return 'left';
  if (orientation === ScreenOrientation.Orientation.LANDSCAPE_LEFT) return 'right';
  return 'portrait';
}

export const deviceOrientation: Orientation = {
  onRotation(listener) {
    let isSubscribed = true;
    let currentRotation: DeviceRotation | undefined;
    let pollTimer: ReturnType<typeof setInterval> | undefined;

    function handleOrientation(orientation: ScreenOrientation.Orientation): void {
      const rotation = getRotation(orientation);
      if (!isSubscribed || rotation === currentRotation) return;
      currentRotation = rotation;
      clearInterval(pollTimer);
      // Android sends no event for a direct 180° turn. It suspends this timer in the background.
      if (Platform.OS === 'android' && rotation !== 'portrait') {
        pollTimer = setInterval(readOrientation, LANDSCAPE_POLL_INTERVAL_MS);
      }
      listener(rotation);
    }

    async function readOrientation(): Promise<void> {
      const result = await captureResult(ScreenOrientation.getOrientationAsync);
      if (result.ok) handleOrientation(result.value);
    }

    const subscription = ScreenOrientation.addOrientationChangeListener((event) =>
      handleOrientation(event.orientationInfo.orientation),
    );
    void readOrientation();
    return () => {
      isSubscribed = false;
      clearInterval(pollTimer);
      subscription.remove();
    };
  },

  setPortraitLocked(isLocked) {
    if (isTabletScreen()) return;
    const { PORTRAIT_UP, DEFAULT } = ScreenOrientation.OrientationLock;
    // Split-screen windows reject orientation locks.
    void captureResult(() => ScreenOrientation.lockAsync(isLocked ? PORTRAIT_UP : DEFAULT));
  },
};
