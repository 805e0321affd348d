export const SAMPLE_RATE = 48_000;

export type Samples = Float32Array | Float64Array;

export interface StereoAudio {
  left: Float64Array;
  right: Float64Array;
}

/** Returns a view of `samples`, which are at `SAMPLE_RATE`, from `startSeconds` to `endSeconds` or to their end. */
export function sliceSeconds(samples: Float64Array, startSeconds: number, endSeconds = Infinity): Float64Array {
  return samples.subarray(Math.round(startSeconds * SAMPLE_RATE), Math.round(endSeconds * SAMPLE_RATE));
}
