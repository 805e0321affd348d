import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useEngineActivity } from '@/hooks/use-engine-activity';
import { useMixStore } from '@/hooks/use-stores';
import { RoomBackdrop } from './room-backdrop';
import { RoomSource } from './room-source';

interface RoomViewProps {
  diameter: number;
}

/** The room from above, with one draggable source per node. */
export function RoomView({ diameter }: RoomViewProps): ReactNode {
  const nodeIds = useMixStore(useShallow((state) => state.mix.nodes.map((node) => node.id)));
  const activity = useEngineActivity();

  return (
    <View style={{ width: diameter, height: diameter, direction: 'ltr' }}>
      <RoomBackdrop radius={diameter / 2} activity={activity} />
      {nodeIds.map((nodeId) => (
        <RoomSource key={nodeId} nodeId={nodeId} roomRadius={diameter / 2} activity={activity} />
      ))}
    </View>
  );
}
