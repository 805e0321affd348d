import { createContext, type ReactNode, use, useMemo, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { type Language, RIGHT_TO_LEFT_LANGUAGES } from '@/constants/languages';
import { createFormatter, type Formatter } from '@/utils/formatter';
import { useRuntime } from './runtime-context';

export interface Locale {
  language: Language;
  direction: 'ltr' | 'rtl';
  formatter: Formatter;
}

const LocaleContext = createContext<Locale | null>(null);

interface LocaleProviderProps {
  children: ReactNode;
}

/** Resolves the locale once, so that each text and icon neither subscribes to i18next nor calls a native module. */
export function LocaleProvider({ children }: LocaleProviderProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { system } = useRuntime().services;
  const language = i18n.language as Language;
  // The user changes this setting outside the app.
  const uses24HourClock = useSyncExternalStore(
    (listener) => system.onForegroundChange(listener),
    () => system.uses24HourClock(),
  );
  const locale = useMemo<Locale>(
    () => ({
      language,
      direction: RIGHT_TO_LEFT_LANGUAGES.includes(language) ? 'rtl' : 'ltr',
      formatter: createFormatter(language, t, uses24HourClock),
    }),
    [language, t, uses24HourClock],
  );

  return <LocaleContext value={locale}>{children}</LocaleContext>;
}

export function useLocale(): Locale {
  const locale = use(LocaleContext);
  if (!locale) throw new Error('useLocale requires a LocaleProvider.');
  return locale;
}
