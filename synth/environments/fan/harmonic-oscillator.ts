import { getAngularFrequency } from '../../dsp/math';
import { MidSideBus } from '../shared/mid-side-bus';

/** The first four harmonics of one fundamental, from a single rotating phasor. */
export class HarmonicOscillator {
  /** Peak amplitudes, from the fundamental upward. They are not ramped, so they must change slowly. */
  readonly amplitudes: Float64Array = new Float64Array(4);
  private readonly bus: MidSideBus;
  private cosine: number;
  private sine: number;

  constructor(bus: MidSideBus, phaseRadians: number) {
    this.bus = bus;
    this.cosine = Math.cos(phaseRadians);
    this.sine = Math.sin(phaseRadians);
  }

  /** Adds one block to the bus's mid channel. */
  addBlock(fundamentalHz: number): void {
    const mid: Float64Array = this.bus.mid;
    const frameCount: i32 = this.bus.frameCount;
    const stepSine: number = Math.sin(getAngularFrequency(fundamentalHz, this.bus.sampleRate));
    const stepCosine: number = Math.sqrt(1 - stepSine * stepSine);
    // sin(nx) is sin(x) times a Chebyshev polynomial of cos(x), so the harmonics sum to one cubic.
    const constantTerm: number = this.amplitudes[0] - this.amplitudes[2];
    const linearTerm: number = 2 * this.amplitudes[1] - 4 * this.amplitudes[3];
    const quadraticTerm: number = 4 * this.amplitudes[2];
    const cubicTerm: number = 8 * this.amplitudes[3];
    const magnitude: number = Math.sqrt(this.cosine * this.cosine + this.sine * this.sine);
    let cosine: number = this.cosine / magnitude;
    let sine: number = this.sine / magnitude;
    for (let index: i32 = 0; index < frameCount; index++) {
      const nextCosine: number = cosine * stepCosine - sine * stepSine;
      sine = sine * stepCosine + cosine * stepSine;
      cosine = nextCosine;
      mid[index] += sine * (constantTerm + cosine * (linearTerm + cosine * (quadraticTerm + cosine * cubicTerm)));
    }
    this.cosine = cosine;
    this.sine = sine;
  }
}
