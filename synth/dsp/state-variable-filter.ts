import { flushDenormal, getPrewarpedFrequency } from './math';

/**
 * A second-order filter of two trapezoidal integrators. It has the response of the matching `Biquad`, and stays stable
 * however fast its coefficients change.
 */
export class StateVariableFilter {
  private readonly sampleRate: number;
  private stateGain: number = 1;
  private bandGain: number = 0;
  private lowGain: number = 0;
  private inputMix: number = 1;
  private bandMix: number = 0;
  private lowMix: number = 0;
  private bandState: number = 0;
  private lowState: number = 0;

  constructor(sampleRate: number) {
    this.sampleRate = sampleRate;
  }

  setLowPass(cutoffHz: number, q: number): void {
    this.setResponse(cutoffHz, q, 0, 0, 1);
  }

  setHighPass(cutoffHz: number, q: number): void {
    this.setResponse(cutoffHz, q, 1, -1 / q, -1);
  }

  /** The gain at `centerHz` is 1. */
  setBandPass(centerHz: number, q: number): void {
    this.setResponse(centerHz, q, 0, 1 / q, 0);
  }

  copyCoefficients(source: StateVariableFilter): void {
    this.stateGain = source.stateGain;
    this.bandGain = source.bandGain;
    this.lowGain = source.lowGain;
    this.inputMix = source.inputMix;
    this.bandMix = source.bandMix;
    this.lowMix = source.lowMix;
  }

  /** Filters `samples` in place. */
  processBlock(samples: Float64Array): void {
    const stateGain: number = this.stateGain;
    const bandGain: number = this.bandGain;
    const lowGain: number = this.lowGain;
    const inputMix: number = this.inputMix;
    const bandMix: number = this.bandMix;
    const lowMix: number = this.lowMix;
    const sampleCount: i32 = samples.length;
    let bandState: number = this.bandState;
    let lowState: number = this.lowState;
    for (let index: i32 = 0; index < sampleCount; index++) {
      const input: number = samples[index];
      const difference: number = input - lowState;
      const band: number = stateGain * bandState + bandGain * difference;
      const low: number = lowState + bandGain * bandState + lowGain * difference;
      bandState = 2 * band - bandState;
      lowState = 2 * low - lowState;
      samples[index] = inputMix * input + bandMix * band + lowMix * low;
    }
    this.bandState = flushDenormal(bandState);
    this.lowState = flushDenormal(lowState);
  }

  resetState(): void {
    this.bandState = 0;
    this.lowState = 0;
  }

  private setResponse(frequencyHz: number, q: number, inputMix: number, bandMix: number, lowMix: number): void {
    const integratorGain: number = getPrewarpedFrequency(frequencyHz, this.sampleRate);
    this.stateGain = 1 / (1 + integratorGain * (integratorGain + 1 / q));
    this.bandGain = integratorGain * this.stateGain;
    this.lowGain = integratorGain * this.bandGain;
    this.inputMix = inputMix;
    this.bandMix = bandMix;
    this.lowMix = lowMix;
  }
}
