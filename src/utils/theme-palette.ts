import { type ColorScheme, THEMES } from '@/constants/themes';
import type { Prefs } from '@/models/prefs';
import { createCustomColors, createPalette, type Palette } from './palette';

export type ThemeChoice = Pick<Prefs, 'themeId' | 'accentHex' | 'backgroundHex'>;

export function getThemePalette({ themeId, accentHex, backgroundHex }: ThemeChoice, scheme: ColorScheme): Palette {
  const colors = themeId === 'custom' ? createCustomColors(accentHex, backgroundHex, scheme) : THEMES[themeId][scheme];
  return createPalette(colors, scheme);
}
