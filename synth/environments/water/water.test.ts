import { expect, test } from 'vitest';
import { getBandPowerDb, getSpectralCentroidHz, measurePowerSpectrum } from '../../../scripts/audio/spectrum';
import { measureRmsDb } from '../../../scripts/audio/statistics';
import { renderEnvironment } from '../../../test/support/render-environment';
import {
  getPearsonCorrelation,
  getStandardDeviation,
  measureBandEnvelopeDb,
  measureKurtosis,
} from '../../../test/support/texture-statistics';
import { Water } from './water';

function renderSteadyStream(controls = {}) {
  return renderEnvironment(Water, { restlessness: 0, ...controls }).mid;
}

test('has most of its power at the resonances of bubbles with radii of 1 to 8 mm', () => {
  const samples = renderSteadyStream();
  expect(getBandPowerDb(measurePowerSpectrum(samples), 400, 3300) - measureRmsDb(samples)).toBeGreaterThan(-2);
});

test('babbles: the level of an octave varies by more than 2 dB between 30 ms windows', () => {
  expect(getStandardDeviation(measureBandEnvelopeDb(renderSteadyStream(), 1500, 0.03))).toBeGreaterThan(2);
});

test('has narrowband bubbles, which leave distant bands independent', () => {
  const samples = renderSteadyStream();
  const [low, high] = [600, 4800].map((centerHz) => measureBandEnvelopeDb(samples, centerHz, 0.01));
  expect(getPearsonCorrelation(low, high)).toBeLessThan(0.2);
});

test('deepens as amount rises', () => {
  const [trickle, river] = [0, 1].map((amount) =>
    getSpectralCentroidHz(measurePowerSpectrum(renderSteadyStream({ amount }))),
  );
  expect(river / trickle).toBeLessThan(0.9);
});

test('blurs its bubbles with distance', () => {
  const [near, far] = [0, 1].map((position) => measureKurtosis(renderSteadyStream({ position })));
  expect(near - far).toBeGreaterThan(0.5);
});
