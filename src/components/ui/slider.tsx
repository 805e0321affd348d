import NativeSlider from '@react-native-community/slider';
import { clampNumber } from '@synth/dsp/math';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useLanguage } from '@/hooks/use-language';
import { useRuntime } from '@/providers/runtime-context';
import { useTheme } from '@/providers/theme-provider';
import { getAdjustableProps } from '@/utils/adjustable-props';

/** Screen reader steps from one end of the range to the other. */
const ACCESSIBILITY_STEP_COUNT = 20;
const UNIT_RANGE = { minimum: 0, maximum: 1 };

export interface SliderProps {
  label: string;
  value: number;
  /** The value in words or units. */
  valueText: string;
  range?: { minimum: number; maximum: number };
  step?: number;
  /** For a value that means a physical side, such as balance. */
  isAlwaysLeftToRight?: boolean;
  onChange(value: number): void;
}

/** A slider without a visible label. One drag is one undo step. */
export function Slider({
  label,
  value,
  valueText,
  range = UNIT_RANGE,
  step = 0.01,
  isAlwaysLeftToRight = false,
  onChange,
}: SliderProps): ReactNode {
  const { colors, scheme } = useTheme();
  const { direction } = useLanguage();
  const mixStore = useRuntime().stores.mix;
  // Feeding each change back during a drag makes the native thumb jitter.
  const [dragStartValue, setDragStartValue] = useState<number | null>(null);

  function emitValue(rawValue: number): void {
    // The native slider reports single-precision floats, such as 0.699999988.
    const steppedValue = Number((Math.round(rawValue / step) * step).toFixed(4));
    onChange(clampNumber(steppedValue, range.minimum, range.maximum));
  }

  function handleStep(stepDirection: number): void {
    emitValue(value + stepDirection * Math.max(step, (range.maximum - range.minimum) / ACCESSIBILITY_STEP_COUNT));
  }

  function handleSlidingStart(): void {
    setDragStartValue(value);
    mixStore.getState().startGesture();
  }

  function handleSlidingComplete(finalValue: number): void {
    emitValue(finalValue);
    mixStore.getState().finishGesture();
    setDragStartValue(null);
  }

  return (
    <View {...getAdjustableProps(label, valueText, handleStep)}>
      {/* Android mirrors a slider inside a right-to-left layout and iOS does not, so `inverted` does it for both. */}
      <View aria-hidden style={{ direction: 'ltr' }}>
        <NativeSlider
          style={{ height: 44 }}
          value={dragStartValue ?? value}
          minimumValue={range.minimum}
          maximumValue={range.maximum}
          step={step}
          inverted={direction === 'rtl' && !isAlwaysLeftToRight}
          tapToSeek
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.track}
          thumbTintColor={scheme === 'dark' ? colors.thumb : colors.accent}
          onSlidingStart={handleSlidingStart}
          onValueChange={emitValue}
          onSlidingComplete={handleSlidingComplete}
        />
      </View>
    </View>
  );
}
