import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import type { Runtime } from '@/runtime';
import { LocaleProvider } from './locale-provider';
import { RuntimeContext } from './runtime-context';
import { ThemeProvider } from './theme-provider';

interface AppProvidersProps {
  runtime: Runtime;
  children: ReactNode;
}

export function AppProviders({ runtime, children }: AppProvidersProps): ReactNode {
  return (
    <RuntimeContext value={runtime}>
      <I18nextProvider i18n={runtime.i18n}>
        <LocaleProvider>
          <ThemeProvider>{children}</ThemeProvider>
        </LocaleProvider>
      </I18nextProvider>
    </RuntimeContext>
  );
}
