import { expect, test } from 'vitest';
import { getMean } from '../../../scripts/audio/statistics';
import { SAMPLE_RATE } from '../../../scripts/audio/stereo-audio';
import { getStandardDeviation } from '../../../test/support/texture-statistics';
import { BLOCK_FRAME_COUNT } from '../../constants';
import { Random } from '../../dsp/random';
import { ClusterProcess } from './cluster-process';

const EVENT_RATE_HZ = 40;

function countEventsPerSecond(restlessness) {
  const arrivals = new ClusterProcess(SAMPLE_RATE, { decaySeconds: 0.05, calmSize: 1, restlessSize: 8 }, new Random(1));
  return Array.from({ length: 1000 }, () => {
    let eventCount = 0;
    for (let frameIndex = 0; frameIndex < SAMPLE_RATE; frameIndex += BLOCK_FRAME_COUNT) {
      eventCount += arrivals.nextEventCount(EVENT_RATE_HZ, restlessness);
    }
    return eventCount;
  });
}

test.each([0, 1])('keeps the mean event rate at restlessness %i', (restlessness) => {
  expect(getMean(countEventsPerSecond(restlessness)) / EVENT_RATE_HZ).toBeCloseTo(1, 1);
});

test('spreads events less evenly as restlessness rises', () => {
  const calmDeviation = getStandardDeviation(countEventsPerSecond(0));
  expect(getStandardDeviation(countEventsPerSecond(1)) / calmDeviation).toBeGreaterThan(1.8);
});
