import { EQUALIZER_BAND_FREQUENCIES_HZ } from '@synth/output/equalizer-design';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useMeasuredSize } from '@/hooks/use-measured-size';
import { EqualizerBand } from './equalizer-band';
import { EqualizerCurve } from './equalizer-curve';
import { GRAPH_HEIGHT } from './equalizer-geometry';
import { EqualizerSpectrum } from './equalizer-spectrum';

export function EqualizerGraph(): ReactNode {
  const [size, handleLayout] = useMeasuredSize();

  return (
    <View className="-mx-4 flex-row" style={{ direction: 'ltr' }} onLayout={handleLayout}>
      {size && (
        <View
          aria-hidden
          pointerEvents="none"
          className="absolute top-6 right-0 left-0"
          style={{ height: GRAPH_HEIGHT }}
        >
          <EqualizerSpectrum width={size.width} />
          <EqualizerCurve width={size.width} />
        </View>
      )}
      {EQUALIZER_BAND_FREQUENCIES_HZ.map((frequencyHz, bandIndex) => (
        <EqualizerBand key={frequencyHz} bandIndex={bandIndex} frequencyHz={frequencyHz} />
      ))}
    </View>
  );
}
