import type { TFunction } from 'i18next';
import type { StoreApi } from 'zustand';
import type { Services } from '@/services/services';
import { createMixStore, type MixState } from './mix-store';
import { createOutputStore, type OutputState } from './output-store';
import { createStoreStorage, type PersistedStore } from './persistence';
import { createPrefsStore, type PrefsState } from './prefs-store';
import { createToastStore, type ToastState } from './toast-store';

export interface Stores {
  mix: PersistedStore<MixState>;
  output: PersistedStore<OutputState>;
  prefs: PersistedStore<PrefsState>;
  toast: StoreApi<ToastState>;
}

export function createStores(services: Services, t: TFunction): Stores {
  const toast = createToastStore();
  const storage = createStoreStorage(services.storage, services.system, () =>
    toast.getState().showToast({ message: t('common.saveFailed'), detail: t('common.saveFailedHint'), tone: 'error' }),
  );
  return {
    mix: createMixStore(storage, services.createUuid),
    output: createOutputStore(storage),
    prefs: createPrefsStore(storage),
    toast,
  };
}

/** Reads every persisted store. A store whose value is missing or unreadable keeps its defaults. */
export async function loadStores(stores: Stores): Promise<void> {
  await Promise.all([
    stores.mix.persist.rehydrate(),
    stores.output.persist.rehydrate(),
    stores.prefs.persist.rehydrate(),
  ]);
}
