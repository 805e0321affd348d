import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { getOrbIconSize } from '@/components/glass/glass-orb';
import { Icon } from '@/components/ui/icon';
import type { PadScene } from '@/hooks/use-pad-scene';
import type { SoundNode } from '@/models/sound-node';
import { getNodeIcon } from '@/utils/node-appearance';
import { getNodeName } from '@/utils/node-labels';
import { NodeControl } from './node-control';
import { getNodeFrameStyle } from './node-frame';
import { OrbitMarker } from './orbit-marker';

interface NodeFaceProps {
  node: SoundNode;
  maxRadius: number;
  scene: PadScene;
}

/** A node's icon and its screen reader target. It lies above all glass, and neither pulses nor trembles. */
export function NodeFace({ node, maxRadius, scene }: NodeFaceProps): ReactNode {
  const { t } = useTranslation();
  const { layout, dynamics } = scene;
  const nodeId = node.id;
  const circle = useDerivedValue(() => layout.get().find(({ id }) => id === nodeId));
  const x = useDerivedValue(() => circle.get()?.x ?? 0);
  const y = useDerivedValue(() => circle.get()?.y ?? 0);
  const radius = useDerivedValue(() => circle.get()?.radius ?? 0);

  const positionStyle = useAnimatedStyle(() => {
    if (radius.get() === 0) return { opacity: 0 };
    return {
      opacity: 1,
      transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: radius.get() / maxRadius }],
    };
  });

  return (
    <Animated.View style={[getNodeFrameStyle(maxRadius), positionStyle]}>
      <NodeControl nodeId={nodeId} name={getNodeName(node, t)}>
        <Icon name={getNodeIcon(node)} size={getOrbIconSize(2 * maxRadius)} />
        {node.motion === 'orbit' && (
          <OrbitMarker nodeId={nodeId} restingAzimuthDeg={node.azimuthDeg} dynamics={dynamics} />
        )}
      </NodeControl>
    </Animated.View>
  );
}
