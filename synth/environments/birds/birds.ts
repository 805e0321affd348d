import { interpolateLinear } from '../../dsp/math';
import { Random } from '../../dsp/random';
import { Environment, EnvironmentControls } from '../environment';
import { OutdoorField } from '../shared/outdoor-field';
import { Bird } from './bird';
import { TERRITORIES } from './territories';
import { Woodland } from './woodland';

const DECAY_SECONDS: number = 0.85;
const AIR_AMPLITUDE: number = 0.022;
const NEARBY_DISTANCE_METERS: number = 30;
const MIN_REPLY_PROBABILITY: number = 0.05;
const MAX_REPLY_PROBABILITY: number = 0.45;

/** A woodland. Amount is how often birds sing, position their distance, and restlessness how much songs cluster. */
export class Birds implements Environment {
  private readonly random: Random;
  private readonly field: OutdoorField;
  private readonly woodland: Woodland;
  private readonly birds: Bird[] = [];

  constructor(sampleRate: number, random: Random) {
    const field: OutdoorField = new OutdoorField(sampleRate, random, DECAY_SECONDS);
    this.random = random.createStream();
    this.field = field;
    this.woodland = new Woodland(sampleRate, random);
    for (let index: i32 = 0; index < TERRITORIES.length; index++) {
      this.birds.push(new Bird(field, random.createStream(), TERRITORIES[index]));
    }
    // The first song starts at once, so that selecting the environment is audible.
    this.birds[0].scheduleReply();
  }

  renderBlock(controls: EnvironmentControls, mid: Float64Array, side: Float64Array): void {
    this.woodland.advanceBlock(controls, this.countNearbySingers());
    for (let index: i32 = 0; index < this.birds.length; index++) {
      const hasSongEnded: boolean = this.birds[index].addBlock(this.woodland);
      if (hasSongEnded) this.scheduleReply(index, controls.restlessness);
    }
    this.field.renderBlock(controls, AIR_AMPLITUDE, mid, side);
  }

  private countNearbySingers(): i32 {
    let singerCount: i32 = 0;
    for (let index: i32 = 0; index < this.birds.length; index++) {
      if (this.birds[index].isSinging && TERRITORIES[index].distanceMeters < NEARBY_DISTANCE_METERS) singerCount++;
    }
    return singerCount;
  }

  private scheduleReply(singerIndex: i32, restlessness: number): void {
    if (this.random.nextUnit() >= interpolateLinear(MIN_REPLY_PROBABILITY, MAX_REPLY_PROBABILITY, restlessness)) return;
    this.birds[TERRITORIES[singerIndex].rivalIndex].scheduleReply();
  }
}
