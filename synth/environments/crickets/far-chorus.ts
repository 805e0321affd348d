import { getAngularFrequency } from '../../dsp/math';
import { Random } from '../../dsp/random';
import { Fluctuation } from '../shared/fluctuation';
import { OutdoorField } from '../shared/outdoor-field';
import { CricketSpecies } from './cricket-species';
import { Meadow } from './meadow';

const RELATIVE_BANDWIDTH: number = 0.17;
const SHIMMER_DEPTH: number = 0.8;

/** Hundreds of one species, too far away to tell apart: noise through two resonators, heard only by scattering. */
export class FarChorus {
  private readonly field: OutdoorField;
  private readonly random: Random;
  private readonly species: CricketSpecies;
  private readonly noise: Float64Array;
  private readonly shimmer: Fluctuation;
  private readonly feedback1: number;
  private readonly feedback2: number;
  private readonly inputGain: number;
  private firstState1: number = 0;
  private firstState2: number = 0;
  private secondState1: number = 0;
  private secondState2: number = 0;

  constructor(field: OutdoorField, random: Random, species: CricketSpecies) {
    const angularFrequency: number = getAngularFrequency(species.carrierHz, field.bus.sampleRate);
    const damping: number = 0.5 * RELATIVE_BANDWIDTH * angularFrequency;
    const poleRadius: number = 1 - damping;
    this.field = field;
    this.random = random;
    this.species = species;
    this.noise = new Float64Array(field.bus.frameCount);
    this.shimmer = new Fluctuation(field.bus.outputSampleRate, species.pulseRateHz, random);
    this.feedback1 = 2 * poleRadius * Math.cos(angularFrequency);
    this.feedback2 = -poleRadius * poleRadius;
    // Gives the cascade an RMS output near 1 for uniform noise of peak 1.
    this.inputGain = Math.sqrt(96 * Math.pow(damping, 3)) * Math.pow(Math.sin(angularFrequency), 2);
  }

  addBlock(meadow: Meadow, amplitude: number): void {
    const shimmerGain: number = 1 + SHIMMER_DEPTH * this.shimmer.nextValue();
    const noise: Float64Array = this.noise;
    this.random.fillNoise(noise, this.inputGain * this.species.amplitude * amplitude * meadow.gain * shimmerGain);

    const send: Float64Array = this.field.reverb.input;
    const frameCount: i32 = noise.length;
    const feedback1: number = this.feedback1;
    const feedback2: number = this.feedback2;
    let firstState1: number = this.firstState1;
    let firstState2: number = this.firstState2;
    let secondState1: number = this.secondState1;
    let secondState2: number = this.secondState2;
    for (let index: i32 = 0; index < frameCount; index++) {
      const firstOutput: number = noise[index] + feedback2 * firstState2 + feedback1 * firstState1;
      const secondOutput: number = firstOutput + feedback2 * secondState2 + feedback1 * secondState1;
      firstState2 = firstState1;
      firstState1 = firstOutput;
      secondState2 = secondState1;
      secondState1 = secondOutput;
      send[index] += secondOutput;
    }
    this.firstState1 = firstState1;
    this.firstState2 = firstState2;
    this.secondState1 = secondState1;
    this.secondState2 = secondState2;
  }
}
