import { BLOCK_FRAME_COUNT } from '../../constants';
import { DelayBank } from './delay-bank';

/** The interval before each reflection in the largest room. */
const INTERVALS_SECONDS: number[] = [0.0197, 0.0149, 0.0173, 0.0229];
// Each channel's two reflections carry 30% of the room's power.
const FIRST_REFLECTION_GAIN: number = 0.44;
const SECOND_REFLECTION_GAIN: number = 0.33;

/** Four wall reflections, from delay lines in series. */
export class EarlyReflections {
  private readonly delays: DelayBank;

  constructor(sampleRate: number) {
    this.delays = new DelayBank(INTERVALS_SECONDS, sampleRate);
  }

  /** Overwrites one block of `left` and `right`. */
  renderBlock(scale: number, input: Float64Array, left: Float64Array, right: Float64Array): void {
    const delays: DelayBank = this.delays;
    delays.prepareBlock(scale);
    const samples: Float64Array = delays.samples;
    samples.set(input, delays.writeOffsets[0]);
    for (let line: i32 = 1; line < INTERVALS_SECONDS.length; line++) {
      const sourceOffset: i32 = delays.readOffsets[line - 1];
      samples.copyWithin(delays.writeOffsets[line], sourceOffset, sourceOffset + BLOCK_FRAME_COUNT);
    }
    this.mixReflections(delays.readOffsets[0], delays.readOffsets[3], left);
    this.mixReflections(delays.readOffsets[1], delays.readOffsets[2], right);
  }

  resetState(scale: number): void {
    this.delays.resetState(scale);
  }

  private mixReflections(firstOffset: i32, secondOffset: i32, output: Float64Array): void {
    const samples: Float64Array = this.delays.samples;
    for (let index: i32 = 0; index < BLOCK_FRAME_COUNT; index++) {
      output[index] =
        FIRST_REFLECTION_GAIN * samples[firstOffset + index] - SECOND_REFLECTION_GAIN * samples[secondOffset + index];
    }
  }
}
