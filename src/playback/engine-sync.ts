import type { Mix } from '@/models/mix';
import type { Engine } from '@/services/engine/engine';
import { captureResult } from '@/utils/result';
import { isHeadphoneRoute } from './audio-routes';
import type { PlaybackContext } from './playback-context';

function applyMix(engine: Engine, mix: Mix, previousNodes: Mix['nodes']): void {
  engine.batchChanges(() => {
    // Removal comes first, because it frees the slots that a loaded preset needs.
    for (const { id } of previousNodes) {
      if (!mix.nodes.some((node) => node.id === id)) engine.setNode(id, null);
    }
    for (const node of mix.nodes) engine.setNode(node.id, node);
    engine.setMusic(mix.music);
    engine.setSpace(mix.space);
    engine.setEqualizer(mix.eq);
  });
}

/** Keeps the engine on the stores' mix and output settings, and the playback store on the engine's device state. */
export function syncEngine({ engine, system, stores }: PlaybackContext): void {
  applyMix(engine, stores.mix.getState().mix, []);
  stores.mix.subscribe(({ mix }, previous) => {
    if (mix !== previous.mix) applyMix(engine, mix, previous.mix.nodes);
  });

  engine.setOutput(stores.output.getState());
  stores.output.subscribe((output) => engine.setOutput(output));

  engine.setMonitoringEnabled(system.isForeground());
  system.onForegroundChange((isForeground) => engine.setMonitoringEnabled(isForeground));

  engine.addListener('routeChanged', (route) => {
    stores.playback.setState({ route, isOnHeadphones: isHeadphoneRoute(route) });
  });
  engine.addListener('headTrackingAvailable', (isHeadTrackingAvailable) => {
    stores.playback.setState({ isHeadTrackingAvailable });
  });
  system.onForegroundChange((isForeground) => {
    // iOS suspends a paused app, which can then miss a route change.
    const isPaused = stores.playback.getState().status === 'paused';
    if (isForeground && isPaused) void captureResult(() => engine.refreshDeviceState());
  });
}
