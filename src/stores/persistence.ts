import * as v from 'valibot';
import type { Mutate, StoreApi } from 'zustand';
import type { PersistOptions, PersistStorage } from 'zustand/middleware';
import type { KeyValueStorage } from '@/services/storage/key-value-storage';
import type { System } from '@/services/system/system';

const STORAGE_VERSION = 1;
export const WRITE_DELAY_MS = 250;

export type StoreStorage = PersistStorage<object>;

/**
 * Creates JSON storage that writes each key at most once per `WRITE_DELAY_MS`, because a drag changes the mix on
 * every frame. In the background, where Android suspends timers, it writes at once.
 */
export function createStoreStorage(storage: KeyValueStorage, system: System, onWriteError: () => void): StoreStorage {
  const pendingValues = new Map<string, unknown>();
  let writeTimer: ReturnType<typeof setTimeout> | undefined;

  function flushWrites(): void {
    clearTimeout(writeTimer);
    writeTimer = undefined;
    for (const [key, value] of pendingValues) storage.setItem(key, JSON.stringify(value)).catch(onWriteError);
    pendingValues.clear();
  }

  system.onForegroundChange(flushWrites);

  return {
    getItem: async (key) => JSON.parse((await storage.getItem(key)) ?? 'null'),
    setItem(key, value) {
      pendingValues.set(key, value);
      if (system.isForeground()) writeTimer ??= setTimeout(flushWrites, WRITE_DELAY_MS);
      else flushWrites();
    },
    removeItem: (key) => storage.removeItem(key),
  };
}

/** Options that persist the fields of `schema` under `key`, and ignore a stored value that `schema` rejects. */
export function createPersistOptions<State extends object>(
  key: string,
  schema: v.ObjectSchema<v.ObjectEntries, undefined>,
  storage: StoreStorage,
): PersistOptions<State, object> {
  return {
    name: key,
    version: STORAGE_VERSION,
    storage,
    skipHydration: true,
    partialize: (state) => Object.fromEntries(Object.entries(state).filter(([field]) => field in schema.entries)),
    merge(storedState, currentState) {
      const result = v.safeParse(schema, storedState);
      return result.success ? { ...currentState, ...result.output } : currentState;
    },
  };
}

export type PersistedStore<State> = Mutate<StoreApi<State>, [['zustand/persist', object]]>;
