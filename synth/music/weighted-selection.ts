import { Random } from '../dsp/random';

export const NO_SELECTION: i32 = -1;

/** Weighted reservoir sampling: selects one of the added candidates without storing them. */
export class WeightedSelection {
  /** `NO_SELECTION` until a candidate with a positive weight is added. */
  value: i32 = NO_SELECTION;
  private readonly random: Random;
  private totalWeight: number = 0;

  constructor(random: Random) {
    this.random = random;
  }

  clearCandidates(): void {
    this.value = NO_SELECTION;
    this.totalWeight = 0;
  }

  addCandidate(value: i32, weight: number): void {
    this.totalWeight += weight;
    if (this.random.nextUnit() * this.totalWeight < weight) this.value = value;
  }
}
