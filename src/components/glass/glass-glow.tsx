import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { GLASS_RADIUS, GlassCanvas } from './glass-canvas';

const GLOW_SCALE = 2.3;

interface GlassGlowProps {
  tint: string;
  /** The diameter of the orb that the glow surrounds. */
  diameter: number;
}

/** The light around an orb. It is drawn at the orb's size and scaled up, which keeps its Android bitmap small. */
export function GlassGlow({ tint, diameter }: GlassGlowProps): ReactNode {
  const gradientId = useId();

  return (
    <View pointerEvents="none" className="absolute inset-0" style={{ transform: [{ scale: GLOW_SCALE }] }}>
      <GlassCanvas diameter={diameter}>
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={tint} stopOpacity={0.2} />
            <Stop offset={0.4} stopColor={tint} stopOpacity={0.19} />
            <Stop offset={0.58} stopColor={tint} stopOpacity={0.085} />
            <Stop offset={0.78} stopColor={tint} stopOpacity={0.025} />
            <Stop offset={1} stopColor={tint} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle r={GLASS_RADIUS} fill={`url(#${gradientId})`} />
      </GlassCanvas>
    </View>
  );
}
