import { getRemainingSeconds } from '@/models/sleep-timer';
import { useClockValue } from './use-clock-value';
import { usePlaybackStore } from './use-stores';

/** Returns the sleep timer's remaining seconds, rounded up to a multiple of `stepSeconds`, or 0 without a timer. */
export function useTimerSeconds(stepSeconds: number): number {
  const timer = usePlaybackStore((state) => state.timer);

  function getRoundedSeconds(nowMs: number): number {
    const remainingSeconds = timer ? Math.round(getRemainingSeconds(timer, nowMs)) : 0;
    return Math.ceil(remainingSeconds / stepSeconds) * stepSeconds;
  }

  return useClockValue(getRoundedSeconds, timer?.heldAtMs === null);
}
