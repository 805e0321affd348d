import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useContentInsets } from '@/hooks/use-content-insets';
import { useIsScreenVisible } from '@/hooks/use-is-screen-visible';
import { ThemeProvider } from '@/providers/theme-provider';

interface NightScreenProps {
  children: ReactNode;
}

/** A screen that is true black in every theme. `children` span its width and apply the side insets themselves. */
export function NightScreen({ children }: NightScreenProps): ReactNode {
  const insets = useContentInsets();
  const isVisible = useIsScreenVisible();

  return (
    <ThemeProvider forcedScheme="dark">
      {isVisible && <StatusBar style="light" />}
      <View className="flex-1 bg-black" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
        {children}
      </View>
    </ThemeProvider>
  );
}
