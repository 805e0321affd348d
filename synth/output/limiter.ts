import { BLOCK_FRAME_COUNT } from '../constants';
import { BlockRamp } from '../dsp/block-ramp';
import { SmoothedParameter } from '../dsp/smoothed-parameter';

/** -1.01 dBFS, which stays below -1 dBFS after rounding to single precision. */
const CEILING: number = 0.89;
const RELEASE_SECONDS: number = 0.5;

/**
 * A stereo-linked peak limiter that delays its input by one block. The gain moves linearly across a block, between two
 * values that both keep that block's peak under the ceiling.
 */
export class Limiter {
  private readonly delayedLeft: Float64Array = new Float64Array(BLOCK_FRAME_COUNT);
  private readonly delayedRight: Float64Array = new Float64Array(BLOCK_FRAME_COUNT);
  private readonly gainRamp: BlockRamp = new BlockRamp();
  /** The fraction of the signal that is removed. It decays to 0. */
  private readonly reduction: SmoothedParameter;
  private delayedPeak: number = 0;

  constructor(sampleRate: number) {
    this.reduction = new SmoothedParameter(RELEASE_SECONDS, sampleRate);
  }

  /** Processes one block in place. `inputGain` applies before limiting, and `outputGain`, at most 1, after it. */
  processBlock(inputGain: number, outputGain: number, left: Float64Array, right: Float64Array): void {
    const peak: number = getStereoPeak(left, right);
    const scaledPeak: number = inputGain * Math.max(peak, this.delayedPeak);
    const requiredReduction: number = scaledPeak > CEILING ? 1 - CEILING / scaledPeak : 0;
    this.delayedPeak = peak;
    this.reduction.value = Math.max(this.reduction.nextValue(), requiredReduction);
    this.gainRamp.setEnd(inputGain * (1 - this.reduction.value) * outputGain);

    const delayedLeft: Float64Array = this.delayedLeft;
    const delayedRight: Float64Array = this.delayedRight;
    const gainStep: number = this.gainRamp.step;
    let gain: number = this.gainRamp.start;
    for (let index: i32 = 0; index < BLOCK_FRAME_COUNT; index++) {
      const leftOutput: number = gain * delayedLeft[index];
      const rightOutput: number = gain * delayedRight[index];
      delayedLeft[index] = left[index];
      delayedRight[index] = right[index];
      left[index] = leftOutput;
      right[index] = rightOutput;
      gain += gainStep;
    }
  }

  resetState(): void {
    this.delayedLeft.fill(0);
    this.delayedRight.fill(0);
    this.reduction.jumpToTarget();
    this.delayedPeak = this.gainRamp.end = 0;
  }
}

/** Compares squares, because `Math.abs` costs a branch in the generated C. */
function getStereoPeak(left: Float64Array, right: Float64Array): number {
  let maxLeftPower: number = 0;
  let maxRightPower: number = 0;
  for (let index: i32 = 0; index < BLOCK_FRAME_COUNT; index++) {
    const leftPower: number = left[index] * left[index];
    const rightPower: number = right[index] * right[index];
    if (leftPower > maxLeftPower) maxLeftPower = leftPower;
    if (rightPower > maxRightPower) maxRightPower = rightPower;
  }
  return Math.sqrt(Math.max(maxLeftPower, maxRightPower));
}
