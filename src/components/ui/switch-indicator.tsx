import type { ReactNode } from 'react';
import Animated from 'react-native-reanimated';
import { useLanguage } from '@/hooks/use-language';
import { useTheme } from '@/providers/theme-provider';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;
const TRANSITION_MS = 160;

interface SwitchIndicatorProps {
  isOn: boolean;
}

/** Draws a switch in the theme's colors and the app language's direction. Its row handles the input. */
export function SwitchIndicator({ isOn }: SwitchIndicatorProps): ReactNode {
  const { colors } = useTheme();
  const travel = useLanguage().direction === 'rtl' ? -THUMB_TRAVEL : THUMB_TRAVEL;

  return (
    <Animated.View
      style={{
        width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
        padding: TRACK_PADDING,
        borderRadius: THUMB_SIZE,
        backgroundColor: isOn ? colors.accent : colors.track,
        transitionProperty: 'backgroundColor',
        transitionDuration: TRANSITION_MS,
      }}
    >
      <Animated.View
        style={{
          width: THUMB_SIZE,
          height: THUMB_SIZE,
          borderRadius: THUMB_SIZE / 2,
          backgroundColor: colors.thumb,
          boxShadow: '0 1px 3px #00000066',
          transform: [{ translateX: isOn ? travel : 0 }],
          transitionProperty: 'transform',
          transitionDuration: TRANSITION_MS,
        }}
      />
    </Animated.View>
  );
}
