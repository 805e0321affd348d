import { describe, expect, test } from 'vitest';
import { getBandPowerDb, measurePowerSpectrum } from '../../../scripts/audio/spectrum';
import { measurePeak, measureRmsDb } from '../../../scripts/audio/statistics';
import { SAMPLE_RATE } from '../../../scripts/audio/stereo-audio';
import { renderLayer } from '../../../test/support/render-layer';
import { MidSideBus } from './mid-side-bus';

function renderSine(frequencyHz) {
  const bus = new MidSideBus(SAMPLE_RATE, 2);
  return renderLayer(bus, 1, (elapsedSeconds) => {
    for (let index = 0; index < bus.frameCount; index++) {
      bus.mid[index] += Math.sin(2 * Math.PI * frequencyHz * (elapsedSeconds + index / bus.sampleRate));
    }
  });
}

describe('MidSideBus', () => {
  test('preserves the level of a sine that is added to it on every block', () => {
    expect(measureRmsDb(renderSine(5000).mid)).toBeCloseTo(-3, 1);
  });

  test('suppresses the upsampling image', () => {
    expect(getBandPowerDb(measurePowerSpectrum(renderSine(5000).mid), 12000, 24000)).toBeLessThan(-70);
  });

  test('leaks nothing from mid into side', () => {
    expect(measurePeak(renderSine(5000).side)).toBe(0);
  });
});
