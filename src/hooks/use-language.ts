import { type Locale, useLocale } from '@/providers/locale-provider';

export function useLanguage(): Pick<Locale, 'language' | 'direction'> {
  return useLocale();
}
