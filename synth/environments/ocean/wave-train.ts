import { BLOCK_FRAME_COUNT } from '../../constants';
import { convertDbToGain, interpolateExponential, interpolateLinear } from '../../dsp/math';
import { Random } from '../../dsp/random';
import { SmoothRandom } from '../../dsp/smooth-random';
import { EnvironmentControls } from '../environment';
import { Fluctuation } from '../shared/fluctuation';
import { SurfLevels } from './surf-levels';
import { Wave } from './wave';

/** At the shortest interval, the oldest of this many waves has ended when the next one starts. */
const WAVE_COUNT: i32 = 6;
const GAIN_DB: number = 0.2;
const AMOUNT_RANGE_DB: number = 8;
const POSITION_RANGE_DB: number = -3;
const LONGEST_PERIOD_SECONDS: number = 8.5;
const SHORTEST_PERIOD_SECONDS: number = 5.5;
const MIN_PERIOD_JITTER: number = 0.12;
const MAX_PERIOD_JITTER: number = 0.45;
/** The mean number of waves from the peak of a set to the lull that follows. */
const WAVES_PER_SET: number = 3;
const MIN_HEIGHT_DEVIATION_DB: number = 0.6;
const MAX_HEIGHT_DEVIATION_DB: number = 3.5;
/** The variation in height of single waves relative to that of sets. */
const SINGLE_WAVE_WEIGHT: number = 0.6;
const FIRST_WAVE_AGE_SECONDS: number = 2;
const TIDE_RATE_HZ: number = 0.006;
const TIDE_DEPTH_DB: number = 1;
// The surf farther along the shore fills the pauses between waves.
const CALM_DISTANT_LEVEL: number = 0.48;
const RESTLESS_DISTANT_LEVEL: number = 0.11;
const FAR_DISTANT_GAIN: number = 1.6;
const DISTANT_SWELL_GAIN: number = 1.4;
const DISTANT_FOAM_GAIN: number = 0.8;
const DISTANT_RATE_HZ: number = 0.6;
const DISTANT_DEPTH: number = 0.3;

/** Starts overlapping waves at irregular intervals, in sets of higher and lower ones. */
export class WaveTrain {
  readonly levels: SurfLevels = new SurfLevels();
  private readonly blockSeconds: number;
  private readonly random: Random;
  private readonly sets: SmoothRandom;
  private readonly tide: Fluctuation;
  private readonly distantSurf: Fluctuation;
  private readonly waves: Wave[] = [];
  private newestWaveIndex: i32 = 0;
  /** Time to the next wave, in mean periods. */
  private remainingPeriods: number = 1 - FIRST_WAVE_AGE_SECONDS / LONGEST_PERIOD_SECONDS;

  constructor(sampleRate: number, random: Random) {
    this.blockSeconds = (BLOCK_FRAME_COUNT as number) / sampleRate;
    this.random = random;
    this.sets = new SmoothRandom(random);
    this.tide = new Fluctuation(sampleRate, TIDE_RATE_HZ, random);
    this.distantSurf = new Fluctuation(sampleRate, DISTANT_RATE_HZ, random);
    for (let index: i32 = 0; index < WAVE_COUNT; index++) this.waves.push(new Wave(random));
    // Playback opens on a wave that is about to break, not on a pause.
    this.waves[0].startWave(1, FIRST_WAVE_AGE_SECONDS);
  }

  /** Advances by one block and updates `levels`. */
  advanceBlock(controls: EnvironmentControls): void {
    const periodSeconds: number = interpolateLinear(LONGEST_PERIOD_SECONDS, SHORTEST_PERIOD_SECONDS, controls.amount);
    this.remainingPeriods -= this.blockSeconds / periodSeconds;
    if (this.remainingPeriods <= 0) this.startNextWave(controls.restlessness);

    const controlGainDb: number = AMOUNT_RANGE_DB * (controls.amount - 0.5) + POSITION_RANGE_DB * controls.position;
    const gain: number = convertDbToGain(GAIN_DB + controlGainDb + TIDE_DEPTH_DB * this.tide.nextValue());
    this.resetLevels(controls, gain);
    for (let index: i32 = 0; index < WAVE_COUNT; index++)
      this.waves[index].addLevels(this.blockSeconds, gain, this.levels);
  }

  private startNextWave(restlessness: number): void {
    const deviationDb: number = interpolateLinear(MIN_HEIGHT_DEVIATION_DB, MAX_HEIGHT_DEVIATION_DB, restlessness);
    const heightDb: number =
      deviationDb * (this.sets.nextValue(1 / WAVES_PER_SET) + SINGLE_WAVE_WEIGHT * this.random.nextBipolar());
    const periodJitter: number = interpolateLinear(MIN_PERIOD_JITTER, MAX_PERIOD_JITTER, restlessness);
    this.newestWaveIndex = (this.newestWaveIndex + 1) % WAVE_COUNT;
    this.waves[this.newestWaveIndex].startWave(convertDbToGain(heightDb), 0);
    this.remainingPeriods = 1 + periodJitter * this.random.nextBipolar();
  }

  /** Sets `levels` to those of the distant surf alone. */
  private resetLevels(controls: EnvironmentControls, gain: number): void {
    const level: number =
      gain *
      interpolateExponential(CALM_DISTANT_LEVEL, RESTLESS_DISTANT_LEVEL, controls.restlessness) *
      interpolateLinear(1, FAR_DISTANT_GAIN, controls.position * controls.position) *
      (1 + DISTANT_DEPTH * this.distantSurf.nextValue());
    this.levels.swell.resetPower(level * DISTANT_SWELL_GAIN);
    this.levels.breaking.resetPower(level);
    this.levels.foam.resetPower(level * DISTANT_FOAM_GAIN);
    this.levels.backwash.resetPower(level);
  }
}
