import { BLOCK_FRAME_COUNT } from '../constants';
import { clampNumber, convertDbToGain } from '../dsp/math';
import { Parameter } from '../parameter-layout';
import { decodeSerial } from '../parameter-values';
import { TIMER_FADE_SECONDS_RANGE, TIMER_SECONDS_RANGE } from '../ranges';
import { Status } from '../status-layout';

/** The attenuation at the end of the fade, which is linear in dB. */
const FADE_DEPTH_DB: number = 50;
/** The speed of the return to full level after the timer is extended or cancelled. */
const MAX_RISE_DB_PER_SECOND: number = 15;
/** Fast enough for the shortest fade. */
const MAX_FALL_DB_PER_SECOND: number = 60;

/** Counts rendered time down to 0, and fades the output over the last part of it. */
export class SleepTimer {
  private readonly sampleRate: number;
  private serial: number = 0;
  private remainingFrameCount: number = 0;
  private fadeFrameCount: number = 1;
  private hasExpired: boolean = false;
  private gainDb: number = 0;

  constructor(sampleRate: number) {
    this.sampleRate = sampleRate;
  }

  applyParameters(parameters: Float64Array): void {
    this.fadeFrameCount = TIMER_FADE_SECONDS_RANGE.clampValue(parameters[Parameter.TimerFadeSeconds]) * this.sampleRate;
    const serial: number = decodeSerial(parameters[Parameter.TimerSerial]);
    if (serial === this.serial) return;
    this.serial = serial;
    this.remainingFrameCount = TIMER_SECONDS_RANGE.clampValue(parameters[Parameter.TimerSeconds]) * this.sampleRate;
    this.hasExpired = false;
  }

  jumpToTarget(): void {
    this.gainDb = this.getTargetGainDb();
  }

  /** Counts one block. Returns true for the block in which the timer expires. */
  advanceBlock(): boolean {
    const wasRunning: boolean = this.remainingFrameCount > 0;
    this.remainingFrameCount = Math.max(this.remainingFrameCount - (BLOCK_FRAME_COUNT as number), 0);
    if (wasRunning && this.remainingFrameCount === 0) {
      this.hasExpired = true;
      return true;
    }
    const blockSeconds: number = (BLOCK_FRAME_COUNT as number) / this.sampleRate;
    const lowestDb: number = this.gainDb - MAX_FALL_DB_PER_SECOND * blockSeconds;
    this.gainDb = clampNumber(this.getTargetGainDb(), lowestDb, this.gainDb + MAX_RISE_DB_PER_SECOND * blockSeconds);
    return false;
  }

  getGain(): number {
    return convertDbToGain(this.gainDb);
  }

  writeStatus(status: Float64Array): void {
    status[Status.TimerSerial] = this.serial;
    status[Status.TimerRemainingSeconds] = this.remainingFrameCount / this.sampleRate;
    status[Status.TimerExpired] = this.hasExpired ? 1 : 0;
  }

  private getTargetGainDb(): number {
    if (this.remainingFrameCount === 0 || this.remainingFrameCount >= this.fadeFrameCount) return 0;
    return -FADE_DEPTH_DB * (1 - this.remainingFrameCount / this.fadeFrameCount);
  }
}
