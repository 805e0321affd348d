import { interpolateLinear } from '../../dsp/math';
import { Random } from '../../dsp/random';
import { Environment, EnvironmentControls } from '../environment';
import { BubbleField } from '../shared/bubble-field';
import { BubblePopulation, BubbleScatter } from '../shared/bubble-scatter';
import { Intensity, IntensityResponse } from '../shared/intensity';
import { MidSideBus } from '../shared/mid-side-bus';
import { OutdoorReverb } from '../shared/outdoor-reverb';
import { getFrequencyFactor } from './bubble-size';
import { Gurgle } from './gurgle';
import { Spray } from './spray';
import { Turbulence } from './turbulence';

const RESPONSE: IntensityResponse = {
  gainDb: 0,
  amountRangeDb: 3,
  positionRangeDb: -3,
  densityLogRange: 1,
  gustDepth: 0.55,
};
const RIPPLES: BubblePopulation = {
  rateHz: 450,
  amplitude: 0.25,
  distanceRatio: 10,
  medianHz: 2200,
  logDeviation: 0.6,
};
const GURGLE_COUNT: i32 = 4;
const REVERB_DECAY_SECONDS: number = 0.45;
const NEAR_REVERB_SEND: number = 0.25;
const FAR_REVERB_SEND: number = 0.8;

/** A stream over stones: gurgles, ripples and spray above the rush of turbulent flow. */
export class Water implements Environment {
  private readonly intensity: Intensity;
  private readonly quarterRateBus: MidSideBus;
  private readonly halfRateBus: MidSideBus;
  private readonly reverb: OutdoorReverb;
  private readonly bubbles: BubbleField;
  private readonly turbulence: Turbulence;
  private readonly ripples: BubbleScatter;
  private readonly spray: Spray;
  private readonly gurgles: Gurgle[] = [];

  constructor(sampleRate: number, random: Random) {
    const quarterRateBus: MidSideBus = new MidSideBus(sampleRate, 4);
    const halfRateBus: MidSideBus = new MidSideBus(sampleRate, 2);
    const bubbles: BubbleField = new BubbleField(sampleRate, quarterRateBus, random.createStream());
    this.quarterRateBus = quarterRateBus;
    this.halfRateBus = halfRateBus;
    this.bubbles = bubbles;
    this.reverb = new OutdoorReverb(quarterRateBus, REVERB_DECAY_SECONDS);
    this.intensity = new Intensity(sampleRate, RESPONSE, random.createStream());
    this.turbulence = new Turbulence(halfRateBus, random.createStream());
    this.ripples = new BubbleScatter(sampleRate, RIPPLES, bubbles, random.createStream());
    this.spray = new Spray(sampleRate, random.createStream());
    for (let index: i32 = 0; index < GURGLE_COUNT; index++) {
      const pitch: number = (index as number) / ((GURGLE_COUNT - 1) as number);
      this.gurgles.push(new Gurgle(sampleRate, pitch, bubbles, random.createStream()));
    }
  }

  renderBlock(controls: EnvironmentControls, mid: Float64Array, side: Float64Array): void {
    const intensity: Intensity = this.intensity;
    intensity.advanceBlock(controls);
    this.bubbles.position = controls.position;
    this.ripples.scheduleBlock(intensity.density, getFrequencyFactor(intensity), intensity.gain);
    for (let index: i32 = 0; index < GURGLE_COUNT; index++) this.gurgles[index].scheduleBlock(controls, intensity);

    this.bubbles.addLargeBubbles();
    this.addReflections(interpolateLinear(NEAR_REVERB_SEND, FAR_REVERB_SEND, controls.position));
    this.quarterRateBus.flushBlock(this.halfRateBus.mid, this.halfRateBus.side);
    this.turbulence.addBlock(controls, intensity);
    this.halfRateBus.flushBlock(mid, side);
    this.bubbles.addSmallBubbles(mid, side);
    this.spray.addBlock(controls, intensity, mid, side);
  }

  /** Scatters the large bubbles off the banks. Without reflections they are bare sine sweeps. */
  private addReflections(sendGain: number): void {
    const source: Float64Array = this.quarterRateBus.mid;
    const input: Float64Array = this.reverb.input;
    const frameCount: i32 = this.quarterRateBus.frameCount;
    for (let index: i32 = 0; index < frameCount; index++) input[index] = sendGain * source[index];
    this.reverb.addBlock();
  }
}
