import { DarkTheme, LocaleProvider, ThemeProvider as NavigationThemeProvider, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useLanguage } from '@/hooks/use-language';
import { useTheme } from '@/providers/theme-provider';
import { AppEffects } from './app-effects';
import { WindowRoot } from './window-root';

export function RootNavigator(): ReactNode {
  const { scheme, colors } = useTheme();
  const { direction } = useLanguage();
  const navigationTheme = {
    ...DarkTheme,
    dark: scheme === 'dark',
    colors: { ...DarkTheme.colors, background: colors.background },
  };

  return (
    <LocaleProvider direction={direction}>
      <NavigationThemeProvider value={navigationTheme}>
        <WindowRoot>
          {/* The full-screen back swipe of iOS would compete with sliders, the dial and the tour. */}
          <Stack
            screenOptions={{ headerShown: false, animation: 'slide_from_bottom', fullScreenGestureEnabled: false }}
          >
            <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
            <Stack.Screen name="tour" options={{ animation: 'fade' }} />
            <Stack.Screen name="visualizer" options={{ animation: 'fade' }} />
          </Stack>
          <AppEffects />
        </WindowRoot>
      </NavigationThemeProvider>
    </LocaleProvider>
  );
}
