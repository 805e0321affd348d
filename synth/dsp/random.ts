const INTEGER_TO_BIPOLAR: number = 1.0 / 2147483648.0;
const GOLDEN_RATIO_INCREMENT: i32 = 0x61c88647;

function hashInteger(value: i32): i32 {
  let hash: i32 = value;
  for (let round: i32 = 0; round < 4; round++) {
    hash = (hash + GOLDEN_RATIO_INCREMENT + (hash << 10)) | 0;
    hash ^= hash >>> 6;
    hash = (hash + (hash << 3)) | 0;
    hash ^= hash >>> 15;
  }
  return hash;
}

function getNextWord(oldestWord: i32, newestWord: i32): i32 {
  const shifted: i32 = oldestWord ^ (oldestWord << 11);
  return newestWord ^ (newestWord >>> 19) ^ shifted ^ (shifted >>> 8);
}

/** Marsaglia's xorshift128 generator. Its period is 2^128 - 1. */
export class Random {
  private state0: i32;
  private state1: i32;
  private state2: i32;
  private state3: i32;

  constructor(seed: i32) {
    this.state0 = hashInteger(seed);
    this.state1 = hashInteger(this.state0);
    this.state2 = hashInteger(this.state1);
    // The all-zero state is a fixed point.
    this.state3 = hashInteger(this.state2) | 1;
  }

  /** Creates an independent stream. It allocates, so call it only in constructors. */
  createStream(): Random {
    return new Random(this.nextInteger());
  }

  /** Returns 32 uniformly distributed bits. */
  nextInteger(): i32 {
    const next: i32 = getNextWord(this.state0, this.state3);
    this.state0 = this.state1;
    this.state1 = this.state2;
    this.state2 = this.state3;
    this.state3 = next;
    return next;
  }

  /** Returns a uniform value in [-1, 1). */
  nextBipolar(): number {
    return (this.nextInteger() as number) * INTEGER_TO_BIPOLAR;
  }

  /** Returns a uniform value in [0, 1). */
  nextUnit(): number {
    return 0.5 * this.nextBipolar() + 0.5;
  }

  /** Returns a uniform value in [`minimum`, `maximum`). */
  nextInRange(minimum: number, maximum: number): number {
    return minimum + (maximum - minimum) * this.nextUnit();
  }

  /** Returns a uniform integer in [0, `count`). */
  nextIndex(count: i32): i32 {
    return Math.floor(this.nextUnit() * (count as number)) as i32;
  }

  /** Returns an exponentially distributed value with mean 1: the interval of a Poisson process with rate 1. */
  nextExponential(): number {
    return -Math.log(1 - this.nextUnit());
  }

  /** Returns an approximately normal value with variance 1, bounded to (-3, 3). */
  nextNormal(): number {
    return this.nextBipolar() + this.nextBipolar() + this.nextBipolar();
  }

  /** Overwrites `samples` with uniform white noise of peak `amplitude`. Its length must be a multiple of 8. */
  fillNoise(samples: Float64Array, amplitude: number): void {
    const scale: number = amplitude * INTEGER_TO_BIPOLAR;
    const sampleCount: i32 = samples.length;
    let state0: i32 = this.state0;
    let state1: i32 = this.state1;
    let state2: i32 = this.state2;
    let state3: i32 = this.state3;
    // Four steps per iteration replace every state word once, so the words need no rotation.
    for (let index: i32 = 0; index < sampleCount; index += 8) {
      state0 = getNextWord(state0, state3);
      state1 = getNextWord(state1, state0);
      state2 = getNextWord(state2, state1);
      state3 = getNextWord(state3, state2);
      // Each half of a word supplies the top 16 bits of one sample.
      samples[index] = (state0 as number) * scale;
      samples[index + 1] = ((state0 << 16) as number) * scale;
      samples[index + 2] = (state1 as number) * scale;
      samples[index + 3] = ((state1 << 16) as number) * scale;
      samples[index + 4] = (state2 as number) * scale;
      samples[index + 5] = ((state2 << 16) as number) * scale;
      samples[index + 6] = (state3 as number) * scale;
      samples[index + 7] = ((state3 << 16) as number) * scale;
    }
    this.state0 = state0;
    this.state1 = state1;
    this.state2 = state2;
    this.state3 = state3;
  }
}
