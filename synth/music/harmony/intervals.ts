// A pitch is a MIDI note number. An interval is in semitones. Bit n of an interval mask stands for n semitones.
import { PITCH_CLASS_COUNT } from '../../constants';

export const OCTAVE: i32 = PITCH_CLASS_COUNT;
export const MAJOR_SECOND: i32 = 2;
export const MINOR_THIRD: i32 = 3;
const MINOR_SECOND: i32 = 1;
const TRITONE: i32 = 6;

/** Reduces `semitones`, which may be negative, to 0..11. */
export function wrapToOctave(semitones: i32): i32 {
  return ((semitones % OCTAVE) + OCTAVE) % OCTAVE;
}

export function getPitchDistance(firstPitch: i32, secondPitch: i32): i32 {
  return firstPitch > secondPitch ? firstPitch - secondPitch : secondPitch - firstPitch;
}

export function createIntervalMask(intervals: i32[]): i32 {
  let mask: i32 = 0;
  for (let index: i32 = 0; index < intervals.length; index++) mask |= 1 << intervals[index];
  return mask;
}

export function hasInterval(intervalMask: i32, semitones: i32): boolean {
  return (intervalMask & (1 << wrapToOctave(semitones))) !== 0;
}

/** True for a minor second or a tritone plus any number of octaves, which includes the minor ninth. */
export function isDissonant(firstPitch: i32, secondPitch: i32): boolean {
  const simpleInterval: i32 = getPitchDistance(firstPitch, secondPitch) % OCTAVE;
  return simpleInterval === MINOR_SECOND || simpleInterval === TRITONE;
}

export function convertSemitonesToRatio(semitones: number): number {
  return Math.exp((semitones * Math.LN2) / (OCTAVE as number));
}

export function convertRatioToSemitones(ratio: number): number {
  return (Math.log(ratio) * (OCTAVE as number)) / Math.LN2;
}
