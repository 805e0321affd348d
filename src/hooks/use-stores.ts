import { useStore } from 'zustand';
import { useRuntime } from '@/providers/runtime-context';
import type { EntitlementState } from '@/stores/entitlement-store';
import type { MixState } from '@/stores/mix-store';
import type { OutputState } from '@/stores/output-store';
import type { PlaybackState } from '@/stores/playback-store';
import type { PrefsState } from '@/stores/prefs-store';
import type { PresetsState } from '@/stores/presets-store';
import type { ToastState } from '@/stores/toast-store';

export function useEntitlementStore<Value>(selector: (state: EntitlementState) => Value): Value {
  return useStore(useRuntime().stores.entitlement, selector);
}

export function useMixStore<Value>(selector: (state: MixState) => Value): Value {
  return useStore(useRuntime().stores.mix, selector);
}

export function useOutputStore<Value>(selector: (state: OutputState) => Value): Value {
  return useStore(useRuntime().stores.output, selector);
}

export function usePlaybackStore<Value>(selector: (state: PlaybackState) => Value): Value {
  return useStore(useRuntime().stores.playback, selector);
}

export function usePrefsStore<Value>(selector: (state: PrefsState) => Value): Value {
  return useStore(useRuntime().stores.prefs, selector);
}

export function usePresetsStore<Value>(selector: (state: PresetsState) => Value): Value {
  return useStore(useRuntime().stores.presets, selector);
}

export function useToastStore<Value>(selector: (state: ToastState) => Value): Value {
  return useStore(useRuntime().stores.toast, selector);
}
