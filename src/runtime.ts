import type { i18n as I18n } from 'i18next';
import { createI18n } from '@/locales/create-i18n';
import { followLanguage } from '@/locales/follow-language';
import { createPlaybackController, type PlaybackController } from '@/playback/playback-controller';
import type { Services } from '@/services/services';
import { createStores, loadStores, type Stores } from '@/stores/create-stores';

/** The state and controllers that outlive the React tree, which Android unmounts while sound continues. */
export interface Runtime {
  services: Services;
  stores: Stores;
  i18n: I18n;
  playback: PlaybackController;
  /** Resolves when the stores are loaded and the controllers run. */
  ready: Promise<void>;
}

export function createRuntime(services: Services): Runtime {
  const i18n = createI18n();
  const stores = createStores(services, i18n.t);
  const playback = createPlaybackController({ engine: services.engine, system: services.system, stores, i18n });

  async function startRuntime(): Promise<void> {
    await loadStores(stores);
    followLanguage(i18n, stores.prefs, services.system);
    await playback.connectEngine();
  }

  return { services, stores, i18n, playback, ready: startRuntime() };
}
