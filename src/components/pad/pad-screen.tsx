import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeysPanel } from '@/components/keys/keys-panel';
import { VisualizerPanel } from '@/components/visualizer/visualizer-panel';
import { useContentInsets } from '@/hooks/use-content-insets';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { PadPane } from './pad-pane';

/** From this ratio of width to height the panels fit beside the Pad. It includes a two-thirds split view. */
const SIDE_BY_SIDE_MIN_ASPECT = 0.9;
/** The size of the Pad relative to the panels beside it, and there of the visualizer relative to the keys. */
const SIDE_BY_SIDE_FLEX = 1.55;
/** The size of the Pad relative to the panels below it. */
const STACKED_FLEX = 2.6;
/** In a shorter window, panels below the Pad would leave it no room to drag. */
const STACKED_MIN_HEIGHT = 780;

/** The Pad, which a tablet shows together with the visualizer and the keys. */
export function PadScreen(): ReactNode {
  const insets = useContentInsets();
  const { isTablet, width, height } = useWindowLayout();
  const isSideBySide = width / height >= SIDE_BY_SIDE_MIN_ASPECT;
  const hasPanels = isTablet && (isSideBySide || height >= STACKED_MIN_HEIGHT);

  return (
    <View
      className={clsx('bg-background flex-1 gap-5 overflow-hidden', isSideBySide && 'flex-row')}
      style={{
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <View style={{ flex: isSideBySide ? SIDE_BY_SIDE_FLEX : STACKED_FLEX }}>
        <PadPane />
      </View>
      {hasPanels && (
        <View className={clsx('min-h-60 flex-1 gap-4', !isSideBySide && 'flex-row')}>
          <View style={{ flex: isSideBySide ? SIDE_BY_SIDE_FLEX : 1 }}>
            <VisualizerPanel />
          </View>
          <View className="min-h-60 flex-1">
            <KeysPanel />
          </View>
        </View>
      )}
    </View>
  );
}
