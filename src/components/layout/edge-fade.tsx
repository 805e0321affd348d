import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '@/providers/theme-provider';

interface EdgeFadeProps {
  edge: 'top' | 'bottom';
  height: number;
}

/** Fades scrolling content into the background at one edge of its parent. */
export function EdgeFade({ edge, height }: EdgeFadeProps): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();

  return (
    <View aria-hidden pointerEvents="none" className="absolute right-0 left-0" style={{ height, [edge]: 0 }}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={colors.background} stopOpacity={edge === 'top' ? 1 : 0} />
            <Stop offset={0.5} stopColor={colors.background} stopOpacity={0.8} />
            <Stop offset={1} stopColor={colors.background} stopOpacity={edge === 'top' ? 0 : 1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
