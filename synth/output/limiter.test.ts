import { expect, test } from 'vitest';
import { MAX_CLICK_FREE_RATIO, measureClickRatio } from '../../scripts/audio/defects';
import { renderScene } from '../../scripts/audio/scene';
import { measurePeak } from '../../scripts/audio/statistics';
import { SAMPLE_RATE } from '../../scripts/audio/stereo-audio';
import { BLOCK_FRAME_COUNT } from '../constants';
import { Limiter } from './limiter';

const CEILING = 10 ** (-1 / 20);

function createLoudestScene(color) {
  return { nodes: Array(6).fill({ color, level: 1, distance: 0 }), eq: { eqGainsDb: Array(7).fill(12) } };
}

/** Limits constant channels of 0.5 and 0.1, with one sample of `peak` on the left at `peakIndex`. */
function limitPeak(peak, peakIndex) {
  const limiter = new Limiter(SAMPLE_RATE);
  const left = new Float64Array(4 * SAMPLE_RATE).fill(0.5).with(peakIndex, peak);
  const right = new Float64Array(left.length).fill(0.1);
  for (let offset = 0; offset < left.length; offset += BLOCK_FRAME_COUNT) {
    const end = offset + BLOCK_FRAME_COUNT;
    limiter.processBlock(1, 1, left.subarray(offset, end), right.subarray(offset, end));
  }
  return { left: left.subarray(BLOCK_FRAME_COUNT), right: right.subarray(BLOCK_FRAME_COUNT) };
}

test.each([0, 0.66, 1])('holds the loudest mix of color %f at -1 dBFS', (color) => {
  const { left, right } = renderScene(createLoudestScene(color), 5);

  const peak = Math.max(measurePeak(left), measurePeak(right));
  expect(peak).toBeLessThanOrEqual(CEILING);
  expect(peak).toBeGreaterThan(0.98 * CEILING);
});

test('limits without clicks', () => {
  expect(measureClickRatio(renderScene(createLoudestScene(0.33), 5).left)).toBeLessThan(MAX_CLICK_FREE_RATIO);
});

test.each([1024, 1090, 1151])('catches an isolated peak at frame %i', (peakIndex) => {
  expect(measurePeak(limitPeak(-50, peakIndex).left)).toBeLessThanOrEqual(CEILING);
});

test('reduces both channels equally', () => {
  const { left, right } = limitPeak(4, 1000);

  expect(right[1000] / 0.1).toBeCloseTo(left[1000] / 4, 9);
});

test('recovers after a peak', () => {
  expect(limitPeak(4, 1000).left.at(-1)).toBeCloseTo(0.5, 3);
});

test('leaves a signal below the ceiling unchanged', () => {
  expect(new Set(limitPeak(0.85, 1000).left)).toEqual(new Set([0.5, 0.85]));
});
