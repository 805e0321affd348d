import { useWindowDimensions } from 'react-native';
import { TABLET_MIN_SIDE } from '@/constants/layout';

const TWO_COLUMN_MIN_WIDTH = 700;
const COMPACT_MAX_WIDTH = 360;
const COMPACT_MAX_HEIGHT = 680;

export interface WindowLayout {
  width: number;
  height: number;
  /** Depends on the window, so a narrow split view gets the phone layout. */
  isTablet: boolean;
  isLandscape: boolean;
  hasTwoColumns: boolean;
  /** A small phone, or any phone in landscape. */
  isCompact: boolean;
}

export function useWindowLayout(): WindowLayout {
  const { width, height } = useWindowDimensions();
  return {
    width,
    height,
    isTablet: Math.min(width, height) >= TABLET_MIN_SIDE,
    isLandscape: width > height,
    hasTwoColumns: width >= TWO_COLUMN_MIN_WIDTH,
    isCompact: width < COMPACT_MAX_WIDTH || height < COMPACT_MAX_HEIGHT,
  };
}
