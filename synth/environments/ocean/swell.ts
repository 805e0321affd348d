import { Random } from '../../dsp/random';
import { MidSideBus } from '../shared/mid-side-bus';
import { ModulatedBand } from '../shared/modulated-band';
import { StereoPower } from './surf-levels';

const CENTER_HZ: number = 250;
const QUALITY_FACTOR: number = 0.89;
const CUTOFF_HZ: number = 600;
const AMPLITUDE: number = 0.079;
const MODULATION_RATE_HZ: number = 11;
const MODULATION_DEPTH: number = 0.57;

/** The low rumble of a wave as it steepens and falls: large clouds of bubbles that oscillate as a whole. */
export class Swell {
  private readonly band: ModulatedBand;

  constructor(bus: MidSideBus, random: Random) {
    this.band = new ModulatedBand(bus, MODULATION_RATE_HZ, random);
    this.band.setResonance(CENTER_HZ, QUALITY_FACTOR);
    this.band.setHighShelf(CUTOFF_HZ, 0);
  }

  addBlock(power: StereoPower): void {
    this.band.addModulatedBlock(
      AMPLITUDE * Math.sqrt(power.left),
      AMPLITUDE * Math.sqrt(power.right),
      MODULATION_DEPTH,
    );
  }
}
