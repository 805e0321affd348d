import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';
import { captureResult } from '@/utils/result';
import { useIsScreenVisible } from './use-is-screen-visible';

/** Prevents the display from sleeping while `isActive` and the calling screen is visible. */
export function useKeepScreenOn(isActive: boolean): void {
  const tag = useId();
  const isVisible = useIsScreenVisible();

  useEffect(() => {
    if (!isActive || !isVisible) return;
    // Both calls reject on Android when the activity is gone.
    void captureResult(() => activateKeepAwakeAsync(tag));
    return () => void captureResult(() => deactivateKeepAwake(tag));
  }, [isActive, isVisible, tag]);
}
