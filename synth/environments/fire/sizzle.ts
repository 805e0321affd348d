import { Random } from '../../dsp/random';
import { EnvironmentControls } from '../environment';
import { Fluctuation } from '../shared/fluctuation';
import { Intensity } from '../shared/intensity';
import { MidSideBus } from '../shared/mid-side-bus';
import { TickTexture, TickTrain } from '../shared/tick-train';

const TEXTURE: TickTexture = { minHz: 1800, maxHz: 11000, distanceRatio: 17 };
const RATE_HZ: number = 120;
const AMPLITUDE: number = 0.12;
const BOIL_RATE_HZ: number = 3;
/** The peak change of the natural logarithm of the tick rate. */
const BOIL_LOG_DEPTH: number = 1.2;

/** The fine ticking of boiling sap and of embers. */
export class Sizzle {
  private readonly ticks: TickTrain;
  private readonly boiling: Fluctuation;

  constructor(bus: MidSideBus, random: Random) {
    this.ticks = new TickTrain(bus, TEXTURE, random);
    this.boiling = new Fluctuation(bus.outputSampleRate, BOIL_RATE_HZ, random);
  }

  addBlock(controls: EnvironmentControls, intensity: Intensity): void {
    const rateHz: number = RATE_HZ * intensity.density * Math.exp(BOIL_LOG_DEPTH * this.boiling.nextValue());
    this.ticks.addBlock(rateHz, AMPLITUDE * intensity.gain, controls.position);
  }
}
