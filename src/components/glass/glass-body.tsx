import { type ReactNode, useId } from 'react';
import { Circle, Defs, LinearGradient, RadialGradient, Stop } from 'react-native-svg';
import { compositeColor } from '@/utils/palette';
import { GLASS_RADIUS } from './glass-canvas';

const RIM_WIDTH = 3;

interface GlassBodyProps {
  tint: string;
}

/** An orb's body, clear in the middle and dense at the edge, and its lit rim. Renders inside `GlassCanvas`. */
export function GlassBody({ tint }: GlassBodyProps): ReactNode {
  const bodyId = useId();
  const rimId = useId();

  return (
    <>
      <Defs>
        <RadialGradient id={bodyId}>
          <Stop offset={0.45} stopColor={tint} stopOpacity={0.14} />
          <Stop offset={0.75} stopColor={tint} stopOpacity={0.22} />
          <Stop offset={0.9} stopColor={tint} stopOpacity={0.36} />
          <Stop offset={1} stopColor={tint} stopOpacity={0.58} />
        </RadialGradient>
        <LinearGradient id={rimId} x1="0.15" y1="0.15" x2="0.85" y2="0.85">
          <Stop offset={0} stopColor={compositeColor('#ffffff', 0.45, tint)} />
          <Stop offset={0.5} stopColor={tint} stopOpacity={0.7} />
          <Stop offset={1} stopColor={tint} />
        </LinearGradient>
      </Defs>
      <Circle
        r={GLASS_RADIUS - RIM_WIDTH / 2}
        fill={`url(#${bodyId})`}
        stroke={`url(#${rimId})`}
        strokeWidth={RIM_WIDTH}
      />
    </>
  );
}
