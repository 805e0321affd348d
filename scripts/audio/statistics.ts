import type { Samples } from './stereo-audio';

export function convertPowerToDb(power: number): number {
  return 10 * Math.log10(power);
}

export function getMean(values: Samples | readonly number[]): number {
  let sum = 0;
  for (const value of values) sum += value;
  return sum / values.length;
}

function getDotProduct(first: ArrayLike<number>, second: ArrayLike<number>): number {
  let sum = 0;
  for (let index = 0; index < first.length; index++) sum += (first[index] ?? 0) * (second[index] ?? 0);
  return sum;
}

export function measurePower(samples: ArrayLike<number>): number {
  return getDotProduct(samples, samples) / samples.length;
}

export function measureRmsDb(samples: Samples): number {
  return convertPowerToDb(measurePower(samples));
}

/** Returns the largest magnitude, or NaN when any sample is NaN. */
export function measurePeak(samples: Samples): number {
  let peak = 0;
  for (let index = 0; index < samples.length; index++) peak = Math.max(peak, Math.abs(samples[index] ?? 0));
  return peak;
}

/** Returns the normalized correlation at lag 0 of two zero-mean signals of equal length. */
export function measureCorrelation(first: Samples, second: Samples): number {
  return getDotProduct(first, second) / Math.sqrt(getDotProduct(first, first) * getDotProduct(second, second));
}

/** Returns the slope of the least-squares line through the points (`xValues[i]`, `yValues[i]`). */
export function fitSlope(xValues: readonly number[], yValues: readonly number[]): number {
  const xMean = getMean(xValues);
  const xOffsets = xValues.map((value) => value - xMean);
  return getDotProduct(xOffsets, yValues) / getDotProduct(xOffsets, xOffsets);
}

/** Returns the mean power of each complete window of `windowLength` samples, without overlap. */
export function measureWindowPowers(samples: Samples, windowLength: number): number[] {
  return Array.from({ length: Math.floor(samples.length / windowLength) }, (_, index) =>
    measurePower(samples.subarray(index * windowLength, (index + 1) * windowLength)),
  );
}
