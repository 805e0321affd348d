import { describe, expect, test } from 'vitest';
import { measureCorrelation, measureRmsDb } from '../../../scripts/audio/statistics';
import { SAMPLE_RATE, sliceSeconds } from '../../../scripts/audio/stereo-audio';
import { renderLayer } from '../../../test/support/render-layer';
import { MidSideBus } from './mid-side-bus';
import { OutdoorReverb } from './outdoor-reverb';

function renderImpulseResponse(decaySeconds) {
  const bus = new MidSideBus(SAMPLE_RATE, 2);
  const reverb = new OutdoorReverb(bus, decaySeconds);
  reverb.input[0] = 1;
  return renderLayer(bus, 1.5, () => reverb.addBlock());
}

describe('OutdoorReverb', () => {
  test.each([0.8, 1.6])('decays by 60 dB in about %f s', (decaySeconds) => {
    const { mid } = renderImpulseResponse(decaySeconds);
    const halfSecondDecayDb = measureRmsDb(sliceSeconds(mid, 0.5, 1)) - measureRmsDb(sliceSeconds(mid, 1, 1.5));
    expect(Math.abs(2 * halfSecondDecayDb * decaySeconds - 60)).toBeLessThan(6);
  });

  test('has uncorrelated mid and side tails', () => {
    const { mid, side } = renderImpulseResponse(1);
    expect(Math.abs(measureCorrelation(mid, side))).toBeLessThan(0.1);
  });
});
