import { HalfBandUpsampler, UPSAMPLER_PASSBAND_RATIO } from '../../dsp/half-band-upsampler';
import { clampNumber, flushDenormal, getSmoothingCoefficient, TWO_PI } from '../../dsp/math';
import { INTERNAL_BLOCK_FRAME_COUNT, UPSAMPLING_FACTOR } from '../rates';
import { OscillatorBank } from './oscillator-bank';
import { SineOscillator } from './sine-oscillator';

const MAX_ANGULAR_FREQUENCY: number = TWO_PI * UPSAMPLER_PASSBAND_RATIO;
/** Partials fade out over the top fifth of the band, so that retuning never switches one on or off. */
const BAND_EDGE_SLOPE: number = 5 / MAX_ANGULAR_FREQUENCY;
/** Subtracted from every gain, so that a partial 50 dB below the music costs nothing. */
const GAIN_FLOOR: number = 0.0001;
/** Below 1, so that each ear hears both oscillators of a pair beat. */
const MAX_SIDE_RATIO: number = 0.85;
const WIDTH_SMOOTHING_SECONDS: number = 0.1;

/** Keeps the power of uncorrelated channels independent of `width`. */
function getMidGain(width: number): number {
  const sideRatio: number = MAX_SIDE_RATIO * width;
  return Math.sqrt(0.5 / (1 + sideRatio * sideRatio));
}

function getSideGain(width: number): number {
  return MAX_SIDE_RATIO * width * getMidGain(width);
}

class QuadrupleUpsampler {
  private readonly firstStage: HalfBandUpsampler = new HalfBandUpsampler();
  private readonly secondStage: HalfBandUpsampler = new HalfBandUpsampler();
  private readonly halfRateSamples: Float64Array = new Float64Array(2 * INTERNAL_BLOCK_FRAME_COUNT);

  processBlock(input: Float64Array, output: Float64Array): void {
    this.firstStage.processBlock(input, this.halfRateSamples);
    this.secondStage.processBlock(this.halfRateSamples, output);
  }
}

/** Band-limits the voices' oscillators, renders them at the internal rate, applies the width and upsamples. */
export class PartialMixer {
  private readonly leftBank: OscillatorBank;
  private readonly rightBank: OscillatorBank;
  private readonly leftUpsampler: QuadrupleUpsampler = new QuadrupleUpsampler();
  private readonly rightUpsampler: QuadrupleUpsampler = new QuadrupleUpsampler();
  private readonly radiansPerHz: number;
  private readonly widthCoefficient: number;
  private width: number = 0;

  /** `pairCapacity` is the most partial pairs that one tick adds. */
  constructor(sampleRate: number, pairCapacity: i32) {
    const internalRate: number = sampleRate / (UPSAMPLING_FACTOR as number);
    const blockRate: number = internalRate / (INTERNAL_BLOCK_FRAME_COUNT as number);
    this.leftBank = new OscillatorBank(pairCapacity);
    this.rightBank = new OscillatorBank(pairCapacity);
    this.radiansPerHz = TWO_PI / internalRate;
    this.widthCoefficient = getSmoothingCoefficient(WIDTH_SMOOTHING_SECONDS, blockRate);
  }

  removeOscillators(): void {
    this.leftBank.removeOscillators();
    this.rightBank.removeOscillators();
  }

  /** Plays `oscillator` for the next tick, ramping to `gain`. */
  addOscillator(oscillator: SineOscillator, isLeft: boolean, frequencyHz: number, gain: number): void {
    const angularFrequency: number = clampNumber(frequencyHz * this.radiansPerHz, 0, MAX_ANGULAR_FREQUENCY);
    const bandGain: number = clampNumber((MAX_ANGULAR_FREQUENCY - angularFrequency) * BAND_EDGE_SLOPE, 0, 1);
    if (!oscillator.startGainRamp(clampNumber(gain * bandGain - GAIN_FLOOR, 0, 1))) return;
    oscillator.setFrequency(angularFrequency);
    (isLeft ? this.leftBank : this.rightBank).addOscillator(oscillator);
  }

  renderBlock(targetWidth: number, left: Float64Array, right: Float64Array): void {
    this.leftBank.renderBlock();
    this.rightBank.renderBlock();
    this.applyWidth(targetWidth, this.leftBank.samples, this.rightBank.samples);
    this.leftUpsampler.processBlock(this.leftBank.samples, left);
    this.rightUpsampler.processBlock(this.rightBank.samples, right);
  }

  private applyWidth(targetWidth: number, left: Float64Array, right: Float64Array): void {
    let midGain: number = getMidGain(this.width);
    let sideGain: number = getSideGain(this.width);
    this.width = flushDenormal(this.width + (targetWidth - this.width) * this.widthCoefficient);
    const midStep: number = (getMidGain(this.width) - midGain) / (INTERNAL_BLOCK_FRAME_COUNT as number);
    const sideStep: number = (getSideGain(this.width) - sideGain) / (INTERNAL_BLOCK_FRAME_COUNT as number);
    for (let index: i32 = 0; index < INTERNAL_BLOCK_FRAME_COUNT; index++) {
      midGain += midStep;
      sideGain += sideStep;
      const leftSample: number = left[index];
      const rightSample: number = right[index];
      const mid: number = midGain * (leftSample + rightSample);
      const side: number = sideGain * (leftSample - rightSample);
      left[index] = mid + side;
      right[index] = mid - side;
    }
  }
}
