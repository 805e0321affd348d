import { useEffect } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { useRuntime } from '@/providers/runtime-context';
import { type EngineActivity, IDLE_ACTIVITY } from '@/services/engine/engine-activity';
import { useIsScreenVisible } from './use-is-screen-visible';

/** Follows the engine while the calling screen is visible, without rendering it. Idle while paused. */
export function useEngineActivity(): SharedValue<EngineActivity> {
  const { engine } = useRuntime().services;
  const isVisible = useIsScreenVisible();
  const activity = useSharedValue(IDLE_ACTIVITY);

  useEffect(() => {
    if (!isVisible) return;
    const removeListener = engine.onActivity((nextActivity) => activity.set(nextActivity));
    return () => {
      removeListener();
      activity.set(IDLE_ACTIVITY);
    };
  }, [engine, isVisible, activity]);

  return activity;
}
