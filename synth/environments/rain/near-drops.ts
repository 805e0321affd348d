import { interpolateLinear } from '../../dsp/math';
import { Random } from '../../dsp/random';
import { EnvironmentControls } from '../environment';
import { Clustering, ClusterProcess } from '../shared/cluster-process';
import { ImpactPool, Material } from '../shared/impact-pool';
import { Intensity } from '../shared/intensity';
import { drawDistanceGain, drawPan } from '../shared/source-field';
import { LEAF, STONE, WOOD } from './surfaces';

const RATE_HZ: number = 170;
/** A drop that lands on foliage shakes others loose. */
const CLUSTERING: Clustering = { decaySeconds: 0.077, calmSize: 1, restlessSize: 7 };
/** The amplitude of a 1 mm drop at the nearest distance. */
const AMPLITUDE: number = 0.26;
const DISTANCE_RATIO: number = 3.4;
// Diameters are exponentially distributed (Marshall-Palmer). Smaller drops belong to the patter.
const MIN_DIAMETER_MM: number = 1;
const DIAMETER_SCALE_MM: number = 0.35;
/** Limits the rare drop that is both large and near, which would wake a sleeper. */
const MAX_DROP_GAIN: number = 1.7;
// Under shelter more of the audible drops land on the roof.
const NEAR_WOOD_PROBABILITY: number = 0.088;
const FAR_WOOD_PROBABILITY: number = 0.5;
/** Applies to the drops that miss wood. */
const LEAF_PROBABILITY: number = 0.34;

/** Drops close enough to be heard singly, each with its own size, distance and surface. */
export class NearDrops {
  private readonly impacts: ImpactPool;
  private readonly random: Random;
  private readonly arrivals: ClusterProcess;

  constructor(sampleRate: number, impacts: ImpactPool, random: Random) {
    this.impacts = impacts;
    this.random = random;
    this.arrivals = new ClusterProcess(sampleRate, CLUSTERING, random);
  }

  scheduleBlock(controls: EnvironmentControls, intensity: Intensity): void {
    const random: Random = this.random;
    const dropCount: i32 = this.arrivals.nextEventCount(RATE_HZ * intensity.density, controls.restlessness);
    for (let index: i32 = 0; index < dropCount; index++) {
      const diameterMm: number = MIN_DIAMETER_MM + DIAMETER_SCALE_MM * random.nextExponential();
      const dropGain: number = diameterMm * Math.sqrt(diameterMm) * drawDistanceGain(random, DISTANCE_RATIO);
      const amplitude: number = AMPLITUDE * Math.min(dropGain, MAX_DROP_GAIN);
      this.impacts.startImpact(this.drawSurface(controls.position), random.nextUnit(), amplitude, drawPan(random));
    }
  }

  private drawSurface(position: number): Material {
    const woodProbability: number = interpolateLinear(NEAR_WOOD_PROBABILITY, FAR_WOOD_PROBABILITY, position * position);
    if (this.random.nextUnit() < woodProbability) return WOOD;
    return this.random.nextUnit() < LEAF_PROBABILITY ? LEAF : STONE;
  }
}
