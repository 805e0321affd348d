import { BLOCK_FRAME_COUNT } from '../../constants';
import { Random } from '../../dsp/random';
import { Environment, EnvironmentControls } from '../environment';
import { BubblePool } from '../shared/bubble-pool';
import { FullRateBus } from '../shared/full-rate-bus';
import { ImpactPool } from '../shared/impact-pool';
import { Intensity, IntensityResponse } from '../shared/intensity';
import { Drip } from './drip';
import { NearDrops } from './near-drops';
import { Patter } from './patter';
import { Wash } from './wash';

const RESPONSE: IntensityResponse = {
  gainDb: 1.3,
  amountRangeDb: 2,
  positionRangeDb: -2,
  densityLogRange: 1,
  gustDepth: 0.5,
};
const DRIP_COUNT: i32 = 4;
const IMPACT_VOICE_COUNT: i32 = 16;
const MAX_IMPACT_PEAK: number = 0.6;

/** Rain in a garden, in layers by distance: wash, patter, near drops and drips. */
export class Rain implements Environment {
  private readonly intensity: Intensity;
  private readonly bus: FullRateBus;
  private readonly impacts: ImpactPool;
  private readonly bubbles: BubblePool;
  private readonly wash: Wash;
  private readonly patter: Patter;
  private readonly nearDrops: NearDrops;
  private readonly drips: Drip[] = [];

  constructor(sampleRate: number, random: Random) {
    const bus: FullRateBus = new FullRateBus(sampleRate);
    const impacts: ImpactPool = new ImpactPool(sampleRate, IMPACT_VOICE_COUNT, MAX_IMPACT_PEAK, random.createStream());
    this.bus = bus;
    this.impacts = impacts;
    this.bubbles = new BubblePool(sampleRate, BLOCK_FRAME_COUNT, DRIP_COUNT, random.createStream());
    this.intensity = new Intensity(sampleRate, RESPONSE, random.createStream());
    this.wash = new Wash(bus, random.createStream());
    this.patter = new Patter(bus, random.createStream());
    this.nearDrops = new NearDrops(sampleRate, impacts, random.createStream());
    for (let index: i32 = 0; index < DRIP_COUNT; index++) {
      this.drips.push(new Drip(sampleRate, impacts, this.bubbles, random.createStream()));
    }
  }

  renderBlock(controls: EnvironmentControls, mid: Float64Array, side: Float64Array): void {
    const intensity: Intensity = this.intensity;
    intensity.advanceBlock(controls);
    this.impacts.setPropagation(controls.position, intensity.gain);
    this.bubbles.setPropagation(controls.position, intensity.gain);
    this.nearDrops.scheduleBlock(controls, intensity);
    for (let index: i32 = 0; index < DRIP_COUNT; index++) this.drips[index].scheduleBlock(intensity);

    this.wash.addBlock(controls, intensity);
    this.patter.addBlock(controls, intensity);
    this.bus.flushBlock(mid, side);
    this.impacts.addBlock(mid, side);
    this.bubbles.addBlock(mid, side);
  }
}
