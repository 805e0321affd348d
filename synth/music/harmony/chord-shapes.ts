import { ChordKind } from '../../kinds';
import { createIntervalMask, hasInterval } from './intervals';

/** Every chord has a bass note on its root and this many notes above it. */
export const UPPER_NOTE_COUNT: i32 = 4;

const ROOT_MASK: i32 = 1;

export class ChordShape {
  /** Semitones from the root to each upper note, within an octave. */
  readonly upperIntervals: i32[];
  readonly intervalMask: i32;

  constructor(upperIntervals: i32[]) {
    this.upperIntervals = upperIntervals;
    this.intervalMask = ROOT_MASK | createIntervalMask(upperIntervals);
  }

  /** True when `scaleMask` holds every note of this shape built `rootInterval` semitones above the tonic. */
  fitsScale(scaleMask: i32, rootInterval: i32): boolean {
    for (let index: i32 = 0; index < UPPER_NOTE_COUNT; index++) {
      if (!hasInterval(scaleMask, rootInterval + this.upperIntervals[index])) return false;
    }
    return hasInterval(scaleMask, rootInterval);
  }
}

export const FIFTH_SHAPE = new ChordShape([0, 7, 0, 7]);
export const MAJOR_SHAPE = new ChordShape([0, 4, 7, 7]);
export const MINOR_SHAPE = new ChordShape([0, 3, 7, 7]);
export const SUSPENDED_SECOND_SHAPE = new ChordShape([0, 2, 7, 7]);
export const SUSPENDED_FOURTH_SHAPE = new ChordShape([0, 0, 5, 7]);
export const MAJOR_SEVENTH_SHAPE = new ChordShape([0, 4, 7, 11]);
export const MINOR_SEVENTH_SHAPE = new ChordShape([0, 3, 7, 10]);
export const MAJOR_NINTH_SHAPE = new ChordShape([2, 4, 7, 11]);
export const MINOR_NINTH_SHAPE = new ChordShape([2, 3, 7, 10]);
export const MAJOR_ADDED_NINTH_SHAPE = new ChordShape([0, 2, 4, 7]);
export const MINOR_ADDED_NINTH_SHAPE = new ChordShape([0, 2, 3, 7]);

/** The shapes of each `ChordKind`, in order of preference. */
const SHAPES_BY_KIND: ChordShape[][] = [
  [FIFTH_SHAPE],
  [MAJOR_SHAPE, MINOR_SHAPE],
  [SUSPENDED_SECOND_SHAPE, SUSPENDED_FOURTH_SHAPE],
  [MAJOR_SEVENTH_SHAPE, MINOR_SEVENTH_SHAPE],
  [MAJOR_NINTH_SHAPE, MAJOR_ADDED_NINTH_SHAPE, MINOR_ADDED_NINTH_SHAPE],
  [MINOR_NINTH_SHAPE, MINOR_SEVENTH_SHAPE],
];

/** Returns the first shape of `kind` that fits `scaleMask` on `rootInterval`, or null when none does. */
export function findChordShape(kind: ChordKind, scaleMask: i32, rootInterval: i32): ChordShape | null {
  const shapes: ChordShape[] = SHAPES_BY_KIND[kind];
  for (let index: i32 = 0; index < shapes.length; index++) {
    if (shapes[index].fitsScale(scaleMask, rootInterval)) return shapes[index];
  }
  return null;
}
