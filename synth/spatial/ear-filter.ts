import { BiquadCoefficients } from '../dsp/biquad-coefficients';
import { BlockRamp } from '../dsp/block-ramp';
import { flushDenormal } from '../dsp/math';

/** A high shelf and three peaking filters in direct form I, whose state is independent of their coefficients. */
export class EarFilter {
  // Past samples of the input and of the outputs of filters A to D. The suffix is the delay in samples.
  private input1: number = 0;
  private input2: number = 0;
  private outputA1: number = 0;
  private outputA2: number = 0;
  private outputB1: number = 0;
  private outputB2: number = 0;
  private outputC1: number = 0;
  private outputC2: number = 0;
  private outputD1: number = 0;
  private outputD2: number = 0;

  /** Filters frames `startIndex` to `endIndex` of the block at `sourceOffset`, and adds them to `destination`. */
  addFrames(
    filters: BiquadCoefficients[],
    gainRamp: BlockRamp,
    source: Float64Array,
    sourceOffset: i32,
    destination: Float64Array,
    startIndex: i32,
    endIndex: i32,
  ): void {
    const b0A: number = filters[0].b0;
    const b1A: number = filters[0].b1;
    const b2A: number = filters[0].b2;
    const a1A: number = filters[0].a1;
    const a2A: number = filters[0].a2;
    // A peaking filter has b1 equal to a1.
    const b0B: number = filters[1].b0;
    const b2B: number = filters[1].b2;
    const a1B: number = filters[1].a1;
    const a2B: number = filters[1].a2;
    const b0C: number = filters[2].b0;
    const b2C: number = filters[2].b2;
    const a1C: number = filters[2].a1;
    const a2C: number = filters[2].a2;
    const b0D: number = filters[3].b0;
    const b2D: number = filters[3].b2;
    const a1D: number = filters[3].a1;
    const a2D: number = filters[3].a2;
    const gainStep: number = gainRamp.step;
    let gain: number = gainRamp.start + gainStep * (startIndex as number);
    let input1: number = this.input1;
    let input2: number = this.input2;
    let outputA1: number = this.outputA1;
    let outputA2: number = this.outputA2;
    let outputB1: number = this.outputB1;
    let outputB2: number = this.outputB2;
    let outputC1: number = this.outputC1;
    let outputC2: number = this.outputC2;
    let outputD1: number = this.outputD1;
    let outputD2: number = this.outputD2;
    for (let index: i32 = startIndex; index < endIndex; index++) {
      const input: number = source[sourceOffset + index];
      const outputA: number = b2A * input2 - a2A * outputA2 + b1A * input1 + b0A * input - a1A * outputA1;
      const outputB: number = b2B * outputA2 - a2B * outputB2 + a1B * (outputA1 - outputB1) + b0B * outputA;
      const outputC: number = b2C * outputB2 - a2C * outputC2 + a1C * (outputB1 - outputC1) + b0C * outputB;
      const outputD: number = b2D * outputC2 - a2D * outputD2 + a1D * (outputC1 - outputD1) + b0D * outputC;
      destination[index] += gain * outputD;
      gain += gainStep;
      input2 = input1;
      input1 = input;
      outputA2 = outputA1;
      outputA1 = outputA;
      outputB2 = outputB1;
      outputB1 = outputB;
      outputC2 = outputC1;
      outputC1 = outputC;
      outputD2 = outputD1;
      outputD1 = outputD;
    }
    this.input1 = input1;
    this.input2 = input2;
    this.outputA1 = flushDenormal(outputA1);
    this.outputA2 = flushDenormal(outputA2);
    this.outputB1 = flushDenormal(outputB1);
    this.outputB2 = flushDenormal(outputB2);
    this.outputC1 = flushDenormal(outputC1);
    this.outputC2 = flushDenormal(outputC2);
    this.outputD1 = flushDenormal(outputD1);
    this.outputD2 = flushDenormal(outputD2);
  }

  resetState(): void {
    this.input1 = this.outputA1 = this.outputB1 = this.outputC1 = this.outputD1 = 0;
    this.input2 = this.outputA2 = this.outputB2 = this.outputC2 = this.outputD2 = 0;
  }
}
