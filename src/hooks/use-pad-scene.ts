import { type DerivedValue, useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import type { SoundNode } from '@/models/sound-node';
import { createNodePose, type NodePose } from '@/utils/pad/node-pose';
import { areCirclesEqual, getNodeCircles, layOutNodes, type NodeLayout } from '@/utils/pad/pad-layout';
import type { PadMetrics } from '@/utils/pad/pad-metrics';
import { type NodeDynamicsState, useNodeDynamics } from './use-node-dynamics';

export interface PadScene extends NodeDynamicsState {
  /** Changes only when a circle moves or resizes. Pulse and tremble are transforms on top of it. */
  layout: DerivedValue<NodeLayout[]>;
}

/** Computes on the UI thread where the nodes are and which of them merge. `nodes` gives the first frame. */
export function usePadScene(nodes: SoundNode[], poses: DerivedValue<NodePose[]>, metrics: PadMetrics): PadScene {
  const { dynamics, intensity } = useNodeDynamics(poses);
  const restingCircles = getNodeCircles(nodes.map(createNodePose), {}, 0, metrics);
  const layout = useSharedValue(layOutNodes(restingCircles, metrics.filletRadius));

  useAnimatedReaction(
    () => getNodeCircles(poses.get(), dynamics.get(), intensity.get(), metrics),
    (circles) => {
      if (!areCirclesEqual(circles, layout.get())) layout.set(layOutNodes(circles, metrics.filletRadius));
    },
  );

  return { layout, dynamics, intensity };
}
