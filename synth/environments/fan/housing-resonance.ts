import { Random } from '../../dsp/random';
import { MidSideBus } from '../shared/mid-side-bus';
import { TurbulenceBand } from '../shared/turbulence-band';
import { Rotor } from './rotor';

/** At position 1, a resonance at this frequency has half its amplitude. */
const FAR_CUTOFF_HZ: number = 400;

/** One mode of the housing, excited by the flow. Its frequency does not follow the speed. */
export class HousingResonance {
  private readonly band: TurbulenceBand;
  private readonly centerHz: number;
  private readonly amplitude: number;

  constructor(bus: MidSideBus, random: Random, centerHz: number, qualityFactor: number, amplitude: number) {
    this.band = new TurbulenceBand(bus, random.createStream());
    this.centerHz = centerHz;
    this.amplitude = amplitude;
    this.band.setResonance(centerHz, qualityFactor);
    this.band.setHighShelf(2 * centerHz, 0);
  }

  addBlock(rotor: Rotor, position: number): void {
    const amplitude: number =
      (this.amplitude * rotor.speed * rotor.speed) / (1 + (position * this.centerHz) / FAR_CUTOFF_HZ);
    this.band.addBlock(amplitude, amplitude);
  }
}
