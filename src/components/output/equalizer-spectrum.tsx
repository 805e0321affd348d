import { type ReactNode, useId } from 'react';
import { StyleSheet } from 'react-native';
import { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Defs } from 'react-native-svg';
import { AnimatedPath } from '@/components/ui/animated-path';
import { SpectrumGradient } from '@/components/visualizer/spectrum-gradient';
import { useLiveSpectrum } from '@/hooks/use-live-spectrum';
import { createCurvePath } from '@/utils/curve-path';
import { GRAPH_HEIGHT, SPECTRUM_AXIS_FRACTIONS } from './equalizer-geometry';

const SPECTRUM_HEIGHT = GRAPH_HEIGHT * 0.5;

function createSpectrumArea(heights: readonly number[], width: number, extent: number): string {
  'worklet';
  const points = SPECTRUM_AXIS_FRACTIONS.map((fraction, index) => ({
    x: fraction * width,
    y: GRAPH_HEIGHT - (heights[index] ?? 0) * extent,
  }));
  return `M${createCurvePath([{ x: 0, y: GRAPH_HEIGHT }].concat(points, { x: width, y: GRAPH_HEIGHT }))}Z`;
}

interface EqualizerSpectrumProps {
  width: number;
}

export function EqualizerSpectrum({ width }: EqualizerSpectrumProps): ReactNode {
  const { heights, scale } = useLiveSpectrum();
  const gradientId = useId();
  const animatedProps = useAnimatedProps(() => ({
    d: createSpectrumArea(heights.get(), width, SPECTRUM_HEIGHT * scale.get()),
  }));

  return (
    <Svg width={width} height={GRAPH_HEIGHT} style={StyleSheet.absoluteFill}>
      <Defs>
        <SpectrumGradient id={gradientId} width={width} />
      </Defs>
      <AnimatedPath animatedProps={animatedProps} fill={`url(#${gradientId})`} fillOpacity={0.3} />
    </Svg>
  );
}
