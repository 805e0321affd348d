import type { i18n as I18n } from 'i18next';
import { createI18n } from '@/locales/create-i18n';
import { followLanguage } from '@/locales/follow-language';
import { createPlaybackController, type PlaybackController } from '@/playback/playback-controller';
import { createPurchaseController, type PurchaseController } from '@/playback/purchase-controller';
import { startTrialMeter } from '@/playback/trial-meter';
import { announceTrialEnd } from '@/playback/trial-notice';
import type { Services } from '@/services/services';
import { createStores, loadStores, type Stores } from '@/stores/create-stores';

/** The state and controllers that outlive the React tree, which Android unmounts while sound continues. */
export interface Runtime {
  services: Services;
  stores: Stores;
  i18n: I18n;
  playback: PlaybackController;
  purchases: PurchaseController;
  /** Resolves when the stores are loaded and the controllers run. */
  ready: Promise<void>;
}

export function createRuntime(services: Services): Runtime {
  const i18n = createI18n();
  const stores = createStores(services, i18n.t);
  const playbackContext = { engine: services.engine, system: services.system, stores, i18n };
  const playback = createPlaybackController(playbackContext);
  const purchases = createPurchaseController(services, stores);

  async function startRuntime(): Promise<void> {
    await loadStores(stores);
    followLanguage(i18n, stores.prefs, services.system);
    startTrialMeter(playbackContext, playback);
    announceTrialEnd(playbackContext);
    purchases.connectBilling();
    await playback.connectEngine();
  }

  return { services, stores, i18n, playback, purchases, ready: startRuntime() };
}
