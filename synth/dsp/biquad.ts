import { BiquadCoefficients } from './biquad-coefficients';
import { flushDenormal } from './math';

/** A second-order filter in transposed direct form II, for coefficients that do not change. */
export class Biquad extends BiquadCoefficients {
  private state1: number = 0;
  private state2: number = 0;

  /** Filters `samples` in place. */
  processBlock(samples: Float64Array): void {
    const b0: number = this.b0;
    const b1: number = this.b1;
    const b2: number = this.b2;
    const a1: number = this.a1;
    const a2: number = this.a2;
    const sampleCount: i32 = samples.length;
    let state1: number = this.state1;
    let state2: number = this.state2;
    for (let index: i32 = 0; index < sampleCount; index++) {
      const input: number = samples[index];
      const output: number = b0 * input + state1;
      state1 = b1 * input + state2 - a1 * output;
      state2 = b2 * input - a2 * output;
      samples[index] = output;
    }
    this.state1 = flushDenormal(state1);
    this.state2 = flushDenormal(state2);
  }
}
