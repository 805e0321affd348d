import { createUnpaidEntitlement } from '@/models/entitlement';
import { startRuntime } from './start-runtime';

/** Gives `runtime` one sound and a trial with `usedSeconds` spent. */
export function prepareTrial({ stores }, usedSeconds) {
  stores.entitlement.setState(createUnpaidEntitlement(usedSeconds));
  stores.mix.getState().addNode();
}

export async function startTrialRuntime(usedSeconds) {
  const runtime = await startRuntime();
  prepareTrial(runtime, usedSeconds);
  return runtime;
}

/** Presses Play and resolves once output runs. */
export function startOutput({ stores, playback }) {
  return new Promise((resolve) => {
    stores.playback.subscribe(({ status }) => status === 'playing' && resolve());
    playback.startPlayback();
  });
}

export async function startPlayingTrial(usedSeconds) {
  const runtime = await startTrialRuntime(usedSeconds);
  await startOutput(runtime);
  return runtime;
}
