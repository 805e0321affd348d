import { interpolateLinear } from '../../dsp/math';
import { Random } from '../../dsp/random';
import { EnvironmentControls } from '../environment';
import { Fluctuation } from '../shared/fluctuation';

const MIN_ACTIVITY: number = 0.4;
const MAX_ACTIVITY: number = 1.6;
const TREND_RATE_HZ: number = 0.009;
const TREND_DEPTH: number = 0.25;
const FLURRY_RATE_HZ: number = 0.11;
const MAX_FLURRY_DEPTH: number = 0.95;
const MIN_GAIN: number = 0.8;
const MAX_GAIN: number = 1.2;
const FLURRY_GAIN_DEPTH: number = 0.45;
const MAX_DISTANCE_METERS: number = 20;

/** The conditions that all birds share. */
export class Woodland {
  /** The rate at which rests elapse; 1 is the mean at amount 0.5. */
  activity: number = 1;
  /** Birds sing louder when many compete. */
  gain: number = 1;
  /** From the listener to the woodland. It adds to each bird's own distance. */
  distanceMeters: number = 0;
  private readonly trend: Fluctuation;
  private readonly flurries: Fluctuation;

  constructor(sampleRate: number, random: Random) {
    this.trend = new Fluctuation(sampleRate, TREND_RATE_HZ, random);
    this.flurries = new Fluctuation(sampleRate, FLURRY_RATE_HZ, random);
  }

  advanceBlock(controls: EnvironmentControls): void {
    const trend: number = TREND_DEPTH * this.trend.nextValue();
    const flurry: number = MAX_FLURRY_DEPTH * controls.restlessness * this.flurries.nextValue();
    this.activity = interpolateLinear(MIN_ACTIVITY, MAX_ACTIVITY, controls.amount) * (1 + trend) * (1 + flurry);
    this.gain = interpolateLinear(MIN_GAIN, MAX_GAIN, controls.amount) * (1 + FLURRY_GAIN_DEPTH * flurry);
    this.distanceMeters = MAX_DISTANCE_METERS * controls.position;
  }
}
