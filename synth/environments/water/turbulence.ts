import { interpolateLinear } from '../../dsp/math';
import { Random } from '../../dsp/random';
import { EnvironmentControls } from '../environment';
import { Intensity } from '../shared/intensity';
import { MidSideBus } from '../shared/mid-side-bus';
import { ModulatedBand } from '../shared/modulated-band';
import { getFrequencyFactor } from './bubble-size';

const CENTER_HZ: number = 700;
const QUALITY_FACTOR: number = 0.72;
const SHELF_HZ: number = 3000;
const SHELF_GAIN: number = 0.72;
const AMPLITUDE: number = 0.03;
/** The diffuse rush carries farther than single bubbles do. */
const FAR_GAIN: number = 1.2;
const EDDY_RATE_HZ: number = 30;
const EDDY_DEPTH: number = 0.15;

/** The rush of turbulent flow: the bubbles that are too faint to be heard singly. */
export class Turbulence {
  private readonly band: ModulatedBand;

  constructor(bus: MidSideBus, random: Random) {
    this.band = new ModulatedBand(bus, EDDY_RATE_HZ, random);
  }

  addBlock(controls: EnvironmentControls, intensity: Intensity): void {
    const level: number =
      AMPLITUDE * intensity.gain * intensity.density * interpolateLinear(1, FAR_GAIN, controls.position);
    this.band.setResonance(CENTER_HZ * getFrequencyFactor(intensity), QUALITY_FACTOR);
    this.band.setAbsorptionShelf(SHELF_HZ, SHELF_GAIN, controls.position);
    this.band.addModulatedBlock(level, level, EDDY_DEPTH);
  }
}
