import { BLOCK_FRAME_COUNT } from '../../constants';
import { getSmoothingCoefficient, interpolateLinear } from '../../dsp/math';
import { PoissonProcess } from '../../dsp/poisson-process';
import { Random } from '../../dsp/random';
import { Fluctuation } from '../shared/fluctuation';
import { MidSideBus } from '../shared/mid-side-bus';
import { TurbulenceBand } from '../shared/turbulence-band';
import { WindField } from './wind-field';

const OPEN_AMPLITUDE: number = 0.0105;
const SHELTERED_AMPLITUDE: number = 0.001;
const OPEN_CENTER_HZ: number = 4600;
const SHELTERED_CENTER_HZ: number = 2400;
const QUALITY_FACTOR: number = 0.7;
const ROLLOFF_HZ: number = 6000;
const LEFT_LAG_SECONDS: number = 0.6;
const RIGHT_LAG_SECONDS: number = 1.1;
const SWAY_RATE_HZ: number = 2.2;
const SWAY_DEPTH: number = 0.25;
const COLLISION_RATE_HZ: number = 40;
const COLLISION_DECAY_SECONDS: number = 0.008;
const COLLISION_GAIN: number = 1.1;

/** The rustle of a tree on each side. Branches take time to start and stop swaying, so it lags the gust. */
export class Leaves {
  private readonly band: TurbulenceBand;
  private readonly leftTree: TreeEnvelope;
  private readonly rightTree: TreeEnvelope;

  constructor(bus: MidSideBus, random: Random) {
    this.band = new TurbulenceBand(bus, random.createStream());
    this.leftTree = new TreeEnvelope(bus.outputSampleRate, random.createStream(), LEFT_LAG_SECONDS);
    this.rightTree = new TreeEnvelope(bus.outputSampleRate, random.createStream(), RIGHT_LAG_SECONDS);
    this.band.setHighShelf(ROLLOFF_HZ, 0);
  }

  addBlock(field: WindField, position: number): void {
    const amplitude: number = interpolateLinear(OPEN_AMPLITUDE, SHELTERED_AMPLITUDE, position);
    this.band.setResonance(interpolateLinear(OPEN_CENTER_HZ, SHELTERED_CENTER_HZ, position), QUALITY_FACTOR);
    this.band.addBlock(
      amplitude * this.leftTree.nextGain(field.speed),
      amplitude * this.rightTree.nextGain(field.speed),
    );
  }
}

class TreeEnvelope {
  private readonly blockSeconds: number;
  private readonly random: Random;
  private readonly sway: Fluctuation;
  private readonly collisions: PoissonProcess;
  private readonly lagCoefficient: number;
  private readonly collisionDecay: number;
  private laggedSpeed: number = 1;
  private collisionEnvelope: number = 0;

  constructor(sampleRate: number, random: Random, lagSeconds: number) {
    this.blockSeconds = (BLOCK_FRAME_COUNT as number) / sampleRate;
    this.random = random;
    this.sway = new Fluctuation(sampleRate, SWAY_RATE_HZ, random);
    this.collisions = new PoissonProcess(random);
    this.lagCoefficient = getSmoothingCoefficient(lagSeconds, 1 / this.blockSeconds);
    this.collisionDecay = Math.exp(-this.blockSeconds / COLLISION_DECAY_SECONDS);
  }

  nextGain(windSpeed: number): number {
    this.laggedSpeed += this.lagCoefficient * (windSpeed - this.laggedSpeed);
    const speed: number = this.laggedSpeed;
    this.collisionEnvelope *= this.collisionDecay;
    if (this.collisions.nextEventCount(COLLISION_RATE_HZ * speed * this.blockSeconds) > 0) {
      const impactSpeed: number = this.random.nextUnit();
      this.collisionEnvelope += COLLISION_GAIN * impactSpeed * impactSpeed;
    }
    const swayGain: number = 1 + SWAY_DEPTH * this.sway.nextValue();
    return speed * speed * speed * swayGain * (1 + this.collisionEnvelope);
  }
}
