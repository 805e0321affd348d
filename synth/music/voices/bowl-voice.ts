import { flushDenormal } from '../../dsp/math';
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
const MODE_STRIKE_GAINS: number[] = [1, 0.7, 0.35, 0.18];
const MODE_RUB_GAINS: number[] = [1, 0.25, 0.04, 0];
const MODE_DECAY_SECONDS: number[] = [11, 7, 3.5, 1.8];

const STRIKE_GAIN: number = 0.04;
const RUB_GAIN: number = 0.022;
const RUB_SWELL_SECONDS: number = 8;
const MIN_CHIME_GAIN: number = 0.008;
const MAX_CHIME_GAIN: number = 0.018;
const CHIME_DECAY_RATIO: number = 0.17;

const MIN_DETUNE_CENTS: number = 2.5;
const MAX_DETUNE_CENTS: number = 6;
const FUNDAMENTAL_BEAT_DEPTH: number = 0.45;
const UPPER_MODE_BEAT_DEPTH: number = 0.7;

class BowlMode {
  readonly pair: PartialPair;
  frequencyRatio: number = 1;
  /** The mallet's softness, as a gain relative to the fundamental. */
  malletGain: number = 1;
  decayPerTick: number = 0;
  /** What remains of the strikes. */
  ringingGain: number = 0;

  constructor(random: Random) {
    this.pair = new PartialPair(random);
  }
}

/** A singing bowl: modes in beating pairs, struck and rubbed. A chime is a small bowl that is struck once. */
export class BowlVoice {
  private readonly modes: BowlMode[] = [];
  private readonly rubSwell: SmoothRandom;
  private readonly random: Random;

  constructor(random: Random) {
    this.rubSwell = new SmoothRandom(random);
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
      mode.decayPerTick = Math.exp(-modulation.tickSeconds / decaySeconds);
      mode.ringingGain = 0;
      mode.pair.startBeating(
        note.isPannedLeft === (index % 2 === 0),
        this.random.nextInRange(MIN_DETUNE_CENTS, MAX_DETUNE_CENTS),
        index === 0 ? FUNDAMENTAL_BEAT_DEPTH : UPPER_MODE_BEAT_DEPTH,
      );
    }
    if (isChime) this.strikeModes(this.random.nextInRange(MIN_CHIME_GAIN, MAX_CHIME_GAIN));
  }

  addPartials(note: Note, fundamentalHz: number, modulation: Modulation, mixer: PartialMixer): void {
    if (note.strikeVelocity > 0) this.strikeModes(STRIKE_GAIN * note.strikeVelocity);
    const rubPressure: number = 0.5 + 0.5 * this.rubSwell.nextValue(modulation.tickSeconds / RUB_SWELL_SECONDS);
    const rubGain: number = note.role === NoteRole.Chime ? 0 : RUB_GAIN * rubPressure;
    for (let index: i32 = 0; index < MODE_COUNT; index++) {
      const mode: BowlMode = this.modes[index];
      const rubbedGain: number = rubGain * MODE_RUB_GAINS[index];
      const gain: number = mode.malletGain * Math.sqrt(mode.ringingGain * mode.ringingGain + rubbedGain * rubbedGain);
      mode.pair.addToMixer(mixer, fundamentalHz * mode.frequencyRatio, note.getLevel() * gain);
      mode.ringingGain = flushDenormal(mode.ringingGain * mode.decayPerTick);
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
