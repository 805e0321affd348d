import { BLOCK_FRAME_COUNT } from '../../constants';
import { interpolateLinear } from '../../dsp/math';
import { DelayBank } from './delay-bank';

/** The delays in the largest room. They follow the square root of the scale, which keeps them above one block. */
const DELAYS_SECONDS: number[] = [0.00607, 0.00797, 0.01031, 0.01373];
// A small room needs less diffusion, and a high gain would ring for almost as long as its tail.
const MIN_ALLPASS_GAIN: number = 0.32;
const MAX_ALLPASS_GAIN: number = 0.62;
/** An inaudible constant that keeps the room's feedback loops from decaying into denormal numbers. */
const DENORMAL_OFFSET: number = 1e-20;

/** Allpass filters in series, which spread each echo in time without coloring it. */
export class Diffuser {
  private readonly delays: DelayBank;

  constructor(sampleRate: number) {
    this.delays = new DelayBank(DELAYS_SECONDS, sampleRate);
  }

  /** Filters `signal` in place. */
  processBlock(scale: number, signal: Float64Array): void {
    this.delays.prepareBlock(Math.sqrt(scale));
    const gain: number = interpolateLinear(MIN_ALLPASS_GAIN, MAX_ALLPASS_GAIN, scale);
    const samples: Float64Array = this.delays.samples;
    for (let line: i32 = 0; line < DELAYS_SECONDS.length; line++) {
      const readOffset: i32 = this.delays.readOffsets[line];
      const writeOffset: i32 = this.delays.writeOffsets[line];
      for (let index: i32 = 0; index < BLOCK_FRAME_COUNT; index++) {
        const delayed: number = samples[readOffset + index];
        const input: number = signal[index] + DENORMAL_OFFSET + gain * delayed;
        samples[writeOffset + index] = input;
        signal[index] = delayed - gain * input;
      }
    }
  }

  resetState(scale: number): void {
    this.delays.resetState(Math.sqrt(scale));
  }
}
