import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  type SharedValue,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useIsScreenVisible } from './use-is-screen-visible';

/** Returns an angle in radians that completes a turn every `periodMs`. It rests while hidden or under Reduce Motion. */
export function useLoopPhase(periodMs: number): SharedValue<number> {
  const phase = useSharedValue(0);
  const isMotionReduced = useReducedMotion();
  const isRunning = useIsScreenVisible() && !isMotionReduced;

  useEffect(() => {
    if (!isRunning) return;
    phase.set(withRepeat(withTiming(phase.get() + 2 * Math.PI, { duration: periodMs, easing: Easing.linear }), -1));
    return () => cancelAnimation(phase);
  }, [isRunning, periodMs, phase]);

  return phase;
}
