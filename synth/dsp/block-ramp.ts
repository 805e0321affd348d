import { BLOCK_FRAME_COUNT } from '../constants';

/** A gain that moves linearly within each block: at frame n it is `start + n * step`. */
export class BlockRamp {
  start: number = 0;
  end: number = 0;
  step: number = 0;

  /** Begins the next block, which runs from the previous `end` to the new one. */
  setEnd(end: number): void {
    this.start = this.end;
    this.end = end;
    this.step = (end - this.start) / (BLOCK_FRAME_COUNT as number);
  }

  isZero(): boolean {
    return this.start === 0 && this.end === 0;
  }

  /** Adds one block of `source`, from `sourceOffset` and scaled by the ramp, to `destination`. */
  addScaledBlock(source: Float64Array, sourceOffset: i32, destination: Float64Array): void {
    if (this.isZero()) return;
    const step: number = this.step;
    let gain: number = this.start;
    for (let index: i32 = 0; index < BLOCK_FRAME_COUNT; index++) {
      destination[index] += gain * source[sourceOffset + index];
      gain += step;
    }
  }
}
