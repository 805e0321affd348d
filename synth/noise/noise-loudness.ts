import { BiquadCoefficients, BUTTERWORTH_Q } from '../dsp/biquad-coefficients';
import { convertDbToGain, getAngularFrequency, interpolateLinear } from '../dsp/math';
import { BandDesign } from './band-design';
import { MAX_SLOPE_DB_PER_OCTAVE } from './noise-color';
import { SlopeDesign } from './slope-design';

/** The K-weighted RMS level of one channel at -23 LUFS, the loudness of an environment. */
const TARGET_WEIGHTED_LEVEL_DB: number = -22.309;
const UNIFORM_NOISE_POWER: number = 1.0 / 3.0;

// The K-weighting of ITU-R BS.1770, as filter settings that hold at any sample rate.
const WEIGHTING_SHELF_HZ: number = 1500;
const WEIGHTING_SHELF_GAIN_DB: number = 4;
const WEIGHTING_HIGH_PASS_HZ: number = 38;
const WEIGHTING_HIGH_PASS_Q: number = 0.5;

const SLOPE_STEP_COUNT: i32 = 16;
const WIDTH_STEP_COUNT: i32 = 16;
const FREQUENCY_COUNT: i32 = 64;
const LOWEST_FREQUENCY_HZ: number = 10;

/** The white-noise amplitude that gives each slope and width the same loudness, tabulated from the filter responses. */
export class NoiseLoudness {
  private readonly amplitudesDb: Float64Array = new Float64Array((SLOPE_STEP_COUNT + 1) * (WIDTH_STEP_COUNT + 1));

  constructor(sampleRate: number) {
    const meter = new WeightedPowerMeter(sampleRate);
    for (let slopeIndex: i32 = 0; slopeIndex <= SLOPE_STEP_COUNT; slopeIndex++) {
      const fraction: number = (slopeIndex as number) / (SLOPE_STEP_COUNT as number);
      const slopeDbPerOctave: number = interpolateLinear(-MAX_SLOPE_DB_PER_OCTAVE, MAX_SLOPE_DB_PER_OCTAVE, fraction);
      for (let widthIndex: i32 = 0; widthIndex <= WIDTH_STEP_COUNT; widthIndex++) {
        const width: number = (widthIndex as number) / (WIDTH_STEP_COUNT as number);
        const levelDb: number = 10 * Math.log10(UNIFORM_NOISE_POWER * meter.getPowerGain(slopeDbPerOctave, width));
        this.amplitudesDb[slopeIndex * (WIDTH_STEP_COUNT + 1) + widthIndex] = TARGET_WEIGHTED_LEVEL_DB - levelDb;
      }
    }
  }

  getAmplitude(slopeDbPerOctave: number, width: number): number {
    const position: number = (0.5 + (0.5 * slopeDbPerOctave) / MAX_SLOPE_DB_PER_OCTAVE) * (SLOPE_STEP_COUNT as number);
    const slopeIndex: i32 = getIntervalIndex(position, SLOPE_STEP_COUNT);
    const lowerDb: number = this.interpolateRowDb(slopeIndex, width);
    const upperDb: number = this.interpolateRowDb(slopeIndex + 1, width);
    return convertDbToGain(interpolateLinear(lowerDb, upperDb, position - (slopeIndex as number)));
  }

  private interpolateRowDb(slopeIndex: i32, width: number): number {
    const position: number = width * (WIDTH_STEP_COUNT as number);
    const widthIndex: i32 = getIntervalIndex(position, WIDTH_STEP_COUNT);
    const index: i32 = slopeIndex * (WIDTH_STEP_COUNT + 1) + widthIndex;
    return interpolateLinear(this.amplitudesDb[index], this.amplitudesDb[index + 1], position - (widthIndex as number));
  }
}

function getIntervalIndex(position: number, intervalCount: i32): i32 {
  return Math.min(Math.floor(position), (intervalCount - 1) as number) as i32;
}

/** Integrates the K-weighted response of the noise filters over logarithmically spaced frequencies. */
class WeightedPowerMeter {
  private readonly frequenciesHz: Float64Array = new Float64Array(FREQUENCY_COUNT);
  private readonly weights: Float64Array = new Float64Array(FREQUENCY_COUNT);
  private readonly slope: SlopeDesign;
  private readonly band: BandDesign;
  private readonly sampleRate: number;

  constructor(sampleRate: number) {
    this.slope = new SlopeDesign(sampleRate);
    this.band = new BandDesign(sampleRate);
    this.sampleRate = sampleRate;
    const shelf = new BiquadCoefficients(sampleRate);
    shelf.setHighShelf(WEIGHTING_SHELF_HZ, BUTTERWORTH_Q, WEIGHTING_SHELF_GAIN_DB);
    const highPass = new BiquadCoefficients(sampleRate);
    highPass.setHighPass(WEIGHTING_HIGH_PASS_HZ, WEIGHTING_HIGH_PASS_Q);
    const nyquistHz: number = sampleRate / 2;
    const logStep: number = Math.log(nyquistHz / LOWEST_FREQUENCY_HZ) / (FREQUENCY_COUNT as number);
    for (let index: i32 = 0; index < FREQUENCY_COUNT; index++) {
      const frequencyHz: number = LOWEST_FREQUENCY_HZ * Math.exp(logStep * ((index as number) + 0.5));
      const bandShare: number = (frequencyHz * logStep) / nyquistHz;
      this.frequenciesHz[index] = frequencyHz;
      this.weights[index] = bandShare * shelf.getPowerGain(frequencyHz) * highPass.getPowerGain(frequencyHz);
    }
  }

  getPowerGain(slopeDbPerOctave: number, width: number): number {
    this.slope.setSlope(slopeDbPerOctave);
    this.band.setBand(slopeDbPerOctave, width);
    let powerGain: number = 0;
    for (let index: i32 = 0; index < FREQUENCY_COUNT; index++) {
      const frequencyHz: number = this.frequenciesHz[index];
      powerGain +=
        this.weights[index] *
        this.slope.getPowerGain(Math.cos(getAngularFrequency(frequencyHz, this.sampleRate))) *
        this.band.upperSection.getPowerGain(frequencyHz) *
        this.band.lowerSection.getPowerGain(frequencyHz);
    }
    return powerGain;
  }
}
