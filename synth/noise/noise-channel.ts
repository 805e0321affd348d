import { BLOCK_FRAME_COUNT } from '../constants';
import { Random } from '../dsp/random';
import { BandDesign } from './band-design';
import { SlopeDesign } from './slope-design';

const SILENCE_THRESHOLD: number = 1e-7;

/** One independent stream of white noise through the band-pass and then the slope filter, in direct form I. */
export class NoiseChannel {
  private readonly random: Random;
  // A numeric suffix is a delay in samples; a letter identifies a slope section's previous output.
  private white1: number = 0;
  private white2: number = 0;
  private upper1: number = 0;
  private upper2: number = 0;
  private lower1: number = 0;
  private lower2: number = 0;
  private slopeA: number = 0;
  private slopeB: number = 0;
  private slopeC: number = 0;
  private slopeD: number = 0;

  constructor(random: Random) {
    this.random = random;
  }

  /** Overwrites `samples`. `amplitude` may step between blocks, because it scales the unfiltered noise. */
  renderBlock(band: BandDesign, slope: SlopeDesign, amplitude: number, samples: Float64Array): void {
    this.random.fillNoise(samples, amplitude * band.upperSection.b0 * band.lowerSection.b0);
    const upperA1: number = band.upperSection.a1;
    const upperA2: number = band.upperSection.a2;
    const lowerA1: number = band.lowerSection.a1;
    const lowerA2: number = band.lowerSection.a2;
    const poleA: number = slope.poles[0];
    const poleB: number = slope.poles[1];
    const poleC: number = slope.poles[2];
    const poleD: number = slope.poles[3];
    const zeroA: number = slope.zeros[0];
    const zeroB: number = slope.zeros[1];
    const zeroC: number = slope.zeros[2];
    const zeroD: number = slope.zeros[3];
    let white1: number = this.white1;
    let white2: number = this.white2;
    let upper1: number = this.upper1;
    let upper2: number = this.upper2;
    let lower1: number = this.lower1;
    let lower2: number = this.lower2;
    let slopeA: number = this.slopeA;
    let slopeB: number = this.slopeB;
    let slopeC: number = this.slopeC;
    let slopeD: number = this.slopeD;
    // All six sections share one loop, so that their recursions overlap in the processor's pipeline.
    for (let index: i32 = 0; index < BLOCK_FRAME_COUNT; index++) {
      const white: number = samples[index];
      const upper: number = white - white2 - upperA2 * upper2 - upperA1 * upper1;
      const lower: number = upper - (upper2 + lowerA2 * lower2) - lowerA1 * lower1;
      const outputA: number = lower - zeroA * lower1 + poleA * slopeA;
      const outputB: number = outputA - zeroB * slopeA + poleB * slopeB;
      const outputC: number = outputB - zeroC * slopeB + poleC * slopeC;
      slopeD = outputC - zeroD * slopeC + poleD * slopeD;
      samples[index] = slopeD;
      white2 = white1;
      white1 = white;
      upper2 = upper1;
      upper1 = upper;
      lower2 = lower1;
      lower1 = lower;
      slopeA = outputA;
      slopeB = outputB;
      slopeC = outputC;
    }
    this.white1 = white1;
    this.white2 = white2;
    this.upper1 = upper1;
    this.upper2 = upper2;
    this.lower1 = lower1;
    this.lower2 = lower2;
    this.slopeA = slopeA;
    this.slopeB = slopeB;
    this.slopeC = slopeC;
    this.slopeD = slopeD;
  }

  /** True until the filters' response to past input has decayed. */
  isRinging(): boolean {
    return Math.abs(this.slopeD) > SILENCE_THRESHOLD;
  }

  resetState(): void {
    this.white1 = this.white2 = this.upper1 = this.upper2 = this.lower1 = this.lower2 = 0;
    this.slopeA = this.slopeB = this.slopeC = this.slopeD = 0;
  }
}
