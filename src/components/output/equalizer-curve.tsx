import { type ReactNode, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import { useMixStore } from '@/hooks/use-stores';
import { useTheme } from '@/providers/theme-provider';
import { createCurvePath } from '@/utils/curve-path';
import { GRAPH_HEIGHT, getGainY, getResponsePoints } from './equalizer-geometry';

interface EqualizerCurveProps {
  width: number;
}

export function EqualizerCurve({ width }: EqualizerCurveProps): ReactNode {
  const { colors } = useTheme();
  const settings = useMixStore((state) => state.mix.eq);
  const gradientId = useId();
  const path = `M${createCurvePath(getResponsePoints(settings, width))}`;

  return (
    <Svg width={width} height={GRAPH_HEIGHT} style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} gradientUnits="userSpaceOnUse" x1={0} y1={0} x2={0} y2={GRAPH_HEIGHT}>
          <Stop offset={0} stopColor={colors.accent} stopOpacity={0.36} />
          <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Line x1={0} x2={width} y1={getGainY(0)} y2={getGainY(0)} stroke={colors.border} />
      <Path d={`${path}V${GRAPH_HEIGHT}H0Z`} fill={`url(#${gradientId})`} />
      <Path d={path} fill="none" stroke={colors.accent} strokeWidth={2} />
    </Svg>
  );
}
