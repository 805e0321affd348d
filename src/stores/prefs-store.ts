import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { DEFAULT_PREFS, type Prefs, prefsSchema } from '@/models/prefs';
import { createPersistOptions, type PersistedStore, type StoreStorage } from './persistence';

export interface PrefsState extends Prefs {
  updatePrefs(changes: Partial<Prefs>): void;
}

export function createPrefsStore(storage: StoreStorage): PersistedStore<PrefsState> {
  return createStore<PrefsState>()(
    persist(
      (set) => ({ ...DEFAULT_PREFS, updatePrefs: (changes) => set(changes) }),
      createPersistOptions<PrefsState>('prefs', prefsSchema, storage),
    ),
  );
}
