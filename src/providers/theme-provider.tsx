import { VariableContextProvider } from 'nativewind';
import { createContext, type ReactNode, use, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import type { ColorScheme } from '@/constants/themes';
import type { Palette } from '@/utils/palette';
import { getThemePalette } from '@/utils/theme-palette';
import { useRuntime } from './runtime-context';

export interface Theme {
  scheme: ColorScheme;
  colors: Palette;
}

const ThemeContext = createContext<Theme | null>(null);

/** Maps each color to the variable that global.css declares: `onPrimary` to `--color-on-primary`. */
function getColorVariables(colors: Palette): Record<`--${string}`, string> {
  return Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [`--color-${name.replace(/[A-Z]/g, '-$&').toLowerCase()}`, color]),
  );
}

interface ThemeProviderProps {
  /** Overrides the user's appearance setting for `children`. */
  forcedScheme?: ColorScheme;
  children: ReactNode;
}

export function ThemeProvider({ forcedScheme, children }: ThemeProviderProps): ReactNode {
  const { themeId, accentHex, backgroundHex, appearance } = useStore(useRuntime().stores.prefs);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = forcedScheme ?? (appearance === 'system' ? systemScheme : appearance);
  const theme = useMemo<Theme>(
    () => ({ scheme, colors: getThemePalette({ themeId, accentHex, backgroundHex }, scheme) }),
    [themeId, accentHex, backgroundHex, scheme],
  );

  return (
    <ThemeContext value={theme}>
      <VariableContextProvider value={getColorVariables(theme.colors)}>{children}</VariableContextProvider>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (!theme) throw new Error('useTheme requires a ThemeProvider.');
  return theme;
}
