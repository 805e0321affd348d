import { BLOCK_FRAME_COUNT } from '../constants';

/** Cubic interpolation reads one sample ahead of its position, so every delay is longer by this much. */
const LOOKAHEAD_FRAMES: i32 = 1;
const INTERPOLATION_TAP_COUNT: i32 = 4;
const ONE_THIRD: number = 1.0 / 3.0;

/** A fractional delay that glides from one block to the next. */
export class InterauralDelay {
  /** Three regions: past input, the current input block, and the interpolated output block. */
  readonly samples: Float64Array;
  /** Where the caller writes each input block. */
  readonly inputOffset: i32;
  private readonly outputOffset: i32;
  private delayFrames: number = 0;

  constructor(maxDelayFrames: number) {
    const inputOffset: i32 = (Math.ceil(maxDelayFrames) as i32) + INTERPOLATION_TAP_COUNT;
    this.inputOffset = inputOffset;
    this.outputOffset = inputOffset + BLOCK_FRAME_COUNT;
    this.samples = new Float64Array(inputOffset + 2 * BLOCK_FRAME_COUNT);
  }

  /** Returns the offset in `samples` of the delayed block. The delay reaches `endDelayFrames` at the block's end. */
  delayBlock(endDelayFrames: number): i32 {
    const startDelayFrames: number = this.delayFrames;
    this.delayFrames = endDelayFrames;
    if (startDelayFrames === 0 && endDelayFrames === 0) return this.inputOffset - LOOKAHEAD_FRAMES;

    const delayStep: number = (endDelayFrames - startDelayFrames) / (BLOCK_FRAME_COUNT as number);
    let index: i32 = 0;
    while (index < BLOCK_FRAME_COUNT) {
      index = this.interpolateFrames(index, startDelayFrames + delayStep * (index as number), delayStep);
    }
    return this.outputOffset;
  }

  /** Keeps the end of the current input block as the past of the next one. */
  finishBlock(): void {
    this.samples.copyWithin(0, BLOCK_FRAME_COUNT, BLOCK_FRAME_COUNT + this.inputOffset);
  }

  resetState(delayFrames: number): void {
    this.samples.fill(0, 0, this.inputOffset);
    this.delayFrames = delayFrames;
  }

  /**
   * Writes output from `startIndex` until the delay crosses a whole frame or the block ends, and returns the next index.
   * The cubic Lagrange polynomial is in Newton's form, whose differences carry over from one frame to the next.
   */
  private interpolateFrames(startIndex: i32, delayFrames: number, delayStep: number): i32 {
    const samples: Float64Array = this.samples;
    const outputOffset: i32 = this.outputOffset;
    const readOffset: i32 = this.inputOffset - (Math.floor(delayFrames) as i32);
    let fraction: number = delayFrames - Math.floor(delayFrames);
    const stepsToCrossing: number = Math.floor((delayStep < 0 ? fraction : 1 - fraction) / Math.abs(delayStep));
    const endIndex: i32 = Math.min((startIndex as number) + stepsToCrossing + 1, BLOCK_FRAME_COUNT as number) as i32;
    const readIndex: i32 = readOffset + startIndex;
    let previousSample: number = samples[readIndex - 1];
    let previousSlope: number = previousSample - samples[readIndex - 2];
    let previousCurvature: number = previousSlope - (samples[readIndex - 2] - samples[readIndex - 3]);
    for (let index: i32 = startIndex; index < endIndex; index++) {
      const sample: number = samples[readOffset + index];
      const slope: number = sample - previousSample;
      const curvature: number = slope - previousSlope;
      const higherTerms: number = curvature - (ONE_THIRD + ONE_THIRD * fraction) * (curvature - previousCurvature);
      samples[outputOffset + index] =
        previousSample - fraction * (previousSlope + (0.5 - 0.5 * fraction) * higherTerms);
      previousSample = sample;
      previousSlope = slope;
      previousCurvature = curvature;
      fraction += delayStep;
    }
    return endIndex;
  }
}
