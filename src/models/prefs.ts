import * as v from 'valibot';
import { LANGUAGES } from '@/constants/languages';
import { THEME_IDS } from '@/constants/themes';

export const APPEARANCES = ['light', 'dark', 'system'] as const;

const hexColorSchema = v.pipe(v.string(), v.hexColor());

export const prefsSchema = v.object({
  tourDone: v.boolean(),
  themeId: v.picklist([...THEME_IDS, 'custom']),
  accentHex: hexColorSchema,
  backgroundHex: hexColorSchema,
  appearance: v.picklist(APPEARANCES),
  language: v.picklist([...LANGUAGES, 'system']),
  micVisualizer: v.boolean(),
});
export type Prefs = v.InferOutput<typeof prefsSchema>;

export const DEFAULT_PREFS: Prefs = {
  tourDone: false,
  themeId: 'plum',
  accentHex: '#b9a0ff',
  backgroundHex: '#0a1620',
  // The app is opened in dark bedrooms, also on phones that stay in light mode.
  appearance: 'dark',
  language: 'system',
  micVisualizer: false,
};
