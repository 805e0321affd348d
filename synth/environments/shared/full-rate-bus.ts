import { MidSideBus } from './mid-side-bus';

/** A bus at the output rate, for noise that must fill the top octave, where transients would otherwise stand bare. */
export class FullRateBus extends MidSideBus {
  constructor(sampleRate: number) {
    super(sampleRate, 1);
  }

  /** Overwrites `mid` and `side` with the block, and clears the bus for the next block. */
  flushBlock(mid: Float64Array, side: Float64Array): void {
    mid.set(this.mid);
    side.set(this.side);
    this.mid.fill(0);
    this.side.fill(0);
  }
}
