import { TWO_PI } from '../../dsp/math';
import { Random } from '../../dsp/random';
import { Fluctuation } from '../shared/fluctuation';
import { MidSideBus } from '../shared/mid-side-bus';
import { HarmonicOscillator } from './harmonic-oscillator';

/** The magnetic force peaks twice per cycle of a 60 Hz supply. */
const HUM_HZ: number = 120;
const HARMONIC_AMPLITUDES: number[] = [0.024, 0.007, 0.011, 0.002];
const SUPPLY_DRIFT_DEPTH: number = 0.004;
const SUPPLY_DRIFT_RATE_HZ: number = 0.1;
const FAR_ATTENUATION: number = 0.25;

/** The vibration of the motor's laminations. Its pitch follows the supply, not the shaft. */
export class MotorHum {
  private readonly oscillator: HarmonicOscillator;
  private readonly supplyDrift: Fluctuation;

  constructor(bus: MidSideBus, random: Random) {
    this.oscillator = new HarmonicOscillator(bus, TWO_PI * random.nextUnit());
    this.supplyDrift = new Fluctuation(bus.outputSampleRate, SUPPLY_DRIFT_RATE_HZ, random);
  }

  addBlock(position: number): void {
    for (let index: i32 = 0; index < HARMONIC_AMPLITUDES.length; index++) {
      this.oscillator.amplitudes[index] = HARMONIC_AMPLITUDES[index] * (1 - FAR_ATTENUATION * position);
    }
    const drift: number = this.supplyDrift.nextValue();
    this.oscillator.addBlock(HUM_HZ * (1 + SUPPLY_DRIFT_DEPTH * drift));
  }
}
