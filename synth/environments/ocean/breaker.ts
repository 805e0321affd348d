import { interpolateLinear } from '../../dsp/math';
import { Random } from '../../dsp/random';
import { EnvironmentControls } from '../environment';
import { Fluctuation } from '../shared/fluctuation';
import { MidSideBus } from '../shared/mid-side-bus';
import { ModulatedBand } from '../shared/modulated-band';
import { StereoPower } from './surf-levels';

// Larger waves trap larger bubbles.
const SMALL_WAVE_CENTER_HZ: number = 730;
const LARGE_WAVE_CENTER_HZ: number = 410;
const QUALITY_FACTOR: number = 0.59;
const CENTER_RATE_HZ: number = 3.1;
const CENTER_DEPTH: number = 0.12;
const SHELF_HZ: number = 1200;
const AMPLITUDE: number = 0.1;
const MODULATION_RATE_HZ: number = 12;
const MODULATION_DEPTH: number = 0.24;

/** The roar of a collapsing crest. */
export class Breaker {
  private readonly band: ModulatedBand;
  private readonly centerOffset: Fluctuation;

  constructor(bus: MidSideBus, random: Random) {
    this.band = new ModulatedBand(bus, MODULATION_RATE_HZ, random);
    this.centerOffset = new Fluctuation(bus.outputSampleRate, CENTER_RATE_HZ, random);
  }

  addBlock(controls: EnvironmentControls, power: StereoPower): void {
    const centerHz: number = interpolateLinear(SMALL_WAVE_CENTER_HZ, LARGE_WAVE_CENTER_HZ, controls.amount);
    this.band.setResonance(centerHz * (1 + CENTER_DEPTH * this.centerOffset.nextValue()), QUALITY_FACTOR);
    this.band.setAbsorptionShelf(SHELF_HZ, 1, controls.position);
    this.band.addModulatedBlock(
      AMPLITUDE * Math.sqrt(power.left),
      AMPLITUDE * Math.sqrt(power.right),
      MODULATION_DEPTH,
    );
  }
}
