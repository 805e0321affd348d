import { expect, test } from 'vitest';
import { matchLanguage } from './match-language';

test.each([
  ['de-AT', 'de'],
  ['pt-PT', 'pt-BR'],
  ['zh', 'zh-Hans'],
  ['zh-CN', 'zh-Hans'],
  ['zh-TW', 'zh-Hant'],
  ['zh-Hant-CN', 'zh-Hant'],
  ['zh-Hans-HK', 'zh-Hans'],
])('maps %s to the %s catalog', (languageTag, expected) => {
  expect(matchLanguage([languageTag])).toBe(expected);
});

test('skips preferred languages that have no catalog', () => {
  expect(matchLanguage(['fi-FI', 'sv-FI', 'en-GB'])).toBe('sv');
});

test('returns English when no preferred language has a catalog', () => {
  expect(matchLanguage(['fi-FI'])).toBe('en');
});
