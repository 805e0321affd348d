import { onTestFinished, vi } from 'vitest';
import { createHostEngine } from '@/services/engine/host-engine';
import { measureRmsDb } from '../../scripts/audio/statistics';
import { WasmAudioHost } from '../fakes/wasm-audio-host';
import { startRuntime } from './start-runtime';

export const AUDIBLE_LEVEL_DB = -45;

/** Resolves when the host has run its queued commands and the controller has handled their results. */
export function flushCommands() {
  return new Promise((resolve) => setImmediate(resolve));
}

/**
 * Starts the app with one node, on the production `Engine` over the compiled synthesizer. The clock reads 11:00 PM,
 * and no JavaScript timer ever fires, as on a locked Android phone.
 */
export async function startHostRuntime({ route = undefined, host = new WasmAudioHost() } = {}) {
  if (!vi.isFakeTimers()) {
    vi.useFakeTimers({ toFake: ['Date', 'setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'] });
    onTestFinished(() => vi.useRealTimers());
  }
  vi.clearAllTimers();
  vi.setSystemTime(new Date(2027, 0, 10, 23, 0));

  if (route) host.changeRoute(route);
  const runtime = await startRuntime({ engine: createHostEngine(host) });
  runtime.stores.mix.getState().addNode();

  /** Advances the audio thread and the clock, with JavaScript frozen. Returns the output level in dBFS. */
  function renderLevelDb(seconds = 1) {
    vi.setSystemTime(Date.now() + seconds * 1000);
    return measureRmsDb(host.renderSeconds(seconds).left);
  }

  /** Advances the audio thread and the clock, with the host's tick after each second. */
  async function advanceSeconds(seconds) {
    for (let tickIndex = 0; tickIndex < seconds; tickIndex++) {
      await flushCommands();
      renderLevelDb();
      host.emitTick();
    }
    await flushCommands();
  }

  return {
    ...runtime,
    host,
    renderLevelDb,
    advanceSeconds,
    getPlaybackState: runtime.stores.playback.getState,
    getDeviceState: host.device.getState,
    getToast: () => runtime.stores.toast.getState().toast,
  };
}

/** Like `startHostRuntime`, one second after Play. */
export async function startPlayingRuntime(options = {}) {
  const app = await startHostRuntime(options);
  app.playback.startPlayback();
  await app.advanceSeconds(1);
  return app;
}
