import { useEffect } from 'react';
import { type PanGesture, usePanGesture } from 'react-native-gesture-handler';
import { type DerivedValue, type SharedValue, useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { wrapAzimuth } from '@/models/sound-node';
import { useRuntime } from '@/providers/runtime-context';
import type { EngineActivity } from '@/services/engine/engine-activity';
import { playSelectionHaptic } from '@/services/haptics';
import { getNodeSettings } from '@/stores/mix-store';
import { getSourceOffset, getSourcePosition, type SourcePosition } from '@/utils/room-geometry';

/** Returns where a source sounds now, its motion included, and the gesture that moves it. */
export function useSourceDrag(
  nodeId: string,
  roomRadius: number,
  activity: SharedValue<EngineActivity>,
): [DerivedValue<SourcePosition>, PanGesture] {
  const mixStore = useRuntime().stores.mix;
  const node = useSharedValue(getNodeSettings(mixStore.getState(), nodeId));
  const draggedPosition = useSharedValue<SourcePosition | null>(null);
  const dragStart = useSharedValue({ x: 0, y: 0, motionDeg: 0, timeMs: 0 });

  useEffect(() => mixStore.subscribe((state) => node.set(getNodeSettings(state, nodeId))), [mixStore, node, nodeId]);

  const position = useDerivedValue((): SourcePosition => {
    const azimuthDeg = activity.get().nodes[nodeId]?.azimuthDeg ?? node.get().azimuthDeg;
    return draggedPosition.get() ?? { azimuthDeg, distance: node.get().distance };
  });

  function startDrag(): void {
    playSelectionHaptic();
    mixStore.getState().startGesture();
  }

  function moveSource(azimuthDeg: number, distance: number): void {
    mixStore.getState().updateNode(nodeId, { azimuthDeg: wrapAzimuth(azimuthDeg), distance });
  }

  function finishDrag(): void {
    mixStore.getState().finishGesture();
    draggedPosition.set(null);
  }

  const gesture = usePanGesture({
    // Activating on the first movement keeps the scroll view from taking the drag.
    minDistance: 0,
    onActivate: () => {
      'worklet';
      const { x, y } = getSourceOffset(position.get(), roomRadius);
      dragStart.set({ x, y, motionDeg: position.get().azimuthDeg - node.get().azimuthDeg, timeMs: Date.now() });
      scheduleOnRN(startDrag);
    },
    onUpdate: (event) => {
      'worklet';
      const { x, y, motionDeg, timeMs } = dragStart.get();
      const next = getSourcePosition({ x: x + event.translationX, y: y + event.translationY }, roomRadius);
      // The engine adds the orbit to the stored azimuth, so subtracting it keeps the sound under the finger.
      const isOrbiting = node.get().motion === 'orbit' && activity.get().nodes[nodeId] !== undefined;
      const orbitDeg = isOrbiting ? (360 * (Date.now() - timeMs)) / (1000 * node.get().motionPeriodSec) : 0;
      draggedPosition.set(next);
      scheduleOnRN(moveSource, next.azimuthDeg - motionDeg - orbitDeg, next.distance);
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(finishDrag);
    },
  });

  return [position, gesture];
}
