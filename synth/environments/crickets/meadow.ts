import { Random } from '../../dsp/random';
import { SmoothRandom } from '../../dsp/smooth-random';
import { EnvironmentControls } from '../environment';

const TEMPERATURE_RATE_HZ: number = 0.007;
// Warmth speeds up the wing muscles much more than it raises the wing's resonance.
const TEMPERATURE_TEMPO_DEPTH: number = 0.08;
const TEMPERATURE_PITCH_DEPTH: number = 0.015;
const MAX_DISTANCE_METERS: number = 12;

/** The conditions that all crickets share. */
export class Meadow {
  tempo: number = 1;
  pitch: number = 1;
  /** From the listener to the meadow. It adds to each cricket's own distance. */
  distanceMeters: number = 0;
  restlessness: number = 0;
  private readonly blockSeconds: number;
  private readonly temperature: SmoothRandom;

  constructor(blockSeconds: number, random: Random) {
    this.blockSeconds = blockSeconds;
    this.temperature = new SmoothRandom(random.createStream());
  }

  advanceBlock(controls: EnvironmentControls): void {
    const temperature: number = this.temperature.nextValue(this.blockSeconds * TEMPERATURE_RATE_HZ);
    this.tempo = 1 + TEMPERATURE_TEMPO_DEPTH * temperature;
    this.pitch = 1 + TEMPERATURE_PITCH_DEPTH * temperature;
    this.distanceMeters = MAX_DISTANCE_METERS * controls.position;
    this.restlessness = controls.restlessness;
  }
}
