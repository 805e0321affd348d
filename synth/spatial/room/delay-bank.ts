import { BLOCK_FRAME_COUNT } from '../../constants';

/** A change of scale crossfades between the old and the new delays over this many blocks, so that no pitch bends. */
const CROSSFADE_BLOCK_COUNT: i32 = 32;

/**
 * Delay lines in one array, each at least one block long, so that every block is read and written contiguously.
 * A line consists of a circular buffer, a copy of that buffer's first block, and a block for crossfaded output.
 */
export class DelayBank {
  readonly samples: Float64Array;
  /** Where each line's output block starts; valid after `prepareBlock`. */
  readonly readOffsets: Int32Array;
  /** Where each line's input block belongs; valid after `prepareBlock`. */
  readonly writeOffsets: Int32Array;
  private readonly fullDelayFrames: Float64Array;
  private readonly capacity: i32;
  private writePosition: i32 = 0;
  private scale: number = 1;
  private previousScale: number = 1;
  private crossfadeBlockIndex: i32 = CROSSFADE_BLOCK_COUNT;

  /** `delaysSeconds` are the delays at a scale of 1, the maximum. */
  constructor(delaysSeconds: number[], sampleRate: number) {
    const lineCount: i32 = delaysSeconds.length;
    const fullDelayFrames = new Float64Array(lineCount);
    let capacity: i32 = 2 * BLOCK_FRAME_COUNT;
    for (let line: i32 = 0; line < lineCount; line++) {
      fullDelayFrames[line] = delaysSeconds[line] * sampleRate;
      while (((capacity - BLOCK_FRAME_COUNT) as number) < fullDelayFrames[line]) capacity += BLOCK_FRAME_COUNT;
    }
    this.fullDelayFrames = fullDelayFrames;
    this.capacity = capacity;
    this.samples = new Float64Array(lineCount * (capacity + 2 * BLOCK_FRAME_COUNT));
    this.readOffsets = new Int32Array(lineCount);
    this.writeOffsets = new Int32Array(lineCount);
  }

  /** `targetScale` multiplies every delay. It takes effect when the running crossfade has ended. */
  prepareBlock(targetScale: number): void {
    if (this.crossfadeBlockIndex === CROSSFADE_BLOCK_COUNT && targetScale !== this.scale) {
      this.previousScale = this.scale;
      this.scale = targetScale;
      this.crossfadeBlockIndex = 0;
    }
    const isCrossfading: boolean = this.crossfadeBlockIndex < CROSSFADE_BLOCK_COUNT;
    const wroteFirstBlock: boolean = this.writePosition === 0;
    this.writePosition = (this.writePosition + BLOCK_FRAME_COUNT) % this.capacity;
    for (let line: i32 = 0; line < this.readOffsets.length; line++) {
      const lineOffset: i32 = this.getLineOffset(line);
      if (wroteFirstBlock) {
        this.samples.copyWithin(lineOffset + this.capacity, lineOffset, lineOffset + BLOCK_FRAME_COUNT);
      }
      this.writeOffsets[line] = lineOffset + this.writePosition;
      this.readOffsets[line] = isCrossfading ? this.crossfadeLine(line) : this.getTapOffset(line, this.scale);
    }
    if (isCrossfading) this.crossfadeBlockIndex++;
  }

  resetState(scale: number): void {
    this.samples.fill(0);
    this.scale = scale;
    this.crossfadeBlockIndex = CROSSFADE_BLOCK_COUNT;
  }

  private getLineOffset(line: i32): i32 {
    return line * (this.capacity + 2 * BLOCK_FRAME_COUNT);
  }

  private getTapOffset(line: i32, scale: number): i32 {
    const delayFrames: number = Math.max(Math.floor(scale * this.fullDelayFrames[line]), BLOCK_FRAME_COUNT as number);
    const position: i32 = this.writePosition - (delayFrames as i32);
    return this.getLineOffset(line) + (position < 0 ? position + this.capacity : position);
  }

  /** Returns the offset of the crossfaded block. A linear fade never adds energy to a feedback loop. */
  private crossfadeLine(line: i32): i32 {
    const samples: Float64Array = this.samples;
    const oldOffset: i32 = this.getTapOffset(line, this.previousScale);
    const newOffset: i32 = this.getTapOffset(line, this.scale);
    const outputOffset: i32 = this.getLineOffset(line) + this.capacity + BLOCK_FRAME_COUNT;
    const fractionStep: number = 1 / ((CROSSFADE_BLOCK_COUNT * BLOCK_FRAME_COUNT) as number);
    let fraction: number = (this.crossfadeBlockIndex as number) / (CROSSFADE_BLOCK_COUNT as number);
    for (let index: i32 = 0; index < BLOCK_FRAME_COUNT; index++) {
      const oldSample: number = samples[oldOffset + index];
      samples[outputOffset + index] = oldSample + fraction * (samples[newOffset + index] - oldSample);
      fraction += fractionStep;
    }
    return outputOffset;
  }
}
