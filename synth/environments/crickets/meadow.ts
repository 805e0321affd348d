import { Random } from '../../dsp/random';
import { EnvironmentControls } from '../environment';
import { Fluctuation } from '../shared/fluctuation';

const TEMPERATURE_RATE_HZ: number = 0.007;
// Warmth speeds up the wing muscles much more than it raises the wing's resonance.
const TEMPERATURE_TEMPO_DEPTH: number = 0.08;
const TEMPERATURE_PITCH_DEPTH: number = 0.015;
const BREEZE_RATE_HZ: number = 0.22;
const MAX_BREEZE_DEPTH: number = 0.4;
const MAX_DISTANCE_METERS: number = 10;

/** The conditions that all crickets share. */
export class Meadow {
  tempo: number = 1;
  pitch: number = 1;
  /** A breeze refracts the sound toward and away from the listener. */
  gain: number = 1;
  /** From the listener to the meadow. It adds to each cricket's own distance. */
  distanceMeters: number = 0;
  restlessness: number = 0;
  private readonly temperature: Fluctuation;
  private readonly breeze: Fluctuation;

  constructor(sampleRate: number, random: Random) {
    this.temperature = new Fluctuation(sampleRate, TEMPERATURE_RATE_HZ, random);
    this.breeze = new Fluctuation(sampleRate, BREEZE_RATE_HZ, random);
  }

  advanceBlock(controls: EnvironmentControls): void {
    const temperature: number = this.temperature.nextValue();
    this.tempo = 1 + TEMPERATURE_TEMPO_DEPTH * temperature;
    this.pitch = 1 + TEMPERATURE_PITCH_DEPTH * temperature;
    this.gain = 1 + MAX_BREEZE_DEPTH * controls.restlessness * this.breeze.nextValue();
    this.distanceMeters = MAX_DISTANCE_METERS * controls.position;
    this.restlessness = controls.restlessness;
  }
}
