import { Random } from '../../dsp/random';
import { Environment, EnvironmentControls } from '../environment';
import { BubbleField } from '../shared/bubble-field';
import { BubblePopulation, BubbleScatter } from '../shared/bubble-scatter';
import { MidSideBus } from '../shared/mid-side-bus';
import { Breaker } from './breaker';
import { Foam } from './foam';
import { SurfLevels } from './surf-levels';
import { Swell } from './swell';
import { WaveTrain } from './wave-train';

/** The trickle of water that drains back through sand and pebbles. */
const BACKWASH: BubblePopulation = {
  rateHz: 300,
  amplitude: 0.08,
  distanceRatio: 6,
  medianHz: 1900,
  logDeviation: 0.55,
};

/** Surf on a beach. The waves are envelopes only: however many overlap, they share one generator for each stage. */
export class Ocean implements Environment {
  private readonly waves: WaveTrain;
  private readonly quarterRateBus: MidSideBus;
  private readonly halfRateBus: MidSideBus;
  private readonly bubbles: BubbleField;
  private readonly swell: Swell;
  private readonly breaker: Breaker;
  private readonly foam: Foam;
  private readonly backwash: BubbleScatter;

  constructor(sampleRate: number, random: Random) {
    const quarterRateBus: MidSideBus = new MidSideBus(sampleRate, 4);
    const halfRateBus: MidSideBus = new MidSideBus(sampleRate, 2);
    const bubbles: BubbleField = new BubbleField(sampleRate, quarterRateBus, random.createStream());
    this.quarterRateBus = quarterRateBus;
    this.halfRateBus = halfRateBus;
    this.bubbles = bubbles;
    this.waves = new WaveTrain(sampleRate, random.createStream());
    this.swell = new Swell(quarterRateBus, random.createStream());
    this.breaker = new Breaker(sampleRate, quarterRateBus, random.createStream());
    this.foam = new Foam(sampleRate, halfRateBus, random.createStream());
    this.backwash = new BubbleScatter(sampleRate, BACKWASH, bubbles, random.createStream());
  }

  renderBlock(controls: EnvironmentControls, mid: Float64Array, side: Float64Array): void {
    const levels: SurfLevels = this.waves.levels;
    this.waves.advanceBlock(controls);
    this.bubbles.position = controls.position;
    this.backwash.scheduleBlock(1, 1, levels.backwash.getMeanAmplitude());

    this.swell.addBlock(levels.swell);
    this.breaker.addBlock(controls, levels.breaking);
    this.bubbles.addLargeBubbles();
    this.quarterRateBus.flushBlock(this.halfRateBus.mid, this.halfRateBus.side);
    this.foam.addHiss(controls, levels);
    this.halfRateBus.flushBlock(mid, side);
    this.foam.addFizz(controls, levels, mid, side);
    this.bubbles.addSmallBubbles(mid, side);
  }
}
