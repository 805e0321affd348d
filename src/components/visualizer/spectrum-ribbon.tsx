import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs } from 'react-native-svg';
import { type SpectrumSource, useLiveSpectrum } from '@/hooks/use-live-spectrum';
import { useMeasuredSize } from '@/hooks/use-measured-size';
import { RibbonLayer } from './ribbon-layer';
import { RIBBON_RIPPLES } from './ribbon-path';
import { SpectrumGradient } from './spectrum-gradient';

/** Draws the live spectrum on a logarithmic frequency axis. It fills its parent. */
export function SpectrumRibbon(source: SpectrumSource): ReactNode {
  const spectrum = useLiveSpectrum(source);
  const [size, handleLayout] = useMeasuredSize();
  const gradientId = useId();

  return (
    <View
      aria-hidden
      testID="spectrum-ribbon"
      pointerEvents="none"
      className="flex-1 self-stretch"
      onLayout={handleLayout}
    >
      {size && (
        <Svg width={size.width} height={size.height} style={StyleSheet.absoluteFill}>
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
