import { BLOCK_FRAME_COUNT } from '../constants';
import { BlockRamp } from '../dsp/block-ramp';
import { convertDbToGain, flushDenormal, interpolateLinear } from '../dsp/math';
import { getOnePoleCoefficient } from '../dsp/one-pole-filter';
import { WIDTH_RANGE } from '../ranges';
import { MixBus } from '../spatial/mix-bus';

/** The gain of the high band at tilt 1. The low band receives its negative. */
const FULL_TILT_DB: number = 9;
/** At width 0 only the middle band remains, so tilt moves that band instead, by this much at tilt 1. */
const NARROW_TILT_OCTAVES: number = 1.25;
/** The gain of the middle band at width 0, which makes up for the loss of the other two. */
const NARROW_MAKEUP_GAIN: number = 1.4;
/** The share of a typical environment's loudness in each outer band. */
const OUTER_BAND_SHARE: number = 0.25;

/**
 * Applies a node's tilt and width to an environment. Two one-pole low-pass stages L in series split it into bands that
 * sum to the input: low L², middle 2L(1 - L) and high (1 - L)². At tilt 0 and from the default width up, the bands
 * have equal gains and the split is skipped.
 */
export class ToneFilter {
  private readonly centerHz: number;
  private readonly sampleRate: number;
  // The output is a weighted sum of the input and of the two stages.
  private readonly inputRamp: BlockRamp = new BlockRamp();
  private readonly firstStageRamp: BlockRamp = new BlockRamp();
  private readonly secondStageRamp: BlockRamp = new BlockRamp();
  private midFirstStage: number = 0;
  private midSecondStage: number = 0;
  private sideFirstStage: number = 0;
  private sideSecondStage: number = 0;

  /** `centerHz` is near the middle of the environment's spectrum. */
  constructor(centerHz: number, sampleRate: number) {
    this.centerHz = centerHz;
    this.sampleRate = sampleRate;
  }

  /** Adds the environment block in `bus`, filtered and scaled by `gain`, to `bus.mid` and `bus.side`. */
  addBlock(gain: number, tilt: number, width: number, bus: MixBus): void {
    const narrowness: number = Math.max(1 - width / WIDTH_RANGE.defaultValue, 0);
    const tiltGain: number = convertDbToGain(FULL_TILT_DB * tilt);
    const lowGain: number = (1 - narrowness) / tiltGain;
    const middleGain: number = interpolateLinear(1, NARROW_MAKEUP_GAIN, narrowness);
    const highGain: number = (1 - narrowness) * tiltGain;
    const scale: number = gain / Math.sqrt(1 + OUTER_BAND_SHARE * (highGain - lowGain) * (highGain - lowGain));
    this.inputRamp.setEnd(scale * highGain);
    this.firstStageRamp.setEnd(scale * 2 * (middleGain - highGain));
    this.secondStageRamp.setEnd(scale * (lowGain - 2 * middleGain + highGain));
    if (this.firstStageRamp.isZero() && this.secondStageRamp.isZero()) {
      this.inputRamp.addScaledBlock(bus.environmentMid, 0, bus.mid);
      this.inputRamp.addScaledBlock(bus.environmentSide, 0, bus.side);
    } else {
      const cutoffHz: number = this.centerHz * Math.exp(Math.LN2 * NARROW_TILT_OCTAVES * narrowness * tilt);
      this.addBands(getOnePoleCoefficient(cutoffHz, this.sampleRate), bus);
    }
  }

  resetState(): void {
    this.inputRamp.end = this.firstStageRamp.end = this.secondStageRamp.end = 0;
  }

  private addBands(coefficient: number, bus: MixBus): void {
    const midInput: Float64Array = bus.environmentMid;
    const sideInput: Float64Array = bus.environmentSide;
    const mid: Float64Array = bus.mid;
    const side: Float64Array = bus.side;
    const feedback: number = 1 - coefficient;
    const inputWeightStep: number = this.inputRamp.step;
    const firstWeightStep: number = this.firstStageRamp.step;
    const secondWeightStep: number = this.secondStageRamp.step;
    let inputWeight: number = this.inputRamp.start;
    let firstWeight: number = this.firstStageRamp.start;
    let secondWeight: number = this.secondStageRamp.start;
    let midFirst: number = this.midFirstStage;
    let midSecond: number = this.midSecondStage;
    let sideFirst: number = this.sideFirstStage;
    let sideSecond: number = this.sideSecondStage;
    for (let index: i32 = 0; index < BLOCK_FRAME_COUNT; index++) {
      const midSample: number = midInput[index];
      const sideSample: number = sideInput[index];
      midFirst = feedback * midFirst + coefficient * midSample;
      midSecond = feedback * midSecond + coefficient * midFirst;
      sideFirst = feedback * sideFirst + coefficient * sideSample;
      sideSecond = feedback * sideSecond + coefficient * sideFirst;
      mid[index] += inputWeight * midSample + firstWeight * midFirst + secondWeight * midSecond;
      side[index] += inputWeight * sideSample + firstWeight * sideFirst + secondWeight * sideSecond;
      inputWeight += inputWeightStep;
      firstWeight += firstWeightStep;
      secondWeight += secondWeightStep;
    }
    this.midFirstStage = flushDenormal(midFirst);
    this.midSecondStage = flushDenormal(midSecond);
    this.sideFirstStage = flushDenormal(sideFirst);
    this.sideSecondStage = flushDenormal(sideSecond);
  }
}
