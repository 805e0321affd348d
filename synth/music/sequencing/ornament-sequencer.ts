import { Random } from '../../dsp/random';
import { Chord } from '../harmony/chord';
import { getPitchDistance } from '../harmony/intervals';
import { NO_SELECTION, WeightedSelection } from '../weighted-selection';
import { NoteRole } from './note';
import { NotePool } from './note-pool';

/** The register and timing of a line of single notes. */
class OrnamentStyle {
  role: NoteRole = NoteRole.Melody;
  /** Range in semitones above the feel's lowest pad pitch. */
  lowestInterval: i32 = 0;
  highestInterval: i32 = 0;
  allowsNinth: boolean = false;
  attackSeconds: number = 0;
  releaseSeconds: number = 0;
  /** No note starts within this time of the previous one. After it, notes follow a Poisson process. */
  minimumGapSeconds: number = 0;
}

export const MELODY_STYLE: OrnamentStyle = {
  role: NoteRole.Melody,
  lowestInterval: 20,
  highestInterval: 41,
  allowsNinth: false,
  attackSeconds: 2.5,
  releaseSeconds: 6,
  minimumGapSeconds: 4.5,
};

export const HARMONIC_STYLE: OrnamentStyle = {
  role: NoteRole.Harmonic,
  lowestInterval: 36,
  highestInterval: 50,
  allowsNinth: false,
  attackSeconds: 2.5,
  releaseSeconds: 5,
  minimumGapSeconds: 4,
};

export const CHIME_STYLE: OrnamentStyle = {
  role: NoteRole.Chime,
  lowestInterval: 36,
  highestInterval: 48,
  allowsNinth: true,
  attackSeconds: 0.03,
  releaseSeconds: 12,
  minimumGapSeconds: 8.1,
};

/** A pitch that already sounds adds little, so it is selected less often. */
const UNISON_WEIGHT: number = 0.15;

/** Plays a line of single notes over the chord at random times, preferring small steps. */
export class OrnamentSequencer {
  private readonly style: OrnamentStyle;
  private readonly chord: Chord;
  private readonly pool: NotePool;
  private readonly random: Random;
  private readonly selection: WeightedSelection;
  private secondsSinceNote: number = Infinity;
  private previousPitch: i32 = NO_SELECTION;

  constructor(style: OrnamentStyle, chord: Chord, pool: NotePool, random: Random) {
    this.style = style;
    this.chord = chord;
    this.pool = pool;
    this.random = random;
    this.selection = new WeightedSelection(random);
  }

  /** `rateHz` is the rate of the Poisson process; at 0 no note starts. */
  advanceTime(elapsedSeconds: number, rateHz: number, lowestPadPitch: i32): void {
    const style: OrnamentStyle = this.style;
    this.secondsSinceNote += elapsedSeconds;
    if (this.secondsSinceNote < style.minimumGapSeconds || this.random.nextUnit() >= rateHz * elapsedSeconds) return;
    const pitch: i32 = this.selectPitch(lowestPadPitch + style.lowestInterval, lowestPadPitch + style.highestInterval);
    if (pitch === NO_SELECTION || !this.pool.startNote(style.role, pitch, style.attackSeconds, style.releaseSeconds))
      return;
    this.secondsSinceNote = 0;
    this.previousPitch = pitch;
  }

  private selectPitch(lowestPitch: i32, highestPitch: i32): i32 {
    this.selection.clearCandidates();
    for (let pitch: i32 = lowestPitch; pitch <= highestPitch; pitch++) {
      if (!this.isPitchAvailable(pitch)) continue;
      const weight: number = this.pool.isPitchSounding(pitch) ? UNISON_WEIGHT : 1;
      this.selection.addCandidate(pitch, weight / (getPitchDistance(pitch, this.previousPitch) as number));
    }
    return this.selection.value;
  }

  private isPitchAvailable(pitch: i32): boolean {
    const isInChord: boolean = this.style.allowsNinth
      ? this.chord.isChordToneOrNinth(pitch)
      : this.chord.isChordTone(pitch);
    return isInChord && pitch !== this.previousPitch && this.pool.isConsonant(pitch);
  }
}
