import { BLOCK_FRAME_COUNT } from '../../constants';
import { interpolateLinear, TWO_PI } from '../../dsp/math';
import { Random } from '../../dsp/random';
import { EnvironmentControls } from '../environment';
import { Fluctuation } from '../shared/fluctuation';

/** Revolutions per second at speed 1. */
export const REFERENCE_SHAFT_HZ: number = 23.5;

const MIN_SPEED: number = 0.8;
const MAX_SPEED: number = 1.2;
const SPEED_DRIFT_DEPTH: number = 0.025;
const SPEED_DRIFT_RATE_HZ: number = 0.02;
const SWIVEL_RATE_HZ: number = 0.075;
const SWIVEL_RATE_DRIFT_DEPTH: number = 0.12;

/** The mechanical state that drives every layer of the fan: the shaft's speed and the swivel of the head. */
export class Rotor {
  /** Relative to the speed at amount 0.5. */
  speed: number = 1;
  /** In [-1, 1]: positive while the head points toward the listener, and 0 for a fixed head. */
  facing: number = 0;
  private readonly blockSeconds: number;
  private readonly speedDrift: Fluctuation;
  private swivelPhase: number;

  constructor(sampleRate: number, random: Random) {
    this.blockSeconds = (BLOCK_FRAME_COUNT as number) / sampleRate;
    this.speedDrift = new Fluctuation(sampleRate, SPEED_DRIFT_RATE_HZ, random);
    this.swivelPhase = random.nextUnit();
  }

  advanceBlock(controls: EnvironmentControls): void {
    const drift: number = this.speedDrift.nextValue();
    this.speed = interpolateLinear(MIN_SPEED, MAX_SPEED, controls.amount) * (1 + SPEED_DRIFT_DEPTH * drift);
    this.swivelPhase += this.blockSeconds * SWIVEL_RATE_HZ * (1 + SWIVEL_RATE_DRIFT_DEPTH * drift);
    if (this.swivelPhase >= 1) this.swivelPhase -= 1;
    this.facing = controls.restlessness * controls.restlessness * Math.cos(TWO_PI * this.swivelPhase);
  }
}
