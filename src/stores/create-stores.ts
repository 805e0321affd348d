import type { TFunction } from 'i18next';
import type { StoreApi } from 'zustand';
import type { Services } from '@/services/services';
import { type AnalyticsState, createAnalyticsStore } from './analytics-store';
import { createEntitlementStore, type EntitlementState } from './entitlement-store';
import { createMixStore, type MixState } from './mix-store';
import { createOutputStore, type OutputState } from './output-store';
import { createStoreStorage, type PersistedStore } from './persistence';
import { createPlaybackStore, type PlaybackStore } from './playback-store';
import { createPrefsStore, type PrefsState } from './prefs-store';
import { createPresetsStore, type PresetsState } from './presets-store';
import { createToastStore, type ToastState } from './toast-store';

export interface Stores {
  analytics: PersistedStore<AnalyticsState>;
  entitlement: PersistedStore<EntitlementState>;
  mix: PersistedStore<MixState>;
  output: PersistedStore<OutputState>;
  playback: PlaybackStore;
  prefs: PersistedStore<PrefsState>;
  presets: StoreApi<PresetsState>;
  toast: StoreApi<ToastState>;
}

export function createStores(services: Services, t: TFunction): Stores {
  const toast = createToastStore();
  const storage = createStoreStorage(services.storage, services.system, () =>
    toast.getState().showToast({ message: t('common.saveFailed'), detail: t('common.saveFailedHint'), tone: 'error' }),
  );
  const entitlement = createEntitlementStore(storage, services);
  return {
    analytics: createAnalyticsStore(storage, services.analytics, () => entitlement.getState().supportId),
    entitlement,
    mix: createMixStore(storage, services.createUuid),
    output: createOutputStore(storage),
    playback: createPlaybackStore(storage),
    prefs: createPrefsStore(storage),
    presets: createPresetsStore(services.storage, services.createUuid),
    toast,
  };
}

/** Reads the stores that the first screen needs. A store whose value is missing or unreadable keeps its defaults. */
export async function loadStores({ analytics, entitlement, mix, output, playback, prefs }: Stores): Promise<void> {
  await Promise.all([analytics, entitlement, mix, output, playback, prefs].map((store) => store.persist.rehydrate()));
}
