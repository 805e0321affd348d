import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useScrollPadding } from '@/hooks/use-scroll-padding';
import { Screen, type ScreenProps } from './screen';

export function ScrollScreen({ children, ...headerProps }: ScreenProps): ReactNode {
  const scrollPadding = useScrollPadding();

  return (
    <Screen {...headerProps}>
      <ScrollView contentInsetAdjustmentBehavior="never" showsVerticalScrollIndicator={false}>
        <View className="gap-5" style={scrollPadding}>
          {children}
        </View>
      </ScrollView>
    </Screen>
  );
}
