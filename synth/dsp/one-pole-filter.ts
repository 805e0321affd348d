import { flushDenormal, TWO_PI } from './math';

/** Returns `coefficient` for the low-pass recursion `state += coefficient * (input - state)`. */
export function getOnePoleCoefficient(cutoffHz: number, sampleRate: number): number {
  return 1 - Math.exp((-TWO_PI * cutoffHz) / sampleRate);
}

/** A 6 dB per octave low-pass filter. The input minus its output is the matching high-pass. */
export class OnePoleFilter {
  private readonly sampleRate: number;
  coefficient: number = 1;
  state: number = 0;

  constructor(sampleRate: number) {
    this.sampleRate = sampleRate;
  }

  setCutoff(cutoffHz: number): void {
    this.coefficient = getOnePoleCoefficient(cutoffHz, this.sampleRate);
  }

  /** Filters `samples` in place. */
  processBlock(samples: Float64Array): void {
    const coefficient: number = this.coefficient;
    const feedback: number = 1 - coefficient;
    const sampleCount: i32 = samples.length;
    let state: number = this.state;
    for (let index: i32 = 0; index < sampleCount; index++) {
      state = coefficient * samples[index] + feedback * state;
      samples[index] = state;
    }
    this.state = flushDenormal(state);
  }

  resetState(): void {
    this.state = 0;
  }
}
