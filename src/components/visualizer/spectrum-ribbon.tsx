import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs } from 'react-native-svg';
import { useMeasuredSize } from '@/hooks/use-measured-size';
import { type SpectrumSource, useSpectrumLayers } from '@/hooks/use-spectrum-layers';
import { LAYER_TIME_CONSTANTS_SECONDS } from '@/utils/spectrum-layers';
import { RibbonLayer } from './ribbon-layer';
import { SpectrumGradient } from './spectrum-gradient';

/** Draws the live spectrum on a logarithmic frequency axis. It fills its parent. */
export function SpectrumRibbon(source: SpectrumSource): ReactNode {
  const spectrum = useSpectrumLayers(source);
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
          {LAYER_TIME_CONSTANTS_SECONDS.map((timeConstantSeconds, layerIndex) => (
            <RibbonLayer
              key={timeConstantSeconds}
              spectrum={spectrum}
              layerIndex={layerIndex}
              size={size}
              paint={`url(#${gradientId})`}
            />
          ))}
        </Svg>
      )}
    </View>
  );
}
