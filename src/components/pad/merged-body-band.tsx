import type { ReactNode } from 'react';
import { type DerivedValue, useAnimatedProps } from 'react-native-reanimated';
import { AnimatedPath } from '@/components/ui/animated-path';
import { formatOutlinePath } from '@/utils/pad/merged-outline';
import type { NodeLayout } from '@/utils/pad/pad-layout';

interface MergedBodyBandProps {
  nodeLayout: DerivedValue<NodeLayout | undefined>;
  paint: string;
  width: number;
  opacity: number;
  /** When set, the band also fills what it encloses. */
  fillOpacity?: number;
}

/** A stroke along the inside of a merged outline. */
export function MergedBodyBand({ nodeLayout, paint, width, opacity, fillOpacity }: MergedBodyBandProps): ReactNode {
  const pathProps = useAnimatedProps(() => {
    const node = nodeLayout.get();
    return { d: node ? formatOutlinePath(node.outline, node, width / 2) : '' };
  });

  return (
    <AnimatedPath
      animatedProps={pathProps}
      fill={fillOpacity ? paint : 'none'}
      fillOpacity={fillOpacity}
      stroke={paint}
      strokeWidth={width}
      strokeOpacity={opacity}
      strokeLinejoin="round"
    />
  );
}
