import * as shapes from '@synth/music/harmony/chord-shapes';
import type { TFunction } from 'i18next';

const NOTE_NAMES = ['c', 'cSharp', 'd', 'eFlat', 'e', 'f', 'fSharp', 'g', 'aFlat', 'a', 'bFlat', 'b'] as const;

const CHORD_NAMES_BY_MASK = new Map([
  [shapes.FIFTH_SHAPE.intervalMask, 'fifth'],
  [shapes.MAJOR_SHAPE.intervalMask, 'major'],
  [shapes.MINOR_SHAPE.intervalMask, 'minor'],
  [shapes.SUSPENDED_SECOND_SHAPE.intervalMask, 'suspendedSecond'],
  [shapes.SUSPENDED_FOURTH_SHAPE.intervalMask, 'suspendedFourth'],
  [shapes.MAJOR_SEVENTH_SHAPE.intervalMask, 'majorSeventh'],
  [shapes.MINOR_SEVENTH_SHAPE.intervalMask, 'minorSeventh'],
  [shapes.MAJOR_NINTH_SHAPE.intervalMask, 'majorNinth'],
  [shapes.MINOR_NINTH_SHAPE.intervalMask, 'minorNinth'],
  [shapes.MAJOR_ADDED_NINTH_SHAPE.intervalMask, 'majorAddedNinth'],
  [shapes.MINOR_ADDED_NINTH_SHAPE.intervalMask, 'minorAddedNinth'],
] as const);

export const PITCH_CLASSES: readonly number[] = NOTE_NAMES.map((_, pitchClass) => pitchClass);

export interface SoundingChord {
  rootPitchClass: number;
  /** Bit n is set for the note n semitones above the root. */
  intervalMask: number;
}

export function getNoteName(pitchClass: number, t: TFunction): string {
  return t(`music.notes.${NOTE_NAMES[pitchClass] ?? NOTE_NAMES[0]}`);
}

/** "D major 7", or only the root's name for an unknown `intervalMask`. */
export function getChordName({ rootPitchClass, intervalMask }: SoundingChord, t: TFunction): string {
  const note = getNoteName(rootPitchClass, t);
  const chordName = CHORD_NAMES_BY_MASK.get(intervalMask);
  return chordName ? t(`music.chordNames.${chordName}`, { note }) : note;
}
