import { useCallback, useSyncExternalStore } from 'react';
import { useRuntime } from '@/providers/runtime-context';

export function useIsForeground(): boolean {
  const { system } = useRuntime().services;
  const subscribeToForeground = useCallback((listener: () => void) => system.onForegroundChange(listener), [system]);
  return useSyncExternalStore(subscribeToForeground, () => system.isForeground());
}
