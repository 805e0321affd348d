import { colord } from 'colord';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { THEME_IDS, THEMES } from '@/constants/themes';
import { compositeColor, createCustomColors, createPalette, getColorScheme } from './palette';

const hexArbitrary = fc.integer({ min: 0, max: 0xffffff }).map((value) => `#${value.toString(16).padStart(6, '0')}`);

function getLowestTextContrast(palette) {
  const grounds = [palette.background, palette.card, palette.surface];
  const textColors = [palette.text, palette.muted, palette.primary, palette.accent, palette.danger];
  const softAlpha = colord(palette.accentSoft).alpha();
  const pairs = [
    ...grounds.flatMap((ground) => textColors.map((color) => [color, ground])),
    ...grounds.map((ground) => [palette.accent, compositeColor(palette.accent, softAlpha, ground)]),
    ...grounds.map((ground) => [palette.primary, compositeColor(palette.primary, softAlpha, ground)]),
    [palette.onPrimary, palette.primary],
  ];
  return Math.min(...pairs.map(([color, ground]) => colord(color).contrast(ground)));
}

describe.each(['dark', 'light'])('%s scheme', (scheme) => {
  test.each(THEME_IDS)('the %s theme has a text contrast of at least 4.5', (themeId) => {
    expect(getLowestTextContrast(createPalette(THEMES[themeId][scheme], scheme))).toBeGreaterThanOrEqual(4.5);
  });

  test('any custom accent and background have a text contrast of at least 4.5', () => {
    fc.assert(
      fc.property(hexArbitrary, hexArbitrary, (accentHex, backgroundHex) => {
        const palette = createPalette(createCustomColors(accentHex, backgroundHex, scheme), scheme);
        expect(getLowestTextContrast(palette)).toBeGreaterThanOrEqual(4.5);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });

  test('any custom background is adapted to the scheme', () => {
    fc.assert(
      fc.property(hexArbitrary, (backgroundHex) => {
        expect(getColorScheme(createCustomColors('#5fdcf0', backgroundHex, scheme).background)).toBe(scheme);
      }),
      { seed: 1 },
    );
  });
});

test('readable custom colors stay unchanged', () => {
  const palette = createPalette(createCustomColors('#ffd166', '#0b1b2b', 'dark'), 'dark');
  expect(palette).toMatchObject({ accent: '#ffd166', background: '#0b1b2b' });
});
