import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '@/providers/runtime-context';
import { createFormatter, type Formatter } from '@/utils/formatter';
import { useLanguage } from './use-language';

export function useFormatter(): Formatter {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { system } = useRuntime().services;
  return useMemo(() => createFormatter(language, t, system.uses24HourClock()), [language, t, system]);
}
