import type { Prefs } from '@/models/prefs';
import type { System } from '@/services/system/system';
import { EventEmitter } from '@/utils/event-emitter';

export class FakeSystem implements System {
  languageTags = ['en-US'];
  isGlassAvailable = false;
  appearance: Prefs['appearance'] = 'system';
  backgroundColor = '';
  private isAppForeground = true;
  private readonly events = new EventEmitter<{ foregroundChange: [isForeground: boolean] }>();

  isForeground(): boolean {
    return this.isAppForeground;
  }

  onForegroundChange(listener: (isForeground: boolean) => void): () => void {
    return this.events.addListener('foregroundChange', listener);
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
    this.events.emitEvent('foregroundChange', isForeground);
  }
}
