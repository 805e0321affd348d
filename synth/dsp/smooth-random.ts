import { Random } from './random';

/** A control signal in [-1, 1] that glides between random targets at irregular intervals. */
export class SmoothRandom {
  private readonly random: Random;
  private startValue: number;
  private targetValue: number;
  private phase: number;
  private speedFactor: number = 1;

  constructor(random: Random) {
    this.random = random;
    this.startValue = random.nextBipolar();
    this.targetValue = random.nextBipolar();
    this.phase = random.nextUnit();
  }

  /** Advances by `phaseIncrement`, the elapsed time divided by the mean time between targets. */
  nextValue(phaseIncrement: number): number {
    this.phase += phaseIncrement * this.speedFactor;
    if (this.phase >= 1) {
      this.phase = 0;
      this.startValue = this.targetValue;
      this.targetValue = this.random.nextBipolar();
      this.speedFactor = 1 / this.random.nextInRange(0.6, 1.4);
    }
    const easedPhase: number = this.phase * this.phase * (3 - 2 * this.phase);
    return this.startValue + (this.targetValue - this.startValue) * easedPhase;
  }
}
