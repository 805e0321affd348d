import type { Prefs } from '@/models/prefs';

/** State and settings of the operating system. Each `on…` method returns a function that unsubscribes. */
export interface System {
  isForeground(): boolean;
  onForegroundChange(listener: (isForeground: boolean) => void): () => void;
  /** BCP 47 tags, most preferred first. */
  getLanguageTags(): string[];
  /** `null` when the system does not report the setting. */
  uses24HourClock(): boolean | null;
  /** Reports whether the system's glass material is available and Reduce Transparency is off. */
  onGlassAvailability(listener: (isAvailable: boolean) => void): () => void;
  /** Applies the app's appearance to the window, the keyboard and system dialogs. */
  setAppearance(appearance: Prefs['appearance'], backgroundColor: string): void;
}
