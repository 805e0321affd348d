import { interpolateLinear, TWO_PI } from '../../dsp/math';
import { Random } from '../../dsp/random';
import { MidSideBus } from '../shared/mid-side-bus';
import { TurbulenceBand } from '../shared/turbulence-band';
import { REFERENCE_SHAFT_HZ, Rotor } from './rotor';

const AMPLITUDE: number = 0.05;
const CENTER_HZ: number = 800;
const QUALITY_FACTOR: number = 0.32;
const NEAR_ROLLOFF_HZ: number = 8000;
const FAR_ROLLOFF_HZ: number = 600;
const SWIVEL_GAIN_DEPTH: number = 0.5;
const SWIVEL_ROLLOFF_DEPTH: number = 0.45;
const SWIVEL_PAN_DEPTH: number = 0.25;
/** Blades are never identical, so their noise is modulated once per revolution. */
const IMBALANCE_DEPTH: number = 0.06;

/** Broadband noise from the blades' trailing edges and the grille, beamed along the fan's axis. */
export class FanAirflow {
  private readonly blockSeconds: number;
  private readonly band: TurbulenceBand;
  private shaftPhase: number = 0;

  constructor(bus: MidSideBus, random: Random) {
    this.blockSeconds = bus.blockSeconds;
    this.band = new TurbulenceBand(bus, random.createStream());
  }

  addBlock(rotor: Rotor, position: number): void {
    const speed: number = rotor.speed;
    this.shaftPhase += this.blockSeconds * REFERENCE_SHAFT_HZ * speed;
    if (this.shaftPhase >= 1) this.shaftPhase -= 1;
    const imbalanceGain: number = 1 + IMBALANCE_DEPTH * (1 - position) * Math.sin(TWO_PI * this.shaftPhase);
    const amplitude: number = AMPLITUDE * speed * speed * imbalanceGain * (1 + SWIVEL_GAIN_DEPTH * rotor.facing);
    const rolloffHz: number = interpolateLinear(NEAR_ROLLOFF_HZ, FAR_ROLLOFF_HZ, Math.sqrt(position));
    const pan: number = SWIVEL_PAN_DEPTH * rotor.facing;
    this.band.setResonance(CENTER_HZ * speed, QUALITY_FACTOR);
    this.band.setHighShelf(rolloffHz * (1 + SWIVEL_ROLLOFF_DEPTH * rotor.facing), 0);
    this.band.addBlock(amplitude * (1 + pan), amplitude * (1 - pan));
  }
}
