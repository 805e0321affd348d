// Every release must open these fixtures. Add a directory for a new version; never edit version-1/.
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { parsePresetFile } from '@/models/preset-file';
import { FakeStorage } from './fakes/fake-storage';
import storedEntries from './fixtures/version-1/storage.json';
import { getPresets } from './support/presets';
import { startRuntime } from './support/start-runtime';

const PRESET_ID = '5f0c2a9e-7b1d-4c63-9a48-2e6d8b3f1c70';
const EXPECTED_CONTENT = storedEntries[`preset:${PRESET_ID}`].state;

function startOnVersion1Storage() {
  const storage = new FakeStorage();
  for (const [key, entry] of Object.entries(storedEntries)) storage.values.set(key, JSON.stringify(entry));
  return startRuntime({ storage });
}

test('a version 1 preset file opens with every value', () => {
  const bytes = readFileSync(new URL('fixtures/version-1/summer-night.noisepreset.json', import.meta.url));
  expect(parsePresetFile(bytes).value).toMatchObject(EXPECTED_CONTENT);
});

test('a version 1 stored preset opens with every value', async () => {
  const runtime = await startOnVersion1Storage();
  await runtime.stores.presets.getState().loadPresets();
  expect(getPresets(runtime)).toMatchObject([{ id: PRESET_ID, ...EXPECTED_CONTENT }]);
});

test.each([
  ['working-mix', 'mix'],
  ['output', 'output'],
  ['prefs', 'prefs'],
  ['playback', 'playback'],
  ['entitlement', 'entitlement'],
])('the version 1 key %s opens with every value', async (key, storeName) => {
  const runtime = await startOnVersion1Storage();
  expect(runtime.stores[storeName].getState()).toMatchObject(storedEntries[key].state);
});
