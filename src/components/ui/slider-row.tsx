import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './app-text';
import { Slider, type SliderProps } from './slider';

interface SliderRowProps extends SliderProps {
  description?: string;
}

/** A slider under its label and value. */
export function SliderRow({ description, ...sliderProps }: SliderRowProps): ReactNode {
  return (
    <View className="-mb-2 pt-1">
      <View aria-hidden className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText className="shrink">{sliderProps.label}</AppText>
        <AppText variant="label" tone="accent">
          {sliderProps.valueText}
        </AppText>
      </View>
      {description !== undefined && (
        <AppText variant="description" tone="muted">
          {description}
        </AppText>
      )}
      <View className="-mt-1">
        <Slider {...sliderProps} />
      </View>
    </View>
  );
}
