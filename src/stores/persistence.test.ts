import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { DEFAULT_OUTPUT_SETTINGS } from '@/models/output-settings';
import { FakeStorage } from '../../test/fakes/fake-storage';
import { restartRuntime, startRuntime } from '../../test/support/start-runtime';
import { WRITE_DELAY_MS } from './persistence';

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

test('a launch with a failed read leaves the stored mix for the next launch', async () => {
  const firstRuntime = await startRuntime();
  const { storage } = firstRuntime.services;
  firstRuntime.stores.mix.getState().addNode();
  storage.unreadableKeys.add('working-mix');
  const secondRuntime = await restartRuntime(firstRuntime);
  storage.unreadableKeys.clear();

  expect((await restartRuntime(secondRuntime)).stores.mix.getState().mix.nodes).toHaveLength(1);
});

test('rapid changes cause one write', async () => {
  const { stores, services } = await startRuntime();
  await vi.advanceTimersByTimeAsync(WRITE_DELAY_MS);
  const setItem = vi.spyOn(services.storage, 'setItem');
  for (const volume of [0.1, 0.2, 0.3]) stores.output.getState().updateOutput({ volume });
  await vi.advanceTimersByTimeAsync(WRITE_DELAY_MS);

  expect(setItem).toHaveBeenCalledExactlyOnceWith('output', expect.stringContaining('"volume":0.3'));
});

test('a failed write shows an error', async () => {
  const { stores, services } = await startRuntime();
  services.storage.isFull = true;
  stores.mix.getState().addNode();
  await vi.advanceTimersByTimeAsync(WRITE_DELAY_MS);

  expect(stores.toast.getState().toast).toMatchObject({
    message: "Your latest changes couldn't be saved.",
    tone: 'error',
  });
});
