import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { PAGE_PADDING } from '@/constants/layout';
import { useEngineActivity } from '@/hooks/use-engine-activity';
import { useMixStore } from '@/hooks/use-stores';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { RoomBackdrop } from './room-backdrop';
import { RoomSource } from './room-source';

const MAX_DIAMETER = 420;
const MAX_WINDOW_HEIGHT_FRACTION = 0.6;

/** The room from above, with one draggable source per node. */
export function RoomView(): ReactNode {
  const { width, height, hasTwoColumns } = useWindowLayout();
  const nodeIds = useMixStore(useShallow((state) => state.mix.nodes.map((node) => node.id)));
  const activity = useEngineActivity();
  const columnWidth = (hasTwoColumns ? width / 2 : width) - 2 * PAGE_PADDING;
  const diameter = Math.min(columnWidth, height * MAX_WINDOW_HEIGHT_FRACTION, MAX_DIAMETER);

  return (
    <View className="self-center" style={{ width: diameter, height: diameter, direction: 'ltr' }}>
      <RoomBackdrop radius={diameter / 2} activity={activity} />
      {nodeIds.map((nodeId) => (
        <RoomSource key={nodeId} nodeId={nodeId} roomRadius={diameter / 2} activity={activity} />
      ))}
    </View>
  );
}
