import { expect, test, vi } from 'vitest';
import { startRuntime } from '../../test/support/start-runtime';

async function startRainRuntime() {
  const runtime = await startRuntime();
  const nodeId = runtime.stores.mix.getState().addNode({ env: 'rain' });
  return { ...runtime, nodeId, engine: runtime.services.engine };
}

test('describes an unsaved mix', async () => {
  const { engine } = await startRainRuntime();

  expect(engine.nowPlaying).toEqual({ title: 'Rain', subtitle: 'Lullglass' });
});

test('follows the language', async () => {
  const { engine, stores } = await startRainRuntime();
  stores.prefs.getState().updatePrefs({ language: 'de' });

  expect(engine.nowPlaying.title).toBe('Regen');
});

test('does not update the system controls for an edit that keeps the text', async () => {
  const { engine, stores, nodeId } = await startRainRuntime();
  const setNowPlaying = vi.spyOn(engine, 'setNowPlaying');
  stores.mix.getState().updateNode(nodeId, { level: 0.2 });

  expect(setNowPlaying).not.toHaveBeenCalled();
});
