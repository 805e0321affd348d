import { measureRepetition } from '../audio/defects';

const DECIMATED_SAMPLE_COUNT = 2 ** 18;
const MIN_DECIMATED_LAG = 1024;
/** About one sample in 4,096 has these bits clear and starts a fingerprint. */
const ANCHOR_MASK = 0xfff;
const FINGERPRINT_LENGTH = 4;

/** Finds repetition in a stream that is too long to keep. */
export class RepetitionDetector {
  /** Counts sample sequences that recur exactly. The samples choose the anchors, so the lag can be any. */
  repeatedSegmentCount = 0;
  private readonly fingerprints = new Set<string>();
  private readonly decimatedSamples: number[] = [];
  private readonly stride: number;
  private nextDecimatedIndex = 0;

  constructor(totalSampleCount: number) {
    this.stride = 2 ** Math.max(0, Math.ceil(Math.log2(totalSampleCount / DECIMATED_SAMPLE_COUNT)));
  }

  addSamples(samples: Float32Array): void {
    const words = new Int32Array(samples.buffer, samples.byteOffset, samples.length);
    for (let index = 0; index + FINGERPRINT_LENGTH <= words.length; index++) {
      if (((words[index] ?? 0) & ANCHOR_MASK) !== 0 || samples[index] === 0) continue;
      const fingerprint = words.subarray(index, index + FINGERPRINT_LENGTH).join();
      if (this.fingerprints.has(fingerprint)) this.repeatedSegmentCount++;
      this.fingerprints.add(fingerprint);
    }
    for (; this.nextDecimatedIndex < samples.length; this.nextDecimatedIndex += this.stride) {
      this.decimatedSamples.push(samples[this.nextDecimatedIndex] ?? 0);
    }
    this.nextDecimatedIndex -= samples.length;
  }

  /** Returns the peak autocorrelation of the decimated stream, which also reveals a loop beneath other sound. */
  measureAutocorrelation(): number {
    return measureRepetition(Float64Array.from(this.decimatedSamples), MIN_DECIMATED_LAG);
  }
}
