import { TWO_PI } from '../../dsp/math';
import { Random } from '../../dsp/random';
import { Fluctuation } from '../shared/fluctuation';
import { MidSideBus } from '../shared/mid-side-bus';
import { HarmonicOscillator } from './harmonic-oscillator';
import { REFERENCE_SHAFT_HZ, Rotor } from './rotor';

const BLADE_COUNT: number = 7;
const HARMONIC_AMPLITUDES: number[] = [0.058, 0.038, 0.008, 0.008];
const INFLOW_RATE_HZ: number = 2.5;
const INFLOW_DEPTH: number = 0.18;
const SWIVEL_GAIN_DEPTH: number = 0.2;
const FAR_ATTENUATION: number = 0.25;

/** The blade-passing frequency and its harmonics. Turbulence in the inflow modulates each one independently. */
export class BladeTones {
  private readonly oscillator: HarmonicOscillator;
  private readonly inflows: Fluctuation[] = [];

  constructor(bus: MidSideBus, random: Random) {
    this.oscillator = new HarmonicOscillator(bus, TWO_PI * random.nextUnit());
    for (let index: i32 = 0; index < HARMONIC_AMPLITUDES.length; index++) {
      this.inflows.push(new Fluctuation(bus.outputSampleRate, INFLOW_RATE_HZ, random));
    }
  }

  addBlock(rotor: Rotor, position: number): void {
    const gain: number =
      rotor.speed * rotor.speed * (1 + SWIVEL_GAIN_DEPTH * rotor.facing) * (1 - FAR_ATTENUATION * position);
    for (let index: i32 = 0; index < HARMONIC_AMPLITUDES.length; index++) {
      const inflow: number = this.inflows[index].nextValue();
      this.oscillator.amplitudes[index] = gain * HARMONIC_AMPLITUDES[index] * (1 + INFLOW_DEPTH * inflow);
    }
    this.oscillator.addBlock(BLADE_COUNT * REFERENCE_SHAFT_HZ * rotor.speed);
  }
}
