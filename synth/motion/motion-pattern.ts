import { TWO_PI } from '../dsp/math';
import { Random } from '../dsp/random';
import { SmoothRandom } from '../dsp/smooth-random';
import { DEGREES_PER_TURN } from '../dsp/smoothed-angle';
import { MotionKind } from '../kinds';

// Each floor and depth together keep the pattern's mean power near that of a node without motion.
const BREATHE_FLOOR_DB: number = -5;
const BREATHE_DEPTH_DB: number = 8;
const BREATHE_TILT_DEPTH: number = 0.15;

const WAVES_FLOOR_DB: number = -8;
const WAVES_DEPTH_DB: number = 14;
const WAVES_TILT_DEPTH: number = 0.7;
/** The share of the period in which a wave rises. */
const WAVES_RISE_SHARE: number = 0.3;
const WAVES_MIN_HEIGHT: number = 0.7;

const DRIFT_GAIN_DB: number = 3;
const DRIFT_TILT: number = 0.4;
const DRIFT_AZIMUTH_DEGREES: number = 50;
const DRIFT_TARGETS_PER_PERIOD: number = 2;

const PULSE_FLOOR_DB: number = -3;
const PULSE_DEPTH_DB: number = 8;
/** The exponent that narrows a raised cosine to a pulse. */
const PULSE_SHARPNESS: number = 6;

/** Rises from 0 at `phase` 0 to 1 at `phase` 0.5. */
function getRaisedCosine(phase: number): number {
  return 0.5 - 0.5 * Math.cos(TWO_PI * phase);
}

/** The offsets that each kind of motion adds to a node's gain, tilt and azimuth. */
export class MotionPattern {
  gainDb: number = 0;
  tilt: number = 0;
  azimuthDegrees: number = 0;
  private readonly random: Random;
  private readonly gainDrift: SmoothRandom;
  private readonly tiltDrift: SmoothRandom;
  private readonly azimuthDrift: SmoothRandom;
  private phase: number = 0;
  private waveHeight: number = 1;

  constructor(random: Random) {
    this.random = random;
    this.gainDrift = new SmoothRandom(random);
    this.tiltDrift = new SmoothRandom(random);
    this.azimuthDrift = new SmoothRandom(random);
  }

  /** An orbit starts at the node's azimuth. A swell starts partway up, so that choosing it is heard at once. */
  restartCycle(kind: MotionKind): void {
    this.phase = kind === MotionKind.Orbit ? 0 : this.random.nextInRange(0.1, 0.25);
  }

  /** `phaseIncrement` is the elapsed time divided by the period. */
  advancePhase(kind: MotionKind, phaseIncrement: number): void {
    this.phase += phaseIncrement;
    if (this.phase >= 1) {
      this.phase -= 1;
      this.waveHeight = this.random.nextInRange(WAVES_MIN_HEIGHT, 1);
    }
    if (kind === MotionKind.Breathe) {
      this.setSwell(getRaisedCosine(this.phase), BREATHE_FLOOR_DB, BREATHE_DEPTH_DB, BREATHE_TILT_DEPTH);
    } else if (kind === MotionKind.Waves) {
      this.setSwell(this.getWaveSwell(), WAVES_FLOOR_DB, WAVES_DEPTH_DB, WAVES_TILT_DEPTH);
    } else if (kind === MotionKind.Pulse) {
      this.setSwell(Math.pow(getRaisedCosine(this.phase), PULSE_SHARPNESS), PULSE_FLOOR_DB, PULSE_DEPTH_DB, 0);
    } else if (kind === MotionKind.Drift) {
      const driftIncrement: number = DRIFT_TARGETS_PER_PERIOD * phaseIncrement;
      this.setOffsets(
        DRIFT_GAIN_DB * this.gainDrift.nextValue(driftIncrement),
        DRIFT_TILT * this.tiltDrift.nextValue(driftIncrement),
        DRIFT_AZIMUTH_DEGREES * this.azimuthDrift.nextValue(driftIncrement),
      );
    } else {
      this.setOffsets(0, 0, kind === MotionKind.Orbit ? DEGREES_PER_TURN * this.phase : 0);
    }
  }

  private getWaveSwell(): number {
    const skewedPhase: number =
      this.phase < WAVES_RISE_SHARE ? this.phase / WAVES_RISE_SHARE : (1 - this.phase) / (1 - WAVES_RISE_SHARE);
    return this.waveHeight * getRaisedCosine(0.5 * skewedPhase);
  }

  /** `swell` in [0, 1] raises gain and brightness together. */
  private setSwell(swell: number, floorDb: number, depthDb: number, tiltDepth: number): void {
    this.setOffsets(floorDb + depthDb * swell, tiltDepth * (swell - 0.5), 0);
  }

  private setOffsets(gainDb: number, tilt: number, azimuthDegrees: number): void {
    this.gainDb = gainDb;
    this.tilt = tilt;
    this.azimuthDegrees = azimuthDegrees;
  }
}
