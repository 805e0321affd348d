import { type Colord, colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import type { BaseColors, ColorScheme } from '@/constants/themes';

extend([a11yPlugin]);

export interface Palette extends BaseColors {
  border: string;
  /** The unfilled part of a slider or switch. */
  track: string;
  /** The handle of a slider or switch. */
  thumb: string;
  primarySoft: string;
  accentSoft: string;
  danger: string;
}

const MINIMUM_TEXT_CONTRAST = 4.5;
/** Contrast of a custom background with pure white or black that leaves room for cards and tinted text. */
const MINIMUM_BACKGROUND_CONTRAST = 12;
const SOFT_FILL_ALPHA: Record<ColorScheme, number> = { dark: 0.15, light: 0.1 };
const LIGHTNESS_STEP = 0.01;

/** Returns `foreground` at `alpha` composited over the opaque `background`. */
export function compositeColor(foreground: string, alpha: number, background: string): string {
  const top = colord(foreground).toRgb();
  const bottom = colord(background).toRgb();
  const mixChannel = (channel: 'r' | 'g' | 'b'): number => top[channel] * alpha + bottom[channel] * (1 - alpha);
  return colord({ r: mixChannel('r'), g: mixChannel('g'), b: mixChannel('b') }).toHex();
}

/** Changes the lightness of `color` in `direction` (1 or -1) until `isAccepted` holds or it is white or black. */
function adjustLightness(color: Colord, direction: number, isAccepted: (hex: string) => boolean): string {
  for (let amount = 0; amount < 1; amount += LIGHTNESS_STEP) {
    const candidate = color.lighten(direction * amount).toHex();
    if (isAccepted(candidate)) return candidate;
  }
  return color.lighten(direction).toHex();
}

/** Returns the nearest lightness of `color` that is readable on every background, also over its own soft fill. */
function ensureReadable(color: string, colors: BaseColors, scheme: ColorScheme): string {
  return adjustLightness(colord(color), scheme === 'dark' ? 1 : -1, (candidate) =>
    [colors.background, colors.card, colors.surface].every((background) => {
      const fill = compositeColor(candidate, SOFT_FILL_ALPHA[scheme], background);
      return colord(candidate).contrast(fill) >= MINIMUM_TEXT_CONTRAST;
    }),
  );
}

export function createPalette(colors: BaseColors, scheme: ColorScheme): Palette {
  const isDark = scheme === 'dark';
  const outline = colord(colors.outline);
  const text = ensureReadable(colors.text, colors, scheme);
  const primary = ensureReadable(colors.primary, colors, scheme);
  const accent = ensureReadable(colors.accent, colors, scheme);
  return {
    ...colors,
    text,
    primary,
    accent,
    muted: ensureReadable(colors.muted, colors, scheme),
    danger: ensureReadable(isDark ? '#ff7b7b' : '#c0233a', colors, scheme),
    border: outline.alpha(isDark ? 0.3 : 0.24).toHex(),
    track: compositeColor(colors.outline, 0.32, colors.card),
    thumb: isDark ? text : '#ffffff',
    primarySoft: colord(primary).alpha(SOFT_FILL_ALPHA[scheme]).toHex(),
    accentSoft: colord(accent).alpha(SOFT_FILL_ALPHA[scheme]).toHex(),
  };
}

export function getColorScheme(backgroundHex: string): ColorScheme {
  return colord(backgroundHex).isDark() ? 'dark' : 'light';
}

/** Derives a theme from two colors. A background of the other scheme keeps its hue and mirrors its lightness. */
export function createCustomColors(accentHex: string, backgroundHex: string, scheme: ColorScheme): BaseColors {
  const isDark = scheme === 'dark';
  const { h, s, l } = colord(backgroundHex).toHsl();
  const source = getColorScheme(backgroundHex) === scheme ? colord(backgroundHex) : colord({ h, s, l: 100 - l });
  const background = adjustLightness(
    source,
    isDark ? -1 : 1,
    (candidate) => colord(candidate).contrast(isDark ? '#ffffff' : '#000000') >= MINIMUM_BACKGROUND_CONTRAST,
  );
  const createTint = (lightness: number): string => colord({ h, s: Math.min(s, 40), l: lightness }).toHex();
  const outline = createTint(isDark ? 60 : 45);
  return {
    background,
    card: isDark ? compositeColor(outline, 0.08, background) : compositeColor('#ffffff', 0.7, background),
    surface: compositeColor(outline, isDark ? 0.16 : 0.1, background),
    text: createTint(isDark ? 94 : 14),
    muted: createTint(isDark ? 73 : 38),
    primary: accentHex,
    onPrimary: isDark ? background : '#ffffff',
    accent: accentHex,
    outline,
  };
}
