import { useStore } from 'zustand';
import { useRuntime } from '@/providers/runtime-context';
import type { MixState } from '@/stores/mix-store';
import type { OutputState } from '@/stores/output-store';
import type { PrefsState } from '@/stores/prefs-store';
import type { ToastState } from '@/stores/toast-store';

export function useMixStore<Value>(selector: (state: MixState) => Value): Value {
  return useStore(useRuntime().stores.mix, selector);
}

export function useOutputStore<Value>(selector: (state: OutputState) => Value): Value {
  return useStore(useRuntime().stores.output, selector);
}

export function usePrefsStore<Value>(selector: (state: PrefsState) => Value): Value {
  return useStore(useRuntime().stores.prefs, selector);
}

export function useToastStore<Value>(selector: (state: ToastState) => Value): Value {
  return useStore(useRuntime().stores.toast, selector);
}
