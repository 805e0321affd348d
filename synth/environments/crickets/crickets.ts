import { clampNumber, interpolateLinear } from '../../dsp/math';
import { Random } from '../../dsp/random';
import { Environment, EnvironmentControls } from '../environment';
import { OutdoorField } from '../shared/outdoor-field';
import { Cricket } from './cricket';
import { CRICKET_SITES } from './cricket-sites';
import { FIELD_CRICKET, TREE_CRICKET } from './cricket-species';
import { FarChorus } from './far-chorus';
import { Meadow } from './meadow';

const DECAY_SECONDS: number = 0.45;
const AIR_AMPLITUDE: number = 0.043;
const MIN_CRICKET_COUNT: number = 2;
const MIN_CHORUS_AMPLITUDE: number = 0.008;
const MAX_CHORUS_AMPLITUDE: number = 0.048;
const FAR_CHORUS_ATTENUATION: number = 0.4;

/** A meadow at night. Amount is the population, position its distance, and restlessness how often singers pause. */
export class Crickets implements Environment {
  private readonly field: OutdoorField;
  private readonly meadow: Meadow;
  private readonly fieldCricketChorus: FarChorus;
  private readonly treeCricketChorus: FarChorus;
  private readonly crickets: Cricket[] = [];

  constructor(sampleRate: number, random: Random) {
    const field: OutdoorField = new OutdoorField(sampleRate, random, DECAY_SECONDS);
    this.field = field;
    this.meadow = new Meadow(sampleRate, random);
    this.fieldCricketChorus = new FarChorus(field, random.createStream(), FIELD_CRICKET);
    this.treeCricketChorus = new FarChorus(field, random.createStream(), TREE_CRICKET);
    for (let index: i32 = 0; index < CRICKET_SITES.length; index++) {
      this.crickets.push(new Cricket(field, random.createStream(), CRICKET_SITES[index]));
    }
  }

  renderBlock(controls: EnvironmentControls, mid: Float64Array, side: Float64Array): void {
    this.meadow.advanceBlock(controls);
    const cricketCount: number = interpolateLinear(MIN_CRICKET_COUNT, this.crickets.length as number, controls.amount);
    for (let index: i32 = 0; index < this.crickets.length; index++) {
      this.crickets[index].addBlock(this.meadow, clampNumber(cricketCount - (index as number), 0, 1));
    }
    const chorusAmplitude: number =
      interpolateLinear(MIN_CHORUS_AMPLITUDE, MAX_CHORUS_AMPLITUDE, controls.amount) *
      (1 - FAR_CHORUS_ATTENUATION * controls.position);
    this.fieldCricketChorus.addBlock(this.meadow, chorusAmplitude);
    this.treeCricketChorus.addBlock(this.meadow, chorusAmplitude);
    this.field.renderBlock(controls, AIR_AMPLITUDE, mid, side);
  }
}
