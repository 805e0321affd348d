import { type DerivedValue, useDerivedValue, useSharedValue } from 'react-native-reanimated';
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
  const cachedLayout = useSharedValue(layOutNodes(restingCircles, metrics.filletRadius));

  // Reanimated runs a derived value before the styles that read it. A reaction would run after them, a frame late.
  const layout = useDerivedValue(() => {
    const circles = getNodeCircles(poses.get(), dynamics.get(), intensity.get(), metrics);
    const previousLayout = cachedLayout.get();
    if (areCirclesEqual(circles, previousLayout)) return previousLayout;
    const nextLayout = layOutNodes(circles, metrics.filletRadius, previousLayout);
    cachedLayout.set(nextLayout);
    return nextLayout;
  });

  return { layout, dynamics, intensity };
}
