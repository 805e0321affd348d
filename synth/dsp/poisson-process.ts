import { Random } from './random';

/** Schedules independent random events at a rate that may change on every call. */
export class PoissonProcess {
  private readonly random: Random;
  /** Distance to the next event, in expected events. */
  private remainingInterval: number;

  constructor(random: Random) {
    this.random = random;
    this.remainingInterval = random.nextExponential();
  }

  /** Returns the number of events in the next step. `expectedCount` is the event rate times the step's duration. */
  nextEventCount(expectedCount: number): i32 {
    let eventCount: i32 = 0;
    this.remainingInterval -= expectedCount;
    while (this.remainingInterval < 0) {
      this.remainingInterval += this.random.nextExponential();
      eventCount++;
    }
    return eventCount;
  }
}
