import type { TextStyle } from 'react-native';
import { FONT_FAMILIES, type FontWeight } from '@/constants/fonts';
import { SYSTEM_FONT_LANGUAGES } from '@/constants/languages';
import { useLanguage } from './use-language';

/** Returns Manrope at `weight`, or the system font for a language whose script Manrope lacks. */
export function useFontStyle(weight: FontWeight): Pick<TextStyle, 'fontFamily' | 'fontWeight' | 'letterSpacing'> {
  const { language } = useLanguage();
  // Letter spacing breaks the joins of Arabic and Devanagari.
  if (SYSTEM_FONT_LANGUAGES.includes(language)) return { fontWeight: weight, letterSpacing: 0 };
  return { fontFamily: FONT_FAMILIES[weight] };
}
