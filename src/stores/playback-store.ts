import * as v from 'valibot';
import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { type PlaybackStop, playbackStopSchema } from '@/models/playback-stop';
import { DEFAULT_TIMER_CHOICE, type SleepTimer, timerChoiceSchema } from '@/models/sleep-timer';
import type { AudioRoute } from '@/services/engine/audio-host';
import { createPersistOptions, type PersistedStore, type StoreStorage } from './persistence';

export type PlaybackStatus =
  | 'paused'
  | 'starting'
  | 'playing'
  /** Fading out, on the way to `paused`. */
  | 'stopping'
  /** Silent until a call or an alarm ends. */
  | 'interrupted'
  /** Silent until the next retry after a failure. */
  | 'recovering';

/** Whether sound plays, or will resume without the user. */
export function isPlaybackIntended(status: PlaybackStatus): boolean {
  return status !== 'paused' && status !== 'stopping';
}

const persistedSchema = v.object({
  timerChoice: timerChoiceSchema,
  /** The stop to report at the next launch, should the process end now. */
  unreportedStop: v.nullable(playbackStopSchema),
  /** The mode fell back from head-tracked to spatial, and returns when tracking does. */
  isHeadTrackingSuspended: v.boolean(),
});

/** Only src/playback/ writes this state. Screens act through `runtime.playback`. */
export interface PlaybackState extends v.InferOutput<typeof persistedSchema> {
  status: PlaybackStatus;
  /** Whether `status` is `starting` or `playing`. */
  isPlaying: boolean;
  /** Set from a stop that the user did not request until sound plays again. */
  lastStop: PlaybackStop | null;
  route: AudioRoute;
  isOnHeadphones: boolean;
  isHeadTrackingAvailable: boolean;
  timer: SleepTimer | null;
}

const INITIAL_STATE: PlaybackState = {
  status: 'paused',
  isPlaying: false,
  lastStop: null,
  route: { kind: 'builtInSpeaker', name: '' },
  isOnHeadphones: false,
  isHeadTrackingAvailable: false,
  timer: null,
  timerChoice: DEFAULT_TIMER_CHOICE,
  unreportedStop: null,
  isHeadTrackingSuspended: false,
};

export type PlaybackStore = PersistedStore<PlaybackState>;

export function createPlaybackStore(storage: StoreStorage): PlaybackStore {
  return createStore<PlaybackState>()(
    persist(() => INITIAL_STATE, createPersistOptions<PlaybackState>('playback', persistedSchema, storage)),
  );
}
