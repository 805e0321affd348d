import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useLanguage } from '@/hooks/use-language';
import { ToastOutlet } from './toast-outlet';

interface WindowRootProps {
  children: ReactNode;
}

/** What each native window needs, the app's and a sheet's: gestures, layout direction, safe area and toasts. */
export function WindowRoot({ children }: WindowRootProps): ReactNode {
  // I18nManager.forceRTL needs a reload, which would stop the sound.
  const { direction } = useLanguage();

  return (
    <GestureHandlerRootView style={{ flex: 1, direction }}>
      <SafeAreaProvider>
        {children}
        <ToastOutlet />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
