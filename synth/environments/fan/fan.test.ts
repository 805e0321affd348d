import { describe, expect, test } from 'vitest';
import { getBandPowerDb, measurePowerSpectrum } from '../../../scripts/audio/spectrum';
import { renderEnvironment } from '../../../test/support/render-environment';
import { measurePeakFrequencyHz } from '../../../test/support/render-layer';
import { getRange, measureBandEnvelopeDb } from '../../../test/support/texture-statistics';
import { Fan } from './fan';

const FFT_SIZE = 32768;

/** Returns the power within 4 Hz of `frequencyHz` relative to an equally wide band just below it. */
function measureProminenceDb(samples, frequencyHz) {
  const spectrum = measurePowerSpectrum(samples, FFT_SIZE);
  return (
    getBandPowerDb(spectrum, frequencyHz - 4, frequencyHz + 4) -
    getBandPowerDb(spectrum, frequencyHz - 14, frequencyHz - 6)
  );
}

function measureAirflowRangeDb(restlessness) {
  return getRange(measureBandEnvelopeDb(renderEnvironment(Fan, { restlessness, seconds: 15 }).mid, 3000, 0.5));
}

describe('Fan', () => {
  test.each([
    { amount: 0, expectedHz: 132 },
    { amount: 0.5, expectedHz: 165 },
    { amount: 1, expectedHz: 197 },
  ])('has a blade-passing tone near $expectedHz Hz at amount $amount', ({ amount, expectedHz }) => {
    const { mid } = renderEnvironment(Fan, { amount, seconds: 4 });
    expect(measurePeakFrequencyHz(mid, FFT_SIZE) / expectedHz).toBeCloseTo(1, 1);
  });

  test('has a second harmonic of the blade-passing tone', () => {
    const { mid } = renderEnvironment(Fan, { seconds: 4 });
    expect(measureProminenceDb(mid, 2 * measurePeakFrequencyHz(mid, FFT_SIZE))).toBeGreaterThan(10);
  });

  test.each([0.3, 1])('hums at 120 Hz at amount %f', (amount) => {
    expect(measureProminenceDb(renderEnvironment(Fan, { amount }).mid, 120)).toBeGreaterThan(3);
  });

  test('has a steady airflow at restlessness 0', () => {
    expect(measureAirflowRangeDb(0)).toBeLessThan(1.5);
  });

  test('swivels its airflow toward and away from the listener at restlessness 1', () => {
    expect(measureAirflowRangeDb(1)).toBeGreaterThan(8);
  });
});
