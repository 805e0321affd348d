import { describe, expect, test } from 'vitest';
import { measurePeak, measureRmsDb } from '../../../scripts/audio/statistics';
import { SAMPLE_RATE } from '../../../scripts/audio/stereo-audio';
import { Random } from '../../dsp/random';
import { GustProcess } from './gust-process';

const TEN_MINUTE_BLOCK_COUNT = 225_000;

function sampleGusts(restlessness) {
  const gusts = new GustProcess(SAMPLE_RATE, new Random(1));
  return Float64Array.from({ length: TEN_MINUTE_BLOCK_COUNT }, () => gusts.nextValue(restlessness));
}

describe('GustProcess', () => {
  test('stays within [-1, 1]', () => {
    expect(measurePeak(sampleGusts(1))).toBeLessThanOrEqual(1);
  });

  test('changes by less than 0.01 per block', () => {
    const values = sampleGusts(1);
    expect(measurePeak(values.subarray(1).map((value, index) => value - values[index]))).toBeLessThan(0.01);
  });

  test('deepens with restlessness', () => {
    expect(measureRmsDb(sampleGusts(1)) - measureRmsDb(sampleGusts(0))).toBeGreaterThan(12);
  });
});
