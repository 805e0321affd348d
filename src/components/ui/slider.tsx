import NativeSlider from '@react-native-community/slider';
import { clampNumber } from '@synth/dsp/math';
import { type ReactNode, useEffect, useState } from 'react';
import { I18nManager, Platform, View } from 'react-native';
import { useLanguage } from '@/hooks/use-language';
import { useRuntime } from '@/providers/runtime-context';
import { useTheme } from '@/providers/theme-provider';
import { getAdjustableProps } from '@/utils/adjustable-props';

/** Screen reader steps from one end of the range to the other. */
const ACCESSIBILITY_STEP_COUNT = 20;
const UNIT_RANGE = { minimum: 0, maximum: 1 };

/** Android's slider follows the layout direction. iOS's follows the device language, which may differ from the app's. */
function needsInversion(direction: 'ltr' | 'rtl'): boolean {
  return Platform.OS !== 'android' && (direction === 'rtl') !== I18nManager.getConstants().isRTL;
}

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
  const language = useLanguage();
  const direction = isAlwaysLeftToRight ? 'ltr' : language.direction;
  const mixStore = useRuntime().stores.mix;
  // The native slider counts steps from the minimum, because it rounds values to single precision and treats 0 as unset.
  const stepCount = Math.round((range.maximum - range.minimum) / step);
  const stepIndex = Math.round((value - range.minimum) / step);
  // Feeding each change back during a drag makes the native thumb jitter.
  const [dragStartIndex, setDragStartIndex] = useState<number | null>(null);

  // Unmounting during a drag must not leave its undo step open.
  useEffect(() => mixStore.getState().finishGesture, [mixStore]);

  function selectStep(nextIndex: number): void {
    onChange(Number((range.minimum + clampNumber(Math.round(nextIndex), 0, stepCount) * step).toFixed(4)));
  }

  function handleStep(stepDirection: number): void {
    selectStep(stepIndex + stepDirection * Math.max(1, Math.round(stepCount / ACCESSIBILITY_STEP_COUNT)));
  }

  function handleSlidingStart(): void {
    setDragStartIndex(stepIndex);
    mixStore.getState().startGesture();
  }

  function handleSlidingComplete(finalIndex: number): void {
    selectStep(finalIndex);
    mixStore.getState().finishGesture();
    setDragStartIndex(null);
  }

  return (
    <View {...getAdjustableProps(label, valueText, handleStep)}>
      <View aria-hidden style={{ direction }}>
        <NativeSlider
          style={{ height: 44 }}
          value={dragStartIndex ?? stepIndex}
          minimumValue={0}
          maximumValue={stepCount}
          step={1}
          inverted={needsInversion(direction)}
          tapToSeek
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.track}
          thumbTintColor={scheme === 'dark' ? colors.thumb : colors.accent}
          onSlidingStart={handleSlidingStart}
          onValueChange={selectStep}
          onSlidingComplete={handleSlidingComplete}
        />
      </View>
    </View>
  );
}
