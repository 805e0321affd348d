import { Random } from '../../dsp/random';
import { SmoothRandom } from '../../dsp/smooth-random';
import { MidSideBus } from '../shared/mid-side-bus';
import { TurbulenceBand } from '../shared/turbulence-band';
import { WindField } from './wind-field';

const AMPLITUDE: number = 0.08;
const CENTER_HZ: number = 85;
const QUALITY_FACTOR: number = 0.7;
const ROLLOFF_HZ: number = 300;
const BUFFET_RATE_HZ: number = 6;
const BUFFET_DEPTH: number = 0.4;
const SHELTER_ATTENUATION: number = 0.15;

/** The low pressure fluctuation of large eddies, which buffets a listener who stands in the open. */
export class WindBody {
  private readonly blockSeconds: number;
  private readonly band: TurbulenceBand;
  private readonly buffeting: SmoothRandom;

  constructor(bus: MidSideBus, random: Random) {
    this.blockSeconds = bus.blockSeconds;
    this.band = new TurbulenceBand(bus, random.createStream());
    this.buffeting = new SmoothRandom(random.createStream());
    this.band.setHighShelf(ROLLOFF_HZ, 0);
  }

  addBlock(field: WindField, position: number): void {
    const speed: number = field.speed;
    const buffet: number = this.buffeting.nextValue(this.blockSeconds * BUFFET_RATE_HZ * speed);
    const buffetGain: number = 1 + BUFFET_DEPTH * (1 - position) * buffet;
    const amplitude: number = AMPLITUDE * speed * Math.sqrt(speed) * buffetGain * (1 - SHELTER_ATTENUATION * position);
    this.band.setResonance(CENTER_HZ * Math.sqrt(speed), QUALITY_FACTOR);
    this.band.addBlock(amplitude, amplitude);
  }
}
