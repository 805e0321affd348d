import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Mix } from '@/models/mix';
import { MAX_PRESET_COUNT, type Preset, type PresetContent } from '@/models/preset';
import { createUniqueName } from '@/models/preset-name';
import type { KeyValueStorage } from '@/services/storage/key-value-storage';
import { captureResult, type Result } from '@/utils/result';
import { readPresets, removePreset, type StoredPresets, writePreset } from './preset-storage';

export type PresetFailure = 'limitReached' | 'storageFailed';
export type PresetResult<Value = Preset> = Result<Value, PresetFailure>;

const STORAGE_FAILURE: PresetResult<never> = { ok: false, error: 'storageFailed' };

/**
 * The user's presets, newest first.
 * The state changes only after storage has accepted the write, and no method rejects.
 */
export interface PresetsState extends StoredPresets {
  /** Presets are read on first use, not at launch. */
  loadStatus: 'pending' | 'loaded' | 'failed';
  /** Reads the presets unless they are loaded. */
  loadPresets(): Promise<void>;
  /** Reads every entry again, the unreadable ones included. */
  reloadPresets(): Promise<void>;
  /** Stores `content` under a new id. A taken name gets a numeric suffix. */
  addPreset(content: PresetContent): Promise<PresetResult>;
  updatePreset(presetId: string, changes: { name: string } | Mix): Promise<PresetResult>;
  /** Deletes a preset or an unreadable entry. */
  deletePreset(presetId: string): Promise<PresetResult<null>>;
}

export function createPresetsStore(storage: KeyValueStorage, createUuid: () => string): StoreApi<PresetsState> {
  let lastOperation: Promise<unknown> = Promise.resolve();

  /** Runs operations one at a time, so that each checks the limit and the names against the previous one's result. */
  function enqueueOperation<Value>(operation: () => Promise<Value>): Promise<Value> {
    const result = lastOperation.then(operation);
    lastOperation = captureResult(() => result);
    return result;
  }

  return createStore<PresetsState>()((set, get) => {
    async function readEntries(): Promise<void> {
      const result = await captureResult(() => readPresets(storage));
      set(result.ok ? { ...result.value, loadStatus: 'loaded' } : { loadStatus: 'failed' });
    }

    async function ensureLoaded(): Promise<void> {
      if (get().loadStatus !== 'loaded') await readEntries();
    }

    function enqueueWrite<Value>(write: () => Promise<PresetResult<Value>>): Promise<PresetResult<Value>> {
      return enqueueOperation(async () => {
        await ensureLoaded();
        return get().loadStatus === 'loaded' ? write() : STORAGE_FAILURE;
      }).catch(() => STORAGE_FAILURE);
    }

    return {
      presets: [],
      unreadableIds: [],
      loadStatus: 'pending',

      loadPresets: () => enqueueOperation(ensureLoaded),
      reloadPresets: () => enqueueOperation(readEntries),

      addPreset: ({ name, createdAt, updatedAt, nodes, music, space, eq }) =>
        enqueueWrite(async () => {
          const takenNames = get().presets.map((preset) => preset.name);
          if (takenNames.length >= MAX_PRESET_COUNT) return { ok: false, error: 'limitReached' };
          const uniqueName = createUniqueName(name, takenNames);
          const preset = { id: createUuid(), name: uniqueName, createdAt, updatedAt, nodes, music, space, eq };
          await writePreset(storage, preset);
          set({ presets: [preset, ...get().presets] });
          return { ok: true, value: preset };
        }),

      updatePreset: (presetId, changes) =>
        enqueueWrite(async () => {
          const preset = get().presets.find(({ id }) => id === presetId);
          if (!preset) return STORAGE_FAILURE;
          const updatedPreset = { ...preset, ...changes, updatedAt: new Date().toISOString() };
          await writePreset(storage, updatedPreset);
          set({ presets: get().presets.map((other) => (other === preset ? updatedPreset : other)) });
          return { ok: true, value: updatedPreset };
        }),

      deletePreset: (presetId) =>
        enqueueWrite(async () => {
          await removePreset(storage, presetId);
          set({
            presets: get().presets.filter(({ id }) => id !== presetId),
            unreadableIds: get().unreadableIds.filter((id) => id !== presetId),
          });
          return { ok: true, value: null };
        }),
    };
  });
}
