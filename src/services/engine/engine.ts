import type { EqualizerSettings } from '@/models/equalizer-settings';
import type { MusicSettings } from '@/models/music-settings';
import type { OutputSettings } from '@/models/output-settings';
import type { NodeSettings } from '@/models/sound-node';
import type { SpaceSettings } from '@/models/space-settings';
import type { AudioRoute, OutputStopReason } from './audio-host';
import type { EngineActivity } from './engine-activity';

export type EngineStopReason = Exclude<OutputStopReason, 'interrupted'>;

export type EngineEvents = {
  routeChanged: [route: AudioRoute];
  /** A call or an alarm stopped output. Ticks continue until `stop`. */
  interrupted: [];
  interruptionEnded: [shouldResume: boolean];
  headTrackingAvailable: [isAvailable: boolean];
  /** Output stopped without a call to `stop`. After a failure, ticks continue until `stop`. */
  stopped: [reason: EngineStopReason];
  remotePlay: [];
  /** Once per second while playback is intended, also in the background. */
  tick: [hasRenderedSinceLastTick: boolean];
  /** The seconds of audible output since the previous event. Emitted on every tick and every stop. */
  outputCounted: [addedSeconds: number];
};

/** `bandsDb` has `SPECTRUM_BAND_COUNT` values. */
export type SpectrumListener = (bandsDb: number[]) => void;

/** The audio engine. Each subscribing method returns a function that unsubscribes. */
export interface Engine {
  /** Starts or restarts output with a fade-in. Rejects when the system refuses. */
  start(): Promise<void>;
  /** Stops output at once. `keepControls` leaves the system controls visible as paused. */
  stop(options: { keepControls: boolean }): void;
  /** Fades to silence on the audio clock, then emits `stopped` with the reason `finished`. */
  startFadeOut(fadeSeconds: number): void;

  /** Adds or changes the node `nodeId`. `null` removes it. */
  setNode(nodeId: string, settings: NodeSettings | null): void;
  setMusic(music: MusicSettings): void;
  setSpace(space: SpaceSettings): void;
  setEqualizer(equalizer: EqualizerSettings): void;
  /** `mixWithOthers` applies from the next `start`. */
  setOutput(output: OutputSettings): void;
  /** Delivers everything that `applyChanges` sets to the synthesizer as one update. */
  batchChanges(applyChanges: () => void): void;
  recenterHead(): void;

  /** Ends output after `remainingSeconds` of playback, fading over the last `fadeSeconds`. */
  setSleepTimer(remainingSeconds: number, fadeSeconds: number): void;
  clearSleepTimer(): void;
  /** The remaining time by the audio clock; 0 after expiry and without a timer. */
  getSleepTimerSeconds(): number;

  setNowPlaying(title: string, subtitle: string): void;
  /** Queries the device, then emits `routeChanged` and `headTrackingAvailable`. */
  refreshDeviceState(): Promise<void>;

  /** While disabled, the three subscriptions below poll nothing, compute no spectrum and hold no microphone. */
  setMonitoringEnabled(isEnabled: boolean): void;
  /** Reports about 30 times per second during output, and `IDLE_ACTIVITY` when output stops. */
  onActivity(listener: (activity: EngineActivity) => void): () => void;
  /** Reports each new spectrum during output, and `SILENT_SPECTRUM` when output stops. */
  onSpectrum(listener: SpectrumListener): () => void;
  /** Holds the microphone while subscribed. The permission must already be granted. */
  onMicrophoneSpectrum(listener: SpectrumListener, onError: (error: unknown) => void): () => void;
  addListener<Name extends keyof EngineEvents>(name: Name, listener: (...args: EngineEvents[Name]) => void): () => void;
}
