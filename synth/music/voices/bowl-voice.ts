import { flushDenormal, getSmoothingCoefficient, interpolateLinear } from '../../dsp/math';
import { Random } from '../../dsp/random';
import { SmoothRandom } from '../../dsp/smooth-random';
import { getFeel } from '../feels';
import { Chord } from '../harmony/chord';
import { convertSemitonesToRatio } from '../harmony/intervals';
import { Note, NoteRole } from '../sequencing/note';
import { Modulation } from './modulation';
import { PartialMixer } from './partial-mixer';
import { PartialPair } from './partial-pair';

const MODE_COUNT: i32 = 4;
/** Semitones above the fundamental of a thin ring's bending modes, whose ratios are 1, 2.83, 5.42 and 8.77. */
const MODE_INTERVALS: i32[] = [0, 18, 29, 37];
const MODE_STRIKE_GAINS: number[] = [1, 0.6, 0.22, 0.1];
const MODE_RUB_GAINS: number[] = [1, 0.35, 0.07, 0.01];
const MODE_DECAY_SECONDS: number[] = [7, 5.5, 3, 1.6];

const STRIKE_GAIN: number = 0.06;
const STRIKE_RISE_PER_TICK: number = 0.55;
const RUB_GAIN: number = 0.044;
const RUB_RISE_SECONDS: number = 2.5;
const RUB_PRESSURE_SECONDS: number = 4;
const RUB_PRESSURE_DEPTH: number = 0.25;
/** The fundamental of a bowl that is not played, which keeps the whole chord present. */
const SYMPATHETIC_GAIN: number = 0.0025;
/** Every bowl enters ringing softly, which announces a new chord. */
const ENTRY_GAIN: number = 0.007;
const MIN_CHIME_GAIN: number = 0.011;
const MAX_CHIME_GAIN: number = 0.018;
const CHIME_DECAY_RATIO: number = 0.17;

const MIN_BEAT_HZ: number = 0.9;
const MAX_BEAT_HZ: number = 1.8;
const MODE_BEAT_RATIOS: number[] = [1, 1.9, 2.7, 3.4];
const BEAT_DEPTH: number = 0.42;

class BowlMode {
  readonly pair: PartialPair;
  frequencyRatio: number = 1;
  /** The mallet's softness, as a gain relative to the fundamental. */
  malletGain: number = 1;
  /** The part of `ringingGain` that is lost per tick. */
  decayFraction: number = 0;
  ringingGain: number = 0;
  /** Follows `ringingGain` with the contact time of a felt mallet. */
  smoothedGain: number = 0;

  constructor(random: Random) {
    this.pair = new PartialPair(random);
  }
}

/** A singing bowl: modes in beating pairs, struck and rubbed. A chime is a small bowl that is struck once. */
export class BowlVoice {
  private readonly modes: BowlMode[] = [];
  private readonly rubPressure: SmoothRandom;
  private readonly random: Random;

  constructor(random: Random) {
    this.rubPressure = new SmoothRandom(random);
    this.random = random;
    for (let index: i32 = 0; index < MODE_COUNT; index++) this.modes.push(new BowlMode(random));
  }

  startNote(note: Note, fundamentalHz: number, chord: Chord, modulation: Modulation): void {
    const isChime: boolean = note.role === NoteRole.Chime;
    const cutoffHz: number = getFeel(note.feel).cutoffHz;
    for (let index: i32 = 0; index < MODE_COUNT; index++) {
      const mode: BowlMode = this.modes[index];
      // The second mode of an untuned bowl is a compound tritone, so each mode moves to the nearest chord tone.
      const modePitch: i32 = index === 0 ? note.pitch : chord.findNearestChordTone(note.pitch + MODE_INTERVALS[index]);
      const decaySeconds: number = MODE_DECAY_SECONDS[index] * (isChime ? CHIME_DECAY_RATIO : 1);
      mode.frequencyRatio = convertSemitonesToRatio(chord.getTunedPitch(modePitch) - note.tunedPitch);
      mode.malletGain = (cutoffHz + fundamentalHz) / (cutoffHz + fundamentalHz * mode.frequencyRatio);
      mode.decayFraction = getSmoothingCoefficient(decaySeconds, 1 / modulation.tickSeconds);
      mode.ringingGain = index === 0 ? ENTRY_GAIN : 0;
      mode.smoothedGain = 0;
      const beatHz: number = MODE_BEAT_RATIOS[index] * this.random.nextInRange(MIN_BEAT_HZ, MAX_BEAT_HZ);
      const phaseRadians: number = modulation.getStartPhaseRadians(fundamentalHz * mode.frequencyRatio);
      mode.pair.startBeating(phaseRadians, note.isPannedLeft === (index % 2 === 0), beatHz, BEAT_DEPTH);
    }
    if (isChime) this.strikeModes(this.random.nextInRange(MIN_CHIME_GAIN, MAX_CHIME_GAIN));
  }

  addPartials(note: Note, fundamentalHz: number, modulation: Modulation, mixer: PartialMixer): void {
    if (note.strikeVelocity > 0) this.strikeModes(STRIKE_GAIN * note.strikeVelocity);
    const pressure: number =
      1 + RUB_PRESSURE_DEPTH * this.rubPressure.nextValue(modulation.tickSeconds / RUB_PRESSURE_SECONDS);
    const riseFraction: number = modulation.tickSeconds / RUB_RISE_SECONDS;
    for (let index: i32 = 0; index < MODE_COUNT; index++) {
      const mode: BowlMode = this.modes[index];
      const drivenGain: number = note.isRubbed ? RUB_GAIN * MODE_RUB_GAINS[index] * pressure : 0;
      const fraction: number = drivenGain > mode.ringingGain ? riseFraction : mode.decayFraction;
      mode.ringingGain = flushDenormal(interpolateLinear(mode.ringingGain, drivenGain, fraction));
      mode.smoothedGain = flushDenormal(interpolateLinear(mode.smoothedGain, mode.ringingGain, STRIKE_RISE_PER_TICK));
      const sympatheticGain: number = index === 0 && note.isChordNote() ? SYMPATHETIC_GAIN * pressure : 0;
      const gain: number = note.getLevel() * (mode.malletGain * mode.smoothedGain + sympatheticGain);
      mode.pair.addToMixer(mixer, fundamentalHz * mode.frequencyRatio, gain, 1);
    }
  }

  /** Strikes do not accumulate, which bounds the level. */
  private strikeModes(gain: number): void {
    for (let index: i32 = 0; index < MODE_COUNT; index++) {
      const mode: BowlMode = this.modes[index];
      mode.ringingGain = Math.max(mode.ringingGain, gain * MODE_STRIKE_GAINS[index]);
    }
  }
}
