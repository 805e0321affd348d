import { Random } from '../../dsp/random';
import { Chord } from './chord';
import { UPPER_NOTE_COUNT } from './chord-shapes';
import { getPitchDistance, isDissonant, OCTAVE, wrapToOctave } from './intervals';

export const CHORD_NOTE_COUNT: i32 = 1 + UPPER_NOTE_COUNT;

/** Each upper note has two possible octaves. */
const CANDIDATE_COUNT: i32 = 1 << UPPER_NOTE_COUNT;

// Close intervals sound rough, more so in the bass. The smallest smooth interval grows below middle C.
const MIDDLE_C_PITCH: number = 60;
const SMOOTH_INTERVAL_AT_MIDDLE_C: number = 3;
const SMOOTH_INTERVAL_GROWTH_PER_SEMITONE: number = 0.25;

// Costs are in semitones of voice movement.
const ROUGHNESS_COST_PER_SEMITONE: number = 4;
const MAX_RANDOM_COST: number = 5;

function getRoughnessCost(firstPitch: i32, secondPitch: i32): number {
  if (firstPitch === secondPitch || isDissonant(firstPitch, secondPitch)) return Infinity;
  const depth: number = Math.max(0, MIDDLE_C_PITCH - Math.min(firstPitch as number, secondPitch as number));
  const smoothInterval: number = SMOOTH_INTERVAL_AT_MIDDLE_C + depth * SMOOTH_INTERVAL_GROWTH_PER_SEMITONE;
  const interval: number = getPitchDistance(firstPitch, secondPitch) as number;
  return ROUGHNESS_COST_PER_SEMITONE * Math.max(0, smoothInterval - interval);
}

/** Returns the first pitch of `pitchClass` at or above `lowestPitch`. */
function findPitchFrom(lowestPitch: i32, pitchClass: i32): i32 {
  return lowestPitch + wrapToOctave(pitchClass - lowestPitch);
}

/** Assigns octaves to a chord's notes: never dissonant, and with little movement from the previous chord. */
export class Voicing {
  /** The bass note first. */
  readonly pitches: Int32Array = new Int32Array(CHORD_NOTE_COUNT);
  private readonly previousPitches: Int32Array = new Int32Array(CHORD_NOTE_COUNT);
  private readonly random: Random;

  constructor(random: Random) {
    this.random = random;
  }

  /** Voices `chord` in the three octaves from `lowestPitch`. Movement counts only when `followsPreviousChord`. */
  computeVoicing(chord: Chord, lowestPitch: i32, followsPreviousChord: boolean): void {
    this.previousPitches.set(this.pitches);
    let bestOctaveBits: i32 = 0;
    let lowestCost: number = Infinity;
    for (let octaveBits: i32 = 0; octaveBits < CANDIDATE_COUNT; octaveBits++) {
      this.assignPitches(chord, lowestPitch, octaveBits);
      const movementCost: number = followsPreviousChord ? this.sumMovementCosts() : 0;
      const cost: number = this.sumRoughnessCosts() + movementCost + this.random.nextInRange(0, MAX_RANDOM_COST);
      if (cost < lowestCost) {
        lowestCost = cost;
        bestOctaveBits = octaveBits;
      }
    }
    this.assignPitches(chord, lowestPitch, bestOctaveBits);
  }

  /** Bit n of `octaveBits` raises upper note n from the second octave to the third. */
  private assignPitches(chord: Chord, lowestPitch: i32, octaveBits: i32): void {
    const rootPitchClass: i32 = chord.getRootPitchClass();
    this.pitches[0] = findPitchFrom(lowestPitch, rootPitchClass);
    for (let index: i32 = 0; index < UPPER_NOTE_COUNT; index++) {
      const octaveIndex: i32 = 1 + ((octaveBits >> index) & 1);
      const pitchClass: i32 = rootPitchClass + chord.shape.upperIntervals[index];
      this.pitches[index + 1] = findPitchFrom(lowestPitch + octaveIndex * OCTAVE, pitchClass);
    }
  }

  private sumRoughnessCosts(): number {
    let cost: number = 0;
    for (let index: i32 = 1; index < CHORD_NOTE_COUNT; index++) {
      for (let otherIndex: i32 = 0; otherIndex < index; otherIndex++) {
        cost += getRoughnessCost(this.pitches[index], this.pitches[otherIndex]);
      }
    }
    return cost;
  }

  private sumMovementCosts(): number {
    let cost: number = 0;
    for (let index: i32 = 1; index < CHORD_NOTE_COUNT; index++) {
      let nearestDistance: number = Infinity;
      for (let previousIndex: i32 = 1; previousIndex < CHORD_NOTE_COUNT; previousIndex++) {
        const distance: i32 = getPitchDistance(this.pitches[index], this.previousPitches[previousIndex]);
        nearestDistance = Math.min(nearestDistance, distance as number);
      }
      cost += nearestDistance;
    }
    return cost;
  }
}
