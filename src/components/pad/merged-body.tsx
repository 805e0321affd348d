import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';
import Svg, { Defs, RadialGradient, Stop } from 'react-native-svg';
import { OUTLINE_UNIT_RADIUS } from '@/utils/pad/merged-outline';
import type { NodeLayout } from '@/utils/pad/pad-layout';
import { MergedBodyBand } from './merged-body-band';

/** The distance at which a node's tint has faded out, relative to its radius. */
const FADE_RADIUS_RATIO = 1.75;
/** Nested bands approximate the gradient of `GlassBody` along any outline. The last one is the rim. */
const BANDS = [
  { width: 270, opacity: 0.05 },
  { width: 195, opacity: 0.07 },
  { width: 130, opacity: 0.1 },
  { width: 75, opacity: 0.15 },
  { width: 30, opacity: 0.85, fillOpacity: 0.16 },
];

interface MergedBodyProps {
  nodeLayout: DerivedValue<NodeLayout | undefined>;
  tint: string;
  diameter: number;
}

/**
 * The body and rim of a merged node. Each member of a cluster paints the shared outline in its own tint, which fades
 * with distance. The tints therefore blend across the necks, and no SVG is much larger than one node.
 */
export function MergedBody({ nodeLayout, tint, diameter }: MergedBodyProps): ReactNode {
  const gradientId = useId();
  const margin = Math.round((diameter * (FADE_RADIUS_RATIO - 1)) / 2);
  const size = diameter + 2 * margin;
  const fadeRadius = (OUTLINE_UNIT_RADIUS * size) / diameter;

  return (
    <View className="absolute" style={{ left: -margin, top: -margin }}>
      <Svg width={size} height={size} viewBox={[-fadeRadius, -fadeRadius, 2 * fadeRadius, 2 * fadeRadius].join(' ')}>
        <Defs>
          <RadialGradient id={gradientId} gradientUnits="userSpaceOnUse" cx="0" cy="0" r={fadeRadius}>
            <Stop offset={1 / FADE_RADIUS_RATIO} stopColor={tint} />
            <Stop offset={1} stopColor={tint} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        {BANDS.map((band) => (
          <MergedBodyBand key={band.width} nodeLayout={nodeLayout} paint={`url(#${gradientId})`} {...band} />
        ))}
      </Svg>
    </View>
  );
}
