import { BLOCK_FRAME_COUNT } from '../../constants';
import { ClusterProcess } from '../../dsp/cluster-process';
import { interpolateLinear } from '../../dsp/math';
import { Random } from '../../dsp/random';
import { EnvironmentControls } from '../environment';
import { ImpactPool, Material } from '../shared/impact-pool';
import { Intensity } from '../shared/intensity';
import { drawDistanceGain, drawPan } from '../shared/source-field';

/** A fiber that snaps. */
const SNAP: Material = {
  gain: 1,
  minHz: 1500,
  maxHz: 8000,
  qualityFactor: 0.8,
  burstSeconds: 0.0002,
  tailSeconds: 0.005,
  tailGain: 0.07,
};
/** A pocket of steam that bursts and resonates in the log. Its tail is the reflection from the hearth. */
const POP: Material = {
  gain: 1,
  minHz: 600,
  maxHz: 3000,
  qualityFactor: 0.8,
  burstSeconds: 0.0006,
  tailSeconds: 0.025,
  tailGain: 0.05,
};
const VOICE_COUNT: i32 = 12;
const SNAP_RATE_HZ: number = 25;
/** The amplitude ratio of a snap at the surface to one deep in the log. */
const SNAP_DEPTH_RATIO: number = 8;
const CLUSTER_SECONDS: number = 0.07;
const MIN_CLUSTER_SIZE: number = 1.5;
const MAX_CLUSTER_SIZE: number = 7;
/** The weight of the cluster's pitch in the pitch of each of its snaps. */
const CLUSTER_PITCH_WEIGHT: number = 0.4;
/** The mean number of snaps for each pop. */
const SNAPS_PER_POP: number = 20;
const MIN_POP_GAIN: number = 0.35;
/** The fire is in front of the listener, not around. */
const MAX_PAN: number = 0.6;

/** Wood that fractures as it dries. One fracture, often begun by a pop, sets off a cluster of snaps near it. */
export class Crackle {
  private readonly blockSeconds: number;
  private readonly random: Random;
  private readonly impacts: ImpactPool;
  private readonly arrivals: ClusterProcess;
  private clusterPitch: number = 0;
  private clusterPan: number = 0;

  constructor(sampleRate: number, random: Random) {
    const blockSeconds: number = (BLOCK_FRAME_COUNT as number) / sampleRate;
    this.blockSeconds = blockSeconds;
    this.random = random;
    this.impacts = new ImpactPool(sampleRate, VOICE_COUNT, random.createStream());
    this.arrivals = new ClusterProcess(CLUSTER_SECONDS / blockSeconds, random.createStream());
  }

  addBlock(controls: EnvironmentControls, intensity: Intensity, mid: Float64Array, side: Float64Array): void {
    const random: Random = this.random;
    // A restless fire has the same number of snaps in fewer, larger clusters.
    const clusterSize: number = interpolateLinear(MIN_CLUSTER_SIZE, MAX_CLUSTER_SIZE, controls.restlessness);
    const clusterRateHz: number = (SNAP_RATE_HZ * intensity.density) / clusterSize;
    const snapCount: i32 = this.arrivals.nextEventCount(clusterRateHz * this.blockSeconds, clusterSize);
    this.impacts.position = controls.position;
    if (this.arrivals.hasNewCluster) this.startCluster(clusterSize / SNAPS_PER_POP, intensity.gain);
    for (let index: i32 = 0; index < snapCount; index++) {
      const pitch: number = interpolateLinear(random.nextUnit(), this.clusterPitch, CLUSTER_PITCH_WEIGHT);
      this.impacts.startImpact(
        SNAP,
        pitch,
        intensity.gain * drawDistanceGain(random, SNAP_DEPTH_RATIO),
        this.clusterPan,
      );
    }
    this.impacts.addBlock(mid, side);
  }

  private startCluster(popProbability: number, gain: number): void {
    const random: Random = this.random;
    this.clusterPitch = random.nextUnit();
    this.clusterPan = MAX_PAN * drawPan(random);
    if (random.nextUnit() < popProbability) {
      this.impacts.startImpact(POP, this.clusterPitch, gain * random.nextInRange(MIN_POP_GAIN, 1), this.clusterPan);
    }
  }
}
