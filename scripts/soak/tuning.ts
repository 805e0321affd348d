import type { Scene } from '../audio/scene';
import { measurePowerSpectrum } from '../audio/spectrum';
import { getMean, measurePeak } from '../audio/statistics';

const TUNING_HZ = 440;
const FFT_SIZE = 2 ** 19;

/** Music alone, with every note on the equal-tempered scale. */
export const TUNING_SCENE: Scene = {
  music: { on: true, tuningHz: TUNING_HZ, intervals: 'equal', vibrato: 0, alive: 0, cycleSec: 600 },
  space: { echo: 0 },
};

/** Returns the distance of the strongest spectral peak from the nearest note of `TUNING_SCENE`'s scale. */
export function measureTuningErrorCents(samples: Float32Array): number {
  const { densities, binWidthHz } = measurePowerSpectrum(samples, FFT_SIZE);
  const firstBin = densities.indexOf(measurePeak(densities)) - 1;
  const mainLobe = densities.subarray(firstBin, firstBin + 3);
  const centroidBin = firstBin + getMean(mainLobe.map((density, index) => density * index)) / getMean(mainLobe);
  const semitones = 12 * Math.log2((centroidBin * binWidthHz) / TUNING_HZ);
  return 100 * Math.abs(semitones - Math.round(semitones));
}
