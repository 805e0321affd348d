// Geometry of many small sources, such as drops or bubbles, that are scattered around the listener.
import { interpolateLinear } from '../../dsp/math';
import { Random } from '../../dsp/random';

const NEAR_CUTOFF_HZ: number = 16000;
const FAR_CUTOFF_HZ: number = 2600;

/**
 * Returns the 1/r gain of a random point on a ring whose radii are 1 and `distanceRatio`. Most of the area is far
 * away, so most sources are faint and a few stand out, but none exceeds 1.
 */
export function drawDistanceGain(random: Random, distanceRatio: number): number {
  return 1 / Math.sqrt(1 + random.nextUnit() * (distanceRatio * distanceRatio - 1));
}

/** Returns a side-to-mid ratio in [-1, 1]: a cubic approximation of the sine of a uniform azimuth. */
export function drawPan(random: Random): number {
  const azimuth: number = random.nextBipolar();
  return azimuth * (1.5 - 0.5 * azimuth * azimuth);
}

/** Returns the gain at `frequencyHz` of the air and obstacles between the sources and a listener at `position`. */
export function getAbsorptionGain(frequencyHz: number, position: number): number {
  const ratio: number = frequencyHz * interpolateLinear(1 / NEAR_CUTOFF_HZ, 1 / FAR_CUTOFF_HZ, position * position);
  return 1 / (1 + ratio * ratio);
}
