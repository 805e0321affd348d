import type { ReactNode } from 'react';
import { useAnimatedProps } from 'react-native-reanimated';
import { AnimatedPath } from '@/components/ui/animated-path';
import type { LiveSpectrum } from '@/hooks/use-live-spectrum';
import type { Extent } from '@/utils/geometry';
import { createRibbonPath, type Ripple } from './ribbon-path';

interface RibbonLayerProps {
  spectrum: LiveSpectrum;
  ripple: Ripple;
  size: Extent;
  paint: string;
}

export function RibbonLayer({ spectrum, ripple, size, paint }: RibbonLayerProps): ReactNode {
  const { heights, animationSeconds, scale } = spectrum;
  const { width, height } = size;

  const animatedProps = useAnimatedProps(() => {
    const thickness = scale.get() * height;
    return {
      d: createRibbonPath(heights.get(), ripple, animationSeconds.get(), { width, centerY: height / 2, thickness }),
    };
  });

  return (
    <AnimatedPath
      animatedProps={animatedProps}
      fill={paint}
      fillOpacity={0.11}
      stroke={paint}
      strokeOpacity={1 - ripple.depth / 2}
      strokeWidth={1.2}
    />
  );
}
