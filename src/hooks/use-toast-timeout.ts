import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useIsForeground } from './use-is-foreground';
import { useToastStore } from './use-stores';

const SHORT_TIMEOUT_MS = 3500;
const LONG_TIMEOUT_MS = 7000;

/** Announces each toast and dismisses it after a timeout, which runs only while the app is in the foreground. */
export function useToastTimeout(): void {
  const toast = useToastStore((state) => state.toast);
  const dismissToast = useToastStore((state) => state.dismissToast);
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!toast || !isForeground) return;
    AccessibilityInfo.announceForAccessibility([toast.message, toast.detail].join(' '));
    const timer = setTimeout(dismissToast, toast.detail || toast.action ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [toast, isForeground, dismissToast]);
}
