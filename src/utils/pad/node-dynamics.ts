import { clampToRange, mixValues } from '../geometry';
import type { NodePose } from './node-pose';

const SMOOTHING_SECONDS = 0.09;
/** The deviation from a steady sound's level of 1 that gives the largest pulse. */
const FULL_PULSE_DEVIATION = 0.5;
const BLACK_TREMBLE_HZ = 0.6;
const VIOLET_TREMBLE_HZ = 6;
/** The stretch of a 1 Hz tremble. A faster one is shallower, so that every color looks calm. */
const TREMBLE_DEPTH = 0.016;

/** What the engine reports about one node. */
export interface NodeReading {
  level: number;
  azimuthDeg: number;
  motionGain: number;
  motionTilt: number;
}

/** The animated state of a sounding node. At rest every value except `azimuthDeg` is 0. */
export interface NodeDynamics {
  /** The deviation of the measured level from a steady sound's, from -1 to 1. */
  pulse: number;
  /** The motion's gain, in doublings. */
  swell: number;
  tiltOffset: number;
  azimuthDeg: number;
  /** In cycles. */
  tremblePhase: number;
  /** Relative horizontal stretch and vertical compression. */
  stretch: number;
}

export type DynamicsByNodeId = Record<string, NodeDynamics>;

function getTrembleRateHz(color: number): number {
  'worklet';
  return BLACK_TREMBLE_HZ * (VIOLET_TREMBLE_HZ / BLACK_TREMBLE_HZ) ** color;
}

export function createRestingDynamics(pose: NodePose): NodeDynamics {
  'worklet';
  return { pulse: 0, swell: 0, tiltOffset: 0, azimuthDeg: pose.azimuthDeg, tremblePhase: 0, stretch: 0 };
}

/** Moves `previous` toward `reading`, which updates less often than the display, and advances the tremble. */
export function advanceDynamics(
  previous: NodeDynamics,
  reading: NodeReading,
  color: number,
  elapsedSeconds: number,
): NodeDynamics {
  'worklet';
  const fraction = 1 - Math.exp(-elapsedSeconds / SMOOTHING_SECONDS);
  const turnDeg = reading.azimuthDeg - previous.azimuthDeg;
  const shortestTurnDeg = turnDeg - 360 * Math.round(turnDeg / 360);
  const trembleRateHz = getTrembleRateHz(color);
  const tremblePhase = (previous.tremblePhase + trembleRateHz * elapsedSeconds) % 1;
  const pulse = mixValues(previous.pulse, clampToRange((reading.level - 1) / FULL_PULSE_DEVIATION, -1, 1), fraction);
  const trembleDepth = (TREMBLE_DEPTH * Math.min(1, 1 + pulse)) / Math.sqrt(trembleRateHz);
  return {
    pulse,
    swell: mixValues(previous.swell, clampToRange(Math.log2(reading.motionGain), -2, 1), fraction),
    tiltOffset: mixValues(previous.tiltOffset, reading.motionTilt, fraction),
    azimuthDeg: previous.azimuthDeg + shortestTurnDeg * fraction,
    tremblePhase,
    stretch: trembleDepth * Math.sin(2 * Math.PI * tremblePhase),
  };
}
