import { describe, expect, test } from 'vitest';
import { getBandPowerDb, measurePowerSpectrum } from '../../../scripts/audio/spectrum';
import { measureCorrelation, measureRmsDb } from '../../../scripts/audio/statistics';
import { sliceSeconds } from '../../../scripts/audio/stereo-audio';
import { createOutdoorField, measurePeakFrequencyHz, renderLayer } from '../../../test/support/render-layer';
import { CallOscillator } from './call-oscillator';

function renderDirectSound(getFrequencyHz, placement = {}, seconds = 1) {
  const field = createOutdoorField();
  const oscillator = Object.assign(new CallOscillator(field), placement);
  return renderLayer(field.bus, seconds, (elapsedSeconds) => oscillator.addBlock(getFrequencyHz(elapsedSeconds), 1));
}

function measureDoublingLossDb(frequencyHz) {
  const [nearDb, farDb] = [40, 80].map((distanceMeters) =>
    measureRmsDb(renderDirectSound(() => frequencyHz, { distanceMeters }).mid),
  );
  return nearDb - farDb;
}

function measureScatteredToDirectDb(distanceMeters) {
  const field = createOutdoorField();
  Object.assign(new CallOscillator(field), { distanceMeters }).addBlock(3000, 1);
  return measureRmsDb(field.reverb.input) - measureRmsDb(field.bus.mid);
}

describe('CallOscillator', () => {
  test('sounds at the requested frequency', () => {
    expect(measurePeakFrequencyHz(renderDirectSound(() => 3000).mid)).toBe(3000);
  });

  test('keeps its level through thousands of fast sweeps', () => {
    const { mid } = renderDirectSound((seconds) => 4000 + 2000 * Math.sin(2 * Math.PI * 70 * seconds), {}, 30);
    expect(measureRmsDb(sliceSeconds(mid, 29))).toBeCloseTo(measureRmsDb(sliceSeconds(mid, 1, 2)), 1);
  });

  test('loses 6 dB per doubling of distance at a low frequency', () => {
    expect(measureDoublingLossDb(500)).toBeCloseTo(6, 0);
  });

  test('loses more at a high frequency', () => {
    expect(measureDoublingLossDb(6000)).toBeGreaterThan(9);
  });

  test('grows more reverberant with distance', () => {
    expect(measureScatteredToDirectDb(40) - measureScatteredToDirectDb(10)).toBeCloseTo(6, 0);
  });

  test('omits a second harmonic that would alias', () => {
    const { mid } = renderDirectSound(() => 7000, { harmonicGain: 0.5 });
    expect(getBandPowerDb(measurePowerSpectrum(mid), 9000, 11000)).toBeLessThan(-100);
  });

  test.each([-0.8, 0, 0.5])('correlates mid and side by its pan of %f', (pan) => {
    const { mid, side } = renderDirectSound(() => 3000, { pan });
    expect(measureCorrelation(mid, side)).toBeCloseTo(pan);
  });
});
