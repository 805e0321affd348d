import { FeelKind, MusicVoiceKind } from '../kinds';
import { DORIAN_SCALE, LYDIAN_SCALE, MAJOR_HEXATONIC_SCALE, MAJOR_SCALE, NATURAL_MINOR_SCALE } from './harmony/scales';

/** The scale, register and timbre of one feel. */
export class Feel {
  scaleMask: i32 = 0;
  /** The bass note lies in the octave from this pitch, and the other chord notes in the two octaves above that. */
  lowestPadPitch: i32 = 0;
  lowestBowlPitch: i32 = 0;
  /** Center of the low-pass filter's sweep. */
  cutoffHz: number = 0;
  /** Gain of the pad's even harmonics; a low value sounds hollow. */
  evenHarmonicGain: number = 0;
}

/** In the order of `FeelKind`. */
const FEELS: Feel[] = [
  { scaleMask: MAJOR_SCALE, lowestPadPitch: 39, lowestBowlPitch: 45, cutoffHz: 950, evenHarmonicGain: 1 },
  { scaleMask: LYDIAN_SCALE, lowestPadPitch: 47, lowestBowlPitch: 51, cutoffHz: 1700, evenHarmonicGain: 1.1 },
  { scaleMask: NATURAL_MINOR_SCALE, lowestPadPitch: 36, lowestBowlPitch: 43, cutoffHz: 660, evenHarmonicGain: 0.85 },
  { scaleMask: MAJOR_HEXATONIC_SCALE, lowestPadPitch: 44, lowestBowlPitch: 48, cutoffHz: 1400, evenHarmonicGain: 0.4 },
  { scaleMask: DORIAN_SCALE, lowestPadPitch: 42, lowestBowlPitch: 46, cutoffHz: 1150, evenHarmonicGain: 0.6 },
];

export function getFeel(kind: FeelKind): Feel {
  return FEELS[kind];
}

export function getLowestPitch(kind: FeelKind, voice: MusicVoiceKind): i32 {
  return voice === MusicVoiceKind.Pad ? FEELS[kind].lowestPadPitch : FEELS[kind].lowestBowlPitch;
}
