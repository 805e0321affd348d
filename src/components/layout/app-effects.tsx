import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { useRotationNavigation } from '@/hooks/use-rotation-navigation';
import { useScreenAnalytics } from '@/hooks/use-screen-analytics';
import { usePrefsStore } from '@/hooks/use-stores';
import { useToastTimeout } from '@/hooks/use-toast-timeout';
import { useUnlockNavigation } from '@/hooks/use-unlock-navigation';
import { useRuntime } from '@/providers/runtime-context';
import { useTheme } from '@/providers/theme-provider';

/** Runs the app-wide effects in a leaf component, so that their state changes render no screen. */
export function AppEffects(): ReactNode {
  const { system } = useRuntime().services;
  const { scheme, colors } = useTheme();
  const appearance = usePrefsStore((state) => state.appearance);

  useRotationNavigation();
  useUnlockNavigation();
  useScreenAnalytics();
  useToastTimeout();
  useEffect(() => {
    system.setAppearance(appearance, colors.background);
  }, [system, appearance, colors.background]);

  return <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />;
}
