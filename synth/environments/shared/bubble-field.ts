import { BLOCK_FRAME_COUNT } from '../../constants';
import { Random } from '../../dsp/random';
import { BubblePool } from './bubble-pool';
import { MidSideBus } from './mid-side-bus';

const LARGE_VOICE_COUNT: i32 = 28;
const SMALL_VOICE_COUNT: i32 = 10;
/** A bubble that starts below this fraction of the bus's rate stays in the upsampler's passband as it rises. */
const MAX_BUS_FREQUENCY_RATIO: number = 0.25;
const MAX_PITCH_RISE: number = 0.084;

/** Bubbles of all sizes at random depths. Large ones ring for long, so they render on a bus at a low rate. */
export class BubbleField {
  private readonly bus: MidSideBus;
  private readonly random: Random;
  private readonly largeBubbles: BubblePool;
  private readonly smallBubbles: BubblePool;

  constructor(bus: MidSideBus, random: Random) {
    this.bus = bus;
    this.random = random;
    this.largeBubbles = new BubblePool(bus.sampleRate, bus.frameCount, LARGE_VOICE_COUNT, random);
    this.smallBubbles = new BubblePool(bus.outputSampleRate, BLOCK_FRAME_COUNT, SMALL_VOICE_COUNT, random);
  }

  setPropagation(position: number, gain: number): void {
    this.largeBubbles.setPropagation(position, gain);
    this.smallBubbles.setPropagation(position, gain);
  }

  startBubble(frequencyHz: number, amplitude: number, pan: number): void {
    // Only the few bubbles that form just under the surface rise much in pitch.
    const shallowness: number = this.random.nextUnit();
    const pitchRise: number = MAX_PITCH_RISE * shallowness * shallowness;
    const isLarge: boolean = frequencyHz < MAX_BUS_FREQUENCY_RATIO * this.bus.sampleRate;
    const pool: BubblePool = isLarge ? this.largeBubbles : this.smallBubbles;
    pool.startBubble(frequencyHz, pitchRise, amplitude, pan);
  }

  /** Adds one block to the bus. */
  addLargeBubbles(): void {
    this.largeBubbles.addBlock(this.bus.mid, this.bus.side);
  }

  /** Adds one block at the output rate. */
  addSmallBubbles(mid: Float64Array, side: Float64Array): void {
    this.smallBubbles.addBlock(mid, side);
  }
}
