import { SPECTRUM_BAND_COUNT, SPECTRUM_FLOOR_DB } from '@synth/constants';
import { expect, test } from 'vitest';
import { advanceSpectrumLayers, SILENT_SPECTRUM_LAYERS } from './spectrum-layers';

function getSettledHeights(getBandDb) {
  const bandsDb = Array.from({ length: SPECTRUM_BAND_COUNT }, (_, index) => getBandDb(index));
  return advanceSpectrumLayers(SILENT_SPECTRUM_LAYERS, bandsDb, 600).heights[0];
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
