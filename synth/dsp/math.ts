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

const DENORMAL_THRESHOLD: number = 1e-20;

/** Returns 0 for an inaudibly small `value`. Apply it to recursive state once per block. */
export function flushDenormal(value: number): number {
  return Math.abs(value) < DENORMAL_THRESHOLD ? 0 : value;
}

const MAX_FREQUENCY_TO_SAMPLE_RATE_RATIO: number = 0.49;

/** Converts `frequencyHz` to radians per sample, limited to just below the Nyquist frequency. */
export function getAngularFrequency(frequencyHz: number, sampleRate: number): number {
  return TWO_PI * clampNumber(frequencyHz / sampleRate, 0, MAX_FREQUENCY_TO_SAMPLE_RATE_RATIO);
}

/** Returns the analog frequency that the bilinear transform maps to `frequencyHz`. */
export function getPrewarpedFrequency(frequencyHz: number, sampleRate: number): number {
  return Math.tan(0.5 * getAngularFrequency(frequencyHz, sampleRate));
}
