import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import type { EngineActivity } from '@/services/engine/engine-activity';

interface PitchLightProps {
  pitchClass: number;
  activity: SharedValue<EngineActivity>;
  children: ReactNode;
}

/** Covers its parent with `children`, whose opacity follows the level of `pitchClass`. */
export function PitchLight({ pitchClass, activity, children }: PitchLightProps): ReactNode {
  const levelStyle = useAnimatedStyle(() => ({ opacity: activity.get().pitchLevels[pitchClass] ?? 0 }));

  return (
    <Animated.View testID="pitch-light" pointerEvents="none" style={[StyleSheet.absoluteFill, levelStyle]}>
      {children}
    </Animated.View>
  );
}
