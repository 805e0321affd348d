import { flushDenormal, getSmoothingCoefficient, interpolateLinear } from '../../dsp/math';
import { Random } from '../../dsp/random';
import { SmoothRandom } from '../../dsp/smooth-random';
import { MusicControls } from '../music-controls';

const SMOOTHING_SECONDS: number = 0.15;
const FILTER_SWEEP_SECONDS: number = 9;
const FILTER_SWEEP_OCTAVES: number = 0.7;

/** The smoothed controls and the filter sweep that all voices share. */
export class Modulation {
  readonly tickSeconds: number;
  tuningHz: number = 0;
  vibrato: number = 0;
  alive: number = 0;
  /** Multiplies the feel's cutoff. */
  cutoffRatio: number = 1;
  private readonly smoothingCoefficient: number;
  private readonly filterSweep: SmoothRandom;

  constructor(tickSeconds: number, random: Random) {
    this.tickSeconds = tickSeconds;
    this.smoothingCoefficient = getSmoothingCoefficient(SMOOTHING_SECONDS, 1 / tickSeconds);
    this.filterSweep = new SmoothRandom(random);
  }

  /** Moves toward `controls`, or jumps there unless `isSounding`. */
  advanceTick(controls: MusicControls, isSounding: boolean): void {
    const fraction: number = isSounding ? this.smoothingCoefficient : 1;
    this.tuningHz = interpolateLinear(this.tuningHz, controls.tuningHz, fraction);
    this.vibrato = flushDenormal(interpolateLinear(this.vibrato, controls.vibrato, fraction));
    this.alive = flushDenormal(interpolateLinear(this.alive, controls.alive, fraction));
    const sweep: number = this.filterSweep.nextValue(this.tickSeconds / FILTER_SWEEP_SECONDS);
    this.cutoffRatio = Math.pow(2, FILTER_SWEEP_OCTAVES * sweep);
  }
}
