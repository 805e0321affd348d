import { BLOCK_FRAME_COUNT } from '../../constants';
import { interpolateLinear, TWO_PI } from '../../dsp/math';
import { Random } from '../../dsp/random';
import { EnvironmentControls } from '../environment';
import { Fluctuation } from '../shared/fluctuation';
import { getAbsorptionGain } from '../shared/source-field';

const MIN_ACTIVITY: number = 0.2;
const MAX_ACTIVITY: number = 1.8;
const TREND_RATE_HZ: number = 0.009;
const TREND_DEPTH: number = 0.25;
// Flurries and lulls alternate, at a rate that wanders.
const FLURRY_RATE_HZ: number = 0.06;
const FLURRY_RATE_DRIFT_HZ: number = 0.15;
const FLURRY_RATE_DRIFT_DEPTH: number = 0.7;
const MAX_FLURRY_DEPTH: number = 0.95;
const FLURRY_GAIN_DEPTH: number = 0.6;
const MAX_GAP_FILLING: number = 14;
const MAX_OVERLAP_AVOIDANCE: number = 0.6;
const MIN_GAIN: number = 0.8;
const MAX_GAIN: number = 1.2;
const MAX_DISTANCE_METERS: number = 24;
// Makeup gain restores part of the loss, so that position changes depth and color more than level.
const MAKEUP_REFERENCE_HZ: number = 2800;
const FAR_MAKEUP_GAIN: number = 1.55;

/** Calm birds take turns: they fill a silence and wait out other singers. Restless birds ignore each other's timing. */
function getTurnTakingFactor(controls: EnvironmentControls, singerCount: i32): number {
  const calmness: number = 1 - controls.restlessness;
  if (singerCount === 0) return 1 + MAX_GAP_FILLING * controls.amount * calmness * calmness * calmness;
  return singerCount === 1 ? 1 : 1 - MAX_OVERLAP_AVOIDANCE * calmness;
}

/** The conditions that all birds share. */
export class Woodland {
  /** The rate at which rests elapse; about 1 at amount 0.5. */
  activity: number = 1;
  /** Birds sing louder when many compete. */
  gain: number = 1;
  /** From the listener to the woodland. It adds to each bird's own distance. */
  distanceMeters: number = 0;
  position: number = 0;
  private readonly blockSeconds: number;
  private readonly trend: Fluctuation;
  private readonly flurryRateDrift: Fluctuation;
  private flurryPhase: number;

  constructor(sampleRate: number, random: Random) {
    this.blockSeconds = (BLOCK_FRAME_COUNT as number) / sampleRate;
    this.trend = new Fluctuation(sampleRate, TREND_RATE_HZ, random);
    this.flurryRateDrift = new Fluctuation(sampleRate, FLURRY_RATE_DRIFT_HZ, random);
    // The first quarter cycle leads into a flurry, so playback never opens with a lull.
    this.flurryPhase = 0.25 * random.nextUnit();
  }

  /** `singerCount` is the number of nearby birds that are singing. */
  advanceBlock(controls: EnvironmentControls, singerCount: i32): void {
    const meanActivity: number = interpolateLinear(MIN_ACTIVITY, MAX_ACTIVITY, controls.amount);
    const trend: number = TREND_DEPTH * this.trend.nextValue();
    const flurry: number = MAX_FLURRY_DEPTH * controls.restlessness * this.advanceFlurry();
    const makeupGain: number =
      interpolateLinear(1, FAR_MAKEUP_GAIN, controls.position) /
      getAbsorptionGain(MAKEUP_REFERENCE_HZ, controls.position);
    this.activity = meanActivity * (1 + trend) * (1 + flurry) * getTurnTakingFactor(controls, singerCount);
    this.gain = interpolateLinear(MIN_GAIN, MAX_GAIN, controls.amount) * (1 + FLURRY_GAIN_DEPTH * flurry) * makeupGain;
    this.distanceMeters = MAX_DISTANCE_METERS * controls.position;
    this.position = controls.position;
  }

  /** Returns a value from -1, in a lull, to 1, in a flurry. */
  private advanceFlurry(): number {
    const rateHz: number = FLURRY_RATE_HZ * (1 + FLURRY_RATE_DRIFT_DEPTH * this.flurryRateDrift.nextValue());
    this.flurryPhase += this.blockSeconds * rateHz;
    if (this.flurryPhase >= 1) this.flurryPhase -= 1;
    return Math.sin(TWO_PI * this.flurryPhase);
  }
}
