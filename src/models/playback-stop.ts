import * as v from 'valibot';
import { timestampSchema } from './field-schemas';

const STOP_CAUSES = [
  'timerEnded',
  'trialEnded',
  'deviceDisconnected',
  'interrupted',
  'otherApp',
  'audioFailed',
  'appClosed',
] as const;
export type StopCause = (typeof STOP_CAUSES)[number];

/** When and why playback stopped without the user pausing it. */
export const playbackStopSchema = v.object({
  cause: v.picklist(STOP_CAUSES),
  stoppedAt: timestampSchema,
});
export type PlaybackStop = v.InferOutput<typeof playbackStopSchema>;

export function createPlaybackStop(cause: StopCause, timeMs: number = Date.now()): PlaybackStop {
  return { cause, stoppedAt: new Date(timeMs).toISOString() };
}
