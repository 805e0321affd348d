import { TWO_PI } from '../../dsp/math';
import { Random } from '../../dsp/random';
import { PartialMixer } from './partial-mixer';
import { SineOscillator } from './sine-oscillator';

/** One partial: a primary oscillator exactly in tune, and a weaker, detuned one in the other channel that beats with it. */
export class PartialPair {
  private readonly primary: SineOscillator = new SineOscillator();
  private readonly secondary: SineOscillator = new SineOscillator();
  private readonly random: Random;
  private isPrimaryLeft: boolean = false;
  private detuneHz: number = 0;
  private primaryGain: number = 0;
  private secondaryGain: number = 0;

  constructor(random: Random) {
    this.random = random;
  }

  /** The secondary oscillator is `beatHz` sharp or flat, at `beatDepth` times the primary's gain. */
  startBeating(phaseRadians: number, isPrimaryLeft: boolean, beatHz: number, beatDepth: number): void {
    this.isPrimaryLeft = isPrimaryLeft;
    this.detuneHz = this.random.nextBipolar() < 0 ? -beatHz : beatHz;
    this.primaryGain = 1 / Math.sqrt(1 + beatDepth * beatDepth);
    this.secondaryGain = beatDepth * this.primaryGain;
    this.primary.resetState(phaseRadians);
    this.secondary.resetState(this.random.nextInRange(0, TWO_PI));
  }

  /** Makes both oscillators identical, which centers the partial. */
  startCentered(phaseRadians: number): void {
    this.startBeating(phaseRadians, true, 0, 1);
    this.secondary.resetState(phaseRadians);
  }

  /** `beatRatio` multiplies the beat rate. */
  addToMixer(mixer: PartialMixer, frequencyHz: number, gain: number, beatRatio: number): void {
    const detunedHz: number = frequencyHz + beatRatio * this.detuneHz;
    mixer.addOscillator(this.primary, this.isPrimaryLeft, frequencyHz, gain * this.primaryGain);
    mixer.addOscillator(this.secondary, !this.isPrimaryLeft, detunedHz, gain * this.secondaryGain);
  }
}
