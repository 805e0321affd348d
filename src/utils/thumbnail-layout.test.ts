import { expect, test } from 'vitest';
import { DEFAULT_NODE_SETTINGS } from '@/models/sound-node';
import { computeThumbnailOrbs } from './thumbnail-layout';

function computeOrbsForLevels(levels) {
  return computeThumbnailOrbs(levels.map((level) => ({ ...DEFAULT_NODE_SETTINGS, level })));
}

test.each([1, 2, 3, 4, 5, 6])('%i orbs fit inside the thumbnail', (nodeCount) => {
  const extents = computeOrbsForLevels(Array(nodeCount).fill(1)).map(({ x, y, radius }) => Math.hypot(x, y) + radius);
  expect(Math.max(...extents)).toBeLessThan(1);
});

test.each([2, 3, 6])('neighbors among %i equal nodes touch without overlapping', (nodeCount) => {
  const [first, second] = computeOrbsForLevels(Array(nodeCount).fill(0.5));
  expect(Math.hypot(first.x - second.x, first.y - second.y)).toBeCloseTo(first.radius + second.radius);
});

test('a louder node is larger', () => {
  const [quietOrb, loudOrb] = computeOrbsForLevels([0.3, 0.8]);
  expect(loudOrb.radius).toBeGreaterThan(quietOrb.radius);
});

test('nodes at level 0 are visible', () => {
  expect(computeOrbsForLevels([0, 0])[0].radius).toBeGreaterThan(0.1);
});
