export const TWO_PI: number = 2 * Math.PI;

export function clampNumber(value: number, minimum: number, maximum: number): number {
  if (value < minimum) return minimum;
  return value > maximum ? maximum : value;
}

export function interpolateLinear(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Interpolates on a logarithmic scale. `start` and `end` must be positive. */
export function interpolateExponential(start: number, end: number, fraction: number): number {
  return start * Math.pow(end / start, fraction);
}

export function convertDbToGain(gainDb: number): number {
  return Math.exp(gainDb * (Math.LN10 / 20));
}

export function convertGainToDb(gain: number): number {
  return Math.log(gain) * (20 / Math.LN10);
}

/** Returns the one-pole coefficient for `timeConstantSeconds` when updated at `updateRateHz`. */
export function getSmoothingCoefficient(timeConstantSeconds: number, updateRateHz: number): number {
  return 1 - Math.exp(-1 / (timeConstantSeconds * updateRateHz));
}
