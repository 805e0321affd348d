import type { ComponentRef, ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { useScrollPadding } from '@/hooks/use-scroll-padding';
import { Screen, type ScreenProps } from './screen';

interface ScrollScreenProps extends ScreenProps {
  scrollRef?: Ref<ComponentRef<typeof ScrollView>>;
}

export function ScrollScreen({ scrollRef, children, ...headerProps }: ScrollScreenProps): ReactNode {
  const scrollPadding = useScrollPadding();

  return (
    <Screen {...headerProps}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentInsetAdjustmentBehavior="never"
        showsVerticalScrollIndicator={false}
      >
        <View className="gap-5" style={scrollPadding}>
          {children}
        </View>
      </ScrollView>
    </Screen>
  );
}
