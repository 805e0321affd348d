import { router } from 'expo-router';
import { useEffect } from 'react';
import { useRuntime } from '@/providers/runtime-context';
import { useIsForeground } from './use-is-foreground';
import { useEntitlementStore } from './use-stores';

/** Opens Unlock when playback was blocked, or as soon as the app returns to the foreground after that. */
export function useUnlockNavigation(): void {
  const entitlementStore = useRuntime().stores.entitlement;
  const isUnlockRequested = useEntitlementStore((state) => state.isUnlockRequested);
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isUnlockRequested || !isForeground) return;
    entitlementStore.setState({ isUnlockRequested: false });
    router.navigate('/unlock');
  }, [isUnlockRequested, isForeground, entitlementStore]);
}
