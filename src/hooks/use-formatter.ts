import { useLocale } from '@/providers/locale-provider';
import type { Formatter } from '@/utils/formatter';

export function useFormatter(): Formatter {
  return useLocale().formatter;
}
