import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { NodeList } from './node-list';
import { PadHeader } from './pad-header';
import { PadSurface } from './pad-surface';
import { TransportBar } from './transport-bar';

/** The header, the nodes as a canvas or a list, and the transport bar. */
export function PadPane(): ReactNode {
  const { isTablet, isLandscape } = useWindowLayout();
  const [isListVisible, setIsListVisible] = useState(false);
  const header = <PadHeader isListVisible={isListVisible} onToggleList={() => setIsListVisible(!isListVisible)} />;
  const nodeView = isListVisible ? <NodeList /> : <PadSurface />;

  // A phone in landscape has no height to spare above or below the canvas.
  if (isLandscape && !isTablet) {
    return (
      <View className="flex-1 flex-row gap-5">
        <View className="w-2/5 min-w-72 justify-between">
          {header}
          <TransportBar />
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
