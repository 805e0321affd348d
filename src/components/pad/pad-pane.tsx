import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { NodeList } from './node-list';
import { PadHeader } from './pad-header';
import { PadShortcuts } from './pad-shortcuts';
import { PadSurface } from './pad-surface';
import { TransportBar } from './transport-bar';

/** The header, the nodes as a canvas or a list, and the transport bar. */
export function PadPane(): ReactNode {
  const { isTablet, isLandscape } = useWindowLayout();
  // A phone in landscape has no height to spare above or below the canvas.
  const isSideBySide = isLandscape && !isTablet;
  const [isListVisible, setIsListVisible] = useState(false);
  const header = <PadHeader isListVisible={isListVisible} onToggleList={() => setIsListVisible(!isListVisible)} />;
  const nodeView = isListVisible ? <NodeList /> : <PadSurface hasShortcuts={!isSideBySide} />;

  if (isSideBySide) {
    return (
      <View className="flex-1 flex-row gap-5">
        <View className="w-2/5 min-w-72 justify-between">
          {header}
          <View className="gap-2">
            {!isListVisible && <PadShortcuts />}
            <TransportBar />
          </View>
        </View>
        {nodeView}
      </View>
    );
  }

  return (
    <View className="flex-1 gap-2">
      {header}
      {nodeView}
      <TransportBar />
    </View>
  );
}
