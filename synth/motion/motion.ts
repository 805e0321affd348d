import { BLOCK_FRAME_COUNT } from '../constants';
import { convertDbToGain } from '../dsp/math';
import { Random } from '../dsp/random';
import { wrapSignedDegrees } from '../dsp/smoothed-angle';
import { SmoothedParameter } from '../dsp/smoothed-parameter';
import { MotionKind } from '../kinds';
import { MOTION_PERIOD_SECONDS_RANGE } from '../ranges';
import { MotionPattern } from './motion-pattern';

const RESIDUAL_DECAY_SECONDS: number = 0.4;

/** A node's motion. When the kind changes, the difference between the two patterns becomes a residual that decays. */
export class Motion {
  gain: number = 1;
  tilt: number = 0;
  azimuthDegrees: number = 0;
  periodSeconds: number = MOTION_PERIOD_SECONDS_RANGE.defaultValue;
  private readonly blockSeconds: number;
  private readonly pattern: MotionPattern;
  private readonly gainResidualDb: SmoothedParameter;
  private readonly tiltResidual: SmoothedParameter;
  private readonly azimuthResidualDegrees: SmoothedParameter;
  private kind: MotionKind = MotionKind.None;
  private gainDb: number = 0;

  constructor(sampleRate: number, random: Random) {
    this.blockSeconds = (BLOCK_FRAME_COUNT as number) / sampleRate;
    this.pattern = new MotionPattern(random);
    this.gainResidualDb = new SmoothedParameter(RESIDUAL_DECAY_SECONDS, sampleRate);
    this.tiltResidual = new SmoothedParameter(RESIDUAL_DECAY_SECONDS, sampleRate);
    this.azimuthResidualDegrees = new SmoothedParameter(RESIDUAL_DECAY_SECONDS, sampleRate);
  }

  setKind(kind: MotionKind): void {
    if (kind === this.kind) return;
    this.kind = kind;
    this.restartCycle();
    this.gainResidualDb.value = this.gainDb - this.pattern.gainDb;
    this.tiltResidual.value = this.tilt - this.pattern.tilt;
    this.azimuthResidualDegrees.value = wrapSignedDegrees(this.azimuthDegrees - this.pattern.azimuthDegrees);
  }

  restartCycle(): void {
    this.pattern.restartCycle(this.kind);
    this.pattern.advancePhase(this.kind, 0);
  }

  jumpToTargets(): void {
    this.gainResidualDb.jumpToTarget();
    this.tiltResidual.jumpToTarget();
    this.azimuthResidualDegrees.jumpToTarget();
  }

  advanceBlock(): void {
    this.pattern.advancePhase(this.kind, this.blockSeconds / this.periodSeconds);
    this.gainDb = this.pattern.gainDb + this.gainResidualDb.nextValue();
    this.gain = convertDbToGain(this.gainDb);
    this.tilt = this.pattern.tilt + this.tiltResidual.nextValue();
    this.azimuthDegrees = this.pattern.azimuthDegrees + this.azimuthResidualDegrees.nextValue();
  }
}
