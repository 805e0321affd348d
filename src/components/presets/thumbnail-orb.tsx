import { type ReactNode, useId } from 'react';
import { Circle, Defs, G, RadialGradient, Stop } from 'react-native-svg';
import { GlassBody } from '@/components/glass/glass-body';
import { GLASS_RADIUS } from '@/components/glass/glass-canvas';
import { GlassReflections } from '@/components/glass/glass-reflections';
import { useTheme } from '@/providers/theme-provider';
import { getNoiseColorHex } from '@/utils/node-appearance';
import type { ThumbnailOrb as ThumbnailOrbProps } from '@/utils/thumbnail-layout';

/** Renders inside `GlassCanvas`. */
export function ThumbnailOrb({ node, x, y, radius }: ThumbnailOrbProps): ReactNode {
  const tint = getNoiseColorHex(node.color, useTheme().scheme);
  const glowId = useId();

  return (
    <G transform={`translate(${x * GLASS_RADIUS} ${y * GLASS_RADIUS}) scale(${radius})`}>
      <Defs>
        <RadialGradient id={glowId}>
          <Stop offset={0.3} stopColor={tint} stopOpacity={0.22} />
          <Stop offset={1} stopColor={tint} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle r={2 * GLASS_RADIUS} fill={`url(#${glowId})`} />
      <GlassBody tint={tint} />
      <GlassReflections tint={tint} />
    </G>
  );
}
