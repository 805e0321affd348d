// Hermes has no Intl.PluralRules; without this polyfill i18next selects wrong plural forms.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import { catalogBackend } from './catalog-backend';

export function createI18n(): i18n {
  const instance = createInstance().use(catalogBackend);
  void instance.init({
    lng: 'en',
    fallbackLng: 'en',
    // By default `pt-BR` also loads `pt`, which has no catalog.
    load: 'currentOnly',
    initAsync: false,
    // React Native renders no markup, so preset names need no escaping.
    interpolation: { escapeValue: false },
  });
  return instance;
}
