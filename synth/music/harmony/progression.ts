import { Random } from '../../dsp/random';
import { ChordKind, IntervalsKind } from '../../kinds';
import { getFeel } from '../feels';
import { MusicControls } from '../music-controls';
import { WeightedSelection } from '../weighted-selection';
import { Chord } from './chord';
import { ChordShape, findChordShape } from './chord-shapes';
import { hasInterval, MINOR_THIRD, OCTAVE, wrapToOctave } from './intervals';
import { DORIAN_SCALE } from './scales';

/** Weight of each upward root movement in semitones. Thirds, fourths and fifths keep common tones. */
const ROOT_MOVEMENT_WEIGHTS: number[] = [0, 0.2, 1, 1.5, 1.5, 3, 0, 2, 2.5, 2.5, 1, 0.2];
const TONIC_WEIGHT: number = 2.5;
const PREVIOUS_ROOT_WEIGHT: number = 0.4;

/** A weighted random walk over the chords of one kind that fit the key's scale. */
export class Progression {
  readonly chord: Chord = new Chord();
  private readonly selection: WeightedSelection;
  private kind: ChordKind = ChordKind.Fifth;
  private previousRootInterval: i32 = 0;

  constructor(random: Random) {
    this.selection = new WeightedSelection(random);
  }

  moveToTonic(controls: MusicControls): void {
    const scaleMask: i32 = getFeel(controls.feel).scaleMask;
    const needsMinorScale: boolean = controls.chord === ChordKind.MinorNinth && !hasInterval(scaleMask, MINOR_THIRD);
    this.kind = controls.chord;
    this.chord.key = controls.key;
    this.chord.scaleMask = needsMinorScale ? DORIAN_SCALE : scaleMask;
    this.chord.isPure = controls.intervals === IntervalsKind.Pure;
    this.moveToRoot(0);
  }

  moveToNextChord(): void {
    this.selection.clearCandidates();
    for (let rootInterval: i32 = 0; rootInterval < OCTAVE; rootInterval++) {
      this.selection.addCandidate(rootInterval, this.getRootWeight(rootInterval));
    }
    this.moveToRoot(this.selection.value);
  }

  private getRootWeight(rootInterval: i32): number {
    if (findChordShape(this.kind, this.chord.scaleMask, rootInterval) === null) return 0;
    let weight: number = ROOT_MOVEMENT_WEIGHTS[wrapToOctave(rootInterval - this.chord.rootInterval)];
    if (rootInterval === 0) weight *= TONIC_WEIGHT;
    if (rootInterval === this.previousRootInterval) weight *= PREVIOUS_ROOT_WEIGHT;
    return weight;
  }

  /** A shape must fit on `rootInterval`. One of every kind fits on the tonic of every scale. */
  private moveToRoot(rootInterval: i32): void {
    this.previousRootInterval = this.chord.rootInterval;
    this.chord.rootInterval = rootInterval;
    this.chord.shape = findChordShape(this.kind, this.chord.scaleMask, rootInterval) as ChordShape;
  }
}
