import { describe, expect, test } from 'vitest';
import { measureCorrelation, measureRmsDb } from '../../../scripts/audio/statistics';
import { SAMPLE_RATE } from '../../../scripts/audio/stereo-audio';
import { measurePeakFrequencyHz, renderLayer } from '../../../test/support/render-layer';
import { Random } from '../../dsp/random';
import { MidSideBus } from './mid-side-bus';
import { TurbulenceBand } from './turbulence-band';

function renderBand({ centerHz = 1000, qualityFactor = 1, shelfGain = 1, rightAmplitude = 0.1 }) {
  const bus = new MidSideBus(SAMPLE_RATE, 2);
  const band = new TurbulenceBand(bus, new Random(1));
  band.setResonance(centerHz, qualityFactor);
  band.setHighShelf(100, shelfGain);
  return renderLayer(bus, 4, () => band.addBlock(0.1, rightAmplitude));
}

describe('TurbulenceBand', () => {
  test.each([
    { centerHz: 100, qualityFactor: 0.5 },
    { centerHz: 1000, qualityFactor: 10 },
    { centerHz: 5000, qualityFactor: 1 },
  ])('has the requested RMS at $centerHz Hz and Q $qualityFactor', (shape) => {
    expect(measureRmsDb(renderBand(shape).mid)).toBeCloseTo(-20, 0);
  });

  test('peaks at its center frequency', () => {
    expect(measurePeakFrequencyHz(renderBand({ centerHz: 700, qualityFactor: 30 }).mid) / 700).toBeCloseTo(1, 1);
  });

  test('attenuates a band above the shelf by the shelf gain', () => {
    const shape = { centerHz: 4000, qualityFactor: 5 };
    const shelvedDb = measureRmsDb(renderBand({ ...shape, shelfGain: 0.5 }).mid);
    expect(shelvedDb - measureRmsDb(renderBand(shape).mid)).toBeCloseTo(-6, 0);
  });

  test('has independent left and right noise', () => {
    const { mid, side } = renderBand({});
    const left = mid.map((sample, index) => sample + side[index]);
    const right = mid.map((sample, index) => sample - side[index]);
    expect(Math.abs(measureCorrelation(left, right))).toBeLessThan(0.03);
  });

  test('is fully left when the right amplitude is 0', () => {
    const { mid, side } = renderBand({ rightAmplitude: 0 });
    expect(measureCorrelation(mid, side)).toBeCloseTo(1);
  });
});
