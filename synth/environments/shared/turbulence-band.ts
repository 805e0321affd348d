import { getAngularFrequency } from '../../dsp/math';
import { Random } from '../../dsp/random';
import { MidSideBus } from './mid-side-bus';

/** Scales a uniform 32-bit integer to variance 1/2, so that the sum of two has variance 1. */
const NOISE_SCALE: number = Math.sqrt(1.5) / 2147483648.0;

/** Independent left and right noise through a band-pass filter and a high shelf. Its shape may change every block. */
export class TurbulenceBand {
  private readonly bus: MidSideBus;
  private readonly random: Random;
  private inputGain: number = 0;
  private feedback1: number = 0;
  private feedback2: number = 0;
  private shelfPole: number = 0;
  private shelfGain: number = 1;
  private leftGain: number = 0;
  private rightGain: number = 0;
  private leftState1: number = 0;
  private leftState2: number = 0;
  private leftShelfState: number = 0;
  private rightState1: number = 0;
  private rightState2: number = 0;
  private rightShelfState: number = 0;

  constructor(bus: MidSideBus, random: Random) {
    this.bus = bus;
    this.random = random;
  }

  /** Tunes the band-pass filter. Its output power does not depend on `centerHz` or `qualityFactor`. */
  setResonance(centerHz: number, qualityFactor: number): void {
    const halfAngle: number = 0.5 * getAngularFrequency(centerHz, this.bus.sampleRate);
    // Two terms of the tangent's series prewarp a noise band closely enough.
    const tangent: number = halfAngle + (halfAngle * halfAngle * halfAngle) / 3;
    const bandwidth: number = tangent / qualityFactor;
    const normalization: number = 1 / (1 + bandwidth + tangent * tangent);
    this.inputGain = NOISE_SCALE * Math.sqrt(bandwidth * normalization);
    this.feedback1 = 2 * (1 - tangent * tangent) * normalization;
    this.feedback2 = 2 * bandwidth * normalization - 1;
  }

  /** Above `cutoffHz` the response falls a further 6 dB per octave until it reaches `gain`. */
  setHighShelf(cutoffHz: number, gain: number): void {
    this.shelfPole = 1 / (1 + getAngularFrequency(cutoffHz, this.bus.sampleRate));
    this.shelfGain = gain;
  }

  /** Adds one block to the bus. The amplitudes are RMS values before the shelf, reached at the end of the block. */
  addBlock(leftAmplitude: number, rightAmplitude: number): void {
    const mid: Float64Array = this.bus.mid;
    const side: Float64Array = this.bus.side;
    const frameCount: i32 = this.bus.frameCount;
    const feedback1: number = this.feedback1;
    const feedback2: number = this.feedback2;
    const shelfPole: number = this.shelfPole;
    const highGain: number = this.shelfGain;
    const lowGain: number = (1 - highGain) * (1 - shelfPole);
    let leftGain: number = this.leftGain;
    let rightGain: number = this.rightGain;
    const leftGainStep: number = (leftAmplitude * this.inputGain - leftGain) / (frameCount as number);
    const rightGainStep: number = (rightAmplitude * this.inputGain - rightGain) / (frameCount as number);
    let leftState1: number = this.leftState1;
    let leftState2: number = this.leftState2;
    let leftShelfState: number = this.leftShelfState;
    let rightState1: number = this.rightState1;
    let rightState2: number = this.rightState2;
    let rightShelfState: number = this.rightShelfState;
    // An xorshift32 word supplies 16 bits to each channel. Reseeding it every block hides its short period.
    let noiseBits: i32 = this.random.nextInteger() | 1;
    for (let index: i32 = 0; index < frameCount; index++) {
      noiseBits ^= noiseBits << 13;
      noiseBits ^= noiseBits >>> 17;
      noiseBits ^= noiseBits << 5;
      leftGain += leftGainStep;
      rightGain += rightGainStep;
      const leftState0: number = leftGain * (noiseBits as number) + feedback2 * leftState2 + feedback1 * leftState1;
      const rightState0: number =
        rightGain * ((noiseBits << 16) as number) + feedback2 * rightState2 + feedback1 * rightState1;
      const leftBand: number = leftState0 - leftState2;
      const rightBand: number = rightState0 - rightState2;
      leftState2 = leftState1;
      leftState1 = leftState0;
      rightState2 = rightState1;
      rightState1 = rightState0;
      leftShelfState = leftBand + shelfPole * leftShelfState;
      rightShelfState = rightBand + shelfPole * rightShelfState;
      const left: number = lowGain * leftShelfState + highGain * leftBand;
      const right: number = lowGain * rightShelfState + highGain * rightBand;
      mid[index] += left + right;
      side[index] += left - right;
    }
    this.leftGain = leftGain;
    this.rightGain = rightGain;
    this.leftState1 = leftState1;
    this.leftState2 = leftState2;
    this.leftShelfState = leftShelfState;
    this.rightState1 = rightState1;
    this.rightState2 = rightState2;
    this.rightShelfState = rightShelfState;
  }
}
