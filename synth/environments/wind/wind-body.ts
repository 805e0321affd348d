import { Random } from '../../dsp/random';
import { MidSideBus } from '../shared/mid-side-bus';
import { ModulatedBand } from '../shared/modulated-band';
import { WindField } from './wind-field';

const AMPLITUDE: number = 0.081;
const CENTER_HZ: number = 85;
const QUALITY_FACTOR: number = 0.85;
const ROLLOFF_HZ: number = 300;
const BUFFET_RATE_HZ: number = 10;
const BUFFET_DEPTH: number = 0.62;
const SHELTER_ATTENUATION: number = 0.15;

/** The low pressure fluctuation of large eddies, which buffets a listener who stands in the open. */
export class WindBody {
  private readonly band: ModulatedBand;

  constructor(bus: MidSideBus, random: Random) {
    this.band = new ModulatedBand(bus, BUFFET_RATE_HZ, random.createStream());
    this.band.setHighShelf(ROLLOFF_HZ, 0);
  }

  addBlock(field: WindField, position: number): void {
    const speedRoot: number = Math.sqrt(field.speed);
    const amplitude: number = AMPLITUDE * field.speed * speedRoot * (1 - SHELTER_ATTENUATION * position);
    this.band.setResonance(CENTER_HZ * speedRoot, QUALITY_FACTOR);
    this.band.addModulatedBlock(amplitude, amplitude, BUFFET_DEPTH * (1 - position * position));
  }
}
