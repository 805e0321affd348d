import { MAX_NODE_COUNT, PITCH_CLASS_COUNT, SPECTRUM_BAND_COUNT } from './constants';

/** Indices of the scene-wide values in the status buffer. */
export enum Status {
  /** Frames rendered since `initializeSynth`. */
  RenderedFrameCount,
  /** The rendered frames that were audible; a pause, volume 0 and an empty mix do not count. */
  AudibleFrameCount,
  /** The last `Parameter.TimerSerial` applied, which identifies the timer that the next two values describe. */
  TimerSerial,
  TimerRemainingSeconds,
  /** 1 from the end of the sleep timer until `Parameter.TimerSerial` changes. */
  TimerExpired,
  /** Clockwise head direction from -180 to 180; 0 unless the mode is head-tracked. */
  HeadYawDegrees,
  /** Pitch class of the sounding chord's root, or -1 while the music is off. */
  ChordRoot,
  /** Bit n is set when the sounding chord contains the note n semitones above its root, modulo 12. */
  ChordIntervalMask,
  /** Incremented for each new spectrum. */
  SpectrumSerial,

  Count,
}

/** Offsets within one node slot. */
export enum NodeStatus {
  /** Short-term RMS of the node's sound, before level, distance and volume; about 1 for a steady sound. */
  Level,
  /** Current azimuth in the room, orbit and drift included. */
  AzimuthDegrees,
  /** Current gain of the node's motion; 1 without motion. */
  MotionGain,
  /** Current offset that the node's motion adds to its tilt. */
  MotionTilt,

  Count,
}

const FIRST_NODE_INDEX: i32 = Status.Count;
/** Level from 0 to 1 of each sounding pitch class, starting at C. */
export const FIRST_PITCH_LEVEL_INDEX: i32 = FIRST_NODE_INDEX + MAX_NODE_COUNT * NodeStatus.Count;
/** Power density of each band in dB, scaled so that white noise reads its RMS level in dBFS in every band. */
export const FIRST_SPECTRUM_INDEX: i32 = FIRST_PITCH_LEVEL_INDEX + PITCH_CLASS_COUNT;
export const STATUS_COUNT: i32 = FIRST_SPECTRUM_INDEX + SPECTRUM_BAND_COUNT;

export function getNodeStatusIndex(slotIndex: i32, status: NodeStatus): i32 {
  return FIRST_NODE_INDEX + slotIndex * NodeStatus.Count + status;
}
