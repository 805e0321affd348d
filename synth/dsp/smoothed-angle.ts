import { SmoothedParameter } from './smoothed-parameter';

export const DEGREES_PER_TURN: number = 360;
export const RADIANS_PER_DEGREE: number = Math.PI / 180;

/** Maps `degrees` to [0, 360). */
export function wrapDegrees(degrees: number): number {
  const wrapped: number = degrees - DEGREES_PER_TURN * Math.floor(degrees / DEGREES_PER_TURN);
  // Rounding can yield a value just outside the interval.
  return wrapped >= 0 && wrapped < DEGREES_PER_TURN ? wrapped : 0;
}

/** Maps `degrees` to [-180, 180). */
export function wrapSignedDegrees(degrees: number): number {
  return wrapDegrees(degrees + DEGREES_PER_TURN / 2) - DEGREES_PER_TURN / 2;
}

/** A smoothed angle in degrees. Its value may differ from the target by whole turns. */
export class SmoothedAngle extends SmoothedParameter {
  /** Approaches `degrees` along the shorter arc. */
  setTargetDegrees(degrees: number): void {
    this.target = degrees;
    this.value = degrees + wrapSignedDegrees(this.value - degrees);
  }
}
