// Hermes has no Intl.PluralRules; without this polyfill i18next selects wrong plural forms.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import en from './en.json';

export function createI18n(): i18n {
  const instance = createInstance();
  void instance.init({
    resources: { en: { translation: en } },
    lng: 'en',
    fallbackLng: 'en',
    initAsync: false,
    // React Native renders no markup, so preset names need no escaping.
    interpolation: { escapeValue: false },
  });
  return instance;
}
