import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';
import Svg, { Defs, RadialGradient, Stop } from 'react-native-svg';
import { OUTLINE_UNIT_RADIUS } from '@/utils/pad/merged-outline';
import { FADE_RADIUS_RATIO, type OutlineSnapshot } from '@/utils/pad/outline-snapshot';
import { MergedBodyBand } from './merged-body-band';

const FADE_RADIUS = FADE_RADIUS_RATIO * OUTLINE_UNIT_RADIUS;
const VIEW_BOX = [-FADE_RADIUS, -FADE_RADIUS, 2 * FADE_RADIUS, 2 * FADE_RADIUS].join(' ');

interface MergedBodyLayerProps {
  snapshot: DerivedValue<OutlineSnapshot | undefined>;
  tint: string;
  diameter: number;
  bands: { width: number; opacity: number; fillOpacity?: number }[];
  /** The size at which the layer is drawn, relative to the size that it is scaled to. */
  resolution: number;
}

export function MergedBodyLayer({ snapshot, tint, diameter, bands, resolution }: MergedBodyLayerProps): ReactNode {
  const gradientId = useId();
  const size = diameter * FADE_RADIUS_RATIO;
  // An even size keeps the offset on whole points.
  const drawnSize = 2 * Math.round((size * resolution) / 2);
  const offset = (diameter - drawnSize) / 2;

  return (
    <View className="absolute" style={{ left: offset, top: offset, transform: [{ scale: size / drawnSize }] }}>
      <Svg width={drawnSize} height={drawnSize} viewBox={VIEW_BOX}>
        <Defs>
          <RadialGradient id={gradientId} gradientUnits="userSpaceOnUse" cx="0" cy="0" r={FADE_RADIUS}>
            <Stop offset={1 / FADE_RADIUS_RATIO} stopColor={tint} />
            <Stop offset={1} stopColor={tint} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        {bands.map((band) => (
          <MergedBodyBand key={band.width} snapshot={snapshot} paint={`url(#${gradientId})`} {...band} />
        ))}
      </Svg>
    </View>
  );
}
