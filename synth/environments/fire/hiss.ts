import { Random } from '../../dsp/random';
import { EnvironmentControls } from '../environment';
import { Fluctuation } from '../shared/fluctuation';
import { Intensity } from '../shared/intensity';
import { MidSideBus } from '../shared/mid-side-bus';
import { ModulatedBand } from '../shared/modulated-band';

const CENTER_HZ: number = 1600;
const CENTER_RATE_HZ: number = 0.3;
const CENTER_DEPTH: number = 0.3;
const QUALITY_FACTOR: number = 0.22;
const SHELF_HZ: number = 1200;
const AMPLITUDE: number = 0.0078;
const PRESSURE_RATE_HZ: number = 0.7;
const PRESSURE_DEPTH: number = 0.3;
const SPUTTER_RATE_HZ: number = 19;
const SPUTTER_DEPTH: number = 0.35;

/** Steam and gas that escape from the wood, at a pressure that rises and falls. */
export class Hiss {
  private readonly band: ModulatedBand;
  private readonly centerOffset: Fluctuation;
  private readonly pressure: Fluctuation;

  constructor(bus: MidSideBus, random: Random) {
    this.band = new ModulatedBand(bus, SPUTTER_RATE_HZ, random);
    this.centerOffset = new Fluctuation(bus.outputSampleRate, CENTER_RATE_HZ, random);
    this.pressure = new Fluctuation(bus.outputSampleRate, PRESSURE_RATE_HZ, random);
  }

  addBlock(controls: EnvironmentControls, intensity: Intensity): void {
    const level: number = AMPLITUDE * intensity.gain * (1 + PRESSURE_DEPTH * this.pressure.nextValue());
    this.band.setResonance(CENTER_HZ * (1 + CENTER_DEPTH * this.centerOffset.nextValue()), QUALITY_FACTOR);
    this.band.setAbsorptionShelf(SHELF_HZ, 1, controls.position);
    this.band.addModulatedBlock(level, level, SPUTTER_DEPTH);
  }
}
