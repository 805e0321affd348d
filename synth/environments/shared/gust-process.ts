import { BLOCK_FRAME_COUNT } from '../../constants';
import { interpolateLinear } from '../../dsp/math';
import { Random } from '../../dsp/random';
import { SmoothRandom } from '../../dsp/smooth-random';

const LARGE_EDDY_RATE_HZ: number = 0.12;
const MEDIUM_EDDY_RATE_HZ: number = 0.38;
const SMALL_EDDY_RATE_HZ: number = 1.3;
// The weights sum to 1 and fall with eddy size, as turbulent energy does.
const LARGE_EDDY_WEIGHT: number = 0.46;
const MEDIUM_EDDY_WEIGHT: number = 0.39;
const SMALL_EDDY_WEIGHT: number = 0.15;
const MIN_DEPTH: number = 0.15;
const MIN_RATE_FACTOR: number = 0.7;
const MAX_RATE_FACTOR: number = 1.4;

/** The fluctuation of wind speed around its mean: the sum of eddies of three sizes. */
export class GustProcess {
  private readonly blockSeconds: number;
  private readonly largeEddies: SmoothRandom;
  private readonly mediumEddies: SmoothRandom;
  private readonly smallEddies: SmoothRandom;

  constructor(sampleRate: number, random: Random) {
    this.blockSeconds = (BLOCK_FRAME_COUNT as number) / sampleRate;
    this.largeEddies = new SmoothRandom(random.createStream());
    this.mediumEddies = new SmoothRandom(random.createStream());
    this.smallEddies = new SmoothRandom(random.createStream());
  }

  /** Advances by one block and returns a value in [-1, 1]. `restlessness` raises its depth and its rate. */
  nextValue(restlessness: number): number {
    const elapsedSeconds: number =
      this.blockSeconds * interpolateLinear(MIN_RATE_FACTOR, MAX_RATE_FACTOR, restlessness);
    const eddySum: number =
      LARGE_EDDY_WEIGHT * this.largeEddies.nextValue(elapsedSeconds * LARGE_EDDY_RATE_HZ) +
      MEDIUM_EDDY_WEIGHT * this.mediumEddies.nextValue(elapsedSeconds * MEDIUM_EDDY_RATE_HZ) +
      SMALL_EDDY_WEIGHT * this.smallEddies.nextValue(elapsedSeconds * SMALL_EDDY_RATE_HZ);
    return interpolateLinear(MIN_DEPTH, 1, restlessness) * eddySum;
  }
}
