import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { HasTabBarContext } from '@/hooks/use-content-insets';
import { usePrefsStore } from '@/hooks/use-stores';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { PhoneTabBar } from './phone-tab-bar';
import { TabletTabBar } from './tablet-tab-bar';
import { TABS } from './tabs';

export function TabNavigator(): ReactNode {
  const TabBar = useWindowLayout().isTablet ? TabletTabBar : PhoneTabBar;
  const isTourDone = usePrefsStore((state) => state.tourDone);

  if (!isTourDone) return <Redirect href="/tour" />;
  return (
    <HasTabBarContext value={true}>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={({ state }) => <TabBar activeRouteName={state.routes[state.index]?.name} />}
      >
        {TABS.map((tab) => (
          <Tabs.Screen key={tab.routeName} name={tab.routeName} />
        ))}
      </Tabs>
    </HasTabBarContext>
  );
}
