import { colord } from 'colord';
import { describe, expect, test } from 'vitest';
import { THEME_IDS, THEMES } from '@/constants/themes';
import { createPalette } from '@/utils/palette';
import { getKeyColors } from './key-colors';

describe.each(['dark', 'light'])('%s scheme', (scheme) => {
  test.each(THEME_IDS)('gives key labels a contrast of at least 4.5, lit or not, in the %s theme', (themeId) => {
    const palette = createPalette(THEMES[themeId][scheme], scheme);

    const contrasts = [true, false]
      .map((isBlack) => getKeyColors(palette, scheme, isBlack, false))
      .flatMap(({ label, fill, litFill }) => [colord(label).contrast(fill), colord(label).contrast(litFill)]);

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  });
});
