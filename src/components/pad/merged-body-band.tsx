import type { ReactNode } from 'react';
import { type DerivedValue, useAnimatedProps } from 'react-native-reanimated';
import { AnimatedPath } from '@/components/ui/animated-path';
import { formatOutlinePath } from '@/utils/pad/merged-outline';
import type { OutlineSnapshot } from '@/utils/pad/outline-snapshot';

/** A shape outside the view box. For an empty path, iOS paints the gradient over the whole canvas. */
const OFFSCREEN_PATH = 'M9000 9000h1v1Z';

interface MergedBodyBandProps {
  snapshot: DerivedValue<OutlineSnapshot | undefined>;
  paint: string;
  width: number;
  opacity: number;
  /** When set, the band also fills what it encloses. */
  fillOpacity?: number;
}

/** A stroke along the inside of a merged outline. */
export function MergedBodyBand({ snapshot, paint, width, opacity, fillOpacity }: MergedBodyBandProps): ReactNode {
  const pathProps = useAnimatedProps(() => {
    const drawn = snapshot.get();
    return { d: drawn?.outline.length ? formatOutlinePath(drawn.outline, drawn.origin, width / 2) : OFFSCREEN_PATH };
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
