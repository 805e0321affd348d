import { BLOCK_FRAME_COUNT } from '../constants';

/** Cubic interpolation reads one sample ahead of its position, so every delay is longer by this much. */
const LOOKAHEAD_FRAMES: i32 = 1;
const INTERPOLATION_TAP_COUNT: i32 = 4;

/** A fractional delay that glides from one block to the next. */
export class InterauralDelay {
  /** Three regions: past input, the current input block, and the interpolated output block. */
  readonly samples: Float64Array;
  /** Where the caller writes each input block. */
  readonly inputOffset: i32;
  private delayFrames: number = 0;

  constructor(maxDelayFrames: number) {
    const inputOffset: i32 = (Math.ceil(maxDelayFrames) as i32) + INTERPOLATION_TAP_COUNT;
    this.inputOffset = inputOffset;
    this.samples = new Float64Array(inputOffset + 2 * BLOCK_FRAME_COUNT);
  }

  /** Returns the offset in `samples` of the delayed block. The delay reaches `endDelayFrames` at the block's end. */
  delayBlock(endDelayFrames: number): i32 {
    const startDelayFrames: number = this.delayFrames;
    this.delayFrames = endDelayFrames;
    if (startDelayFrames === 0 && endDelayFrames === 0) return this.inputOffset - LOOKAHEAD_FRAMES;

    const samples: Float64Array = this.samples;
    const outputOffset: i32 = this.inputOffset + BLOCK_FRAME_COUNT;
    const fractionStep: number = (endDelayFrames - startDelayFrames) / (BLOCK_FRAME_COUNT as number);
    const wholeFrames: number = Math.floor(startDelayFrames);
    let fraction: number = startDelayFrames - wholeFrames;
    let newestOffset: i32 = this.inputOffset - (wholeFrames as i32);
    for (let index: i32 = 0; index < BLOCK_FRAME_COUNT; index++) {
      const newest: number = samples[newestOffset + index];
      const newer: number = samples[newestOffset + index - 1];
      const older: number = samples[newestOffset + index - 2];
      const oldest: number = samples[newestOffset + index - 3];
      samples[outputOffset + index] = interpolateCubic(newest, newer, older, oldest, fraction);
      fraction += fractionStep;
      if (fraction >= 1 || fraction < 0) {
        const carry: number = Math.floor(fraction);
        fraction -= carry;
        newestOffset -= carry as i32;
      }
    }
    return outputOffset;
  }

  /** Keeps the end of the current input block as the past of the next one. */
  finishBlock(): void {
    this.samples.copyWithin(0, BLOCK_FRAME_COUNT, BLOCK_FRAME_COUNT + this.inputOffset);
  }

  resetState(): void {
    this.samples.fill(0, 0, this.inputOffset);
  }
}

/** Evaluates the Catmull-Rom spline at `fraction` of the way from `start` to `end`. */
function interpolateCubic(before: number, start: number, end: number, after: number, fraction: number): number {
  const startSlope: number = 0.5 * (end - before);
  const difference: number = end - start;
  const cubicTerm: number = startSlope + 0.5 * (after - start) - 2 * difference;
  const squareTerm: number = difference - startSlope - cubicTerm;
  return ((cubicTerm * fraction + squareTerm) * fraction + startSlope) * fraction + start;
}
