import { TWO_PI } from '../dsp/math';

/** A radix-2 transform of real samples that runs one stage per call, so that no audio block pays for all of it. */
export class IncrementalFft {
  /** Even samples go into `real` and odd samples into `imaginary`. */
  readonly real: Float64Array;
  readonly imaginary: Float64Array;
  private readonly pointCount: i32;
  /** One half turn, in steps of one bin. */
  private readonly cosines: Float64Array;
  private readonly sines: Float64Array;
  private readonly bitReversedIndices: Int32Array;
  private butterflySpan: i32 = 0;

  /** `sampleCount` must be a power of two. */
  constructor(sampleCount: i32) {
    const pointCount: i32 = sampleCount >> 1;
    this.pointCount = pointCount;
    this.real = new Float64Array(pointCount);
    this.imaginary = new Float64Array(pointCount);
    this.cosines = new Float64Array(pointCount);
    this.sines = new Float64Array(pointCount);
    this.bitReversedIndices = new Int32Array(pointCount);
    for (let index: i32 = 0; index < pointCount; index++) {
      const angle: number = (TWO_PI * (index as number)) / (sampleCount as number);
      this.cosines[index] = Math.cos(angle);
      this.sines[index] = Math.sin(angle);
      this.bitReversedIndices[index] = (this.bitReversedIndices[index >> 1] >> 1) | ((index & 1) * (pointCount >> 1));
    }
  }

  startTransform(): void {
    this.butterflySpan = this.pointCount >> 1;
  }

  isComplete(): boolean {
    return this.butterflySpan === 0;
  }

  /** Runs one decimation-in-frequency stage. */
  runStage(): void {
    const real: Float64Array = this.real;
    const imaginary: Float64Array = this.imaginary;
    const pointCount: i32 = this.pointCount;
    const span: i32 = this.butterflySpan;
    const twiddleStride: i32 = pointCount / span;
    for (let offset: i32 = 0; offset < span; offset++) {
      const cosine: number = this.cosines[offset * twiddleStride];
      const sine: number = this.sines[offset * twiddleStride];
      for (let first: i32 = offset; first < pointCount; first += 2 * span) {
        const firstReal: number = real[first];
        const firstImaginary: number = imaginary[first];
        const secondReal: number = real[first + span];
        const secondImaginary: number = imaginary[first + span];
        real[first] = firstReal + secondReal;
        imaginary[first] = firstImaginary + secondImaginary;
        real[first + span] = (firstReal - secondReal) * cosine + (firstImaginary - secondImaginary) * sine;
        imaginary[first + span] = (firstImaginary - secondImaginary) * cosine - (firstReal - secondReal) * sine;
      }
    }
    this.butterflySpan = span >> 1;
  }

  /** Returns the squared magnitude of `bin`, from 1 to `sampleCount / 2 - 1`, of the completed transform. */
  getBinPower(bin: i32): number {
    const index: i32 = this.bitReversedIndices[bin];
    const mirrorIndex: i32 = this.bitReversedIndices[this.pointCount - bin];
    // Conjugate symmetry separates the transforms of the even and the odd samples.
    const evenReal: number = this.real[index] + this.real[mirrorIndex];
    const evenImaginary: number = this.imaginary[index] - this.imaginary[mirrorIndex];
    const oddReal: number = this.imaginary[index] + this.imaginary[mirrorIndex];
    const oddImaginary: number = this.real[mirrorIndex] - this.real[index];
    const binReal: number = evenReal + oddReal * this.cosines[bin] + oddImaginary * this.sines[bin];
    const binImaginary: number = evenImaginary + oddImaginary * this.cosines[bin] - oddReal * this.sines[bin];
    return 0.25 * (binReal * binReal + binImaginary * binImaginary);
  }
}
