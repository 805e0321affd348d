import { MAX_NODE_COUNT } from '../constants';
import { Random } from '../dsp/random';
import { NoiseLoudness } from '../noise/noise-loudness';
import { EarResponseTable } from '../spatial/ear-response';
import { Listener } from '../spatial/listener';
import { MixBus } from '../spatial/mix-bus';
import { NodeSlot } from './node-slot';
import { Voice } from './voice';

/** All node slots. */
export class NodeMixer {
  private readonly slots: NodeSlot[] = [];

  constructor(sampleRate: number, random: Random) {
    const noiseLoudness = new NoiseLoudness(sampleRate);
    const earResponses = new EarResponseTable(sampleRate);
    for (let index: i32 = 0; index < MAX_NODE_COUNT; index++) {
      const firstVoice = new Voice(sampleRate, random.createStream(), noiseLoudness, earResponses);
      const secondVoice = new Voice(sampleRate, random.createStream(), noiseLoudness, earResponses);
      this.slots.push(new NodeSlot(index, firstVoice, secondVoice));
    }
  }

  applyParameters(parameters: Float64Array): void {
    for (let index: i32 = 0; index < MAX_NODE_COUNT; index++) this.slots[index].applyParameters(parameters);
  }

  jumpToTargets(): void {
    for (let index: i32 = 0; index < MAX_NODE_COUNT; index++) this.slots[index].jumpToTargets();
  }

  /** Adds one block to `bus`. Returns false when no node made a sound. */
  addBlock(listener: Listener, bus: MixBus): boolean {
    const isCrossfading: boolean = this.isAnySlotReleasing();
    let hasSound: boolean = false;
    for (let index: i32 = 0; index < MAX_NODE_COUNT; index++) {
      if (this.slots[index].addBlock(isCrossfading, listener, bus)) hasSound = true;
    }
    return hasSound;
  }

  writeStatus(status: Float64Array): void {
    for (let index: i32 = 0; index < MAX_NODE_COUNT; index++) this.slots[index].writeStatus(status);
  }

  private isAnySlotReleasing(): boolean {
    for (let index: i32 = 0; index < MAX_NODE_COUNT; index++) {
      if (this.slots[index].isReleasing()) return true;
    }
    return false;
  }
}
