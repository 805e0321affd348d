import { flushDenormal } from './math';

// All-pass coefficients of a ninth-order elliptic half-band filter.
const FIRST_EVEN_COEFFICIENT: number = 0.06069013102679145;
const FIRST_ODD_COEFFICIENT: number = 0.22801137585234285;
const SECOND_EVEN_COEFFICIENT: number = 0.474337659974904;
const SECOND_ODD_COEFFICIENT: number = 0.7955654775554291;

/** Input below this fraction of the input rate has images 85 dB down. */
export const UPSAMPLER_PASSBAND_RATIO: number = 0.35;

/** Doubles the sample rate with two polyphase all-pass branches. */
export class HalfBandUpsampler {
  private previousInput: number = 0;
  private evenIntermediate: number = 0;
  private oddIntermediate: number = 0;
  private evenOutput: number = 0;
  private oddOutput: number = 0;

  /** Overwrites `output`, which must be twice as long as `input`. */
  processBlock(input: Float64Array, output: Float64Array): void {
    const inputLength: i32 = input.length;
    let previousInput: number = this.previousInput;
    let evenIntermediate: number = this.evenIntermediate;
    let oddIntermediate: number = this.oddIntermediate;
    let evenOutput: number = this.evenOutput;
    let oddOutput: number = this.oddOutput;
    for (let index: i32 = 0; index < inputLength; index++) {
      const sample: number = input[index];
      // Each recursive term comes last, which shortens the dependency chain between frames.
      const nextEven: number =
        FIRST_EVEN_COEFFICIENT * sample + previousInput - FIRST_EVEN_COEFFICIENT * evenIntermediate;
      const nextOdd: number = FIRST_ODD_COEFFICIENT * sample + previousInput - FIRST_ODD_COEFFICIENT * oddIntermediate;
      evenOutput = SECOND_EVEN_COEFFICIENT * nextEven + evenIntermediate - SECOND_EVEN_COEFFICIENT * evenOutput;
      oddOutput = SECOND_ODD_COEFFICIENT * nextOdd + oddIntermediate - SECOND_ODD_COEFFICIENT * oddOutput;
      previousInput = sample;
      evenIntermediate = nextEven;
      oddIntermediate = nextOdd;
      output[2 * index] = evenOutput;
      output[2 * index + 1] = oddOutput;
    }
    this.previousInput = previousInput;
    this.evenIntermediate = flushDenormal(evenIntermediate);
    this.oddIntermediate = flushDenormal(oddIntermediate);
    this.evenOutput = flushDenormal(evenOutput);
    this.oddOutput = flushDenormal(oddOutput);
  }
}
