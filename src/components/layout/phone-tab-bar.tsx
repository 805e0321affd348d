import { clsx } from 'clsx';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { GlassSurface } from '@/components/ui/glass-surface';
import { Icon } from '@/components/ui/icon';
import { PHONE_TAB_BAR_HEIGHT, TAB_BAR_MARGIN } from '@/constants/layout';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { TAB_ROLE, TABS, type TabBarProps } from './tabs';

const COMPACT_SIDE_MARGIN = 4;

export function PhoneTabBar({ activeRouteName }: TabBarProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { isCompact } = useWindowLayout();
  const sideMargin = isCompact ? COMPACT_SIDE_MARGIN : TAB_BAR_MARGIN;

  return (
    <GlassSurface
      role="tablist"
      cornerRadius={PHONE_TAB_BAR_HEIGHT / 2}
      className="absolute flex-row p-1"
      style={{
        height: PHONE_TAB_BAR_HEIGHT,
        bottom: Math.max(insets.bottom, TAB_BAR_MARGIN),
        left: insets.left + sideMargin,
        right: insets.right + sideMargin,
      }}
    >
      {TABS.map((tab) => {
        const isActive = tab.routeName === activeRouteName;
        const tone = isActive ? 'primary' : 'muted';
        return (
          <AppPressable
            key={tab.routeName}
            role={TAB_ROLE}
            aria-label={t(tab.labelKey)}
            aria-selected={isActive}
            className={clsx(
              'rounded-sheet min-w-11 shrink grow items-center justify-center gap-0.5 overflow-hidden',
              isActive && 'bg-primary-soft',
            )}
            onPress={() => router.navigate(tab.href)}
          >
            <Icon name={tab.icon} size={21} tone={tone} />
            <AppText
              variant={isCompact ? 'compact' : 'caption'}
              tone={tone}
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.15}
              className="max-w-full min-w-9"
            >
              {t(tab.labelKey)}
            </AppText>
          </AppPressable>
        );
      })}
    </GlassSurface>
  );
}
