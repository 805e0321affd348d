import { SPECTRUM_BAND_COUNT, SPECTRUM_FLOOR_DB } from '@synth/constants';
import { expect, test } from 'vitest';
import { advanceSpectrumDisplay, EMPTY_SPECTRUM_DISPLAY } from './spectrum-display';

function getSettledHeights(getBandDb) {
  const bandsDb = Array.from({ length: SPECTRUM_BAND_COUNT }, (_, index) => getBandDb(index));
  return advanceSpectrumDisplay(EMPTY_SPECTRUM_DISPLAY, bandsDb, 600).heights;
}

test('a flat spectrum has one height', () => {
  expect(new Set(getSettledHeights(() => -30)).size).toBe(1);
});

test('a falling spectrum has falling heights', () => {
  const heights = getSettledHeights((index) => -20 - index);
  expect(heights.slice(1).every((height, index) => height < heights[index])).toBe(true);
});

test('the heights do not depend on the volume', () => {
  expect(getSettledHeights((index) => -50 - index)).toEqual(getSettledHeights((index) => -20 - index));
});

test('silence has no height', () => {
  expect(Math.max(...getSettledHeights(() => SPECTRUM_FLOOR_DB))).toBe(0);
});
