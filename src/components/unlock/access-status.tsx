import { BLACK_COLOR, BLUE_COLOR, PINK_COLOR, VIOLET_COLOR } from '@synth/noise/noise-color';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { GlassOrb } from '@/components/glass/glass-orb';
import { AppText } from '@/components/ui/app-text';
import type { IconName } from '@/components/ui/icon';
import { useAccessSummary } from '@/hooks/use-access-summary';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { type Access, TRIAL_SECONDS } from '@/models/entitlement';
import { useTheme } from '@/providers/theme-provider';

const RING_RADIUS = 48;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

const ORBS: Record<Access, { color: number; icon: IconName }> = {
  trial: { color: VIOLET_COLOR, icon: 'weather-night' },
  expired: { color: BLACK_COLOR, icon: 'timer-sand-complete' },
  unverified: { color: BLUE_COLOR, icon: 'wifi-off' },
  subscribed: { color: PINK_COLOR, icon: 'check' },
  lifetime: { color: PINK_COLOR, icon: 'infinity' },
};

/** The current plan, or the remaining trial time as a ring around a glass node. */
export function AccessStatus(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { access, remainingSeconds, text } = useAccessSummary();
  const size = useWindowLayout().isCompact ? 96 : 128;
  const explanation = t(`unlock.explanations.${access}`);
  useAnnouncement(explanation);

  return (
    <View className="items-center gap-2 px-2 pt-5">
      <View aria-hidden className="mb-2 items-center justify-center" style={{ width: size, height: size }}>
        <GlassOrb diameter={size * 0.75} {...ORBS[access]} />
        {access === 'trial' && (
          <Svg
            width={size}
            height={size}
            viewBox="-50 -50 100 100"
            fill="none"
            strokeWidth={2.5}
            style={StyleSheet.absoluteFill}
          >
            <Circle r={RING_RADIUS} stroke={colors.track} />
            <Circle
              r={RING_RADIUS}
              stroke={colors.accent}
              strokeLinecap="round"
              strokeDasharray={[(RING_LENGTH * remainingSeconds) / TRIAL_SECONDS, RING_LENGTH]}
              transform="rotate(-90)"
            />
          </Svg>
        )}
      </View>
      <AppText role="heading" variant="heading" align="center">
        {text}
      </AppText>
      <AppText variant="paragraph" tone="muted" align="center">
        {explanation}
      </AppText>
    </View>
  );
}
