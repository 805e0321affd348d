import { Random } from '../../dsp/random';
import { SmoothRandom } from '../../dsp/smooth-random';
import { getFeel } from '../feels';
import { Note, NoteRole } from '../sequencing/note';
import { Modulation } from './modulation';
import { PartialMixer } from './partial-mixer';
import { PartialPair } from './partial-pair';

// The seventh harmonic is out of tune with every chord. The fifth, a major third, is weak for the sake of minor chords.
const HARMONIC_NUMBERS: i32[] = [1, 2, 3, 4, 5, 6, 8];
const HARMONIC_GAINS: number[] = [1, 0.6, 0.5, 0.45, 0.22, 0.36, 0.33];
export const PAD_PARTIAL_COUNT: i32 = 7;
const MELODY_PARTIAL_COUNT: i32 = 4;

const BASS_GAIN: number = 0.022;
const UPPER_GAIN: number = 0.022;
const MELODY_GAIN: number = 0.025;
const MAX_HARMONIC_GAIN: number = 0.007;

const SWELL_SECONDS: number = 7;
const BASS_SWELL_DEPTH: number = 0.15;
const UPPER_SWELL_DEPTH: number = 0.5;
const PARTIAL_DRIFT_SECONDS: number = 3;
const PARTIAL_DRIFT_DEPTH: number = 0.6;

const FREQUENCY_FRACTION_PER_CENT: number = Math.LN2 / 1200;
// These two keep the fundamental's instantaneous frequency within 2 cents.
const FUNDAMENTAL_DETUNE_CENTS: number = 2.5;
const FUNDAMENTAL_BEAT_DEPTH: number = 0.33;
const MIN_CHORUS_CENTS: number = 3;
const MAX_CHORUS_CENTS: number = 7;
const CHORUS_BEAT_DEPTH: number = 0.6;

class PadPartial {
  readonly harmonicNumber: number;
  readonly pair: PartialPair;
  readonly drift: SmoothRandom;
  baseGain: number = 0;
  /** Multiplies the gain and the beat rate, so that the chorus has no fixed period. */
  driftRatio: number = 1;
  /** `baseGain` after drift and filter. */
  gain: number = 0;

  constructor(harmonicNumber: number, random: Random) {
    this.harmonicNumber = harmonicNumber;
    this.pair = new PartialPair(random);
    this.drift = new SmoothRandom(random);
  }
}

/** Chorused harmonics whose levels drift independently under a moving low-pass filter. */
export class PadVoice {
  private readonly partials: PadPartial[] = [];
  private readonly swell: SmoothRandom;
  private readonly random: Random;
  private partialCount: i32 = 0;

  constructor(random: Random) {
    this.swell = new SmoothRandom(random);
    this.random = random;
    for (let index: i32 = 0; index < PAD_PARTIAL_COUNT; index++) {
      this.partials.push(new PadPartial(HARMONIC_NUMBERS[index] as number, random));
    }
  }

  startNote(note: Note, fundamentalHz: number, modulation: Modulation): void {
    this.partialCount = PAD_PARTIAL_COUNT;
    if (note.role === NoteRole.Melody) this.partialCount = MELODY_PARTIAL_COUNT;
    if (note.role === NoteRole.Harmonic) this.partialCount = 1;
    for (let index: i32 = 0; index < this.partialCount; index++) {
      const partial: PadPartial = this.partials[index];
      const isEven: boolean = HARMONIC_NUMBERS[index] % 2 === 0;
      partial.baseGain = HARMONIC_GAINS[index] * (isEven ? getFeel(note.feel).evenHarmonicGain : 1);
      const frequencyHz: number = fundamentalHz * partial.harmonicNumber;
      const phaseRadians: number = modulation.getStartPhaseRadians(frequencyHz);
      const hzPerCent: number = frequencyHz * FREQUENCY_FRACTION_PER_CENT;
      if (index > 0) {
        const detuneCents: number = this.random.nextInRange(MIN_CHORUS_CENTS, MAX_CHORUS_CENTS);
        partial.pair.startBeating(
          phaseRadians,
          note.isPannedLeft !== isEven,
          detuneCents * hzPerCent,
          CHORUS_BEAT_DEPTH,
        );
      } else if (note.role === NoteRole.Bass) {
        partial.pair.startCentered(phaseRadians);
      } else {
        partial.pair.startBeating(
          phaseRadians,
          note.isPannedLeft,
          FUNDAMENTAL_DETUNE_CENTS * hzPerCent,
          FUNDAMENTAL_BEAT_DEPTH,
        );
      }
    }
  }

  addPartials(note: Note, fundamentalHz: number, modulation: Modulation, mixer: PartialMixer): void {
    const cutoffHz: number = getFeel(note.feel).cutoffHz * modulation.cutoffRatio;
    const power: number = this.updatePartialGains(fundamentalHz / cutoffHz, modulation.tickSeconds);
    // Normalization lets the filter and the drift change the timbre without changing the loudness.
    const noteGain: number = (note.getLevel() * this.advanceRoleGain(note.role, modulation)) / Math.sqrt(power);
    for (let index: i32 = 0; index < this.partialCount; index++) {
      const partial: PadPartial = this.partials[index];
      partial.pair.addToMixer(
        mixer,
        fundamentalHz * partial.harmonicNumber,
        noteGain * partial.gain,
        partial.driftRatio,
      );
    }
  }

  /** Returns the sum of the squared gains. */
  private updatePartialGains(fundamentalToCutoffRatio: number, tickSeconds: number): number {
    const driftIncrement: number = tickSeconds / PARTIAL_DRIFT_SECONDS;
    let power: number = 0;
    for (let index: i32 = 0; index < this.partialCount; index++) {
      const partial: PadPartial = this.partials[index];
      const cutoffRatio: number = partial.harmonicNumber * fundamentalToCutoffRatio;
      partial.driftRatio = 1 + PARTIAL_DRIFT_DEPTH * partial.drift.nextValue(driftIncrement);
      // The magnitude response of a critically damped two-pole low-pass filter.
      const gain: number = (partial.baseGain * partial.driftRatio) / (1 + cutoffRatio * cutoffRatio);
      partial.gain = gain;
      power += gain * gain;
    }
    return power;
  }

  private advanceRoleGain(role: NoteRole, modulation: Modulation): number {
    if (role === NoteRole.Melody) return MELODY_GAIN;
    if (role === NoteRole.Harmonic) return MAX_HARMONIC_GAIN * Math.sqrt(modulation.alive);
    const swell: number = this.swell.nextValue(modulation.tickSeconds / SWELL_SECONDS);
    if (role === NoteRole.Bass) return BASS_GAIN * (1 + BASS_SWELL_DEPTH * swell);
    return UPPER_GAIN * (1 + UPPER_SWELL_DEPTH * swell);
  }
}
