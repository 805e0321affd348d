import { convertDbToGain, interpolateLinear } from '../../dsp/math';
import { Random } from '../../dsp/random';
import { EnvironmentControls } from '../environment';
import { Fluctuation } from './fluctuation';
import { GustProcess } from './gust-process';

const DRIFT_RATE_HZ: number = 0.014;
const MIN_DRIFT_DEPTH: number = 0.05;
const MAX_DRIFT_DEPTH: number = 0.2;

/** How an environment responds to its controls. A range is the change as a control goes from 0 to 1. */
export class IntensityResponse {
  /** The gain at the middle amount and position 0. It calibrates the environment's loudness. */
  gainDb: number = 0;
  amountRangeDb: number = 0;
  positionRangeDb: number = 0;
  /** The range of the natural logarithm of the event rate. */
  densityLogRange: number = 0;
  /** The change in amount that equals the strongest gust. */
  gustDepth: number = 0;
}

/** The strength of rainfall, flow or combustion: the amount control, with gusts over seconds and drift over minutes. */
export class Intensity {
  /** The deviation from the middle amount, in units of amount. */
  offset: number = 0;
  /** The event rate relative to that at `offset` 0. */
  density: number = 1;
  /** Scales the amplitude of every layer. */
  gain: number = 1;
  /** The current gust, in [-1, 1]. */
  gust: number = 0;
  private readonly response: IntensityResponse;
  private readonly gusts: GustProcess;
  private readonly drift: Fluctuation;

  constructor(sampleRate: number, response: IntensityResponse, random: Random) {
    this.response = response;
    this.gusts = new GustProcess(sampleRate, random);
    this.drift = new Fluctuation(sampleRate, DRIFT_RATE_HZ, random);
  }

  advanceBlock(controls: EnvironmentControls): void {
    const response: IntensityResponse = this.response;
    const driftDepth: number = interpolateLinear(MIN_DRIFT_DEPTH, MAX_DRIFT_DEPTH, controls.restlessness);
    this.gust = this.gusts.nextValue(controls.restlessness);
    this.offset = controls.amount - 0.5 + driftDepth * this.drift.nextValue() + response.gustDepth * this.gust;
    this.density = Math.exp(response.densityLogRange * this.offset);
    this.gain = convertDbToGain(
      response.gainDb + response.amountRangeDb * this.offset + response.positionRangeDb * controls.position,
    );
  }
}
