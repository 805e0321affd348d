import { interpolateLinear } from '../../dsp/math';
import { Random } from '../../dsp/random';
import { EnvironmentControls } from '../environment';
import { Clustering, ClusterProcess } from '../shared/cluster-process';
import { ImpactPool, Material } from '../shared/impact-pool';
import { Intensity } from '../shared/intensity';
import { drawDistanceGain, drawPan } from '../shared/source-field';

/** A fiber that snaps. */
const SNAP: Material = {
  gain: 1.4,
  minHz: 2000,
  maxHz: 9000,
  qualityFactor: 0.72,
  burstSeconds: 0.0006,
  tailSeconds: 0.0033,
  tailGain: 0.09,
};
/** A pocket of steam that bursts and resonates in the log. Its tail is the reflection from the hearth. */
const POP: Material = {
  gain: 1.4,
  minHz: 770,
  maxHz: 2200,
  qualityFactor: 0.8,
  burstSeconds: 0.00055,
  tailSeconds: 0.02,
  tailGain: 0.054,
};
const VOICE_COUNT: i32 = 12;
/** Holds the crest factor near 22 dB. Real fires often exceed 30 dB, which startles a sleeper. */
const MAX_PEAK: number = 1.15;
const SNAP_RATE_HZ: number = 55;
/** The amplitude ratio of a snap at the surface to one deep in the log. */
const SNAP_DEPTH_RATIO: number = 15;
const CLUSTERING: Clustering = { decaySeconds: 0.052, calmSize: 1.5, restlessSize: 7 };
/** The weight of the cluster's pitch in the pitch of each of its snaps. */
const CLUSTER_PITCH_WEIGHT: number = 0.4;
/** The mean number of snaps for each pop. */
const SNAPS_PER_POP: number = 23;
const MIN_POP_GAIN: number = 0.35;

/** Wood that fractures as it dries. One fracture, often begun by a pop, sets off a cluster of snaps near it. */
export class Crackle {
  private readonly random: Random;
  private readonly impacts: ImpactPool;
  private readonly arrivals: ClusterProcess;
  private clusterPitch: number = 0;
  private clusterPan: number = 0;

  constructor(sampleRate: number, random: Random) {
    this.random = random;
    this.impacts = new ImpactPool(sampleRate, VOICE_COUNT, MAX_PEAK, random.createStream());
    this.arrivals = new ClusterProcess(sampleRate, CLUSTERING, random.createStream());
  }

  addBlock(controls: EnvironmentControls, intensity: Intensity, mid: Float64Array, side: Float64Array): void {
    const random: Random = this.random;
    const snapCount: i32 = this.arrivals.nextEventCount(SNAP_RATE_HZ * intensity.density, controls.restlessness);
    this.impacts.setPropagation(controls.position, intensity.gain);
    if (this.arrivals.hasNewCluster) this.startCluster(controls.restlessness);
    for (let index: i32 = 0; index < snapCount; index++) {
      const pitch: number = interpolateLinear(random.nextUnit(), this.clusterPitch, CLUSTER_PITCH_WEIGHT);
      this.impacts.startImpact(SNAP, pitch, drawDistanceGain(random, SNAP_DEPTH_RATIO), this.clusterPan);
    }
    this.impacts.addBlock(mid, side);
  }

  private startCluster(restlessness: number): void {
    const random: Random = this.random;
    this.clusterPitch = random.nextUnit();
    this.clusterPan = drawPan(random);
    if (random.nextUnit() < this.arrivals.getMeanClusterSize(restlessness) / SNAPS_PER_POP) {
      this.impacts.startImpact(POP, this.clusterPitch, random.nextInRange(MIN_POP_GAIN, 1), this.clusterPan);
    }
  }
}
