import { EQUALIZER_BAND_COUNT, MAX_NODE_COUNT } from './constants';

/**
 * Indices of the scene-wide values in the parameter buffer. Flags are 0 or 1.
 * A serial is a command: the synthesizer acts once whenever its value changes.
 */
export enum Parameter {
  /** 1 fades in over `TransportFadeSeconds`; 0 fades out and then reports `isFinished`. */
  Playing,
  TransportFadeSeconds,
  /** Restarts the fade-in from silence and clears `isFinished`. */
  StartSerial,
  /** Loads `TimerSeconds` as the remaining time. */
  TimerSerial,
  TimerSeconds,
  /** Duration of the fade that ends when the remaining time reaches 0. */
  TimerFadeSeconds,
  SpectrumEnabled,
  /** Takes the current head yaw as straight ahead. */
  RecenterSerial,

  Volume,
  OutputMode,
  Balance,
  Mono,
  LowCutHz,
  HighCutHz,

  RoomSize,
  Echo,

  MusicOn,
  MusicKey,
  MusicFeel,
  MusicAlive,
  MusicTuningHz,
  MusicIntervals,
  MusicChord,
  MusicVoice,
  MusicCycleSeconds,
  MusicVibrato,
  MusicWidth,

  Count,
}

/** Offsets within one node slot. */
export enum NodeParameter {
  /** 0 marks an empty slot. A change crossfades from the slot's previous sound to a new one. */
  Serial,
  Tilt,
  Level,
  Width,
  Color,
  NoiseOn,
  Environment,
  EnvironmentAmount,
  EnvironmentPosition,
  EnvironmentRestlessness,
  EnvironmentMix,
  Motion,
  MotionPeriodSeconds,
  AzimuthDegrees,
  Distance,

  Count,
}

const FIRST_EQUALIZER_GAIN_INDEX: i32 = Parameter.Count;
const FIRST_NODE_INDEX: i32 = FIRST_EQUALIZER_GAIN_INDEX + EQUALIZER_BAND_COUNT;
export const PARAMETER_COUNT: i32 = FIRST_NODE_INDEX + MAX_NODE_COUNT * NodeParameter.Count;

export function getEqualizerGainIndex(bandIndex: i32): i32 {
  return FIRST_EQUALIZER_GAIN_INDEX + bandIndex;
}

export function getNodeParameterIndex(slotIndex: i32, parameter: NodeParameter): i32 {
  return FIRST_NODE_INDEX + slotIndex * NodeParameter.Count + parameter;
}
