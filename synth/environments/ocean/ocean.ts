import { Random } from '../../dsp/random';
import { Environment, EnvironmentControls } from '../environment';
import { BubbleField } from '../shared/bubble-field';
import { BubbleScatter } from '../shared/bubble-scatter';
import { DualRateBus } from '../shared/dual-rate-bus';
import { BACKWASH } from './backwash';
import { Breaker } from './breaker';
import { Foam } from './foam';
import { SurfLevels } from './surf-levels';
import { Swell } from './swell';
import { WaveTrain } from './wave-train';

/** Surf on a beach. The waves are envelopes only: however many overlap, they share one generator for each stage. */
export class Ocean implements Environment {
  private readonly waves: WaveTrain;
  private readonly buses: DualRateBus;
  private readonly bubbles: BubbleField;
  private readonly swell: Swell;
  private readonly breaker: Breaker;
  private readonly foam: Foam;
  private readonly backwash: BubbleScatter;

  constructor(sampleRate: number, random: Random) {
    const buses: DualRateBus = new DualRateBus(sampleRate);
    const bubbles: BubbleField = new BubbleField(buses.lowBand, random.createStream());
    this.buses = buses;
    this.bubbles = bubbles;
    this.waves = new WaveTrain(sampleRate, random.createStream());
    this.swell = new Swell(buses.lowBand, random.createStream());
    this.breaker = new Breaker(buses.lowBand, random.createStream());
    this.foam = new Foam(buses.fullBand, random.createStream());
    this.backwash = new BubbleScatter(sampleRate, BACKWASH, bubbles, random.createStream());
  }

  renderBlock(controls: EnvironmentControls, mid: Float64Array, side: Float64Array): void {
    const levels: SurfLevels = this.waves.levels;
    this.waves.advanceBlock(controls);
    this.bubbles.setPropagation(controls.position, levels.backwash.getMeanAmplitude());
    this.backwash.scheduleBlock(1, 1);

    this.swell.addBlock(levels.swell);
    this.breaker.addBlock(controls, levels.breaking);
    this.bubbles.addLargeBubbles();
    this.buses.upsampleLowBand();
    this.foam.addBlock(controls, levels);
    this.buses.fullBand.flushBlock(mid, side);
    this.bubbles.addSmallBubbles(mid, side);
  }
}
