import { BLOCK_FRAME_COUNT } from '../../constants';
import { interpolateExponential } from '../../dsp/math';
import { Random } from '../../dsp/random';
import { BubblePool } from '../shared/bubble-pool';
import { ImpactPool } from '../shared/impact-pool';
import { Intensity } from '../shared/intensity';
import { drawPan } from '../shared/source-field';
import { PUDDLE, WOOD } from './surfaces';

const MIN_PERIOD_SECONDS: number = 0.5;
const MAX_PERIOD_SECONDS: number = 1.8;
const PERIOD_JITTER: number = 0.45;
const PITCH_JITTER: number = 0.12;
const MIN_DISTANCE_GAIN: number = 0.4;
const MIN_SIZE_GAIN: number = 0.5;
/** The chance after each drop that the water finds another edge, so that no rhythm lasts. */
const RELOCATION_PROBABILITY: number = 0.1;
const IMPACT_AMPLITUDE: number = 0.71;
const PUDDLE_PROBABILITY: number = 0.6;
/** The chance that a drop into a puddle traps a bubble. */
const BUBBLE_PROBABILITY: number = 0.35;
const BUBBLE_AMPLITUDE: number = 0.12;
const BUBBLE_MIN_HZ: number = 1300;
const BUBBLE_MAX_HZ: number = 3400;
const BUBBLE_PITCH_RISE: number = 0.07;

/** Water that collects on an edge and falls on one spot at roughly regular intervals. */
export class Drip {
  private readonly blockSeconds: number;
  private readonly impacts: ImpactPool;
  private readonly bubbles: BubblePool;
  private readonly random: Random;
  private remainingSeconds: number = 0;
  private periodSeconds: number = 0;
  private pitch: number = 0;
  private distanceGain: number = 0;
  private pan: number = 0;
  private isOverPuddle: boolean = false;

  constructor(sampleRate: number, impacts: ImpactPool, bubbles: BubblePool, random: Random) {
    this.blockSeconds = (BLOCK_FRAME_COUNT as number) / sampleRate;
    this.impacts = impacts;
    this.bubbles = bubbles;
    this.random = random;
    this.drawLocation();
    this.remainingSeconds = this.periodSeconds * random.nextUnit();
  }

  scheduleBlock(intensity: Intensity): void {
    // Heavier rain fills the drop sooner, and a gust shakes it loose.
    this.remainingSeconds -= this.blockSeconds * intensity.density * (1 + intensity.gust);
    if (this.remainingSeconds > 0) return;
    this.startDrop();
    if (this.random.nextUnit() < RELOCATION_PROBABILITY) this.drawLocation();
    this.remainingSeconds = this.periodSeconds * (1 + PERIOD_JITTER * this.random.nextBipolar());
  }

  private startDrop(): void {
    const level: number = this.distanceGain * this.random.nextInRange(MIN_SIZE_GAIN, 1);
    const pitch: number = this.pitch + PITCH_JITTER * this.random.nextBipolar();
    this.impacts.startImpact(this.isOverPuddle ? PUDDLE : WOOD, pitch, IMPACT_AMPLITUDE * level, this.pan);
    if (this.isOverPuddle && this.random.nextUnit() < BUBBLE_PROBABILITY) {
      const frequencyHz: number = interpolateExponential(BUBBLE_MIN_HZ, BUBBLE_MAX_HZ, pitch);
      this.bubbles.startBubble(frequencyHz, BUBBLE_PITCH_RISE, BUBBLE_AMPLITUDE * level, this.pan);
    }
  }

  private drawLocation(): void {
    const random: Random = this.random;
    this.periodSeconds = random.nextInRange(MIN_PERIOD_SECONDS, MAX_PERIOD_SECONDS);
    this.pitch = random.nextInRange(PITCH_JITTER, 1 - PITCH_JITTER);
    this.distanceGain = random.nextInRange(MIN_DISTANCE_GAIN, 1);
    this.pan = drawPan(random);
    this.isOverPuddle = random.nextUnit() < PUDDLE_PROBABILITY;
  }
}
