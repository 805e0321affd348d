import { BLOCK_FRAME_COUNT } from '../constants';
import { BiquadCoefficients } from '../dsp/biquad-coefficients';
import { flushDenormal } from '../dsp/math';

/** Below this difference between output and input, removing the filter is inaudible. */
const TRANSPARENCY_THRESHOLD: number = 1e-7;

/** One direct form I section for both channels. It starts as an identity filter. */
export class StereoBiquad {
  private readonly coefficients: BiquadCoefficients;
  // The suffix is the delay in samples.
  private leftInput1: number = 0;
  private leftInput2: number = 0;
  private leftOutput1: number = 0;
  private leftOutput2: number = 0;
  private rightInput1: number = 0;
  private rightInput2: number = 0;
  private rightOutput1: number = 0;
  private rightOutput2: number = 0;

  constructor(sampleRate: number) {
    this.coefficients = new BiquadCoefficients(sampleRate);
  }

  /** Filters one block in place. */
  processBlock(left: Float64Array, right: Float64Array): void {
    this.processFrames(left, right, 0, BLOCK_FRAME_COUNT);
  }

  /** Filters one block while moving to `target` frame by frame, because a coefficient step would excite low poles. */
  glideBlock(target: BiquadCoefficients, left: Float64Array, right: Float64Array): void {
    for (let index: i32 = 0; index < BLOCK_FRAME_COUNT; index++) {
      this.coefficients.interpolateCoefficients(this.coefficients, target, 1 / ((BLOCK_FRAME_COUNT - index) as number));
      this.processFrames(left, right, index, index + 1);
    }
  }

  /** Takes the state that the identity filter `flat` has after the block in `left` and `right`. */
  initializeState(flat: BiquadCoefficients, left: Float64Array, right: Float64Array): void {
    this.coefficients.copyCoefficients(flat);
    this.leftInput1 = this.leftOutput1 = left[BLOCK_FRAME_COUNT - 1];
    this.leftInput2 = this.leftOutput2 = left[BLOCK_FRAME_COUNT - 2];
    this.rightInput1 = this.rightOutput1 = right[BLOCK_FRAME_COUNT - 1];
    this.rightInput2 = this.rightOutput2 = right[BLOCK_FRAME_COUNT - 2];
  }

  /** True when the latest output equals the input. */
  isTransparent(): boolean {
    const leftDifference: number = Math.abs(this.leftOutput1 - this.leftInput1);
    return leftDifference + Math.abs(this.rightOutput1 - this.rightInput1) < TRANSPARENCY_THRESHOLD;
  }

  private processFrames(left: Float64Array, right: Float64Array, startIndex: i32, endIndex: i32): void {
    const b0: number = this.coefficients.b0;
    const b1: number = this.coefficients.b1;
    const b2: number = this.coefficients.b2;
    const a1: number = this.coefficients.a1;
    const a2: number = this.coefficients.a2;
    let leftInput1: number = this.leftInput1;
    let leftInput2: number = this.leftInput2;
    let leftOutput1: number = this.leftOutput1;
    let leftOutput2: number = this.leftOutput2;
    let rightInput1: number = this.rightInput1;
    let rightInput2: number = this.rightInput2;
    let rightOutput1: number = this.rightOutput1;
    let rightOutput2: number = this.rightOutput2;
    for (let index: i32 = startIndex; index < endIndex; index++) {
      const leftInput: number = left[index];
      const rightInput: number = right[index];
      const leftOutput = b0 * leftInput + b1 * leftInput1 + b2 * leftInput2 - a2 * leftOutput2 - a1 * leftOutput1;
      const rightOutput = b0 * rightInput + b1 * rightInput1 + b2 * rightInput2 - a2 * rightOutput2 - a1 * rightOutput1;
      left[index] = leftOutput;
      right[index] = rightOutput;
      leftInput2 = leftInput1;
      leftInput1 = leftInput;
      leftOutput2 = leftOutput1;
      leftOutput1 = leftOutput;
      rightInput2 = rightInput1;
      rightInput1 = rightInput;
      rightOutput2 = rightOutput1;
      rightOutput1 = rightOutput;
    }
    this.leftInput1 = leftInput1;
    this.leftInput2 = leftInput2;
    this.leftOutput1 = flushDenormal(leftOutput1);
    this.leftOutput2 = flushDenormal(leftOutput2);
    this.rightInput1 = rightInput1;
    this.rightInput2 = rightInput2;
    this.rightOutput1 = flushDenormal(rightOutput1);
    this.rightOutput2 = flushDenormal(rightOutput2);
  }
}
