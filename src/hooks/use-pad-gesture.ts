import {
  type ComposedGesture,
  useCompetingGestures,
  useLongPressGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { type DerivedValue, useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point } from '@/utils/geometry';
import type { NodePose } from '@/utils/pad/node-pose';
import type { NodeLayout } from '@/utils/pad/pad-layout';
import {
  convertPointToPosition,
  findNearestCircle,
  findTouchedCircle,
  getDraggedPosition,
  getPinchedWidth,
  type PadMetrics,
  type PadPosition,
} from '@/utils/pad/pad-metrics';
import type { PadNodes } from './use-pad-nodes';

/** A finger that moves further, in points, drags instead of tapping or holding. */
const TOUCH_SLOP = 8;
const LONG_PRESS_MS = 500;

interface PadGestureOptions extends Pick<PadNodes, 'poses' | 'shapeNode'> {
  layout: DerivedValue<NodeLayout[]>;
  metrics: PadMetrics;
  onAdd(position: PadPosition): void;
  onEdit(nodeId: string): void;
  onShapeStart(nodeId: string): void;
  onShapeEnd(): void;
}

interface Shaping {
  kind: 'drag' | 'pinch';
  startPose: NodePose;
}

/** Returns the gesture of the whole canvas, and the id of the node that a finger is on or shapes. */
export function usePadGesture({
  poses,
  shapeNode,
  layout,
  metrics,
  onAdd,
  onEdit,
  onShapeStart,
  onShapeEnd,
}: PadGestureOptions): [ComposedGesture, DerivedValue<string | undefined>] {
  /** Where the first finger came down, if on a node. */
  const touch = useSharedValue<(Point & { nodeId: string }) | null>(null);
  const shaping = useSharedValue<Shaping | null>(null);
  const pressedNodeId = useDerivedValue(() => shaping.get()?.startPose.id ?? touch.get()?.nodeId);

  const startShaping = (kind: Shaping['kind'], nodeId: string | undefined): void => {
    'worklet';
    const startPose = poses.get().find((pose) => pose.id === nodeId);
    if (!startPose) return;
    shaping.set({ kind, startPose });
    scheduleOnRN(onShapeStart, startPose.id);
  };

  const finishShaping = (kind: Shaping['kind']): void => {
    'worklet';
    if (shaping.get()?.kind !== kind) return;
    shaping.set(null);
    scheduleOnRN(onShapeEnd);
  };

  const pan = usePanGesture({
    testID: 'pad-pan',
    minDistance: TOUCH_SLOP,
    onBegin: ({ x, y }) => {
      'worklet';
      const node = findTouchedCircle(layout.get(), { x, y });
      touch.set(node ? { nodeId: node.id, x, y } : null);
    },
    onActivate: ({ numberOfPointers }) => {
      'worklet';
      if (numberOfPointers === 1 && !shaping.get()) startShaping('drag', touch.get()?.nodeId);
    },
    onUpdate: ({ x, y, numberOfPointers }) => {
      'worklet';
      // A second finger ends the drag but keeps `touch`, which selects the node to pinch.
      if (numberOfPointers > 1) finishShaping('drag');
      const drag = shaping.get();
      const startPoint = touch.get();
      if (drag?.kind !== 'drag' || !startPoint) return;
      shapeNode(drag.startPose.id, getDraggedPosition(drag.startPose, startPoint, { x, y }, metrics));
    },
    onFinalize: () => {
      'worklet';
      touch.set(null);
      finishShaping('drag');
    },
  });

  const pinch = usePinchGesture({
    testID: 'pad-pinch',
    onActivate: ({ focalX, focalY }) => {
      'worklet';
      // Two fingers do not fit on a node, so a pinch anywhere applies to the nearest one.
      startShaping('pinch', touch.get()?.nodeId ?? findNearestCircle(layout.get(), { x: focalX, y: focalY })?.id);
      touch.set(null);
    },
    onUpdate: ({ scale }) => {
      'worklet';
      const startPose = shaping.get()?.startPose;
      if (startPose) shapeNode(startPose.id, { width: getPinchedWidth(startPose.width, scale) });
    },
    onFinalize: () => {
      'worklet';
      finishShaping('pinch');
    },
  });

  const longPress = useLongPressGesture({
    testID: 'pad-long-press',
    minDuration: LONG_PRESS_MS,
    maxDistance: TOUCH_SLOP,
    onActivate: ({ x, y }) => {
      'worklet';
      const node = findTouchedCircle(layout.get(), { x, y });
      if (!node || shaping.get()) return;
      touch.set(null);
      scheduleOnRN(onEdit, node.id);
    },
  });

  const tap = useTapGesture({
    testID: 'pad-tap',
    maxDuration: LONG_PRESS_MS,
    maxDistance: TOUCH_SLOP,
    onActivate: ({ x, y }) => {
      'worklet';
      const node = findTouchedCircle(layout.get(), { x, y });
      if (node) scheduleOnRN(onEdit, node.id);
      else scheduleOnRN(onAdd, convertPointToPosition({ x, y }, metrics));
    },
  });

  return [useCompetingGestures(useSimultaneousGestures(pan, pinch, longPress), tap), pressedNodeId];
}
