import { interpolateExponential } from '../../dsp/math';
import { Random } from '../../dsp/random';
import { EnvironmentControls } from '../environment';
import { BubbleField } from '../shared/bubble-field';
import { Clustering, ClusterProcess } from '../shared/cluster-process';
import { Intensity } from '../shared/intensity';
import { drawDistanceGain, drawPan } from '../shared/source-field';
import { getFrequencyFactor } from './bubble-size';

const LOWEST_HZ: number = 430;
const HIGHEST_HZ: number = 1800;
const LOWEST_BUBBLE_RATE_HZ: number = 16;
const HIGHEST_BUBBLE_RATE_HZ: number = 49;
const LOWEST_AMPLITUDE: number = 0.13;
const HIGHEST_AMPLITUDE: number = 0.2;
const DISTANCE_RATIO: number = 6;
const CLUSTERING: Clustering = { decaySeconds: 0.034, calmSize: 1, restlessSize: 6 };
// Standard deviations of the natural logarithm of frequency, between clusters and within one.
const CLUSTER_LOG_DEVIATION: number = 0.22;
const BUBBLE_LOG_DEVIATION: number = 0.25;
/** The chance that a cluster comes from another stone than the previous one did. */
const RELOCATION_PROBABILITY: number = 0.15;

/** Water that folds over a stone and traps pockets of air, each of which splits into a cluster of similar bubbles. */
export class Gurgle {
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
    this.bubbles = bubbles;
    this.random = random;
    this.arrivals = new ClusterProcess(sampleRate, CLUSTERING, random);
    this.medianHz = interpolateExponential(LOWEST_HZ, HIGHEST_HZ, pitch);
    this.bubbleRateHz = interpolateExponential(LOWEST_BUBBLE_RATE_HZ, HIGHEST_BUBBLE_RATE_HZ, pitch);
    this.amplitude = interpolateExponential(LOWEST_AMPLITUDE, HIGHEST_AMPLITUDE, pitch);
    this.pan = drawPan(random);
  }

  scheduleBlock(controls: EnvironmentControls, intensity: Intensity): void {
    const random: Random = this.random;
    const bubbleCount: i32 = this.arrivals.nextEventCount(this.bubbleRateHz * intensity.density, controls.restlessness);
    if (this.arrivals.hasNewCluster) {
      this.clusterLogOffset = CLUSTER_LOG_DEVIATION * random.nextNormal();
      if (random.nextUnit() < RELOCATION_PROBABILITY) this.pan = drawPan(random);
    }
    for (let index: i32 = 0; index < bubbleCount; index++) {
      const logOffset: number = this.clusterLogOffset + BUBBLE_LOG_DEVIATION * random.nextNormal();
      const amplitude: number = this.amplitude * drawDistanceGain(random, DISTANCE_RATIO);
      this.bubbles.startBubble(
        this.medianHz * getFrequencyFactor(intensity) * Math.exp(logOffset),
        amplitude,
        this.pan,
      );
    }
  }
}
