import { FullRateBus } from './full-rate-bus';
import { MidSideBus } from './mid-side-bus';

/** A bus at a quarter of the output rate that feeds one at the output rate. */
export class DualRateBus {
  readonly lowBand: MidSideBus;
  readonly fullBand: FullRateBus;
  private readonly halfRateBus: MidSideBus;

  constructor(sampleRate: number) {
    this.lowBand = new MidSideBus(sampleRate, 4);
    this.halfRateBus = new MidSideBus(sampleRate, 2);
    this.fullBand = new FullRateBus(sampleRate);
  }

  /** Overwrites `fullBand` with `lowBand`, so call it before any layer adds to `fullBand`. */
  upsampleLowBand(): void {
    this.lowBand.flushBlock(this.halfRateBus.mid, this.halfRateBus.side);
    this.halfRateBus.flushBlock(this.fullBand.mid, this.fullBand.side);
  }
}
