import type { ReactNode } from 'react';
import { View } from 'react-native';
import { HEADER_FADE_HEIGHT } from '@/constants/layout';
import { useContentInsets } from '@/hooks/use-content-insets';
import { EdgeFade } from './edge-fade';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';

export interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
}

/** A header above `children`, which fill the rest of a bounded width and apply `useScrollPadding` themselves. */
export function Screen({ children, ...headerProps }: ScreenProps): ReactNode {
  const insets = useContentInsets();

  return (
    <View className="bg-background flex-1 items-center">
      <View className="max-w-page w-full flex-1">
        <View style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}>
          <ScreenHeader {...headerProps} />
        </View>
        <View className="flex-1">
          {children}
          <EdgeFade edge="top" height={HEADER_FADE_HEIGHT} />
        </View>
      </View>
      <EdgeFade edge="bottom" height={insets.bottom} />
    </View>
  );
}
