import { beforeEach, describe, expect, test, vi } from 'vitest';
import { EMPTY_MIX } from '@/models/mix';
import type { Preset } from '@/models/preset';
import type { Runtime } from '@/runtime';
import { FakeStorage } from '../../test/fakes/fake-storage';
import { addNumberedPresets, addPreset, getPresetNames, getPresets } from '../../test/support/presets';
import { restartRuntime, startRuntime } from '../../test/support/start-runtime';

const STORAGE_FAILURE = { ok: false, error: 'storageFailed' };

let runtime: Runtime;
let storage: FakeStorage;
let rainPreset: Preset;

beforeEach(async () => {
  storage = new FakeStorage();
  runtime = await startRuntime({ storage });
  rainPreset = (await addPreset(runtime, 'Rain')).value;
});

function getState() {
  return runtime.stores.presets.getState();
}

async function restartApp() {
  runtime = await restartRuntime(runtime);
  await getState().loadPresets();
}

describe('after a restart', () => {
  test('a saved preset is unchanged', async () => {
    await restartApp();
    expect(getPresets(runtime)).toEqual([rainPreset]);
  });

  test('an updated preset has its new mix and its creation date', async () => {
    await getState().updatePreset(rainPreset.id, EMPTY_MIX);
    await restartApp();
    expect(getPresets(runtime)).toMatchObject([{ name: 'Rain', createdAt: rainPreset.createdAt, nodes: [] }]);
  });

  test('a deleted preset is absent', async () => {
    await getState().deletePreset(rainPreset.id);
    await restartApp();
    expect(getPresets(runtime)).toEqual([]);
  });

  test('the newest preset is first', async () => {
    await getState().addPreset({ ...rainPreset, name: 'Newest', createdAt: '2999-01-01T00:00:00.000Z' });
    await getState().addPreset({ ...rainPreset, name: 'Oldest', createdAt: '2001-01-01T00:00:00.000Z' });
    await restartApp();
    expect(getPresetNames(runtime)).toEqual(['Newest', 'Rain', 'Oldest']);
  });

  test('launch reads no preset', async () => {
    const getItem = vi.spyOn(storage, 'getItem');
    await restartRuntime(runtime);
    expect(getItem).not.toHaveBeenCalledWith(`preset:${rainPreset.id}`);
  });

  test('a preset added before the first load does not take a stored name', async () => {
    runtime = await restartRuntime(runtime);
    expect((await addPreset(runtime, 'Rain')).value.name).toBe('Rain (2)');
  });
});

describe('concurrent operations', () => {
  test('get distinct names', async () => {
    await Promise.all([addPreset(runtime, 'Rain'), addPreset(runtime, 'Rain')]);
    expect(getPresetNames(runtime)).toEqual(['Rain (3)', 'Rain (2)', 'Rain']);
  });

  test('cannot add a 201st preset', async () => {
    const results = await addNumberedPresets(runtime, 200);
    expect(results.at(-1)).toEqual({ ok: false, error: 'limitReached' });
    expect(getPresets(runtime)).toHaveLength(200);
  });

  test('do not restore a deleted preset', async () => {
    await Promise.all([
      getState().deletePreset(rainPreset.id),
      getState().updatePreset(rainPreset.id, { name: 'Wind' }),
    ]);
    await restartApp();
    expect(getPresets(runtime)).toEqual([]);
  });
});

describe.each([
  ['truncated JSON', '{"version":1,"state":{"na'],
  ['missing fields', '{"version":1,"state":{}}'],
  ['a newer version', '{"version":2,"state":{}}'],
])('an entry with %s', (_, json) => {
  beforeEach(async () => {
    storage.values.set('preset:unreadable', json);
    await restartApp();
  });

  test('is reported beside the other presets', () => {
    expect(getState()).toMatchObject({ presets: [rainPreset], unreadableIds: ['unreadable'] });
  });

  test('is not overwritten by later changes', async () => {
    await addPreset(runtime, 'Wind');
    await getState().deletePreset(rainPreset.id);
    expect(storage.values.get('preset:unreadable')).toBe(json);
  });
});

describe('a failed read', () => {
  test('is recovered by a reload', async () => {
    storage.unreadableKeys.add(`preset:${rainPreset.id}`);
    await restartApp();
    expect(getState()).toMatchObject({ presets: [], unreadableIds: [rainPreset.id] });

    storage.unreadableKeys.clear();
    await getState().reloadPresets();
    expect(getState()).toMatchObject({ presets: [rainPreset], unreadableIds: [] });
  });

  test('of the key list refuses new presets', async () => {
    vi.spyOn(storage, 'getAllKeys').mockRejectedValue(new Error('The database is locked.'));
    await restartApp();
    expect(await addPreset(runtime, 'Rain')).toEqual(STORAGE_FAILURE);
  });
});

describe('a full disk', () => {
  beforeEach(() => {
    storage.isFull = true;
  });

  test('fails a save and lists nothing new', async () => {
    expect(await addPreset(runtime, 'Wind')).toEqual(STORAGE_FAILURE);
    expect(getPresets(runtime)).toEqual([rainPreset]);
  });

  test('fails an update and keeps the previous content', async () => {
    expect(await getState().updatePreset(rainPreset.id, EMPTY_MIX)).toEqual(STORAGE_FAILURE);
    expect(getPresets(runtime)).toEqual([rainPreset]);
  });

  test('does not block a later save', async () => {
    await addPreset(runtime, 'Wind');
    storage.isFull = false;
    expect((await addPreset(runtime, 'Wind')).value.name).toBe('Wind');
  });
});

test('a kill between two writes keeps every completed one', async () => {
  await addPreset(runtime, 'Wind');
  const setItem = vi.spyOn(storage, 'setItem').mockReturnValue(new Promise(() => {}));
  void addPreset(runtime, 'Fire');
  await vi.waitFor(() => expect(setItem).toHaveBeenCalled());
  setItem.mockRestore();

  await restartApp();
  expect(getPresetNames(runtime).sort()).toEqual(['Rain', 'Wind']);
});
