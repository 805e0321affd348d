import { hasInterval } from '@synth/music/harmony/intervals';
import { type ReactNode, useId } from 'react';
import Svg, { Circle, Defs, Polygon, RadialGradient, Stop } from 'react-native-svg';
import { useTheme } from '@/providers/theme-provider';
import { PITCH_CLASSES, type SoundingChord } from '@/utils/music-labels';
import { DISC_RADIUS, getWheelPoint, WHEEL_CENTER, WHEEL_DIAMETER } from './wheel-geometry';

const DISC = { cx: WHEEL_CENTER, cy: WHEEL_CENTER, r: DISC_RADIUS };

interface ChordDiscProps {
  chord: SoundingChord | null;
}

/** A glass disc with a polygon through the chord's notes. Both fade toward the center, where the chord's name is. */
export function ChordDisc({ chord }: ChordDiscProps): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  const gradient = `url(#${gradientId})`;
  const tint = chord ? colors.accent : colors.outline;
  const vertices = PITCH_CLASSES.filter(
    (pitchClass) => chord && hasInterval(chord.intervalMask, pitchClass - chord.rootPitchClass),
  ).map((pitchClass) => ({ pitchClass, ...getWheelPoint(pitchClass, DISC_RADIUS) }));

  return (
    <Svg aria-hidden width={WHEEL_DIAMETER} height={WHEEL_DIAMETER}>
      <Defs>
        <RadialGradient id={gradientId} gradientUnits="userSpaceOnUse" {...DISC}>
          <Stop offset={0.3} stopColor={tint} stopOpacity={0.08} />
          <Stop offset={0.7} stopColor={tint} stopOpacity={0.25} />
          <Stop offset={1} stopColor={tint} stopOpacity={1} />
        </RadialGradient>
      </Defs>
      <Circle {...DISC} fill={gradient} fillOpacity={0.16} stroke={tint} strokeOpacity={0.35} />
      {chord && (
        <Polygon
          points={vertices.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill={gradient}
          fillOpacity={0.45}
          stroke={gradient}
          strokeLinejoin="round"
        />
      )}
      {vertices.map(({ pitchClass, x, y }) => (
        <Circle key={pitchClass} cx={x} cy={y} r={2.5} fill={tint} />
      ))}
    </Svg>
  );
}
