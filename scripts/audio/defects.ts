import FFT from 'fft.js';
import { measurePeak, measurePower } from './statistics';
import { SAMPLE_RATE, type Samples } from './stereo-audio';

const WHITENING_BAND_HZ = 50;
const CLICK_WINDOW_LENGTH = 2048;
/** Steady noise measures about 5 and a fade from silence up to about 12. An isolated step measures 37. */
export const MAX_CLICK_FREE_RATIO = 14;

/**
 * Returns the largest ratio of a peak of the third difference of `samples` to that difference's RMS around the peak.
 * Differencing suppresses low frequencies, so the darker the signal, the smaller the discontinuity that stands out.
 */
export function measureClickRatio(samples: Samples): number {
  const differences = new Float64Array(samples.length - 3);
  for (let index = 0; index < differences.length; index++) {
    const outer = (samples[index + 3] ?? 0) - (samples[index] ?? 0);
    const inner = (samples[index + 2] ?? 0) - (samples[index + 1] ?? 0);
    differences[index] = outer - 3 * inner;
  }
  const quarterLength = CLICK_WINDOW_LENGTH / 4;
  let maxRatio = 0;
  for (let start = 0; start + CLICK_WINDOW_LENGTH <= differences.length; start += 2 * quarterLength) {
    const window = differences.subarray(start, start + CLICK_WINDOW_LENGTH);
    const peak = measurePeak(window.subarray(quarterLength, 3 * quarterLength));
    if (peak !== 0) maxRatio = Math.max(maxRatio, peak / Math.sqrt(measurePower(window)));
  }
  return maxRatio;
}

/** Returns the autocorrelation of `samples` after whitening, which keeps steady tones from counting as repetition. */
function getWhitenedAutocorrelation(samples: Samples): Float64Array {
  const fftSize = 2 ** Math.ceil(Math.log2(2 * samples.length));
  const fft = new FFT(fftSize);
  const values = new Float64Array(fftSize);
  const transform = new Float64Array(2 * fftSize);
  values.set(samples);
  fft.realTransform(transform, values);
  fft.completeSpectrum(transform);
  for (let bin = 0; bin < fftSize; bin++) {
    values[bin] = (transform[2 * bin] ?? 0) ** 2 + (transform[2 * bin + 1] ?? 0) ** 2;
  }
  const binsPerBand = Math.ceil((WHITENING_BAND_HZ * fftSize) / SAMPLE_RATE);
  for (let start = 0; start < fftSize; start += binsPerBand) {
    const band = values.subarray(start, start + binsPerBand);
    const scale = 1 / (measurePeak(band) || 1);
    band.set(band.map((power) => power * scale));
  }
  // The power spectrum is real and even, so its forward transform equals its inverse up to a factor.
  fft.realTransform(transform, values);
  return Float64Array.from({ length: samples.length }, (_, lag) => transform[2 * lag] ?? 0);
}

/**
 * Returns the largest normalized autocorrelation at a lag of at least `minLagFrames`. It is near 0 without repetition,
 * and otherwise about the share of `samples` that repeats. For a long render, pass every nth sample.
 */
export function measureRepetition(samples: Samples, minLagFrames: number = SAMPLE_RATE / 4): number {
  const autocorrelation = getWhitenedAutocorrelation(samples);
  return measurePeak(autocorrelation.subarray(minLagFrames)) / (autocorrelation[0] ?? 0);
}
