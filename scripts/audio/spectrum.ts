import FFT from 'fft.js';
import { convertPowerToDb, fitSlope, getMean, measurePower } from './statistics';
import { SAMPLE_RATE, type Samples } from './stereo-audio';

export interface PowerSpectrum {
  /** Power density per bin, scaled so that white noise reads its mean power in every bin. */
  densities: Float64Array;
  binWidthHz: number;
}

const THIRD_OCTAVE_EDGE_RATIO = 2 ** (1 / 6);

/** Welch's method with half-overlapping Hann windows. `fftSize` must be a power of two. */
export function measurePowerSpectrum(
  samples: Samples,
  fftSize = 8192,
  sampleRate: number = SAMPLE_RATE,
): PowerSpectrum {
  if (samples.length < fftSize) throw new RangeError(`samples.length ${samples.length} is below fftSize ${fftSize}.`);
  const fft = new FFT(fftSize);
  const window = Float64Array.from({ length: fftSize }, (_, index) => Math.sin((Math.PI * index) / fftSize) ** 2);
  const segment = new Float64Array(fftSize);
  const transform = new Float64Array(2 * fftSize);
  const powers = new Float64Array(fftSize / 2);
  let segmentCount = 0;
  for (let start = 0; start + fftSize <= samples.length; start += fftSize / 2) {
    for (let index = 0; index < fftSize; index++) segment[index] = (samples[start + index] ?? 0) * (window[index] ?? 0);
    fft.realTransform(transform, segment);
    for (let bin = 0; bin < powers.length; bin++) {
      powers[bin] = (powers[bin] ?? 0) + (transform[2 * bin] ?? 0) ** 2 + (transform[2 * bin + 1] ?? 0) ** 2;
    }
    segmentCount++;
  }
  const scale = 1 / (segmentCount * fftSize * measurePower(window));
  return { densities: powers.map((power) => power * scale), binWidthHz: sampleRate / fftSize };
}

function getBandDensities(spectrum: PowerSpectrum, lowHz: number, highHz: number): Float64Array {
  return spectrum.densities.subarray(Math.ceil(lowHz / spectrum.binWidthHz), Math.ceil(highHz / spectrum.binWidthHz));
}

/** Returns the signal's power between `lowHz` and `highHz` in dBFS. */
export function getBandPowerDb(spectrum: PowerSpectrum, lowHz: number, highHz: number): number {
  const densities = getBandDensities(spectrum, lowHz, highHz);
  return convertPowerToDb((getMean(densities) * densities.length) / spectrum.densities.length);
}

/** Returns the mean power density of the third octave around `centerHz`. */
export function getThirdOctaveDensityDb(spectrum: PowerSpectrum, centerHz: number): number {
  return convertPowerToDb(
    getMean(getBandDensities(spectrum, centerHz / THIRD_OCTAVE_EDGE_RATIO, centerHz * THIRD_OCTAVE_EDGE_RATIO)),
  );
}

export function getSpectralCentroidHz({ densities, binWidthHz }: PowerSpectrum): number {
  return (getMean(densities.map((density, bin) => density * bin)) / getMean(densities)) * binWidthHz;
}

/** Fits a line to the third-octave power densities from `lowHz` to `highHz`. */
export function measureSlopeDbPerOctave(samples: Samples, lowHz = 125, highHz = 8000): number {
  const spectrum = measurePowerSpectrum(samples);
  const octaves = Array.from({ length: Math.round(3 * Math.log2(highHz / lowHz)) + 1 }, (_, index) => index / 3);
  return fitSlope(
    octaves,
    octaves.map((octave) => getThirdOctaveDensityDb(spectrum, lowHz * 2 ** octave)),
  );
}
