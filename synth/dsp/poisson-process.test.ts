import { expect, test } from 'vitest';
import { getMean } from '../../scripts/audio/statistics';
import { getStandardDeviation } from '../../test/support/texture-statistics';
import { PoissonProcess } from './poisson-process';
import { Random } from './random';

function drawEventCounts(expectedCount) {
  const arrivals = new PoissonProcess(new Random(1));
  return Array.from({ length: 200_000 }, () => arrivals.nextEventCount(expectedCount));
}

test.each([0.05, 4])('yields counts whose mean and variance equal an expectedCount of %f', (expectedCount) => {
  const eventCounts = drawEventCounts(expectedCount);
  expect(getMean(eventCounts) / expectedCount).toBeCloseTo(1, 1);
  expect(getStandardDeviation(eventCounts) ** 2 / expectedCount).toBeCloseTo(1, 1);
});

test('yields no event when expectedCount is 0', () => {
  expect(getMean(drawEventCounts(0))).toBe(0);
});
