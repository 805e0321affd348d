import { Intensity } from '../shared/intensity';

const RADIUS_RANGE: number = 0.25;

/** Returns the factor for every resonance of the stream. A stronger flow traps larger bubbles, which ring lower. */
export function getFrequencyFactor(intensity: Intensity): number {
  return 1 / (1 + RADIUS_RANGE * intensity.offset);
}
