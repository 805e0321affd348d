import { Random } from '../../dsp/random';

/** A transient ends at this amplitude, where the continuous layers mask its truncation. */
const MASKED_AMPLITUDE: number = 0.004;

/** Returns the number of time constants in which an exponential decay from `amplitude` becomes inaudible. */
export function getAudibleTimeConstantCount(amplitude: number): number {
  return amplitude > MASKED_AMPLITUDE ? Math.log(amplitude / MASKED_AMPLITUDE) : 0;
}

/** A short sound that may span several blocks. */
export abstract class Transient {
  startIndex: i32 = 0;
  remainingFrameCount: i32 = 0;

  abstract addFrames(mid: Float64Array, side: Float64Array, startIndex: i32, endIndex: i32): void;
}

/** A fixed set of voices, of which only the active ones cost time. */
export class TransientPool<Voice extends Transient> {
  protected readonly random: Random;
  protected position: number = 0;
  protected gain: number = 1;
  private readonly blockFrameCount: i32;
  /** The first `activeCount` voices are active. */
  private readonly voices: Voice[] = [];
  private activeCount: i32 = 0;

  constructor(blockFrameCount: i32, random: Random) {
    this.blockFrameCount = blockFrameCount;
    this.random = random;
  }

  /**
   * Applies to transients that start later. `position` attenuates them by frequency. `gain` scales them but not their
   * duration, because the layers that mask their tails scale alike.
   */
  setPropagation(position: number, gain: number): void {
    this.position = position;
    this.gain = gain;
  }

  /** Allocates, so call it only in constructors. */
  protected addVoice(voice: Voice): void {
    this.voices.push(voice);
  }

  protected hasIdleVoice(): boolean {
    return this.activeCount < this.voices.length;
  }

  /** Returns an idle voice, which plays `frameCount` frames from a random frame of the next block. */
  protected activateVoice(frameCount: number): Voice {
    const voice: Voice = this.voices[this.activeCount];
    this.activeCount++;
    voice.startIndex = this.random.nextIndex(this.blockFrameCount);
    voice.remainingFrameCount = Math.floor(frameCount) as i32;
    return voice;
  }

  addBlock(mid: Float64Array, side: Float64Array): void {
    const voices: Voice[] = this.voices;
    for (let voiceIndex: i32 = this.activeCount - 1; voiceIndex >= 0; voiceIndex--) {
      const voice: Voice = voices[voiceIndex];
      const endIndex: i32 = voice.startIndex + voice.remainingFrameCount;
      const isEnding: boolean = endIndex <= this.blockFrameCount;
      voice.addFrames(mid, side, voice.startIndex, isEnding ? endIndex : this.blockFrameCount);
      voice.startIndex = 0;
      voice.remainingFrameCount = endIndex - this.blockFrameCount;
      if (isEnding) {
        this.activeCount--;
        voices[voiceIndex] = voices[this.activeCount];
        voices[this.activeCount] = voice;
      }
    }
  }
}
