import { expect, test } from 'vitest';
import { getNoiseColorHex, getNoiseColorName } from './node-appearance';

test.each([
  [0, '#60588c'],
  [0.165, '#9b7170'],
  [0.33, '#d68a54'],
  [1, '#b278ff'],
])('color %d has the tint %s', (color, expected) => {
  expect(getNoiseColorHex(color)).toBe(expected);
});

test.each([
  [0.1, 'black'],
  [0.4, 'brown'],
  [0.45, 'pink'],
  [0.7, 'white'],
  [0.8, 'blue'],
  [0.95, 'violet'],
])('color %d is nearest to %s', (color, expected) => {
  expect(getNoiseColorName(color)).toBe(expected);
});
