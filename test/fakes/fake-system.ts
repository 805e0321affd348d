import type { Prefs } from '@/models/prefs';
import type { System } from '@/services/system/system';

export class FakeSystem implements System {
  languageTags = ['en-US'];
  isGlassAvailable = false;
  appearance: Prefs['appearance'] = 'system';
  backgroundColor = '';
  private isAppForeground = true;
  private readonly foregroundListeners = new Set<(isForeground: boolean) => void>();

  isForeground(): boolean {
    return this.isAppForeground;
  }

  onForegroundChange(listener: (isForeground: boolean) => void): () => void {
    this.foregroundListeners.add(listener);
    return () => this.foregroundListeners.delete(listener);
  }

  getLanguageTags(): string[] {
    return this.languageTags;
  }

  uses24HourClock(): null {
    return null;
  }

  onGlassAvailability(listener: (isAvailable: boolean) => void): () => void {
    listener(this.isGlassAvailable);
    return () => {};
  }

  setAppearance(appearance: Prefs['appearance'], backgroundColor: string): void {
    this.appearance = appearance;
    this.backgroundColor = backgroundColor;
  }

  setForeground(isForeground: boolean): void {
    this.isAppForeground = isForeground;
    for (const listener of this.foregroundListeners) listener(isForeground);
  }
}
