/** Each language's name in that language, by catalog tag. */
export const LANGUAGE_NAMES = {
  en: 'English',
  es: 'Español',
  'pt-BR': 'Português (Brasil)',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  nl: 'Nederlands',
  sv: 'Svenska',
  pl: 'Polski',
  tr: 'Türkçe',
  ru: 'Русский',
  uk: 'Українська',
  ar: 'العربية',
  hi: 'हिन्दी',
  ja: '日本語',
  ko: '한국어',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
} as const;

export type Language = keyof typeof LANGUAGE_NAMES;
export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];
export const RIGHT_TO_LEFT_LANGUAGES: readonly Language[] = ['ar'];

/** Languages whose script Manrope lacks. */
export const SYSTEM_FONT_LANGUAGES: readonly Language[] = ['ar', 'hi', 'ja', 'ko', 'zh-Hans', 'zh-Hant'];
