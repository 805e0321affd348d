import { describeMix, getWorkingMixName } from '@/utils/mix-labels';
import type { PlaybackContext } from './playback-context';

const APP_NAME = 'Lullglass';

/** Keeps the lock screen on the preset's name, or on a description of an unsaved mix, in the current language. */
export function syncNowPlaying({ engine, stores, i18n }: PlaybackContext): void {
  let shownText = { title: '', subtitle: '' };

  function applyText(): void {
    const { mix, source } = stores.mix.getState();
    const title = getWorkingMixName(mix, source, i18n.t);
    const subtitle = source ? describeMix(mix, i18n.t) : APP_NAME;
    if (title === shownText.title && subtitle === shownText.subtitle) return;
    shownText = { title, subtitle };
    engine.setNowPlaying(title, subtitle);
  }

  applyText();
  stores.mix.subscribe(applyText);
  i18n.on('languageChanged', applyText);
}
