import { Random } from '../../dsp/random';
import { EnvironmentControls } from '../environment';
import { Fluctuation } from '../shared/fluctuation';
import { Intensity } from '../shared/intensity';
import { TickTexture, TickTrain } from '../shared/tick-train';

const TEXTURE: TickTexture = { minHz: 3000, maxHz: 10000, distanceRatio: 15 };
const RATE_HZ: number = 500;
const AMPLITUDE: number = 0.12;
const SPLASH_RATE_HZ: number = 14;
const SPLASH_DEPTH: number = 0.7;

/** Droplets that fall back on the stream, and bubbles that burst on its surface. */
export class Spray {
  private readonly ticks: TickTrain;
  private readonly splashes: Fluctuation;

  constructor(sampleRate: number, random: Random) {
    this.ticks = new TickTrain(sampleRate, TEXTURE, random);
    this.splashes = new Fluctuation(sampleRate, SPLASH_RATE_HZ, random);
  }

  addBlock(controls: EnvironmentControls, intensity: Intensity, mid: Float64Array, side: Float64Array): void {
    const amplitude: number = AMPLITUDE * intensity.gain * (1 + SPLASH_DEPTH * this.splashes.nextValue());
    this.ticks.setPosition(controls.position);
    this.ticks.addBlock(RATE_HZ * intensity.density, amplitude, mid, side);
  }
}
