import { TWO_PI } from '../../dsp/math';
import { Random } from '../../dsp/random';
import { convertSemitonesToRatio } from '../harmony/intervals';
import { PartialMixer } from './partial-mixer';
import { SineOscillator } from './sine-oscillator';

const CENTS_PER_SEMITONE: number = 100;

/** One partial: a primary oscillator exactly in tune, and a weaker, detuned one in the other channel that beats with it. */
export class PartialPair {
  private readonly primary: SineOscillator = new SineOscillator();
  private readonly secondary: SineOscillator = new SineOscillator();
  private readonly random: Random;
  private isPrimaryLeft: boolean = false;
  private detuneRatio: number = 1;
  private primaryGain: number = 0;
  private secondaryGain: number = 0;

  constructor(random: Random) {
    this.random = random;
  }

  /** The secondary oscillator is `detuneCents` sharp or flat, at `beatDepth` times the primary's gain. */
  startBeating(isPrimaryLeft: boolean, detuneCents: number, beatDepth: number): void {
    const signedCents: number = this.random.nextBipolar() < 0 ? -detuneCents : detuneCents;
    this.isPrimaryLeft = isPrimaryLeft;
    this.detuneRatio = convertSemitonesToRatio(signedCents / CENTS_PER_SEMITONE);
    this.primaryGain = 1 / Math.sqrt(1 + beatDepth * beatDepth);
    this.secondaryGain = beatDepth * this.primaryGain;
    this.primary.setPhase(this.random.nextInRange(0, TWO_PI));
    this.secondary.setPhase(this.random.nextInRange(0, TWO_PI));
  }

  /** Makes both oscillators identical, which centers the partial. */
  startCentered(): void {
    this.startBeating(true, 0, 1);
    this.primary.setPhase(0);
    this.secondary.setPhase(0);
  }

  addToMixer(mixer: PartialMixer, frequencyHz: number, gain: number): void {
    mixer.addOscillator(this.primary, this.isPrimaryLeft, frequencyHz, gain * this.primaryGain);
    mixer.addOscillator(this.secondary, !this.isPrimaryLeft, frequencyHz * this.detuneRatio, gain * this.secondaryGain);
  }
}
