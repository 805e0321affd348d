import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { useTheme } from '@/providers/theme-provider';
import { playImpactHaptic } from '@/services/haptics';

const HOLD_MS = 1500;
const RELEASE_MS = 150;
const DIAMETER = 96;

interface TouchLockButtonProps {
  onUnlock(): void;
}

/** Releases the touch lock after a hold, during which the button fills. A screen reader activates it directly. */
export function TouchLockButton({ onUnlock }: TouchLockButtonProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isHeld, setIsHeld] = useState(false);

  function handleUnlock(): void {
    playImpactHaptic();
    onUnlock();
  }

  return (
    <View className="items-center gap-4">
      <View className="gap-1">
        <AppText aria-hidden tone="muted" align="center">
          {t('player.unlock')}
        </AppText>
        <AppText variant="description" tone="muted" align="center">
          {t('player.lockedHint')}
        </AppText>
      </View>
      <Pressable
        role="button"
        aria-label={t('player.unlock')}
        accessibilityActions={[{ name: 'activate' }]}
        className="rounded-pill border-border items-center justify-center border"
        style={{ width: DIAMETER, height: DIAMETER }}
        delayLongPress={HOLD_MS}
        onPressIn={() => setIsHeld(true)}
        onPressOut={() => setIsHeld(false)}
        onLongPress={handleUnlock}
        onAccessibilityAction={handleUnlock}
        onAccessibilityTap={handleUnlock}
      >
        <Animated.View
          style={{
            ...StyleSheet.absoluteFill,
            borderRadius: DIAMETER / 2,
            backgroundColor: colors.track,
            transform: [{ scale: isHeld ? 1 : 0 }],
            transitionProperty: 'transform',
            transitionDuration: isHeld ? HOLD_MS : RELEASE_MS,
            transitionTimingFunction: 'linear',
          }}
        />
        <Icon name="lock-outline" size={32} tone="muted" />
      </Pressable>
    </View>
  );
}
