import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLanguage } from '@/hooks/use-language';

interface BrowserRootProps {
  children: ReactNode;
}

/** Phones resolve `start` and `end` from the `direction` style; react-native-web resolves them from a `dir` prop. */
export function BrowserRoot({ children }: BrowserRootProps): ReactNode {
  const { language, direction } = useLanguage();
  const localeProps = { lang: language, dir: direction };

  return (
    <View style={{ flex: 1 }} {...localeProps}>
      {children}
    </View>
  );
}
