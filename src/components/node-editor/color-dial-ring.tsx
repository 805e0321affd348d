import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useDialGesture } from '@/hooks/use-dial-gesture';
import { useTheme } from '@/providers/theme-provider';
import { playSelectionHaptic } from '@/services/haptics';
import { getAdjustableProps } from '@/utils/adjustable-props';
import { DIAL_TOUCH_MARGIN, getDialPoint } from '@/utils/dial-geometry';
import { getNoiseColorHex, getNoiseColorName } from '@/utils/node-appearance';
import { stepNodeSetting } from '@/utils/node-steps';
import { ColorDialTrack } from './color-dial-track';

const THUMB_RADIUS = 15;
const THUMB_STYLE = {
  position: 'absolute',
  left: -THUMB_RADIUS,
  top: -THUMB_RADIUS,
  width: 2 * THUMB_RADIUS,
  height: 2 * THUMB_RADIUS,
  borderRadius: THUMB_RADIUS,
  borderWidth: 3,
  boxShadow: '0 1px 6px #00000066',
} as const;

interface ColorDialRingProps {
  radius: number;
  value: number;
  valueText: string;
  onChange(value: number): void;
}

/** The part of the dial that turns: its track and thumb, with `DIAL_TOUCH_MARGIN` around them. */
export function ColorDialRing({ radius, value, valueText, onChange }: ColorDialRingProps): ReactNode {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const dial = { x: radius + DIAL_TOUCH_MARGIN, y: radius + DIAL_TOUCH_MARGIN, radius };

  function handleChange(nextValue: number): void {
    if (getNoiseColorName(nextValue) !== getNoiseColorName(value)) playSelectionHaptic();
    onChange(nextValue);
  }

  const [gesture, thumbValue] = useDialGesture(dial, value, handleChange);
  const thumbPositionStyle = useAnimatedStyle(() => {
    const { x, y } = getDialPoint(dial, thumbValue.get());
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  const thumbColorStyle = { borderColor: colors.thumb, backgroundColor: getNoiseColorHex(value, scheme) };

  return (
    <GestureDetector gesture={gesture}>
      <View
        style={{ width: 2 * dial.x, height: getDialPoint(dial, 0).y + DIAL_TOUCH_MARGIN }}
        {...getAdjustableProps(t('nodeEditor.color'), valueText, (direction) =>
          onChange(stepNodeSetting('color', value, direction)),
        )}
      >
        <ColorDialTrack dial={dial} />
        <Animated.View style={[THUMB_STYLE, thumbColorStyle, thumbPositionStyle]} />
      </View>
    </GestureDetector>
  );
}
