import { interpolateLinear } from '../../dsp/math';
import { Random } from '../../dsp/random';
import { EnvironmentControls } from '../environment';
import { Fluctuation } from '../shared/fluctuation';
import { GustProcess } from '../shared/gust-process';

const MIN_MEAN_SPEED: number = 0.72;
const MAX_MEAN_SPEED: number = 1.28;
/** Gusts are compressed more than lulls, so that the rare coincidence of all eddies cannot startle a sleeper. */
const GUST_COMPRESSION: number = 2.3;
const LULL_COMPRESSION: number = 0.6;
const WEATHER_DEPTH: number = 0.05;
const WEATHER_RATE_HZ: number = 0.011;
const DIRECTION_RATE_HZ: number = 0.2;
const MAX_PAN: number = 0.3;

/** The state of the air that drives every layer of the wind. */
export class WindField {
  /** Relative to the mean speed at amount 0.5. */
  speed: number = 1;
  /** The side on which the current gust passes. Positive is left. */
  pan: number = 0;
  private readonly gusts: GustProcess;
  private readonly weather: Fluctuation;
  private readonly direction: Fluctuation;

  constructor(sampleRate: number, random: Random) {
    this.gusts = new GustProcess(sampleRate, random);
    this.weather = new Fluctuation(sampleRate, WEATHER_RATE_HZ, random);
    this.direction = new Fluctuation(sampleRate, DIRECTION_RATE_HZ, random);
  }

  advanceBlock(controls: EnvironmentControls): void {
    const weatherFactor: number = 1 + WEATHER_DEPTH * this.weather.nextValue();
    const meanSpeed: number = weatherFactor * interpolateLinear(MIN_MEAN_SPEED, MAX_MEAN_SPEED, controls.amount);
    const gust: number = this.gusts.nextValue(controls.restlessness);
    const compression: number = gust > 0 ? GUST_COMPRESSION : LULL_COMPRESSION;
    this.speed = meanSpeed * (1 + gust / (1 + compression * Math.abs(gust)));
    this.pan = MAX_PAN * this.direction.nextValue();
  }
}
