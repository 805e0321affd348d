import { interpolateLinear } from '../dsp/math';

// Positions of the named colors on the color dial.
export const BLACK_COLOR: number = 0;
export const BROWN_COLOR: number = 0.33;
export const WHITE_COLOR: number = 0.66;
export const VIOLET_COLOR: number = 1;
/** -3 dB per octave. */
export const PINK_COLOR: number = (BROWN_COLOR + WHITE_COLOR) / 2;
/** +3 dB per octave. */
export const BLUE_COLOR: number = WHITE_COLOR + (VIOLET_COLOR - WHITE_COLOR) / 3;

const BLACK_SLOPE_DB_PER_OCTAVE: number = -9;
const BROWN_SLOPE_DB_PER_OCTAVE: number = -6;
const VIOLET_SLOPE_DB_PER_OCTAVE: number = 9;
/** The slope that a tilt of 1 adds. */
const TILT_SLOPE_DB_PER_OCTAVE: number = 3;
export const MAX_SLOPE_DB_PER_OCTAVE: number = VIOLET_SLOPE_DB_PER_OCTAVE + TILT_SLOPE_DB_PER_OCTAVE;

/** Interpolates the spectral slope linearly between black, brown, white and violet. */
export function getColorSlopeDbPerOctave(color: number): number {
  if (color < BROWN_COLOR) {
    return interpolateLinear(BLACK_SLOPE_DB_PER_OCTAVE, BROWN_SLOPE_DB_PER_OCTAVE, color / BROWN_COLOR);
  }
  if (color < WHITE_COLOR) {
    return interpolateLinear(BROWN_SLOPE_DB_PER_OCTAVE, 0, (color - BROWN_COLOR) / (WHITE_COLOR - BROWN_COLOR));
  }
  return interpolateLinear(0, VIOLET_SLOPE_DB_PER_OCTAVE, (color - WHITE_COLOR) / (VIOLET_COLOR - WHITE_COLOR));
}

export function getNoiseSlopeDbPerOctave(color: number, tilt: number): number {
  return getColorSlopeDbPerOctave(color) + tilt * TILT_SLOPE_DB_PER_OCTAVE;
}
