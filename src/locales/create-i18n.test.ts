import { expect, test } from 'vitest';
import { LANGUAGES } from '@/constants/languages';
import { createFormatter } from '@/utils/formatter';
import { createI18n } from './create-i18n';

const LEFT_TO_RIGHT_MARK = '\u200e';

test('loads only the current catalog and the English fallback', async () => {
  const i18n = createI18n();
  await i18n.changeLanguage('pt-BR');

  expect(LANGUAGES.filter((language) => i18n.hasResourceBundle(language, 'translation'))).toEqual(['en', 'pt-BR']);
});

test.each([
  [1, 'Не удалось прочитать 1 микс.'],
  [3, 'Не удалось прочитать 3 микса.'],
  [11, 'Не удалось прочитать 11 миксов.'],
  [21, 'Не удалось прочитать 21 микс.'],
])('selects the Russian plural form for a count of %i', async (count, expected) => {
  const t = await createI18n().changeLanguage('ru');

  expect(t('presets.unreadable', { count })).toBe(expected);
});

test('keeps the sign to the left of the digits in Arabic', async () => {
  const t = await createI18n().changeLanguage('ar');
  const { formatNumber, formatSignedNumber } = createFormatter('ar', t, null);

  expect(formatSignedNumber(-6)).toBe(`${LEFT_TO_RIGHT_MARK}−${formatNumber(6)}`);
});
