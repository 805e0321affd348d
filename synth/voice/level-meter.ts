import { BLOCK_FRAME_COUNT } from '../constants';
import { flushDenormal, getSmoothingCoefficient } from '../dsp/math';

const SHORT_TERM_SECONDS: number = 0.05;
const LONG_TERM_SECONDS: number = 4;
/** A power estimate for display needs only every nth sample. */
const SAMPLE_STRIDE: i32 = 8;

/** Measures a sound's short-term RMS relative to its long-term RMS, so that any steady sound reads about 1. */
export class LevelMeter {
  private readonly shortTermCoefficient: number;
  private readonly longTermCoefficient: number;
  private shortTermEnergy: number = 0;
  private longTermEnergy: number = 0;
  /** The long-term average of a constant 1, which corrects that average while it is still rising from its reset. */
  private longTermWeight: number = 0;

  constructor(sampleRate: number) {
    const blockRateHz: number = sampleRate / (BLOCK_FRAME_COUNT as number);
    this.shortTermCoefficient = getSmoothingCoefficient(SHORT_TERM_SECONDS, blockRateHz);
    this.longTermCoefficient = getSmoothingCoefficient(LONG_TERM_SECONDS, blockRateHz);
  }

  measureBlock(samples: Float64Array): void {
    let energy: number = 0;
    for (let index: i32 = 0; index < BLOCK_FRAME_COUNT; index += SAMPLE_STRIDE)
      energy += samples[index] * samples[index];
    this.shortTermEnergy = flushDenormal(
      this.shortTermEnergy + this.shortTermCoefficient * (energy - this.shortTermEnergy),
    );
    this.longTermEnergy = flushDenormal(
      this.longTermEnergy + this.longTermCoefficient * (energy - this.longTermEnergy),
    );
    this.longTermWeight += this.longTermCoefficient * (1 - this.longTermWeight);
  }

  getLevel(): number {
    return this.longTermEnergy > 0 ? Math.sqrt((this.shortTermEnergy * this.longTermWeight) / this.longTermEnergy) : 0;
  }

  resetState(): void {
    this.shortTermEnergy = this.longTermEnergy = this.longTermWeight = 0;
  }
}
