import { interpolateLinear } from '../../dsp/math';
import { Random } from '../../dsp/random';
import { EnvironmentControls } from '../environment';
import { Fluctuation } from '../shared/fluctuation';
import { Intensity } from '../shared/intensity';
import { MidSideBus } from '../shared/mid-side-bus';
import { getAbsorptionGain } from '../shared/source-field';
import { TurbulenceBand } from '../shared/turbulence-band';

const BODY_CENTER_HZ: number = 300;
const BODY_QUALITY_FACTOR: number = 0.3;
const BODY_AMPLITUDE: number = 0.03;
const HISS_CENTER_HZ: number = 3000;
const HISS_QUALITY_FACTOR: number = 0.45;
const HISS_AMPLITUDE: number = 0.025;
const SHELF_HZ: number = 1200;
/** The frequency whose absorption sets the gain of the shelves. */
const ABSORPTION_HZ: number = 5000;
/** Independent drops add in power, which gives 0.5; the excess is runoff. */
const DENSITY_EXPONENT: number = 0.55;
const SWAY_RATE_HZ: number = 0.25;
const MIN_SWAY_DEPTH: number = 0.03;
const MAX_SWAY_DEPTH: number = 0.2;

/** Drops too distant and too many to be heard singly. Sheets of them sway between left and right. */
export class Wash {
  private readonly body: TurbulenceBand;
  private readonly hiss: TurbulenceBand;
  private readonly sway: Fluctuation;

  constructor(sampleRate: number, bus: MidSideBus, random: Random) {
    this.body = new TurbulenceBand(bus, random);
    this.hiss = new TurbulenceBand(bus, random);
    this.sway = new Fluctuation(sampleRate, SWAY_RATE_HZ, random);
    this.body.setResonance(BODY_CENTER_HZ, BODY_QUALITY_FACTOR);
    this.hiss.setResonance(HISS_CENTER_HZ, HISS_QUALITY_FACTOR);
  }

  addBlock(controls: EnvironmentControls, intensity: Intensity): void {
    const level: number = intensity.gain * Math.pow(intensity.density, DENSITY_EXPONENT);
    const sway: number =
      interpolateLinear(MIN_SWAY_DEPTH, MAX_SWAY_DEPTH, controls.restlessness) * this.sway.nextValue();
    const shelfGain: number = getAbsorptionGain(ABSORPTION_HZ, controls.position);
    this.body.setHighShelf(SHELF_HZ, shelfGain);
    this.hiss.setHighShelf(SHELF_HZ, shelfGain);
    this.body.addBlock(BODY_AMPLITUDE * level, BODY_AMPLITUDE * level);
    this.hiss.addBlock(HISS_AMPLITUDE * level * (1 + sway), HISS_AMPLITUDE * level * (1 - sway));
  }
}
