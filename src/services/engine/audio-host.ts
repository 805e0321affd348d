/** Every host runs the synthesizer at this rate, in Hz, and lets the system resample. */
export const HOST_SAMPLE_RATE = 48000;

export interface AudioRoute {
  /** `ambiguous` is a Bluetooth or USB device, which may be headphones or a speaker. */
  kind: 'headphones' | 'ambiguous' | 'builtInSpeaker' | 'externalSpeaker';
  name: string;
}

export type OutputStopReason =
  /** The synthesizer completed a fade-out or the sleep timer. */
  | 'finished'
  /** A call or an alarm. `audioInterruptionEnded` may follow. */
  | 'interrupted'
  /** Another app took audio focus permanently. */
  | 'focusLost'
  | 'headphonesRemoved'
  | 'remotePause'
  /** A system Stop control, or the app's task was removed. */
  | 'remoteStop'
  | 'mediaServicesReset'
  | 'configurationChanged'
  | 'streamFailed'
  | 'synthesizerTrapped';

export type AudioHostEvents = {
  /**
   * The host stopped output by itself. After `interrupted`, `configurationChanged`, `streamFailed` and
   * `synthesizerTrapped`, playback counts as intended until `stopOutput`: the host keeps its foreground status and
   * its `audioTick` events. After any other reason it has released them.
   */
  audioOutputStopped(event: { reason: OutputStopReason }): void;
  audioInterruptionEnded(event: { shouldResume: boolean }): void;
  /** A system control requested playback. The host does not start by itself. */
  audioRemotePlay(): void;
  audioRouteChanged(event: AudioRoute): void;
  audioHeadTrackingChanged(event: { isAvailable: boolean }): void;
  /** Emitted once per second while playback is intended, also in the background. */
  audioTick(): void;
};

/** The surface of `modules/audio-engine`. Every command is idempotent. */
export interface AudioHost {
  /** Starts or restarts output, on a reinitialized synthesizer after a trap. Rejects when the system refuses. */
  startOutput(mixWithOthers: boolean): Promise<void>;
  /** Stops output at once, without an event. `keepControls` leaves the system controls visible as paused. */
  stopOutput(keepControls: boolean): Promise<void>;
  /** Copies `parameters`, laid out by synth/parameter-layout.ts, to the audio thread. */
  writeParameters(parameters: Float64Array): void;
  /** Copies the latest status, laid out by synth/status-layout.ts, into `status`. */
  readStatus(status: Float64Array): void;
  setNowPlaying(title: string, subtitle: string): Promise<void>;
  getRoute(): Promise<AudioRoute>;
  isHeadTrackingAvailable(): Promise<boolean>;
  setHeadTrackingEnabled(isEnabled: boolean): Promise<void>;
  /** Starts the microphone analyzer. The permission must already be granted. */
  startMicrophone(): Promise<void>;
  stopMicrophone(): Promise<void>;
  /** Like `readStatus`, for the microphone analyzer. Only the spectrum values are set. */
  readMicrophoneStatus(status: Float64Array): void;
  addListener<Name extends keyof AudioHostEvents>(name: Name, listener: AudioHostEvents[Name]): { remove(): void };
}
