import type { i18n as I18n } from 'i18next';
import type { System } from '@/services/system/system';
import type { Stores } from '@/stores/create-stores';
import { matchLanguage } from '@/utils/match-language';

/** Keeps `i18n` on the chosen language, or on the device's while the choice is `system`. */
export function followLanguage(i18n: I18n, prefsStore: Stores['prefs'], system: System): void {
  function applyLanguage(): void {
    const choice = prefsStore.getState().language;
    const language = choice === 'system' ? matchLanguage(system.getLanguageTags()) : choice;
    if (language !== i18n.language) void i18n.changeLanguage(language);
  }

  applyLanguage();
  prefsStore.subscribe(applyLanguage);
  // Android changes the device language without restarting the app.
  system.onForegroundChange(applyLanguage);
}
