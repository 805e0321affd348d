import { TWO_PI } from '../../dsp/math';
import { Random } from '../../dsp/random';
import { SmoothRandom } from '../../dsp/smooth-random';
import { MidSideBus } from '../shared/mid-side-bus';
import { HarmonicOscillator } from './harmonic-oscillator';
import { REFERENCE_SHAFT_HZ, Rotor } from './rotor';

const BLADE_COUNT: number = 5;
const HARMONIC_AMPLITUDES: number[] = [0.03, 0.02, 0.011, 0.006];
const INFLOW_RATE_HZ: number = 2.5;
const INFLOW_DEPTH: number = 0.3;
const FAR_ATTENUATION: number = 0.35;

/** The blade-passing frequency and its harmonics. Turbulence in the inflow modulates each one independently. */
export class BladeTones {
  private readonly blockSeconds: number;
  private readonly oscillator: HarmonicOscillator;
  private readonly inflows: SmoothRandom[] = [];

  constructor(bus: MidSideBus, random: Random) {
    this.blockSeconds = bus.blockSeconds;
    this.oscillator = new HarmonicOscillator(bus, TWO_PI * random.nextUnit());
    for (let index: i32 = 0; index < HARMONIC_AMPLITUDES.length; index++) {
      this.inflows.push(new SmoothRandom(random.createStream()));
    }
  }

  addBlock(rotor: Rotor, position: number): void {
    const gain: number = rotor.speed * rotor.speed * (1 - FAR_ATTENUATION * position);
    for (let index: i32 = 0; index < HARMONIC_AMPLITUDES.length; index++) {
      const inflow: number = this.inflows[index].nextValue(this.blockSeconds * INFLOW_RATE_HZ);
      this.oscillator.amplitudes[index] = gain * HARMONIC_AMPLITUDES[index] * (1 + INFLOW_DEPTH * inflow);
    }
    this.oscillator.addBlock(BLADE_COUNT * REFERENCE_SHAFT_HZ * rotor.speed);
  }
}
