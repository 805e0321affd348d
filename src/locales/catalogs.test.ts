import { describe, expect, test } from 'vitest';
import { LANGUAGES } from '@/constants/languages';
import { createI18n } from './create-i18n';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER = /{{\w+}}/g;
/** Unit symbols, note names and loanwords such as "Stereo" legitimately equal the English text. */
const MAX_IDENTICAL_FRACTION = 0.15;
const MIN_PHRASE_WORD_COUNT = 3;

function flattenCatalog(catalog, keyPrefix = '') {
  return Object.entries(catalog).flatMap(([name, value]) =>
    typeof value === 'string' ? { key: keyPrefix + name, text: value } : flattenCatalog(value, `${keyPrefix}${name}.`),
  );
}

function loadMessages(language) {
  const i18n = createI18n();
  void i18n.changeLanguage(language);
  return flattenCatalog(i18n.getResourceBundle(language, 'translation'));
}

function getBaseKeys(messages) {
  return new Set(messages.map(({ key }) => key.replace(PLURAL_SUFFIX, '')));
}

function getPluralMessages(messages) {
  return messages.filter(({ key }) => PLURAL_SUFFIX.test(key));
}

function getPlaceholders(text) {
  return new Set(text.match(PLACEHOLDER));
}

function countWords(text) {
  return text.replace(PLACEHOLDER, '').match(/\p{L}+/gu)?.length ?? 0;
}

const englishMessages = loadMessages('en');
const englishTextByKey = Object.fromEntries(englishMessages.map(({ key, text }) => [key, text]));

function getEnglishText(key) {
  return englishTextByKey[key.replace(PLURAL_SUFFIX, '_other')];
}

describe.each(LANGUAGES)('the %s catalog', (language) => {
  const messages = loadMessages(language);

  test('has exactly the CLDR plural forms of its language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...getBaseKeys(getPluralMessages(englishMessages))].flatMap((baseKey) =>
      pluralCategories.map((category) => `${baseKey}_${category}`),
    );

    expect(new Set(getPluralMessages(messages).map(({ key }) => key))).toEqual(new Set(expectedKeys));
  });

  test('has no blank message', () => {
    expect(messages.filter(({ text }) => text.trim() === '')).toEqual([]);
  });
});

describe.each(LANGUAGES.filter((language) => language !== 'en'))('the %s translation', (language) => {
  const messages = loadMessages(language);
  const identicalMessages = messages.filter(({ key, text }) => text === getEnglishText(key));

  test('has the English keys', () => {
    expect(getBaseKeys(messages)).toEqual(getBaseKeys(englishMessages));
  });

  test('has the English placeholders in each message', () => {
    for (const { key, text } of messages) {
      expect(getPlaceholders(text), key).toEqual(getPlaceholders(getEnglishText(key)));
    }
  });

  test('keeps the app name untranslated', () => {
    const appNameMessages = messages.filter(({ key }) => getEnglishText(key).includes('Lullglass'));

    expect(appNameMessages.filter(({ text }) => !text.includes('Lullglass'))).toEqual([]);
  });

  test('leaves no phrase in English', () => {
    expect(identicalMessages.filter(({ text }) => countWords(text) >= MIN_PHRASE_WORD_COUNT)).toEqual([]);
  });

  test('shares few labels with English', () => {
    expect(identicalMessages.length / messages.length).toBeLessThan(MAX_IDENTICAL_FRACTION);
  });
});
