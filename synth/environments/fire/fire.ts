import { Random } from '../../dsp/random';
import { Environment, EnvironmentControls } from '../environment';
import { FullRateBus } from '../shared/full-rate-bus';
import { Intensity, IntensityResponse } from '../shared/intensity';
import { Crackle } from './crackle';
import { Hiss } from './hiss';
import { Roar } from './roar';
import { Sizzle } from './sizzle';

const RESPONSE: IntensityResponse = {
  gainDb: 1.9,
  amountRangeDb: 6,
  positionRangeDb: -3,
  densityLogRange: 1.3,
  gustDepth: 0.7,
};

/** A wood fire: the roar of its flames, the hiss and sizzle of its sap, and clustered crackle. */
export class Fire implements Environment {
  private readonly intensity: Intensity;
  private readonly bus: FullRateBus;
  private readonly roar: Roar;
  private readonly hiss: Hiss;
  private readonly sizzle: Sizzle;
  private readonly crackle: Crackle;

  constructor(sampleRate: number, random: Random) {
    const bus: FullRateBus = new FullRateBus(sampleRate);
    this.bus = bus;
    this.intensity = new Intensity(sampleRate, RESPONSE, random.createStream());
    this.roar = new Roar(bus, random.createStream());
    this.hiss = new Hiss(bus, random.createStream());
    this.sizzle = new Sizzle(bus, random.createStream());
    this.crackle = new Crackle(sampleRate, random.createStream());
  }

  renderBlock(controls: EnvironmentControls, mid: Float64Array, side: Float64Array): void {
    const intensity: Intensity = this.intensity;
    intensity.advanceBlock(controls);
    this.roar.addBlock(controls, intensity);
    this.hiss.addBlock(controls, intensity);
    this.sizzle.addBlock(controls, intensity);
    this.bus.flushBlock(mid, side);
    this.crackle.addBlock(controls, intensity, mid, side);
  }
}
