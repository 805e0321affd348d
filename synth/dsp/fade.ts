import { BLOCK_FRAME_COUNT } from '../constants';
import { clampNumber } from './math';

/** A position that moves at constant speed, toward 1 while `isOn` and toward 0 otherwise. */
export class Fade {
  private readonly blockSeconds: number;
  isOn: boolean = false;
  position: number = 0;

  constructor(sampleRate: number) {
    this.blockSeconds = (BLOCK_FRAME_COUNT as number) / sampleRate;
  }

  /** `durationSeconds` is the time of a whole fade. */
  advanceBlock(durationSeconds: number): void {
    const step: number = this.blockSeconds / durationSeconds;
    this.position = clampNumber(this.position + (this.isOn ? step : -step), 0, 1);
  }

  jumpToTarget(): void {
    this.position = this.isOn ? 1 : 0;
  }

  isSilent(): boolean {
    return !this.isOn && this.position === 0;
  }

  /** The powers of a rising and a falling fade of equal duration sum to 1. */
  getEqualPowerGain(): number {
    return this.position === 1 ? 1 : Math.sin(0.5 * Math.PI * this.position);
  }

  /** A curve without a corner at either end. */
  getEasedGain(): number {
    return this.position * this.position * (3 - 2 * this.position);
  }
}
