import type { BackendModule, ResourceKey } from 'i18next';
import type { Language } from '@/constants/languages';

// Metro evaluates a module on its first `require`. Unlike `import()`, it is synchronous, so no frame shows English.
const CATALOG_LOADERS: Record<Language, () => ResourceKey> = {
  en: () => require('./en.json'),
  es: () => require('./es.json'),
  'pt-BR': () => require('./pt-BR.json'),
  fr: () => require('./fr.json'),
  de: () => require('./de.json'),
  it: () => require('./it.json'),
  nl: () => require('./nl.json'),
  sv: () => require('./sv.json'),
  pl: () => require('./pl.json'),
  tr: () => require('./tr.json'),
  ru: () => require('./ru.json'),
  uk: () => require('./uk.json'),
  ar: () => require('./ar.json'),
  hi: () => require('./hi.json'),
  ja: () => require('./ja.json'),
  ko: () => require('./ko.json'),
  'zh-Hans': () => require('./zh-Hans.json'),
  'zh-Hant': () => require('./zh-Hant.json'),
};

/** Gives i18next a bundled catalog when its language is first used. */
export const catalogBackend: BackendModule = {
  type: 'backend',
  init: () => {},
  read: (language, _namespace, onLoaded) => onLoaded(null, CATALOG_LOADERS[language as Language]()),
};
