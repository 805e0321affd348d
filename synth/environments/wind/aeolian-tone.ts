import { Random } from '../../dsp/random';
import { Fluctuation } from '../shared/fluctuation';
import { MidSideBus } from '../shared/mid-side-bus';
import { TurbulenceBand } from '../shared/turbulence-band';
import { WindField } from './wind-field';

const AMPLITUDE: number = 0.01;
const QUALITY_FACTOR: number = 16;
const STROUHAL_NUMBER: number = 0.2;
const REFERENCE_SPEED_METERS_PER_SECOND: number = 8;
const INCIDENCE_RATE_HZ: number = 0.17;
const INCIDENCE_GAIN_DEPTH: number = 0.8;
const INCIDENCE_PITCH_DEPTH: number = 0.1;

/** Vortex shedding from twigs of one diameter: a narrow band whose frequency is proportional to the speed. */
export class AeolianTone {
  private readonly referenceHz: number;
  private readonly band: TurbulenceBand;
  /** How squarely the flow meets the twigs. */
  private readonly incidence: Fluctuation;

  constructor(bus: MidSideBus, random: Random, diameterMeters: number) {
    this.referenceHz = (STROUHAL_NUMBER * REFERENCE_SPEED_METERS_PER_SECOND) / diameterMeters;
    this.band = new TurbulenceBand(bus, random.createStream());
    this.incidence = new Fluctuation(bus.outputSampleRate, INCIDENCE_RATE_HZ, random);
    this.band.setHighShelf(2 * this.referenceHz, 0);
  }

  addBlock(field: WindField): void {
    const speed: number = field.speed;
    const incidence: number = this.incidence.nextValue();
    const amplitude: number = AMPLITUDE * speed * speed * (1 + INCIDENCE_GAIN_DEPTH * incidence);
    this.band.setResonance(this.referenceHz * speed * (1 + INCIDENCE_PITCH_DEPTH * incidence), QUALITY_FACTOR);
    this.band.addBlock(amplitude * (1 + field.pan), amplitude * (1 - field.pan));
  }
}
