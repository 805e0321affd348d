import type { ViewStyle } from 'react-native';
import { HEADER_FADE_HEIGHT, PAGE_PADDING } from '@/constants/layout';
import { useContentInsets } from './use-content-insets';

/** Returns the `contentContainerStyle` of a scroll view or list that fills a `Screen`. */
export function useScrollPadding(): ViewStyle {
  const insets = useContentInsets();
  return {
    paddingTop: HEADER_FADE_HEIGHT,
    paddingBottom: insets.bottom + PAGE_PADDING,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
}
