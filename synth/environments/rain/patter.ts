import { Random } from '../../dsp/random';
import { EnvironmentControls } from '../environment';
import { Intensity } from '../shared/intensity';
import { TickTexture, TickTrain } from '../shared/tick-train';

const TEXTURE: TickTexture = { minHz: 1500, maxHz: 9000, distanceRatio: 12 };
const RATE_HZ: number = 1000;
const AMPLITUDE: number = 0.3;

/** The dense ticking of small drops in the middle distance. */
export class Patter {
  private readonly ticks: TickTrain;

  constructor(sampleRate: number, random: Random) {
    this.ticks = new TickTrain(sampleRate, TEXTURE, random);
  }

  addBlock(controls: EnvironmentControls, intensity: Intensity, mid: Float64Array, side: Float64Array): void {
    this.ticks.setPosition(controls.position);
    this.ticks.addBlock(RATE_HZ * intensity.density, AMPLITUDE * intensity.gain, mid, side);
  }
}
