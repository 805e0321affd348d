import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useLoopPhase } from '@/hooks/use-loop-phase';

const HIGHLIGHT_PERIOD_MS = 6000;

interface PresetHighlightProps {
  /** The fraction of the period at which the highlight peaks. */
  peakFraction: number;
  children: ReactNode;
}

/** Brings its children forward once per period. */
export function PresetHighlight({ peakFraction, children }: PresetHighlightProps): ReactNode {
  const phase = useLoopPhase(HIGHLIGHT_PERIOD_MS);
  const style = useAnimatedStyle(() => {
    const emphasis = Math.max(0, Math.cos(phase.get() - 2 * Math.PI * peakFraction));
    return { opacity: 0.7 + 0.3 * emphasis, transform: [{ scale: 0.94 + 0.06 * emphasis }] };
  });

  return <Animated.View style={style}>{children}</Animated.View>;
}
