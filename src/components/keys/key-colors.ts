import type { ColorScheme } from '@/constants/themes';
import { compositeColor, type Palette } from '@/utils/palette';

const DIMMED_WHITE_ALPHA = 0.55;
const LIT_TINT_ALPHA = { strong: 0.55, soft: 0.25 };

interface KeyColors {
  fill: string;
  /** The fill while the key's note sounds. */
  litFill: string;
  label: string;
}

export function getKeyColors(colors: Palette, scheme: ColorScheme, isBlack: boolean, isSelected: boolean): KeyColors {
  if (isSelected) return { fill: colors.primary, litFill: colors.primary, label: colors.onPrimary };
  const isDark = scheme === 'dark';
  const whiteFill = isDark ? compositeColor(colors.text, DIMMED_WHITE_ALPHA, colors.muted) : colors.background;
  const blackFill = isDark ? colors.surface : colors.text;
  const fill = isBlack ? blackFill : whiteFill;
  // The accent contrasts with the background, so a key of similar lightness takes less of it under its label.
  const resemblesBackground = isBlack === isDark;
  return {
    fill,
    litFill: compositeColor(colors.accent, resemblesBackground ? LIT_TINT_ALPHA.soft : LIT_TINT_ALPHA.strong, fill),
    label: resemblesBackground ? colors.text : colors.background,
  };
}
