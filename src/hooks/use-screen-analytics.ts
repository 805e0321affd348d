import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import * as v from 'valibot';
import { screenNameSchema } from '@/models/analytics-event';
import { useRuntime } from '@/providers/runtime-context';

export function useScreenAnalytics(): void {
  const analyticsStore = useRuntime().stores.analytics;
  const screen = usePathname().split('/')[1] || 'pad';

  useEffect(() => {
    if (v.is(screenNameSchema, screen))
      analyticsStore.getState().recordEvent({ type: 'screenOpens', screen, count: 1 });
  }, [analyticsStore, screen]);
}
