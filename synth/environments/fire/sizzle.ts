import { Random } from '../../dsp/random';
import { EnvironmentControls } from '../environment';
import { Fluctuation } from '../shared/fluctuation';
import { Intensity } from '../shared/intensity';
import { TickTexture, TickTrain } from '../shared/tick-train';

const TEXTURE: TickTexture = { minHz: 2500, maxHz: 11000, distanceRatio: 14 };
const RATE_HZ: number = 120;
const AMPLITUDE: number = 0.4;
const BOIL_RATE_HZ: number = 3;
/** The peak change of the natural logarithm of the tick rate. */
const BOIL_LOG_DEPTH: number = 1.2;

/** The fine ticking of boiling sap and of embers. */
export class Sizzle {
  private readonly ticks: TickTrain;
  private readonly boiling: Fluctuation;

  constructor(sampleRate: number, random: Random) {
    this.ticks = new TickTrain(sampleRate, TEXTURE, random);
    this.boiling = new Fluctuation(sampleRate, BOIL_RATE_HZ, random);
  }

  addBlock(controls: EnvironmentControls, intensity: Intensity, mid: Float64Array, side: Float64Array): void {
    const rateHz: number = RATE_HZ * intensity.density * Math.exp(BOIL_LOG_DEPTH * this.boiling.nextValue());
    this.ticks.setPosition(controls.position);
    this.ticks.addBlock(rateHz, AMPLITUDE * intensity.gain, mid, side);
  }
}
