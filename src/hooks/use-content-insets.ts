import { createContext, use } from 'react';
import { type EdgeInsets, useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_PADDING, PHONE_TAB_BAR_HEIGHT, TAB_BAR_MARGIN, TABLET_TAB_BAR_HEIGHT } from '@/constants/layout';
import { useWindowLayout } from './use-window-layout';

export const HasTabBarContext = createContext(false);

/** Returns the padding that keeps a screen's content clear of the system bars and the floating tab bar. */
export function useContentInsets(): EdgeInsets {
  const safeArea = useSafeAreaInsets();
  const hasTabBar = use(HasTabBarContext);
  const { isTablet } = useWindowLayout();
  const topBarHeight = hasTabBar && isTablet ? TABLET_TAB_BAR_HEIGHT + TAB_BAR_MARGIN : 0;
  const bottomBarHeight = hasTabBar && !isTablet ? PHONE_TAB_BAR_HEIGHT + TAB_BAR_MARGIN : 0;

  return {
    top: safeArea.top + TAB_BAR_MARGIN + topBarHeight,
    bottom: Math.max(safeArea.bottom, TAB_BAR_MARGIN) + bottomBarHeight,
    left: safeArea.left + PAGE_PADDING,
    right: safeArea.right + PAGE_PADDING,
  };
}
