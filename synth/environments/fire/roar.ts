import { interpolateLinear } from '../../dsp/math';
import { Random } from '../../dsp/random';
import { EnvironmentControls } from '../environment';
import { Fluctuation } from '../shared/fluctuation';
import { Intensity } from '../shared/intensity';
import { MidSideBus } from '../shared/mid-side-bus';
import { ModulatedBand } from '../shared/modulated-band';

const CENTER_HZ: number = 72;
const QUALITY_FACTOR: number = 1.1;
const CUTOFF_HZ: number = 300;
const AMPLITUDE: number = 0.074;
const FLICKER_RATE_HZ: number = 16;
const MIN_FLICKER_DEPTH: number = 0.3;
const MAX_FLICKER_DEPTH: number = 0.75;
const FLARE_RATE_HZ: number = 2.5;
/** The peak change of the natural logarithm of the cutoff. */
const FLARE_LOG_DEPTH: number = 0.5;

/** The low noise of turbulent combustion. It flickers, and brightens when a flame flares up. */
export class Roar {
  private readonly band: ModulatedBand;
  private readonly flares: Fluctuation;

  constructor(bus: MidSideBus, random: Random) {
    this.band = new ModulatedBand(bus, FLICKER_RATE_HZ, random);
    this.flares = new Fluctuation(bus.outputSampleRate, FLARE_RATE_HZ, random);
    this.band.setResonance(CENTER_HZ, QUALITY_FACTOR);
  }

  addBlock(controls: EnvironmentControls, intensity: Intensity): void {
    const level: number = AMPLITUDE * intensity.gain;
    const flickerDepth: number = interpolateLinear(MIN_FLICKER_DEPTH, MAX_FLICKER_DEPTH, controls.restlessness);
    this.band.setHighShelf(CUTOFF_HZ * Math.exp(intensity.offset + FLARE_LOG_DEPTH * this.flares.nextValue()), 0);
    this.band.addModulatedBlock(level, level, flickerDepth);
  }
}
