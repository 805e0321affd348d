import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { DEFAULT_OUTPUT_SETTINGS } from '@/models/output-settings';
import { FakeStorage } from '../../test/fakes/fake-storage';
import { restartRuntime, startRuntime } from '../../test/support/start-runtime';
import { WRITE_DELAY_MS } from './persistence';

const WRITE_ERROR_TOAST = { message: "Your latest changes couldn't be saved.", tone: 'error' };

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

test('the working mix and its preset name survive a restart', async () => {
  const runtime = await startRuntime();
  runtime.stores.mix.getState().addNode({ env: 'rain', color: 0.33 });
  runtime.stores.mix.getState().markSaved({ presetId: 'preset-1', name: 'Cabin' });
  const { mix, source } = runtime.stores.mix.getState();

  expect((await restartRuntime(runtime)).stores.mix.getState()).toMatchObject({ mix, source });
});

test('the output settings survive a restart', async () => {
  const runtime = await startRuntime();
  runtime.stores.output.getState().updateOutput({ volume: 0.4, mono: true });

  expect((await restartRuntime(runtime)).stores.output.getState()).toMatchObject({ volume: 0.4, mono: true });
});

test.each(['{"state":', '[]', '{"version":1,"state":{"volume":"loud"}}'])(
  'the stored value %s yields the defaults',
  async (storedText) => {
    const storage = new FakeStorage();
    storage.values.set('output', storedText);

    expect((await startRuntime({ storage })).stores.output.getState()).toMatchObject(DEFAULT_OUTPUT_SETTINGS);
  },
);

test.each([
  ['working-mix', (stores) => stores.mix.getState().addNode({ env: 'rain' })],
  ['output', (stores) => stores.output.getState().updateOutput({ volume: 0.2 })],
  ['prefs', (stores) => stores.prefs.getState().updatePrefs({ themeId: 'forest' })],
  ['entitlement', (stores) => stores.entitlement.getState().applyStoreReport({ state: 'lifetime', renewsAt: null })],
])('a launch that cannot read %s does not overwrite it', async (key, applyChange) => {
  const firstRuntime = await startRuntime();
  const { storage } = firstRuntime.services;
  applyChange(firstRuntime.stores);
  storage.unreadableKeys.add(key);
  const { stores } = await restartRuntime(firstRuntime);
  const expectedJson = storage.values.get(key);

  stores.prefs.getState().updatePrefs({ tourDone: true });
  stores.mix.getState().addNode();
  await vi.advanceTimersByTimeAsync(WRITE_DELAY_MS);

  expect(storage.values.get(key)).toBe(expectedJson);
});

test('a change replaces a corrupt value', async () => {
  const storage = new FakeStorage();
  storage.values.set('output', '{"state":');
  const runtime = await startRuntime({ storage });
  runtime.stores.output.getState().updateOutput({ volume: 0.4 });

  expect((await restartRuntime(runtime)).stores.output.getState().volume).toBe(0.4);
});

test('rapid changes cause one write', async () => {
  const { stores, services } = await startRuntime();
  await vi.advanceTimersByTimeAsync(WRITE_DELAY_MS);
  const setItem = vi.spyOn(services.storage, 'setItem');
  for (const volume of [0.1, 0.2, 0.3]) stores.output.getState().updateOutput({ volume });
  await vi.advanceTimersByTimeAsync(WRITE_DELAY_MS);

  expect(setItem).toHaveBeenCalledExactlyOnceWith('output', expect.stringContaining('"volume":0.3'));
});

describe('a failed write', () => {
  async function writeMixChange({ stores }) {
    stores.mix.getState().addNode();
    await vi.advanceTimersByTimeAsync(WRITE_DELAY_MS);
  }

  async function startWithFailedWrite() {
    const runtime = await startRuntime();
    runtime.services.storage.isFull = true;
    await writeMixChange(runtime);
    return runtime;
  }

  test('shows an error', async () => {
    const { stores } = await startWithFailedWrite();

    expect(stores.toast.getState().toast).toMatchObject(WRITE_ERROR_TOAST);
  });

  test('shows no further error while writes keep failing', async () => {
    const runtime = await startWithFailedWrite();
    runtime.stores.toast.getState().dismissToast();
    await writeMixChange(runtime);

    expect(runtime.stores.toast.getState().toast).toBeNull();
  });

  test('shows the error again after writes succeeded in between', async () => {
    const runtime = await startWithFailedWrite();
    runtime.stores.toast.getState().dismissToast();
    for (const isFull of [false, true]) {
      runtime.services.storage.isFull = isFull;
      await writeMixChange(runtime);
    }

    expect(runtime.stores.toast.getState().toast).toMatchObject(WRITE_ERROR_TOAST);
  });

  test('is retried without another change once the disk has space', async () => {
    const runtime = await startWithFailedWrite();
    runtime.services.storage.isFull = false;

    expect((await restartRuntime(runtime)).stores.mix.getState().mix.nodes).toHaveLength(1);
  });
});
