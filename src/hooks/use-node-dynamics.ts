import { useEffect } from 'react';
import {
  type DerivedValue,
  useFrameCallback,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { advanceDynamics, createRestingDynamics, type DynamicsByNodeId } from '@/utils/pad/node-dynamics';
import type { NodePose } from '@/utils/pad/node-pose';
import { useEngineActivity } from './use-engine-activity';
import { useIsScreenVisible } from './use-is-screen-visible';
import { usePlaybackStore } from './use-stores';

/** The movements are below a point per step, so about 30 steps per second look smooth on any display. */
const MIN_STEP_MS = 30;
const INTENSITY_FADE_MS = 600;

export interface NodeDynamicsState {
  dynamics: DerivedValue<DynamicsByNodeId>;
  /** Scales `dynamics`: 1 while the nodes move, fading to 0 when they rest. */
  intensity: DerivedValue<number>;
}

/** Follows the engine's activity on the UI thread. No frame runs while paused, hidden or under Reduce Motion. */
export function useNodeDynamics(poses: DerivedValue<NodePose[]>): NodeDynamicsState {
  const activity = useEngineActivity();
  const isPlaying = usePlaybackStore((state) => state.isPlaying);
  const isVisible = useIsScreenVisible();
  const isMotionReduced = useReducedMotion();
  const isMoving = isPlaying && isVisible && !isMotionReduced;
  const dynamics = useSharedValue<DynamicsByNodeId>({});
  const intensity = useSharedValue(0);
  const pendingMs = useSharedValue(0);

  const frameCallback = useFrameCallback((frame) => {
    'worklet';
    const elapsedMs = pendingMs.get() + (frame.timeSincePreviousFrame ?? 0);
    pendingMs.set(elapsedMs < MIN_STEP_MS ? elapsedMs : 0);
    if (elapsedMs < MIN_STEP_MS) return;
    const nextDynamics: DynamicsByNodeId = {};
    for (const pose of poses.get()) {
      const previous = dynamics.get()[pose.id] ?? createRestingDynamics(pose);
      const reading = activity.get().nodes[pose.id];
      nextDynamics[pose.id] = reading ? advanceDynamics(previous, reading, pose.color, elapsedMs / 1000) : previous;
    }
    dynamics.set(nextDynamics);
  }, false);

  useEffect(() => {
    frameCallback.setActive(isMoving);
    intensity.set(withTiming(isMoving ? 1 : 0, { duration: INTENSITY_FADE_MS }));
  }, [frameCallback, intensity, isMoving]);

  return { dynamics, intensity };
}
