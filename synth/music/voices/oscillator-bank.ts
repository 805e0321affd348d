import { INTERNAL_BLOCK_FRAME_COUNT } from '../rates';
import { SineOscillator } from './sine-oscillator';

/** A recurrence is latency-bound, so this many share a loop, and with it each access to the output. */
const GROUP_SIZE: i32 = 4;

/** Sums the oscillators that are audible in one channel during the current tick. */
export class OscillatorBank {
  readonly samples: Float64Array = new Float64Array(INTERNAL_BLOCK_FRAME_COUNT);
  private readonly oscillators: SineOscillator[] = [];
  /** Fills the last group. */
  private readonly silentOscillator: SineOscillator = new SineOscillator();
  private oscillatorCount: i32 = 0;

  constructor(capacity: i32) {
    for (let index: i32 = 0; index < capacity + GROUP_SIZE; index++) this.oscillators.push(this.silentOscillator);
  }

  removeOscillators(): void {
    this.oscillatorCount = 0;
  }

  addOscillator(oscillator: SineOscillator): void {
    this.oscillators[this.oscillatorCount++] = oscillator;
  }

  /** Overwrites `samples`. */
  renderBlock(): void {
    for (let index: i32 = this.oscillatorCount; index % GROUP_SIZE !== 0; index++) {
      this.oscillators[index] = this.silentOscillator;
    }
    this.samples.fill(0);
    for (let index: i32 = 0; index < this.oscillatorCount; index += GROUP_SIZE) this.addGroup(index);
  }

  private addGroup(firstIndex: i32): void {
    const samples: Float64Array = this.samples;
    const oscillator0: SineOscillator = this.oscillators[firstIndex];
    const oscillator1: SineOscillator = this.oscillators[firstIndex + 1];
    const oscillator2: SineOscillator = this.oscillators[firstIndex + 2];
    const oscillator3: SineOscillator = this.oscillators[firstIndex + 3];
    const coefficient0: number = oscillator0.coefficient;
    const coefficient1: number = oscillator1.coefficient;
    const coefficient2: number = oscillator2.coefficient;
    const coefficient3: number = oscillator3.coefficient;
    const gainStep0: number = oscillator0.gainStep;
    const gainStep1: number = oscillator1.gainStep;
    const gainStep2: number = oscillator2.gainStep;
    const gainStep3: number = oscillator3.gainStep;
    let gain0: number = oscillator0.gain;
    let gain1: number = oscillator1.gain;
    let gain2: number = oscillator2.gain;
    let gain3: number = oscillator3.gain;
    let even0: number = oscillator0.previousSample;
    let even1: number = oscillator1.previousSample;
    let even2: number = oscillator2.previousSample;
    let even3: number = oscillator3.previousSample;
    let odd0: number = oscillator0.latestSample;
    let odd1: number = oscillator1.latestSample;
    let odd2: number = oscillator2.latestSample;
    let odd3: number = oscillator3.latestSample;
    // Two frames per iteration replace both state values once, so they need no swap.
    for (let index: i32 = 0; index < INTERNAL_BLOCK_FRAME_COUNT; index += 2) {
      even0 = coefficient0 * odd0 - even0;
      even1 = coefficient1 * odd1 - even1;
      even2 = coefficient2 * odd2 - even2;
      even3 = coefficient3 * odd3 - even3;
      gain0 += gainStep0;
      gain1 += gainStep1;
      gain2 += gainStep2;
      gain3 += gainStep3;
      samples[index] += gain0 * even0 + gain1 * even1 + gain2 * even2 + gain3 * even3;
      odd0 = coefficient0 * even0 - odd0;
      odd1 = coefficient1 * even1 - odd1;
      odd2 = coefficient2 * even2 - odd2;
      odd3 = coefficient3 * even3 - odd3;
      gain0 += gainStep0;
      gain1 += gainStep1;
      gain2 += gainStep2;
      gain3 += gainStep3;
      samples[index + 1] += gain0 * odd0 + gain1 * odd1 + gain2 * odd2 + gain3 * odd3;
    }
    oscillator0.storeState(even0, odd0, gain0);
    oscillator1.storeState(even1, odd1, gain1);
    oscillator2.storeState(even2, odd2, gain2);
    oscillator3.storeState(even3, odd3, gain3);
  }
}
