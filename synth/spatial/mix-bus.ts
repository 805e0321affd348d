import { BLOCK_FRAME_COUNT } from '../constants';

/** The block buffers that all voices share. */
export class MixBus {
  /** The sum of all sources. */
  readonly left: Float64Array = new Float64Array(BLOCK_FRAME_COUNT);
  readonly right: Float64Array = new Float64Array(BLOCK_FRAME_COUNT);
  readonly roomInput: Float64Array = new Float64Array(BLOCK_FRAME_COUNT);
  /** The sound of the voice that is being rendered. */
  readonly mid: Float64Array = new Float64Array(BLOCK_FRAME_COUNT);
  readonly side: Float64Array = new Float64Array(BLOCK_FRAME_COUNT);
  /** The output of the environment that is being rendered. */
  readonly environmentMid: Float64Array = new Float64Array(BLOCK_FRAME_COUNT);
  readonly environmentSide: Float64Array = new Float64Array(BLOCK_FRAME_COUNT);

  clearSums(): void {
    this.left.fill(0);
    this.right.fill(0);
    this.roomInput.fill(0);
  }
}
