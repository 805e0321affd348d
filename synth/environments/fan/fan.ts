import { Random } from '../../dsp/random';
import { Environment, EnvironmentControls } from '../environment';
import { MidSideBus } from '../shared/mid-side-bus';
import { BladeTones } from './blade-tones';
import { FanAirflow } from './fan-airflow';
import { HousingResonance } from './housing-resonance';
import { MotorHum } from './motor-hum';
import { Rotor } from './rotor';

const RESONANCE_CENTERS_HZ: number[] = [90, 500, 1250];
const RESONANCE_QUALITY_FACTORS: number[] = [3, 9, 4];
const RESONANCE_AMPLITUDES: number[] = [0.041, 0.037, 0.025];

/** An electric fan. Amount is its speed, position its distance, and restlessness how far its head swivels. */
export class Fan implements Environment {
  private readonly quarterRateBus: MidSideBus;
  private readonly halfRateBus: MidSideBus;
  private readonly rotor: Rotor;
  private readonly bladeTones: BladeTones;
  private readonly motorHum: MotorHum;
  private readonly resonances: HousingResonance[] = [];
  private readonly airflow: FanAirflow;

  constructor(sampleRate: number, random: Random) {
    const quarterRateBus: MidSideBus = new MidSideBus(sampleRate, 4);
    const halfRateBus: MidSideBus = new MidSideBus(sampleRate, 2);
    this.quarterRateBus = quarterRateBus;
    this.halfRateBus = halfRateBus;
    this.rotor = new Rotor(sampleRate, random);
    this.bladeTones = new BladeTones(quarterRateBus, random);
    this.motorHum = new MotorHum(quarterRateBus, random);
    this.airflow = new FanAirflow(halfRateBus, random);
    for (let index: i32 = 0; index < RESONANCE_CENTERS_HZ.length; index++) {
      this.resonances.push(
        new HousingResonance(
          quarterRateBus,
          random,
          RESONANCE_CENTERS_HZ[index],
          RESONANCE_QUALITY_FACTORS[index],
          RESONANCE_AMPLITUDES[index],
        ),
      );
    }
  }

  renderBlock(controls: EnvironmentControls, mid: Float64Array, side: Float64Array): void {
    this.rotor.advanceBlock(controls);
    this.bladeTones.addBlock(this.rotor, controls.position);
    this.motorHum.addBlock(controls.position);
    for (let index: i32 = 0; index < this.resonances.length; index++) {
      this.resonances[index].addBlock(this.rotor, controls.position);
    }
    this.quarterRateBus.flushBlock(this.halfRateBus.mid, this.halfRateBus.side);
    this.airflow.addBlock(this.rotor, controls.position);
    this.halfRateBus.flushBlock(mid, side);
  }
}
