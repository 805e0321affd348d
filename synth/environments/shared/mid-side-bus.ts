import { BLOCK_FRAME_COUNT } from '../../constants';
import { HalfBandUpsampler } from '../../dsp/half-band-upsampler';

/** One block of mid and side samples at a fraction of the output rate, for layers that have no high frequencies. */
export class MidSideBus {
  readonly outputSampleRate: number;
  readonly sampleRate: number;
  readonly frameCount: i32;
  readonly blockSeconds: number;
  readonly mid: Float64Array;
  readonly side: Float64Array;
  private readonly midUpsampler: HalfBandUpsampler = new HalfBandUpsampler();
  private readonly sideUpsampler: HalfBandUpsampler = new HalfBandUpsampler();

  /** `rateDivisor` is a power of two. */
  constructor(outputSampleRate: number, rateDivisor: i32) {
    const frameCount: i32 = BLOCK_FRAME_COUNT / rateDivisor;
    this.outputSampleRate = outputSampleRate;
    this.sampleRate = outputSampleRate / (rateDivisor as number);
    this.frameCount = frameCount;
    this.blockSeconds = (BLOCK_FRAME_COUNT as number) / outputSampleRate;
    this.mid = new Float64Array(frameCount);
    this.side = new Float64Array(frameCount);
  }

  /** Overwrites `mid` and `side` with the block at twice the bus's rate, and clears the bus for the next block. */
  flushBlock(mid: Float64Array, side: Float64Array): void {
    this.midUpsampler.processBlock(this.mid, mid);
    this.sideUpsampler.processBlock(this.side, side);
    this.mid.fill(0);
    this.side.fill(0);
  }
}
