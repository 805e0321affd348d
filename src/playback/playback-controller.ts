import { captureResult } from '@/utils/result';
import { syncEngine } from './engine-sync';
import { syncNowPlaying } from './now-playing';
import { createOutputModePolicy, type OutputModeControls } from './output-mode-policy';
import type { PlaybackContext } from './playback-context';
import { createSleepTimerController, type SleepTimerControls } from './sleep-timer-controller';
import { reportStops } from './stop-reporter';
import { createTransport, type Transport } from './transport';

/** Makes every playback decision. It uses no JavaScript timer, because Android stops those on a locked phone. */
export interface PlaybackController extends Transport, SleepTimerControls, OutputModeControls {
  /** Call once, after the stores are loaded. */
  connectEngine(): Promise<void>;
  recenterHead(): void;
}

export function createPlaybackController(context: PlaybackContext): PlaybackController {
  const { engine } = context;
  const sleepTimer = createSleepTimerController(context);
  const outputModePolicy = createOutputModePolicy(context);

  return {
    ...sleepTimer,
    ...outputModePolicy,
    ...createTransport(context, sleepTimer),

    async connectEngine() {
      syncEngine(context);
      syncNowPlaying(context);
      reportStops(context);
      // If the query fails, the route stays the built-in speaker until the next route event.
      await captureResult(() => engine.refreshDeviceState());
      outputModePolicy.followDevice();
    },

    recenterHead: () => engine.recenterHead(),
  };
}
