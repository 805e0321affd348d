import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/icon';
import { useTheme } from '@/providers/theme-provider';
import { getNoiseColorHex } from '@/utils/node-appearance';
import { GlassBody } from './glass-body';
import { GlassCanvas } from './glass-canvas';
import { GlassGlow } from './glass-glow';
import { GlassReflections } from './glass-reflections';

/** A small orb's icon takes a larger share of it, so that it stays legible. */
export function getOrbIconSize(diameter: number): number {
  return Math.round(Math.min(diameter / 2, 11 + diameter / 5));
}

interface GlassOrbProps {
  /** The noise color, from 0 to 1. */
  color: number;
  diameter: number;
  icon?: IconName;
  hasGlow?: boolean;
}

/** A static glass node. It is laid out as a square of `diameter`, which its glow overflows. */
export function GlassOrb({ color, diameter, icon, hasGlow = true }: GlassOrbProps): ReactNode {
  const tint = getNoiseColorHex(color, useTheme().scheme);

  return (
    <View
      aria-hidden
      pointerEvents="none"
      className="items-center justify-center"
      style={{ width: diameter, height: diameter }}
    >
      {hasGlow && <GlassGlow tint={tint} diameter={diameter} />}
      <GlassCanvas diameter={diameter}>
        <GlassBody tint={tint} />
        <GlassReflections tint={tint} />
      </GlassCanvas>
      {icon && <Icon name={icon} size={getOrbIconSize(diameter)} />}
    </View>
  );
}
