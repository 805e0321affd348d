import { BLOCK_FRAME_COUNT } from '../constants';
import { BlockRamp } from '../dsp/block-ramp';
import { convertDbToGain, flushDenormal, interpolateLinear } from '../dsp/math';
import { getOnePoleCoefficient } from '../dsp/one-pole-filter';
import { WIDTH_RANGE } from '../ranges';
import { MixBus } from '../spatial/mix-bus';

/** The ratio of the center frequency to each crossover. */
const CROSSOVER_RATIO: number = 1.5;
/** The gain of the high band at tilt 1. The low band receives its negative. */
const FULL_TILT_DB: number = 9;
/** The gain of the middle band at width 0, which makes up for the loss of the other two. */
const NARROW_MAKEUP_GAIN: number = 2.2;
/** The share of a typical environment's loudness in each outer band. */
const OUTER_BAND_SHARE: number = 0.2;

/**
 * Applies a node's tilt and width to an environment, by splitting it into three bands that sum to the input.
 * At tilt 0 and from the default width up, the bands have equal gains and the split is skipped.
 */
export class ToneFilter {
  private readonly lowCoefficient: number;
  private readonly highCoefficient: number;
  // The output is a weighted sum of the input and of the two crossovers' low-pass states.
  private readonly inputRamp: BlockRamp = new BlockRamp();
  private readonly lowRamp: BlockRamp = new BlockRamp();
  private readonly highRamp: BlockRamp = new BlockRamp();
  private midLowState: number = 0;
  private midHighState: number = 0;
  private sideLowState: number = 0;
  private sideHighState: number = 0;

  /** `centerHz` divides the environment's loudness in half. */
  constructor(centerHz: number, sampleRate: number) {
    this.lowCoefficient = getOnePoleCoefficient(centerHz / CROSSOVER_RATIO, sampleRate);
    this.highCoefficient = getOnePoleCoefficient(centerHz * CROSSOVER_RATIO, sampleRate);
  }

  /** Adds the environment block in `bus`, filtered and scaled by `gain`, to `bus.mid` and `bus.side`. */
  addBlock(gain: number, tilt: number, width: number, bus: MixBus): void {
    const fullness: number = Math.min(width / WIDTH_RANGE.defaultValue, 1);
    const tiltGain: number = convertDbToGain(FULL_TILT_DB * tilt);
    const tiltSpread: number = fullness * (tiltGain - 1 / tiltGain);
    const scale: number = gain / Math.sqrt(1 + OUTER_BAND_SHARE * tiltSpread * tiltSpread);
    const lowGain: number = (scale * fullness) / tiltGain;
    const middleGain: number = scale * interpolateLinear(1, NARROW_MAKEUP_GAIN, 1 - fullness);
    const highGain: number = scale * fullness * tiltGain;
    this.inputRamp.setEnd(highGain);
    this.highRamp.setEnd((middleGain - highGain) * this.highCoefficient);
    this.lowRamp.setEnd((lowGain - middleGain) * this.lowCoefficient);
    if (this.highRamp.isZero() && this.lowRamp.isZero()) {
      this.inputRamp.addScaledBlock(bus.environmentMid, 0, bus.mid);
      this.inputRamp.addScaledBlock(bus.environmentSide, 0, bus.side);
    } else {
      this.addBands(bus.environmentMid, bus.environmentSide, bus.mid, bus.side);
    }
  }

  private addBands(midInput: Float64Array, sideInput: Float64Array, mid: Float64Array, side: Float64Array): void {
    const lowPole: number = 1 - this.lowCoefficient;
    const highPole: number = 1 - this.highCoefficient;
    const inputWeightStep: number = this.inputRamp.step;
    const lowWeightStep: number = this.lowRamp.step;
    const highWeightStep: number = this.highRamp.step;
    let inputWeight: number = this.inputRamp.start;
    let lowWeight: number = this.lowRamp.start;
    let highWeight: number = this.highRamp.start;
    let midLow: number = this.midLowState;
    let midHigh: number = this.midHighState;
    let sideLow: number = this.sideLowState;
    let sideHigh: number = this.sideHighState;
    for (let index: i32 = 0; index < BLOCK_FRAME_COUNT; index++) {
      const midSample: number = midInput[index];
      const sideSample: number = sideInput[index];
      midLow = midSample + lowPole * midLow;
      midHigh = midSample + highPole * midHigh;
      sideLow = sideSample + lowPole * sideLow;
      sideHigh = sideSample + highPole * sideHigh;
      mid[index] += inputWeight * midSample + lowWeight * midLow + highWeight * midHigh;
      side[index] += inputWeight * sideSample + lowWeight * sideLow + highWeight * sideHigh;
      inputWeight += inputWeightStep;
      lowWeight += lowWeightStep;
      highWeight += highWeightStep;
    }
    this.midLowState = flushDenormal(midLow);
    this.midHighState = flushDenormal(midHigh);
    this.sideLowState = flushDenormal(sideLow);
    this.sideHighState = flushDenormal(sideHigh);
  }
}
