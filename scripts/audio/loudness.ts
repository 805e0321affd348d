// Loudness by ITU-R BS.1770, for audio at 48 kHz.
import { Biquad } from '@synth/dsp/biquad';
import { convertPowerToDb, getMean, measureWindowPowers } from './statistics';
import { SAMPLE_RATE, type Samples } from './stereo-audio';

const LOUDNESS_OFFSET_DB = -0.691;
const HOP_LENGTH = SAMPLE_RATE / 10;
const HOPS_PER_WINDOW = 4;
const ABSOLUTE_GATE_LUFS = -70;
const RELATIVE_GATE_LU = -10;

function applyKWeighting(samples: Samples): Float64Array {
  const weighted = new Float64Array(samples);
  const shelf = new Biquad(SAMPLE_RATE);
  shelf.setCoefficients(1.53512485958697, -2.69169618940638, 1.19839281085285, 1, -1.69065929318241, 0.73248077421585);
  shelf.processBlock(weighted);
  const highPass = new Biquad(SAMPLE_RATE);
  highPass.setCoefficients(1, -2, 1, 1, -1.99004745483398, 0.99007225036621);
  highPass.processBlock(weighted);
  return weighted;
}

function convertPowerToLufs(power: number): number {
  return LOUDNESS_OFFSET_DB + convertPowerToDb(power);
}

function measureMomentaryPowers(channels: Samples[]): number[] {
  const hopPowers = channels
    .map((samples) => measureWindowPowers(applyKWeighting(samples), HOP_LENGTH))
    .reduce((sums, powers) => sums.map((sum, index) => sum + (powers[index] ?? 0)));
  return hopPowers
    .slice(HOPS_PER_WINDOW - 1)
    .map((_, index) => getMean(hopPowers.slice(index, index + HOPS_PER_WINDOW)));
}

/** Returns the loudness of 400 ms windows that start every 100 ms. */
export function measureMomentaryLoudnessLufs(channels: Samples[]): number[] {
  return measureMomentaryPowers(channels).map(convertPowerToLufs);
}

/** Returns the gated integrated loudness, or -Infinity when every window is below the absolute gate. */
export function measureLoudnessLufs(channels: Samples[]): number {
  const powers = measureMomentaryPowers(channels).filter((power) => convertPowerToLufs(power) > ABSOLUTE_GATE_LUFS);
  if (powers.length === 0) return -Infinity;
  const gateLufs = convertPowerToLufs(getMean(powers)) + RELATIVE_GATE_LU;
  return convertPowerToLufs(getMean(powers.filter((power) => convertPowerToLufs(power) > gateLufs)));
}
