import { BLOCK_FRAME_COUNT } from '../../constants';
import { flushDenormal, getSmoothingCoefficient, interpolateLinear } from '../../dsp/math';
import { PoissonProcess } from '../../dsp/poisson-process';
import { Random } from '../../dsp/random';

export class Clustering {
  /** Time constant of a cluster's event rate. */
  decaySeconds: number = 0;
  // The mean number of events in a cluster at restlessness 0 and 1.
  calmSize: number = 1;
  restlessSize: number = 1;
}

/** Schedules events in clusters. Restlessness gathers the same number of events into fewer, larger clusters. */
export class ClusterProcess {
  /** Whether a cluster started in the latest block. */
  hasNewCluster: boolean = false;
  private readonly blockSeconds: number;
  private readonly clustering: Clustering;
  private readonly random: Random;
  private readonly clusters: PoissonProcess;
  private readonly events: PoissonProcess;
  private readonly releaseFraction: number;
  private pendingEventCount: number = 0;

  constructor(sampleRate: number, clustering: Clustering, random: Random) {
    const blockRateHz: number = sampleRate / (BLOCK_FRAME_COUNT as number);
    this.blockSeconds = 1 / blockRateHz;
    this.clustering = clustering;
    this.random = random;
    this.clusters = new PoissonProcess(random);
    this.events = new PoissonProcess(random);
    this.releaseFraction = getSmoothingCoefficient(clustering.decaySeconds, blockRateHz);
  }

  getMeanClusterSize(restlessness: number): number {
    return interpolateLinear(this.clustering.calmSize, this.clustering.restlessSize, restlessness);
  }

  /** Returns the number of events in the next block, for a mean rate of `eventRateHz`. */
  nextEventCount(eventRateHz: number, restlessness: number): i32 {
    const clusterSize: number = this.getMeanClusterSize(restlessness);
    const clusterCount: i32 = this.clusters.nextEventCount((eventRateHz * this.blockSeconds) / clusterSize);
    this.hasNewCluster = clusterCount > 0;
    for (let index: i32 = 0; index < clusterCount; index++) {
      this.pendingEventCount += this.random.nextInRange(0, 2 * clusterSize);
    }
    const expectedCount: number = this.pendingEventCount * this.releaseFraction;
    this.pendingEventCount = flushDenormal(this.pendingEventCount - expectedCount);
    return this.events.nextEventCount(expectedCount);
  }
}
