import { interpolateLinear } from '../../dsp/math';
import { Random } from '../../dsp/random';
import { SmoothRandom } from '../../dsp/smooth-random';
import { EnvironmentControls } from '../environment';

const MIN_ACTIVITY: number = 0.3;
const MAX_ACTIVITY: number = 1.7;
const TREND_RATE_HZ: number = 0.009;
const TREND_DEPTH: number = 0.25;
const FLURRY_RATE_HZ: number = 0.11;
const MAX_FLURRY_DEPTH: number = 0.95;
const MAX_DISTANCE_METERS: number = 25;

/** The conditions that all birds share. */
export class Woodland {
  /** The rate at which rests elapse; 1 is the mean at amount 0.5. */
  activity: number = 1;
  /** From the listener to the woodland. It adds to each bird's own distance. */
  distanceMeters: number = 0;
  private readonly blockSeconds: number;
  private readonly trend: SmoothRandom;
  private readonly flurries: SmoothRandom;

  constructor(blockSeconds: number, random: Random) {
    this.blockSeconds = blockSeconds;
    this.trend = new SmoothRandom(random.createStream());
    this.flurries = new SmoothRandom(random.createStream());
  }

  advanceBlock(controls: EnvironmentControls): void {
    const trend: number = TREND_DEPTH * this.trend.nextValue(this.blockSeconds * TREND_RATE_HZ);
    const flurry: number =
      MAX_FLURRY_DEPTH * controls.restlessness * this.flurries.nextValue(this.blockSeconds * FLURRY_RATE_HZ);
    this.activity = interpolateLinear(MIN_ACTIVITY, MAX_ACTIVITY, controls.amount) * (1 + trend) * (1 + flurry);
    this.distanceMeters = MAX_DISTANCE_METERS * controls.position;
  }
}
