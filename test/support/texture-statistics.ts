import { Biquad } from '@synth/dsp/biquad';
import {
  convertPowerToDb,
  getMean,
  measureCorrelation,
  measurePeak,
  measurePower,
  measureWindowPowers,
} from '../../scripts/audio/statistics';
import { SAMPLE_RATE } from '../../scripts/audio/stereo-audio';

function subtractMean(values: readonly number[]): Float64Array {
  const mean = getMean(values);
  return Float64Array.from(values, (value) => value - mean);
}

export function getRange(values: readonly number[]): number {
  return Math.max(...values) - Math.min(...values);
}

export function getStandardDeviation(values: readonly number[]): number {
  return Math.sqrt(measurePower(subtractMean(values)));
}

export function getPearsonCorrelation(first: readonly number[], second: readonly number[]): number {
  return measureCorrelation(subtractMean(first), subtractMean(second));
}

/** Gaussian noise measures 3; a signal with distinct events measures more. */
export function measureKurtosis(samples: Float64Array): number {
  return measurePower(samples.map((sample) => sample * sample)) / measurePower(samples) ** 2;
}

export function measureCrestFactorDb(samples: Float64Array): number {
  return convertPowerToDb(measurePeak(samples) ** 2 / measurePower(samples));
}

/** Returns the level of the octave around `centerHz` in consecutive windows of `windowSeconds`. */
export function measureBandEnvelopeDb(samples: Float64Array, centerHz: number, windowSeconds: number): number[] {
  const band = samples.slice();
  for (const filter of [new Biquad(SAMPLE_RATE), new Biquad(SAMPLE_RATE)]) {
    filter.setBandPass(centerHz, Math.SQRT2);
    filter.processBlock(band);
  }
  return measureWindowPowers(band, Math.round(windowSeconds * SAMPLE_RATE)).map(convertPowerToDb);
}
