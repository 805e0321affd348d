import { BLOCK_FRAME_COUNT } from '../../constants';
import { Random } from '../../dsp/random';
import { SmoothRandom } from '../../dsp/smooth-random';

/** A smooth random signal in [-1, 1] that advances once per block and reaches `rateHz` targets per second. */
export class Fluctuation {
  private readonly source: SmoothRandom;
  private readonly phaseIncrement: number;

  constructor(sampleRate: number, rateHz: number, random: Random) {
    this.source = new SmoothRandom(random.createStream());
    this.phaseIncrement = (rateHz * (BLOCK_FRAME_COUNT as number)) / sampleRate;
  }

  nextValue(): number {
    return this.source.nextValue(this.phaseIncrement);
  }
}
