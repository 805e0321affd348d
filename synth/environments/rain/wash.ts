import { interpolateLinear } from '../../dsp/math';
import { Random } from '../../dsp/random';
import { EnvironmentControls } from '../environment';
import { Fluctuation } from '../shared/fluctuation';
import { Intensity } from '../shared/intensity';
import { MidSideBus } from '../shared/mid-side-bus';
import { ModulatedBand } from '../shared/modulated-band';

// One very wide band, with a step down from the body of the rain to its hiss.
const CENTER_HZ: number = 660;
const QUALITY_FACTOR: number = 0.088;
const SHELF_HZ: number = 520;
const SHELF_GAIN: number = 0.19;
const AMPLITUDE: number = 0.12;
const MODULATION_RATE_HZ: number = 7;
const MODULATION_DEPTH: number = 0.15;
const SWAY_RATE_HZ: number = 0.25;
const MIN_SWAY_DEPTH: number = 0.03;
const MAX_SWAY_DEPTH: number = 0.2;

/** Drops too distant and too many to be heard singly. Sheets of them sway between left and right. */
export class Wash {
  private readonly band: ModulatedBand;
  private readonly sway: Fluctuation;

  constructor(bus: MidSideBus, random: Random) {
    this.band = new ModulatedBand(bus, MODULATION_RATE_HZ, random);
    this.sway = new Fluctuation(bus.outputSampleRate, SWAY_RATE_HZ, random);
    this.band.setResonance(CENTER_HZ, QUALITY_FACTOR);
  }

  addBlock(controls: EnvironmentControls, intensity: Intensity): void {
    // The wash grows faster than the single drops do, so that a downpour is smoother than a drizzle.
    const level: number = AMPLITUDE * intensity.gain * intensity.density;
    const swayDepth: number = interpolateLinear(MIN_SWAY_DEPTH, MAX_SWAY_DEPTH, controls.restlessness);
    const sway: number = swayDepth * this.sway.nextValue();
    this.band.setAbsorptionShelf(SHELF_HZ, SHELF_GAIN, controls.position);
    this.band.addModulatedBlock(level * (1 + sway), level * (1 - sway), MODULATION_DEPTH);
  }
}
