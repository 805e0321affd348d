import type { ReactNode } from 'react';
import { useAnimatedProps } from 'react-native-reanimated';
import { AnimatedPath } from '@/components/ui/animated-path';
import type { Size } from '@/hooks/use-measured-size';
import type { LiveSpectrum } from '@/hooks/use-spectrum-layers';
import { createRibbonPath } from './ribbon-path';

/** How much smaller and fainter each layer is than the one around it. */
const LAYER_STEP = 0.18;
/** The lower half is a shorter reflection of the upper half. */
const REFLECTION_RATIO = 0.7;
const MAX_EXTENT_PER_WIDTH = 0.36;

interface RibbonLayerProps {
  spectrum: LiveSpectrum;
  layerIndex: number;
  size: Size;
  paint: string;
}

export function RibbonLayer({ spectrum, layerIndex, size, paint }: RibbonLayerProps): ReactNode {
  const { heights, scale } = spectrum;
  const { width, height } = size;
  const fullExtent = Math.min(height / (1 + REFLECTION_RATIO), width * MAX_EXTENT_PER_WIDTH);
  const layerFactor = 1 - layerIndex * LAYER_STEP;

  const animatedProps = useAnimatedProps(() => {
    const centerY = (height + fullExtent * scale.get() * (1 - REFLECTION_RATIO)) / 2;
    const extent = fullExtent * layerFactor * scale.get();
    return { d: createRibbonPath(heights.get()[layerIndex] ?? [], width, centerY, extent, extent * REFLECTION_RATIO) };
  });

  return (
    <AnimatedPath
      animatedProps={animatedProps}
      fill={paint}
      fillOpacity={0.13}
      stroke={paint}
      strokeOpacity={layerFactor ** 2}
      strokeWidth={1.2}
    />
  );
}
