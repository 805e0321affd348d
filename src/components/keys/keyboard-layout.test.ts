import { expect, test } from 'vitest';
import { createKeyLayouts } from './keyboard-layout';

test('marks the five accidentals as black keys', () => {
  const blackKeys = createKeyLayouts({ width: 700, height: 260 }).filter((key) => key.isBlack);

  expect(blackKeys.map((key) => key.pitchClass)).toEqual([1, 3, 6, 8, 10]);
});

test('ascends from left to right in a wide area', () => {
  const keys = createKeyLayouts({ width: 700, height: 260 });

  expect(keys.toSorted((first, second) => first.frame.left - second.frame.left)).toEqual(keys);
  expect(keys[11].frame.left + keys[11].frame.width).toBeCloseTo(700);
});

test('ascends from bottom to top on an upright phone', () => {
  const keys = createKeyLayouts({ width: 324, height: 680 });

  expect(keys.toSorted((first, second) => second.frame.top - first.frame.top)).toEqual(keys);
  expect(keys[0].frame.width).toBe(324);
});

test.each([
  { width: 254, height: 380 },
  { width: 502, height: 140 },
  { width: 350, height: 220 },
])('makes every key at least 44 points across in $width by $height', (size) => {
  const sides = createKeyLayouts(size).flatMap(({ frame }) => [frame.width, frame.height]);

  expect(Math.min(...sides)).toBeGreaterThanOrEqual(44);
});
