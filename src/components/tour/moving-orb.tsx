import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { GlassOrb } from '@/components/glass/glass-orb';
import { useLoopPhase } from '@/hooks/use-loop-phase';
import type { Environment } from '@/models/sound-node';
import { ENVIRONMENT_ICONS } from '@/utils/node-appearance';

interface MovingOrbProps {
  color: number;
  environment: Environment;
  diameter: number;
  /** An ellipse around a point that is offset from the parent's center. */
  path: { centerX: number; centerY: number; radiusX: number; radiusY: number };
  startAngle: number;
  periodMs: number;
  children?: ReactNode;
}

export function MovingOrb({
  color,
  environment,
  diameter,
  path,
  startAngle,
  periodMs,
  children,
}: MovingOrbProps): ReactNode {
  const phase = useLoopPhase(periodMs);
  const style = useAnimatedStyle(() => ({
    transform: [
      { translateX: path.centerX + path.radiusX * Math.sin(startAngle + phase.get()) },
      { translateY: path.centerY - path.radiusY * Math.cos(startAngle + phase.get()) },
    ],
  }));

  return (
    <Animated.View style={[{ position: 'absolute' }, style]}>
      <GlassOrb color={color} diameter={diameter} icon={ENVIRONMENT_ICONS[environment]} />
      {children}
    </Animated.View>
  );
}
