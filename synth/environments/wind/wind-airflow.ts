import { interpolateLinear } from '../../dsp/math';
import { Random } from '../../dsp/random';
import { MidSideBus } from '../shared/mid-side-bus';
import { TurbulenceBand } from '../shared/turbulence-band';
import { WindField } from './wind-field';

const AMPLITUDE: number = 0.049;
const CENTER_HZ: number = 560;
const QUALITY_FACTOR: number = 1.3;
const OPEN_ROLLOFF_HZ: number = 1700;
const SHELTERED_ROLLOFF_HZ: number = 450;
const OPEN_HISS_GAIN: number = 0.04;

/** Broadband flow noise around obstacles. Its level and its frequency both rise with the speed. */
export class WindAirflow {
  private readonly band: TurbulenceBand;

  constructor(bus: MidSideBus, random: Random) {
    this.band = new TurbulenceBand(bus, random.createStream());
  }

  addBlock(field: WindField, position: number): void {
    const speed: number = field.speed;
    const amplitude: number = AMPLITUDE * speed * speed;
    const rolloffHz: number = speed * interpolateLinear(OPEN_ROLLOFF_HZ, SHELTERED_ROLLOFF_HZ, position);
    this.band.setResonance(CENTER_HZ * speed, QUALITY_FACTOR);
    this.band.setHighShelf(rolloffHz, OPEN_HISS_GAIN * (1 - position));
    this.band.addBlock(amplitude * (1 + field.pan), amplitude * (1 - field.pan));
  }
}
