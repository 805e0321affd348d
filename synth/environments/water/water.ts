import { interpolateLinear } from '../../dsp/math';
import { Random } from '../../dsp/random';
import { Environment, EnvironmentControls } from '../environment';
import { BubbleField } from '../shared/bubble-field';
import { BubbleScatter } from '../shared/bubble-scatter';
import { DualRateBus } from '../shared/dual-rate-bus';
import { Intensity, IntensityResponse } from '../shared/intensity';
import { OutdoorReverb } from '../shared/outdoor-reverb';
import { getFrequencyFactor } from './bubble-size';
import { Gurgle } from './gurgle';
import { RIPPLES } from './ripples';
import { Spray } from './spray';
import { Turbulence } from './turbulence';

const RESPONSE: IntensityResponse = {
  gainDb: 2.1,
  amountRangeDb: 3,
  positionRangeDb: -3,
  densityLogRange: 0.7,
  gustDepth: 0.4,
};
const GURGLE_COUNT: i32 = 4;
const REVERB_DECAY_SECONDS: number = 0.45;
const NEAR_REVERB_SEND: number = 0.15;
const FAR_REVERB_SEND: number = 0.6;

/** A stream over stones: gurgles, ripples and spray above the rush of turbulent flow. */
export class Water implements Environment {
  private readonly intensity: Intensity;
  private readonly buses: DualRateBus;
  private readonly reverb: OutdoorReverb;
  private readonly bubbles: BubbleField;
  private readonly turbulence: Turbulence;
  private readonly ripples: BubbleScatter;
  private readonly spray: Spray;
  private readonly gurgles: Gurgle[] = [];

  constructor(sampleRate: number, random: Random) {
    const buses: DualRateBus = new DualRateBus(sampleRate);
    const bubbles: BubbleField = new BubbleField(buses.lowBand, random.createStream());
    this.buses = buses;
    this.bubbles = bubbles;
    this.reverb = new OutdoorReverb(buses.lowBand, REVERB_DECAY_SECONDS);
    this.intensity = new Intensity(sampleRate, RESPONSE, random.createStream());
    this.turbulence = new Turbulence(buses.fullBand, random.createStream());
    this.ripples = new BubbleScatter(sampleRate, RIPPLES, bubbles, random.createStream());
    this.spray = new Spray(buses.fullBand, bubbles, random.createStream());
    for (let index: i32 = 0; index < GURGLE_COUNT; index++) {
      const pitch: number = (index as number) / ((GURGLE_COUNT - 1) as number);
      this.gurgles.push(new Gurgle(sampleRate, pitch, bubbles, random.createStream()));
    }
  }

  renderBlock(controls: EnvironmentControls, mid: Float64Array, side: Float64Array): void {
    const intensity: Intensity = this.intensity;
    intensity.advanceBlock(controls);
    this.bubbles.setPropagation(controls.position, intensity.gain);
    this.spray.scheduleBubbles(intensity);
    this.ripples.scheduleBlock(intensity.density, getFrequencyFactor(intensity));
    for (let index: i32 = 0; index < GURGLE_COUNT; index++) this.gurgles[index].scheduleBlock(controls, intensity);

    this.bubbles.addLargeBubbles();
    this.addReflections(interpolateLinear(NEAR_REVERB_SEND, FAR_REVERB_SEND, controls.position));
    this.buses.upsampleLowBand();
    this.turbulence.addBlock(controls, intensity);
    this.spray.addDroplets(controls, intensity);
    this.buses.fullBand.flushBlock(mid, side);
    this.bubbles.addSmallBubbles(mid, side);
  }

  /** Scatters the large bubbles off the banks. Without reflections they are bare sine sweeps. */
  private addReflections(sendGain: number): void {
    const source: Float64Array = this.buses.lowBand.mid;
    const input: Float64Array = this.reverb.input;
    const frameCount: i32 = this.buses.lowBand.frameCount;
    for (let index: i32 = 0; index < frameCount; index++) input[index] = sendGain * source[index];
    this.reverb.addBlock();
  }
}
