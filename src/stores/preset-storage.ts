import { compareDesc } from 'date-fns/compareDesc';
import * as v from 'valibot';
import { type Preset, presetContentSchema } from '@/models/preset';
import type { KeyValueStorage } from '@/services/storage/key-value-storage';
import { captureResult } from '@/utils/result';
import { STORAGE_VERSION } from './persistence';

// Each preset has its own key and there is no index, so every change is one write that cannot affect another preset.
const KEY_PREFIX = 'preset:';

const storedPresetSchema = v.object({ version: v.literal(STORAGE_VERSION), state: presetContentSchema });

export interface StoredPresets {
  presets: Preset[];
  /** The ids of entries that are corrupt, have another version or could not be read. */
  unreadableIds: string[];
}

async function readPreset(storage: KeyValueStorage, id: string): Promise<Preset> {
  const json = await storage.getItem(KEY_PREFIX + id);
  return { id, ...v.parse(storedPresetSchema, JSON.parse(json ?? 'null')).state };
}

/** Rejects only when the keys cannot be listed. */
export async function readPresets(storage: KeyValueStorage): Promise<StoredPresets> {
  const keys = await storage.getAllKeys();
  const ids = keys.filter((key) => key.startsWith(KEY_PREFIX)).map((key) => key.slice(KEY_PREFIX.length));
  const results = await Promise.all(ids.map((id) => captureResult(() => readPreset(storage, id))));
  return {
    presets: results
      .flatMap((result) => (result.ok ? [result.value] : []))
      .sort((first, second) => compareDesc(first.createdAt, second.createdAt)),
    unreadableIds: ids.filter((_, index) => !results[index]?.ok),
  };
}

export function writePreset(storage: KeyValueStorage, preset: Preset): Promise<void> {
  // Validating first guarantees that a written entry can be read again.
  const entry = v.parse(storedPresetSchema, { version: STORAGE_VERSION, state: preset });
  return storage.setItem(KEY_PREFIX + preset.id, JSON.stringify(entry));
}

export function removePreset(storage: KeyValueStorage, presetId: string): Promise<void> {
  return storage.removeItem(KEY_PREFIX + presetId);
}
