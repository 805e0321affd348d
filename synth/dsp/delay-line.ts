/** A circular buffer. A delay of 0 reads the sample that was written last. */
export class DelayLine {
  readonly samples: Float64Array;
  /** The buffer length, a power of two, minus 1. */
  readonly indexMask: i32;
  /** Where the next sample is written. */
  writeIndex: i32 = 0;

  constructor(maxDelayFrames: i32) {
    let length: i32 = 2;
    while (length < maxDelayFrames + 2) length *= 2;
    this.samples = new Float64Array(length);
    this.indexMask = length - 1;
  }

  writeSample(sample: number): void {
    this.samples[this.writeIndex] = sample;
    this.writeIndex = (this.writeIndex + 1) & this.indexMask;
  }

  readSample(delayFrames: i32): number {
    return this.samples[(this.writeIndex - 1 - delayFrames) & this.indexMask];
  }

  /** Reads a fractional delay by linear interpolation. */
  readInterpolatedSample(delayFrames: number): number {
    const wholeFrames: i32 = Math.floor(delayFrames) as i32;
    const newer: number = this.readSample(wholeFrames);
    return newer + (this.readSample(wholeFrames + 1) - newer) * (delayFrames - (wholeFrames as number));
  }

  resetState(): void {
    this.samples.fill(0);
  }
}
