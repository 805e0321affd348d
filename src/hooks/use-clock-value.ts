import { useCallback, useSyncExternalStore } from 'react';
import { useIsScreenVisible } from './use-is-screen-visible';

const CLOCK_POLL_INTERVAL_MS = 250;

/** Returns `getValue` of the current time, and renders when it changes, while `isRunning` and the screen is visible. */
export function useClockValue(getValue: (nowMs: number) => number, isRunning = true): number {
  const isActive = useIsScreenVisible() && isRunning;
  const subscribeToClock = useCallback(
    (listener: () => void) => {
      const pollTimer = isActive ? setInterval(listener, CLOCK_POLL_INTERVAL_MS) : undefined;
      return () => clearInterval(pollTimer);
    },
    [isActive],
  );
  return useSyncExternalStore(subscribeToClock, () => getValue(Date.now()));
}
