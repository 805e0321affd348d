import { useTranslation } from 'react-i18next';
import { type Language, RIGHT_TO_LEFT_LANGUAGES } from '@/constants/languages';

interface LanguageState {
  language: Language;
  direction: 'ltr' | 'rtl';
}

export function useLanguage(): LanguageState {
  const language = useTranslation().i18n.language as Language;
  return { language, direction: RIGHT_TO_LEFT_LANGUAGES.includes(language) ? 'rtl' : 'ltr' };
}
