import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { DEFAULT_OUTPUT_SETTINGS, type OutputSettings, outputSettingsSchema } from '@/models/output-settings';
import { createPersistOptions, type PersistedStore, type StoreStorage } from './persistence';

export interface OutputState extends OutputSettings {
  updateOutput(changes: Partial<OutputSettings>): void;
}

export function createOutputStore(storage: StoreStorage): PersistedStore<OutputState> {
  return createStore<OutputState>()(
    persist(
      (set) => ({ ...DEFAULT_OUTPUT_SETTINGS, updateOutput: (changes) => set(changes) }),
      createPersistOptions<OutputState>('output', outputSettingsSchema, storage),
    ),
  );
}
