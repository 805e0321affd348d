import { type ReactNode, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { useTheme } from '@/providers/theme-provider';
import type { EngineActivity } from '@/services/engine/engine-activity';

const RING_RADIUS_FRACTIONS = [1 / 3, 2 / 3];
/** Half the width of the cone of view at the wall, as a fraction of the room's radius. */
const CONE_SPREAD = 0.44;

interface RoomBackdropProps {
  radius: number;
  activity: SharedValue<EngineActivity>;
}

/** The floor, and the listener with a cone that follows the direction of their head. */
export function RoomBackdrop({ radius, activity }: RoomBackdropProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const gradientId = useId();
  const headStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${activity.get().headYawDeg.toFixed(1)}deg` }] }));

  return (
    <View
      aria-hidden
      pointerEvents="none"
      className="rounded-pill border-border bg-card absolute inset-0 justify-between overflow-hidden border py-2"
    >
      <Animated.View style={[StyleSheet.absoluteFill, { alignItems: 'center', justifyContent: 'center' }, headStyle]}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`${-radius} ${-radius} ${2 * radius} ${2 * radius}`}
          style={StyleSheet.absoluteFill}
        >
          <Defs>
            <RadialGradient id={gradientId} gradientUnits="userSpaceOnUse" cx={0} cy={0} r={radius}>
              <Stop offset={0.1} stopColor={colors.accent} stopOpacity={0.3} />
              <Stop offset={0.95} stopColor={colors.accent} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          {RING_RADIUS_FRACTIONS.map((fraction) => (
            <Circle key={fraction} r={radius * fraction} fill="none" stroke={colors.border} />
          ))}
          <Path d={`M0 0L${-CONE_SPREAD * radius} ${-radius}H${CONE_SPREAD * radius}Z`} fill={`url(#${gradientId})`} />
        </Svg>
        <View className="rounded-pill border-accent bg-surface size-11 items-center justify-center border">
          <Icon name="headphones" size={24} />
        </View>
      </Animated.View>
      <AppText variant="caption" tone="muted" align="center">
        {t('space.front')}
      </AppText>
      <AppText variant="caption" tone="muted" align="center">
        {t('space.behind')}
      </AppText>
    </View>
  );
}
