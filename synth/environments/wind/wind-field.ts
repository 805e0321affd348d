import { BLOCK_FRAME_COUNT } from '../../constants';
import { interpolateLinear } from '../../dsp/math';
import { Random } from '../../dsp/random';
import { SmoothRandom } from '../../dsp/smooth-random';
import { EnvironmentControls } from '../environment';
import { GustProcess } from '../shared/gust-process';

const MIN_MEAN_SPEED: number = 0.65;
const MAX_MEAN_SPEED: number = 1.35;
const GUST_DEPTH: number = 0.85;
const WEATHER_DEPTH: number = 0.09;
const WEATHER_RATE_HZ: number = 0.011;
const DIRECTION_RATE_HZ: number = 0.2;
const MAX_PAN: number = 0.3;

/** The state of the air that drives every layer of the wind. */
export class WindField {
  /** Relative to the mean speed at amount 0.5. */
  speed: number = 1;
  /** The side on which the current gust passes. Positive is left. */
  pan: number = 0;
  private readonly blockSeconds: number;
  private readonly gusts: GustProcess;
  private readonly weather: SmoothRandom;
  private readonly direction: SmoothRandom;

  constructor(sampleRate: number, random: Random) {
    this.blockSeconds = (BLOCK_FRAME_COUNT as number) / sampleRate;
    this.gusts = new GustProcess(sampleRate, random);
    this.weather = new SmoothRandom(random.createStream());
    this.direction = new SmoothRandom(random.createStream());
  }

  advanceBlock(controls: EnvironmentControls): void {
    const weatherFactor: number = 1 + WEATHER_DEPTH * this.weather.nextValue(this.blockSeconds * WEATHER_RATE_HZ);
    const meanSpeed: number = weatherFactor * interpolateLinear(MIN_MEAN_SPEED, MAX_MEAN_SPEED, controls.amount);
    const gust: number = this.gusts.nextValue(controls.restlessness);
    // Compression keeps the rare coincidence of all eddies from startling a sleeper.
    this.speed = meanSpeed * (1 + (GUST_DEPTH * gust) / (1 + 0.5 * Math.abs(gust)));
    this.pan = MAX_PAN * this.direction.nextValue(this.blockSeconds * DIRECTION_RATE_HZ);
  }
}
