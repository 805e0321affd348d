import type { ComponentRef, ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { useContentInsets } from '@/hooks/use-content-insets';
import { useScrollPadding } from '@/hooks/use-scroll-padding';
import { Screen, type ScreenProps } from './screen';

interface ScrollScreenProps extends ScreenProps {
  scrollRef?: Ref<ComponentRef<typeof ScrollView>>;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
}

export function ScrollScreen({ scrollRef, footer, children, ...headerProps }: ScrollScreenProps): ReactNode {
  const scrollPadding = useScrollPadding();
  const insets = useContentInsets();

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
      {footer && (
        <View className="border-border border-t" style={[scrollPadding, { paddingBottom: insets.bottom }]}>
          {footer}
        </View>
      )}
    </Screen>
  );
}
