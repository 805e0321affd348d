import { BLOCK_FRAME_COUNT } from '../constants';

/** The oscillators run at the sample rate divided by this factor. */
export const UPSAMPLING_FACTOR: i32 = 4;
export const INTERNAL_BLOCK_FRAME_COUNT: i32 = BLOCK_FRAME_COUNT / UPSAMPLING_FACTOR;

/** Notes and partials update once per tick: 21 ms at 48 kHz. Amplitudes ramp linearly between ticks. */
export const TICK_BLOCK_COUNT: i32 = 8;

export function getTickSeconds(sampleRate: number): number {
  return ((TICK_BLOCK_COUNT * BLOCK_FRAME_COUNT) as number) / sampleRate;
}
