import * as v from 'valibot';
import type { Mutate, StoreApi } from 'zustand';
import type { PersistOptions, PersistStorage } from 'zustand/middleware';
import type { KeyValueStorage } from '@/services/storage/key-value-storage';
import type { System } from '@/services/system/system';
import { captureResult } from '@/utils/result';

export const STORAGE_VERSION = 1;
export const WRITE_DELAY_MS = 250;

export type StoreStorage = PersistStorage<object>;

/**
 * Creates JSON storage that writes each key at most once per `WRITE_DELAY_MS`, because a drag changes the mix on
 * every frame. In the background, where Android suspends timers, it writes at once.
 * Each flush retries the failed writes. `onWriteError` is called once until all of them have succeeded.
 */
export function createStoreStorage(storage: KeyValueStorage, system: System, onWriteError: () => void): StoreStorage {
  const pendingValues = new Map<string, unknown>();
  /** Their stores hold defaults, which must not overwrite values that the next launch may be able to read. */
  const unreadableKeys = new Set<string>();
  let writeTimer: ReturnType<typeof setTimeout> | undefined;
  let isErrorReported = false;

  async function writeValue(key: string, value: unknown): Promise<void> {
    if (unreadableKeys.has(key)) throw new Error(`Key "${key}" is read-only because reading it failed.`);
    await storage.setItem(key, JSON.stringify(value));
    if (pendingValues.get(key) === value) pendingValues.delete(key);
    if (pendingValues.size === 0) isErrorReported = false;
  }

  function reportWriteError(): void {
    if (!isErrorReported) onWriteError();
    isErrorReported = true;
  }

  function flushWrites(): void {
    clearTimeout(writeTimer);
    writeTimer = undefined;
    for (const [key, value] of pendingValues) writeValue(key, value).catch(reportWriteError);
  }

  system.onForegroundChange(flushWrites);

  return {
    async getItem(key) {
      const result = await captureResult(() => storage.getItem(key));
      if (result.ok) return JSON.parse(result.value ?? 'null');
      unreadableKeys.add(key);
      return null;
    },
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
