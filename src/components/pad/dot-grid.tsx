import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/providers/theme-provider';
import { mixValues } from '@/utils/geometry';
import type { PadMetrics } from '@/utils/pad/pad-metrics';

const DOT_SPACING = 40;

function getDotOffsets(start: number, end: number): number[] {
  const gapCount = Math.max(1, Math.round((end - start) / DOT_SPACING));
  return Array.from({ length: gapCount + 1 }, (_, index) => mixValues(start, end, index / gapCount));
}

interface DotGridProps {
  metrics: PadMetrics;
}

/** Marks the area in which nodes move. */
export function DotGrid({ metrics }: DotGridProps): ReactNode {
  const { colors } = useTheme();
  const path = getDotOffsets(metrics.top, metrics.bottom)
    .flatMap((y) => getDotOffsets(metrics.left, metrics.right).map((x) => `M${x} ${y}h0.1`))
    .join('');

  return (
    <Svg width={metrics.width} height={metrics.height}>
      <Path d={path} fill="none" stroke={colors.track} strokeWidth={2} strokeLinecap="round" />
    </Svg>
  );
}
