import { LANGUAGES, type Language } from '@/constants/languages';

const TRADITIONAL_CHINESE_SUBTAGS = ['hant', 'tw', 'hk', 'mo'];

function findCatalogLanguage(languageTag: string): Language | undefined {
  const [languageCode, firstSubtag = ''] = languageTag.toLowerCase().split('-');
  // A script subtag precedes the region, so zh-Hans-HK is Simplified.
  if (languageCode === 'zh') return TRADITIONAL_CHINESE_SUBTAGS.includes(firstSubtag) ? 'zh-Hant' : 'zh-Hans';
  return LANGUAGES.find((language) => language.split('-')[0] === languageCode);
}

/** Returns the catalog for the first supported tag in `preferredTags` (BCP 47), or English. */
export function matchLanguage(preferredTags: readonly string[]): Language {
  return preferredTags.map(findCatalogLanguage).find((language) => language !== undefined) ?? 'en';
}
