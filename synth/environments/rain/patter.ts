import { Random } from '../../dsp/random';
import { EnvironmentControls } from '../environment';
import { Intensity } from '../shared/intensity';
import { MidSideBus } from '../shared/mid-side-bus';
import { TickTexture, TickTrain } from '../shared/tick-train';

const TEXTURE: TickTexture = { minHz: 1100, maxHz: 9800, distanceRatio: 6.3 };
const RATE_HZ: number = 1000;
const AMPLITUDE: number = 0.25;

/** The dense ticking of small drops in the middle distance. */
export class Patter {
  private readonly ticks: TickTrain;

  constructor(bus: MidSideBus, random: Random) {
    this.ticks = new TickTrain(bus, TEXTURE, random);
  }

  addBlock(controls: EnvironmentControls, intensity: Intensity): void {
    this.ticks.addBlock(RATE_HZ * intensity.density, AMPLITUDE * intensity.gain, controls.position);
  }
}
