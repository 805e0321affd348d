import { flushDenormal } from './math';
import { PoissonProcess } from './poisson-process';
import { Random } from './random';

/** Schedules events in clusters. Each cluster raises the event rate, which then decays exponentially. */
export class ClusterProcess {
  /** Whether a cluster started in the latest step. */
  hasNewCluster: boolean = false;
  private readonly random: Random;
  private readonly clusters: PoissonProcess;
  private readonly events: PoissonProcess;
  private readonly releaseFraction: number;
  private pendingEventCount: number = 0;

  /** `timeConstantStepCount` is the time constant of a cluster in steps, at least 1. */
  constructor(timeConstantStepCount: number, random: Random) {
    this.random = random;
    this.clusters = new PoissonProcess(random);
    this.events = new PoissonProcess(random);
    this.releaseFraction = 1 / timeConstantStepCount;
  }

  /** Returns the number of events in the next step. Its mean is `expectedClusterCount * meanClusterSize`. */
  nextEventCount(expectedClusterCount: number, meanClusterSize: number): i32 {
    const clusterCount: i32 = this.clusters.nextEventCount(expectedClusterCount);
    this.hasNewCluster = clusterCount > 0;
    for (let index: i32 = 0; index < clusterCount; index++) {
      this.pendingEventCount += this.random.nextInRange(0, 2 * meanClusterSize);
    }
    const expectedCount: number = this.pendingEventCount * this.releaseFraction;
    this.pendingEventCount = flushDenormal(this.pendingEventCount - expectedCount);
    return this.events.nextEventCount(expectedCount);
  }
}
