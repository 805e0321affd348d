import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs } from 'react-native-svg';
import { type SpectrumSource, useLiveSpectrum } from '@/hooks/use-live-spectrum';
import { useMeasuredSize } from '@/hooks/use-measured-size';
import { RibbonLayer } from './ribbon-layer';
import { RIBBON_RIPPLES } from './ribbon-path';
import { SpectrumGradient } from './spectrum-gradient';

const MAX_THICKNESS_PER_WIDTH = 0.62;

/** Draws the live spectrum on a logarithmic frequency axis. It fills its parent. */
export function SpectrumRibbon(source: SpectrumSource): ReactNode {
  const spectrum = useLiveSpectrum(source);
  const [parentSize, handleLayout] = useMeasuredSize();
  const gradientId = useId();
  // Android allocates a bitmap of the SVG's size for each frame.
  const size = parentSize && {
    width: parentSize.width,
    height: Math.min(parentSize.height, parentSize.width * MAX_THICKNESS_PER_WIDTH),
  };

  return (
    <View
      aria-hidden
      testID="spectrum-ribbon"
      pointerEvents="none"
      className="flex-1 justify-center self-stretch"
      onLayout={handleLayout}
    >
      {size && (
        <Svg width={size.width} height={size.height} style={{ position: 'absolute' }}>
          <Defs>
            <SpectrumGradient id={gradientId} width={size.width} />
          </Defs>
          {RIBBON_RIPPLES.map((ripple) => (
            <RibbonLayer
              key={ripple.cycleCount}
              spectrum={spectrum}
              ripple={ripple}
              size={size}
              paint={`url(#${gradientId})`}
            />
          ))}
        </Svg>
      )}
    </View>
  );
}
