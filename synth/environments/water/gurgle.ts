import { BLOCK_FRAME_COUNT } from '../../constants';
import { ClusterProcess } from '../../dsp/cluster-process';
import { interpolateExponential, interpolateLinear } from '../../dsp/math';
import { Random } from '../../dsp/random';
import { EnvironmentControls } from '../environment';
import { BubbleField } from '../shared/bubble-field';
import { Intensity } from '../shared/intensity';
import { drawDistanceGain, drawPan } from '../shared/source-field';
import { getFrequencyFactor } from './bubble-size';

const LOWEST_HZ: number = 450;
const HIGHEST_HZ: number = 1700;
const LOWEST_BUBBLE_RATE_HZ: number = 20;
const HIGHEST_BUBBLE_RATE_HZ: number = 60;
const LOWEST_AMPLITUDE: number = 0.12;
const HIGHEST_AMPLITUDE: number = 0.2;
const DISTANCE_RATIO: number = 5;
const CLUSTER_SECONDS: number = 0.04;
const MIN_CLUSTER_SIZE: number = 2;
const MAX_CLUSTER_SIZE: number = 8;
// Standard deviations of the natural logarithm of frequency, between clusters and within one.
const CLUSTER_LOG_DEVIATION: number = 0.22;
const BUBBLE_LOG_DEVIATION: number = 0.25;
/** The chance that a cluster comes from another stone than the previous one did. */
const RELOCATION_PROBABILITY: number = 0.15;

/** Water that folds over a stone and traps pockets of air, each of which splits into a cluster of similar bubbles. */
export class Gurgle {
  private readonly blockSeconds: number;
  private readonly bubbles: BubbleField;
  private readonly random: Random;
  private readonly arrivals: ClusterProcess;
  private readonly medianHz: number;
  private readonly bubbleRateHz: number;
  private readonly amplitude: number;
  private clusterLogOffset: number = 0;
  private pan: number;

  /** `pitch` runs from 0, the deepest and slowest gurgle, to 1. */
  constructor(sampleRate: number, pitch: number, bubbles: BubbleField, random: Random) {
    const blockSeconds: number = (BLOCK_FRAME_COUNT as number) / sampleRate;
    this.blockSeconds = blockSeconds;
    this.bubbles = bubbles;
    this.random = random;
    this.arrivals = new ClusterProcess(CLUSTER_SECONDS / blockSeconds, random);
    this.medianHz = interpolateExponential(LOWEST_HZ, HIGHEST_HZ, pitch);
    this.bubbleRateHz = interpolateExponential(LOWEST_BUBBLE_RATE_HZ, HIGHEST_BUBBLE_RATE_HZ, pitch);
    this.amplitude = interpolateExponential(LOWEST_AMPLITUDE, HIGHEST_AMPLITUDE, pitch);
    this.pan = drawPan(random);
  }

  scheduleBlock(controls: EnvironmentControls, intensity: Intensity): void {
    const random: Random = this.random;
    // Restless water releases the same number of bubbles in fewer, larger clusters.
    const clusterSize: number = interpolateLinear(MIN_CLUSTER_SIZE, MAX_CLUSTER_SIZE, controls.restlessness);
    const clusterRateHz: number = (this.bubbleRateHz * intensity.density) / clusterSize;
    const bubbleCount: i32 = this.arrivals.nextEventCount(clusterRateHz * this.blockSeconds, clusterSize);
    if (this.arrivals.hasNewCluster) {
      this.clusterLogOffset = CLUSTER_LOG_DEVIATION * random.nextNormal();
      if (random.nextUnit() < RELOCATION_PROBABILITY) this.pan = drawPan(random);
    }
    for (let index: i32 = 0; index < bubbleCount; index++) {
      const logOffset: number = this.clusterLogOffset + BUBBLE_LOG_DEVIATION * random.nextNormal();
      const amplitude: number = this.amplitude * intensity.gain * drawDistanceGain(random, DISTANCE_RATIO);
      this.bubbles.startBubble(
        this.medianHz * getFrequencyFactor(intensity) * Math.exp(logOffset),
        amplitude,
        this.pan,
      );
    }
  }
}
