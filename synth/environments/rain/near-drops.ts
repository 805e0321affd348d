import { BLOCK_FRAME_COUNT } from '../../constants';
import { interpolateLinear } from '../../dsp/math';
import { PoissonProcess } from '../../dsp/poisson-process';
import { Random } from '../../dsp/random';
import { EnvironmentControls } from '../environment';
import { ImpactPool, Material } from '../shared/impact-pool';
import { Intensity } from '../shared/intensity';
import { drawDistanceGain, drawPan } from '../shared/source-field';
import { LEAF, STONE, WOOD } from './surfaces';

const RATE_HZ: number = 130;
/** The amplitude of a 1 mm drop at the nearest distance. */
const AMPLITUDE: number = 0.3;
const DISTANCE_RATIO: number = 5;
const FAR_GAIN: number = 0.7;
// Diameters are exponentially distributed (Marshall-Palmer). Smaller drops belong to the patter; larger ones break up.
const MIN_DIAMETER_MM: number = 1;
const MAX_DIAMETER_MM: number = 2.2;
const DIAMETER_SCALE_MM: number = 0.35;
// Under shelter more of the audible drops land on the roof.
const NEAR_WOOD_PROBABILITY: number = 0.1;
const FAR_WOOD_PROBABILITY: number = 0.5;
/** Applies to the drops that miss wood. */
const LEAF_PROBABILITY: number = 0.5;

/** Drops close enough to be heard singly, each with its own size, distance and surface. */
export class NearDrops {
  private readonly blockSeconds: number;
  private readonly impacts: ImpactPool;
  private readonly random: Random;
  private readonly arrivals: PoissonProcess;

  constructor(sampleRate: number, impacts: ImpactPool, random: Random) {
    this.blockSeconds = (BLOCK_FRAME_COUNT as number) / sampleRate;
    this.impacts = impacts;
    this.random = random;
    this.arrivals = new PoissonProcess(random);
  }

  scheduleBlock(controls: EnvironmentControls, intensity: Intensity): void {
    const random: Random = this.random;
    const level: number = AMPLITUDE * intensity.gain * interpolateLinear(1, FAR_GAIN, controls.position);
    const dropCount: i32 = this.arrivals.nextEventCount(RATE_HZ * intensity.density * this.blockSeconds);
    for (let index: i32 = 0; index < dropCount; index++) {
      const diameterMm: number = Math.min(
        MIN_DIAMETER_MM + DIAMETER_SCALE_MM * random.nextExponential(),
        MAX_DIAMETER_MM,
      );
      const amplitude: number = level * diameterMm * Math.sqrt(diameterMm) * drawDistanceGain(random, DISTANCE_RATIO);
      this.impacts.startImpact(this.drawSurface(controls.position), random.nextUnit(), amplitude, drawPan(random));
    }
  }

  private drawSurface(position: number): Material {
    const woodProbability: number = interpolateLinear(NEAR_WOOD_PROBABILITY, FAR_WOOD_PROBABILITY, position * position);
    if (this.random.nextUnit() < woodProbability) return WOOD;
    return this.random.nextUnit() < LEAF_PROBABILITY ? LEAF : STONE;
  }
}
