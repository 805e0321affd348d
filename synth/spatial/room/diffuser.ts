import { BLOCK_FRAME_COUNT } from '../../constants';
import { DelayBank } from './delay-bank';

const DELAYS_SECONDS: number[] = [0.00311, 0.00473, 0.00737, 0.01087];
const ALLPASS_GAIN: number = 0.62;
/** An inaudible constant that keeps the room's feedback loops from decaying into denormal numbers. */
const DENORMAL_OFFSET: number = 1e-20;

/** Allpass filters in series, which spread each echo in time without coloring it. */
export class Diffuser {
  private readonly delays: DelayBank;

  constructor(sampleRate: number) {
    this.delays = new DelayBank(DELAYS_SECONDS, sampleRate);
  }

  /** Filters `signal` in place. */
  processBlock(signal: Float64Array): void {
    this.delays.prepareBlock(1);
    const samples: Float64Array = this.delays.samples;
    for (let line: i32 = 0; line < DELAYS_SECONDS.length; line++) {
      const readOffset: i32 = this.delays.readOffsets[line];
      const writeOffset: i32 = this.delays.writeOffsets[line];
      for (let index: i32 = 0; index < BLOCK_FRAME_COUNT; index++) {
        const delayed: number = samples[readOffset + index];
        const input: number = signal[index] + DENORMAL_OFFSET + ALLPASS_GAIN * delayed;
        samples[writeOffset + index] = input;
        signal[index] = delayed - ALLPASS_GAIN * input;
      }
    }
  }

  resetState(): void {
    this.delays.resetState(1);
  }
}
