import { useEffect, useRef, useState } from 'react';
import { type DerivedValue, useDerivedValue, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import type { SoundNode } from '@/models/sound-node';
import { useRuntime } from '@/providers/runtime-context';
import { createNodePose, interpolatePoses, type NodePose, type NodeShape } from '@/utils/pad/node-pose';
import { useIsScreenVisible } from './use-is-screen-visible';

const TRANSITION_SPRING = { duration: 380, dampingRatio: 0.75 };

export interface PadNodes {
  /** Updated for every change to the mix except those of `shapeNode`, so that a drag renders nothing. */
  nodes: SoundNode[];
  /** The poses to draw, which animate to each change of `nodes`. */
  poses: DerivedValue<NodePose[]>;
  /** A worklet that applies `changes` to the drawn node at once, and then to the mix. */
  shapeNode(nodeId: string, changes: Partial<NodeShape>): void;
}

/** Mirrors the mix's nodes on the UI thread while the Pad is visible. */
export function usePadNodes(): PadNodes {
  const mixStore = useRuntime().stores.mix;
  const isVisible = useIsScreenVisible();
  const [nodes, setNodes] = useState(mixStore.getState().mix.nodes);
  const isStoringShape = useRef(false);
  const startPoses = useSharedValue<NodePose[]>([]);
  const endPoses = useSharedValue(nodes.map(createNodePose));
  const progress = useSharedValue(1);
  const poses = useDerivedValue(() => interpolatePoses(startPoses.get(), endPoses.get(), progress.get()));

  useEffect(() => {
    if (!isVisible) return;

    function showNodes(nextNodes: SoundNode[]): void {
      const nextPoses = nextNodes.map(createNodePose);
      setNodes(nextNodes);
      scheduleOnUI(() => {
        'worklet';
        startPoses.set(poses.get());
        endPoses.set(nextPoses);
        progress.set(0);
        progress.set(withSpring(1, TRANSITION_SPRING));
      });
    }

    showNodes(mixStore.getState().mix.nodes);
    return mixStore.subscribe(({ mix }, previous) => {
      if (mix.nodes !== previous.mix.nodes && !isStoringShape.current) showNodes(mix.nodes);
    });
  }, [isVisible, mixStore, poses, startPoses, endPoses, progress]);

  const storeShape = (nodeId: string, changes: Partial<NodeShape>): void => {
    isStoringShape.current = true;
    mixStore.getState().updateNode(nodeId, changes);
    isStoringShape.current = false;
  };

  const shapeNode = (nodeId: string, changes: Partial<NodeShape>): void => {
    'worklet';
    endPoses.set(endPoses.get().map((pose) => (pose.id === nodeId ? { ...pose, ...changes } : pose)));
    scheduleOnRN(storeShape, nodeId, changes);
  };

  return { nodes, poses, shapeNode };
}
