import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeysPanel } from '@/components/keys/keys-panel';
import { VisualizerPanel } from '@/components/visualizer/visualizer-panel';
import { useContentInsets } from '@/hooks/use-content-insets';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { PadPane } from './pad-pane';

/** The Pad's size relative to the panels beside it in landscape, and to those below it in portrait. */
const LANDSCAPE_PAD_FLEX = 1.55;
const PORTRAIT_PAD_FLEX = 2.5;

/** The Pad, which a tablet shows together with the visualizer and the keys. */
export function PadScreen(): ReactNode {
  const insets = useContentInsets();
  const { isTablet, isLandscape } = useWindowLayout();

  return (
    <View
      className={clsx('bg-background flex-1 gap-5 overflow-hidden', isLandscape && 'flex-row')}
      style={{
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <View style={{ flex: isLandscape ? LANDSCAPE_PAD_FLEX : PORTRAIT_PAD_FLEX }}>
        <PadPane />
      </View>
      {isTablet && (
        <View className={clsx('flex-1 gap-4', !isLandscape && 'flex-row')}>
          <View style={{ flex: isLandscape ? LANDSCAPE_PAD_FLEX : 1 }}>
            <VisualizerPanel />
          </View>
          <View className="flex-1">
            <KeysPanel />
          </View>
        </View>
      )}
    </View>
  );
}
