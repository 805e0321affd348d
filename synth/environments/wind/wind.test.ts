import { describe, expect, test } from 'vitest';
import { getBandPowerDb, getSpectralCentroidHz, measurePowerSpectrum } from '../../../scripts/audio/spectrum';
import { measureRmsDb } from '../../../scripts/audio/statistics';
import { SAMPLE_RATE, sliceSeconds } from '../../../scripts/audio/stereo-audio';
import { renderEnvironment } from '../../../test/support/render-environment';
import { measurePeakFrequencyHz, renderLayer } from '../../../test/support/render-layer';
import { getPearsonCorrelation } from '../../../test/support/texture-statistics';
import { Random } from '../../dsp/random';
import { MidSideBus } from '../shared/mid-side-bus';
import { AeolianTone } from './aeolian-tone';
import { Leaves } from './leaves';
import { Wind } from './wind';
import { WindAirflow } from './wind-airflow';
import { WindField } from './wind-field';

function renderAtSpeed(createLayer, getSpeed) {
  const bus = new MidSideBus(SAMPLE_RATE, 2);
  const field = new WindField(SAMPLE_RATE, new Random(1));
  const layer = createLayer(bus, new Random(2));
  return renderLayer(bus, 8, (elapsedSeconds) => {
    field.speed = getSpeed(elapsedSeconds);
    layer.addBlock(field, 0);
  }).mid;
}

/** Returns how far the level is below its final value just after the speed doubles. */
function measureStepShortfallDb(Layer) {
  const samples = renderAtSpeed(
    (bus, random) => new Layer(bus, random),
    (seconds) => (seconds < 1 ? 1 : 2),
  );
  return measureRmsDb(sliceSeconds(samples, 5)) - measureRmsDb(sliceSeconds(samples, 1.02, 1.2));
}

describe('Wind', () => {
  test('grows louder and brighter together', () => {
    const { mid } = renderEnvironment(Wind, { seconds: 40, restlessness: 0.7 });
    const windows = Array.from({ length: 40 }, (_, index) => sliceSeconds(mid, index, index + 1));
    const centroidsHz = windows.map((samples) => getSpectralCentroidHz(measurePowerSpectrum(samples)));
    expect(getPearsonCorrelation(windows.map(measureRmsDb), centroidsHz)).toBeGreaterThan(0.5);
  });

  test('has a body below 200 Hz that holds over a third of its power', () => {
    const { mid } = renderEnvironment(Wind);
    expect(getBandPowerDb(measurePowerSpectrum(mid), 20, 200) - measureRmsDb(mid)).toBeGreaterThan(-4.7);
  });

  test.each([
    { speed: 1, diameterMeters: 0.004, expectedHz: 400 },
    { speed: 2, diameterMeters: 0.004, expectedHz: 800 },
    { speed: 1, diameterMeters: 0.002, expectedHz: 800 },
  ])(
    'sheds vortices near $expectedHz Hz from $diameterMeters m at speed $speed',
    ({ speed, diameterMeters, expectedHz }) => {
      const samples = renderAtSpeed(
        (bus, random) => new AeolianTone(bus, random, diameterMeters),
        () => speed,
      );
      expect(Math.abs(measurePeakFrequencyHz(samples) / expectedHz - 1)).toBeLessThan(0.12);
    },
  );

  test('follows a gust at once in the airflow', () => {
    expect(measureStepShortfallDb(WindAirflow)).toBeLessThan(1);
  });

  test('lags a gust in the leaves', () => {
    expect(measureStepShortfallDb(Leaves)).toBeGreaterThan(10);
  });
});
