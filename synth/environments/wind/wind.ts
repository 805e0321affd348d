import { Random } from '../../dsp/random';
import { Environment, EnvironmentControls } from '../environment';
import { MidSideBus } from '../shared/mid-side-bus';
import { AeolianTone } from './aeolian-tone';
import { Leaves } from './leaves';
import { WindAirflow } from './wind-airflow';
import { WindBody } from './wind-body';
import { WindField } from './wind-field';

const THICK_TWIG_DIAMETER_METERS: number = 0.0038;
const THIN_TWIG_DIAMETER_METERS: number = 0.0023;

/** Wind among trees. Amount is the mean speed, position the shelter, and restlessness the gustiness. */
export class Wind implements Environment {
  private readonly field: WindField;
  private readonly quarterRateBus: MidSideBus;
  private readonly halfRateBus: MidSideBus;
  private readonly body: WindBody;
  private readonly lowTone: AeolianTone;
  private readonly highTone: AeolianTone;
  private readonly airflow: WindAirflow;
  private readonly leaves: Leaves;

  constructor(sampleRate: number, random: Random) {
    const quarterRateBus: MidSideBus = new MidSideBus(sampleRate, 4);
    const halfRateBus: MidSideBus = new MidSideBus(sampleRate, 2);
    this.field = new WindField(sampleRate, random);
    this.quarterRateBus = quarterRateBus;
    this.halfRateBus = halfRateBus;
    this.body = new WindBody(quarterRateBus, random);
    this.lowTone = new AeolianTone(quarterRateBus, random, THICK_TWIG_DIAMETER_METERS);
    this.highTone = new AeolianTone(quarterRateBus, random, THIN_TWIG_DIAMETER_METERS);
    this.airflow = new WindAirflow(halfRateBus, random);
    this.leaves = new Leaves(halfRateBus, random);
  }

  renderBlock(controls: EnvironmentControls, mid: Float64Array, side: Float64Array): void {
    this.field.advanceBlock(controls);
    this.body.addBlock(this.field, controls.position);
    this.lowTone.addBlock(this.field);
    this.highTone.addBlock(this.field);
    this.quarterRateBus.flushBlock(this.halfRateBus.mid, this.halfRateBus.side);
    this.airflow.addBlock(this.field, controls.position);
    this.leaves.addBlock(this.field, controls.position);
    this.halfRateBus.flushBlock(mid, side);
  }
}
