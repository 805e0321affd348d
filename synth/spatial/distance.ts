import { interpolateExponential } from '../dsp/math';
import { DISTANCE_RANGE } from '../ranges';

/** Gain is constant below this distance. */
const NEAR_DISTANCE: number = 0.125;
/** At the default distance, the cutoff costs less than 0.3 dB at 8 kHz. */
const NEAR_CUTOFF_HZ: number = 68000;
const FAR_CUTOFF_HZ: number = 3000;
/** Below 1, so that the reverberation also becomes slightly quieter with distance. */
const ROOM_SEND_EXPONENT: number = 0.75;

/** Falls by 6 dB per doubling, and is 1 at the default distance. */
export function getDistanceGain(distance: number): number {
  return DISTANCE_RANGE.defaultValue / Math.max(distance, NEAR_DISTANCE);
}

export function getDistanceCutoffHz(distance: number): number {
  return interpolateExponential(NEAR_CUTOFF_HZ, FAR_CUTOFF_HZ, distance);
}

/** Returns the room's input relative to the direct sound. It is 1 at the default distance. */
export function getRoomSend(distance: number): number {
  return Math.pow(getDistanceGain(distance), -ROOM_SEND_EXPONENT);
}
