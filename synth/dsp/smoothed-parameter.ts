import { BLOCK_FRAME_COUNT } from '../constants';
import { getSmoothingCoefficient } from './math';

/** Within this distance the value becomes exactly its target, so that dependent coefficients stop updating. */
const SETTLING_TOLERANCE: number = 1e-5;

/** A control that approaches its target exponentially, one step per block. */
export class SmoothedParameter {
  private readonly coefficient: number;
  value: number = 0;
  target: number = 0;

  constructor(timeConstantSeconds: number, sampleRate: number) {
    this.coefficient = getSmoothingCoefficient(timeConstantSeconds, sampleRate / (BLOCK_FRAME_COUNT as number));
  }

  nextValue(): number {
    const difference: number = this.target - this.value;
    this.value = Math.abs(difference) < SETTLING_TOLERANCE ? this.target : this.value + this.coefficient * difference;
    return this.value;
  }

  isSettled(): boolean {
    return this.value === this.target;
  }

  jumpToTarget(): void {
    this.value = this.target;
  }
}
