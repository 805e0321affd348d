import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Segment } from '@/components/ui/segment';
import { TAB_BAR_MARGIN } from '@/constants/layout';
import { TAB_ROLE, TABS, type TabBarProps } from './tabs';

export function TabletTabBar({ activeRouteName }: TabBarProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <View
      pointerEvents="box-none"
      className="absolute right-4 left-4 items-center"
      style={{ top: insets.top + TAB_BAR_MARGIN }}
    >
      <View role="tablist" className="rounded-sheet border-border bg-background w-full max-w-150 flex-row border p-0.5">
        {TABS.map((tab) => (
          <Segment
            key={tab.routeName}
            role={TAB_ROLE}
            aria-selected={tab.routeName === activeRouteName}
            label={t(tab.labelKey)}
            isSelected={tab.routeName === activeRouteName}
            onPress={() => router.navigate(tab.href)}
          />
        ))}
      </View>
    </View>
  );
}
