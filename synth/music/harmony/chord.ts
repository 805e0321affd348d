import { ChordShape, FIFTH_SHAPE } from './chord-shapes';
import { convertRatioToSemitones, hasInterval, MAJOR_SECOND, wrapToOctave } from './intervals';

// Five-limit ratios of the twelve intervals.
const PURE_NUMERATORS: number[] = [1, 16, 9, 6, 5, 4, 45, 3, 8, 5, 9, 15];
const PURE_DENOMINATORS: number[] = [1, 15, 8, 5, 4, 3, 32, 2, 5, 3, 5, 8];
/** On 10:9 rather than 9:8, the supertonic chord shares its third, fifth and seventh with the subdominant chord. */
const SUPERTONIC_ROOT_RATIO: number = 10.0 / 9.0;

/** Returns the pure size of `interval` minus its equal-tempered size, in semitones. */
function getPureOffset(interval: i32): number {
  return convertRatioToSemitones(PURE_NUMERATORS[interval] / PURE_DENOMINATORS[interval]) - (interval as number);
}

function getPureRootOffset(rootInterval: i32): number {
  if (rootInterval !== MAJOR_SECOND) return getPureOffset(rootInterval);
  return convertRatioToSemitones(SUPERTONIC_ROOT_RATIO) - (MAJOR_SECOND as number);
}

/** A chord within a key, and its intonation. */
export class Chord {
  key: i32 = 0;
  scaleMask: i32 = 0;
  /** Semitones from the tonic to the root. */
  rootInterval: i32 = 0;
  shape: ChordShape = FIFTH_SHAPE;
  isPure: boolean = false;

  getRootPitchClass(): i32 {
    return wrapToOctave(this.key + this.rootInterval);
  }

  isChordTone(pitch: i32): boolean {
    return hasInterval(this.shape.intervalMask, pitch - this.getRootPitchClass());
  }

  /** True for a chord tone, and for the root's major ninth when the scale has it. */
  isChordToneOrNinth(pitch: i32): boolean {
    const isNinth: boolean = wrapToOctave(pitch - this.getRootPitchClass()) === MAJOR_SECOND;
    return isNinth ? hasInterval(this.scaleMask, pitch - this.key) : this.isChordTone(pitch);
  }

  /** Returns `pitch` as a fractional MIDI note number. Pure intonation tunes it to the root, and the root to the tonic. */
  getTunedPitch(pitch: i32): number {
    if (!this.isPure) return pitch as number;
    const interval: i32 = wrapToOctave(pitch - this.getRootPitchClass());
    return (pitch as number) + getPureRootOffset(this.rootInterval) + getPureOffset(interval);
  }

  findNearestChordTone(pitch: i32): i32 {
    let distance: i32 = 0;
    while (!this.isChordTone(pitch - distance) && !this.isChordTone(pitch + distance)) distance++;
    return this.isChordTone(pitch - distance) ? pitch - distance : pitch + distance;
  }
}
