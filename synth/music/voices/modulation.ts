import { flushDenormal, getSmoothingCoefficient, interpolateLinear, TWO_PI } from '../../dsp/math';
import { Random } from '../../dsp/random';
import { SmoothRandom } from '../../dsp/smooth-random';
import { MusicControls } from '../music-controls';

const SMOOTHING_SECONDS: number = 0.15;
const FILTER_SWEEP_SECONDS: number = 9;
const FILTER_SWEEP_OCTAVES: number = 0.7;

/** The smoothed controls, filter sweep and phase reference that all voices share. */
export class Modulation {
  readonly tickSeconds: number;
  tuningHz: number = 0;
  vibrato: number = 0;
  alive: number = 0;
  /** Multiplies the feel's cutoff. */
  cutoffRatio: number = 1;
  private readonly smoothingCoefficient: number;
  private readonly filterSweep: SmoothRandom;
  /** Periods of `tuningHz` before the current tick. */
  private referencePeriodCount: number = 0;

  constructor(tickSeconds: number, random: Random) {
    this.tickSeconds = tickSeconds;
    this.smoothingCoefficient = getSmoothingCoefficient(SMOOTHING_SECONDS, 1 / tickSeconds);
    this.filterSweep = new SmoothRandom(random);
  }

  /**
   * Returns the phase at which a partial of `frequencyHz` starts. In pure intonation the partials of different notes
   * coincide, and with unrelated phases they could cancel for a whole chord.
   */
  getStartPhaseRadians(frequencyHz: number): number {
    const periodCount: number = (this.referencePeriodCount * frequencyHz) / this.tuningHz;
    return TWO_PI * (periodCount - Math.floor(periodCount));
  }

  jumpToTargets(controls: MusicControls): void {
    this.approachTargets(controls, 1);
  }

  advanceTick(controls: MusicControls): void {
    this.referencePeriodCount += this.tuningHz * this.tickSeconds;
    this.approachTargets(controls, this.smoothingCoefficient);
    const sweep: number = this.filterSweep.nextValue(this.tickSeconds / FILTER_SWEEP_SECONDS);
    this.cutoffRatio = Math.pow(2, FILTER_SWEEP_OCTAVES * sweep);
  }

  private approachTargets(controls: MusicControls, fraction: number): void {
    this.tuningHz = interpolateLinear(this.tuningHz, controls.tuningHz, fraction);
    this.vibrato = flushDenormal(interpolateLinear(this.vibrato, controls.vibrato, fraction));
    this.alive = flushDenormal(interpolateLinear(this.alive, controls.alive, fraction));
  }
}
