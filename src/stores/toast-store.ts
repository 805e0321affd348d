import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Toast {
  message: string;
  /** A second line, such as the cause of an error. */
  detail?: string;
  tone?: 'info' | 'success' | 'error';
  action?: { label: string; onPress(): void };
}

export interface ToastState {
  toast: Toast | null;
  /** Replaces the visible toast. Returns a function that dismisses `toast` unless another has replaced it. */
  showToast(toast: Toast): () => void;
  dismissToast(): void;
}

export function createToastStore(): StoreApi<ToastState> {
  return createStore<ToastState>()((set, get) => ({
    toast: null,
    showToast(toast) {
      set({ toast });
      return () => {
        if (get().toast === toast) set({ toast: null });
      };
    },
    dismissToast: () => set({ toast: null }),
  }));
}
