import { Random } from '../../dsp/random';
import { EnvironmentControls } from '../environment';
import { BubbleField } from '../shared/bubble-field';
import { BubblePopulation, BubbleScatter } from '../shared/bubble-scatter';
import { Fluctuation } from '../shared/fluctuation';
import { Intensity } from '../shared/intensity';
import { MidSideBus } from '../shared/mid-side-bus';
import { TickTexture, TickTrain } from '../shared/tick-train';

const DROPLET_TEXTURE: TickTexture = { minHz: 3000, maxHz: 10000, distanceRatio: 10 };
const DROPLET_RATE_HZ: number = 260;
const DROPLET_AMPLITUDE: number = 0.37;
const BUBBLES: BubblePopulation = {
  rateHz: 210,
  amplitude: 0.21,
  distanceRatio: 6.6,
  medianHz: 5400,
  logDeviation: 0.35,
};
const SPLASH_RATE_HZ: number = 25;
const SPLASH_DEPTH: number = 0.9;

/** Droplets that fall back on the stream in splashes, and the tiny bubbles that they trap. */
export class Spray {
  private readonly droplets: TickTrain;
  private readonly bubbles: BubbleScatter;
  private readonly splashes: Fluctuation;

  constructor(bus: MidSideBus, bubbles: BubbleField, random: Random) {
    this.droplets = new TickTrain(bus, DROPLET_TEXTURE, random);
    this.bubbles = new BubbleScatter(bus.outputSampleRate, BUBBLES, bubbles, random);
    this.splashes = new Fluctuation(bus.outputSampleRate, SPLASH_RATE_HZ, random);
  }

  scheduleBubbles(intensity: Intensity): void {
    this.bubbles.scheduleBlock(intensity.density * (1 + SPLASH_DEPTH * this.splashes.nextValue()), 1);
  }

  addDroplets(controls: EnvironmentControls, intensity: Intensity): void {
    this.droplets.addBlock(DROPLET_RATE_HZ * intensity.density, DROPLET_AMPLITUDE * intensity.gain, controls.position);
  }
}
