import { useEffect } from 'react';
import { useRuntime } from '@/providers/runtime-context';
import { useWindowLayout } from './use-window-layout';

let activeLockCount = 0;

/** Keeps a phone in portrait while `isActive`, so that turning it opens neither the visualizer nor the keys. */
export function usePortraitLock(isActive: boolean): void {
  const { orientation } = useRuntime().services;
  const { isTablet } = useWindowLayout();

  useEffect(() => {
    if (!isActive || isTablet) return;
    activeLockCount += 1;
    orientation.setPortraitLocked(true);
    return () => {
      activeLockCount -= 1;
      orientation.setPortraitLocked(activeLockCount > 0);
    };
  }, [isActive, isTablet, orientation]);
}
