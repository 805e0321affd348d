import type { ReactNode } from 'react';
import { LinearGradient, Stop } from 'react-native-svg';
import { useTheme } from '@/providers/theme-provider';
import { NOISE_COLORS } from '@/utils/node-appearance';

interface SpectrumGradientProps {
  id: string;
  width: number;
}

/** Colors the frequency axis like the noise dial, from black at the low end to violet at the high end. */
export function SpectrumGradient({ id, width }: SpectrumGradientProps): ReactNode {
  const { scheme } = useTheme();

  return (
    <LinearGradient id={id} gradientUnits="userSpaceOnUse" x1={0} y1={0} x2={width} y2={0}>
      {NOISE_COLORS.map((stop) => (
        <Stop key={stop.name} offset={stop.color} stopColor={stop[scheme]} />
      ))}
    </LinearGradient>
  );
}
