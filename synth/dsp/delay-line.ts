/** A circular buffer whose length is a power of two. Its owner reads and writes `samples` in its own loop. */
export class DelayLine {
  readonly samples: Float64Array;
  /** The buffer length minus 1. */
  readonly indexMask: i32;
  /** Where the next sample is written. */
  writeIndex: i32 = 0;

  constructor(maxDelayFrames: i32) {
    let length: i32 = 2;
    while (length < maxDelayFrames + 2) length *= 2;
    this.samples = new Float64Array(length);
    this.indexMask = length - 1;
  }
}
