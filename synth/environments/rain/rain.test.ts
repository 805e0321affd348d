import { expect, test } from 'vitest';
import { measureSlopeDbPerOctave } from '../../../scripts/audio/spectrum';
import { getMean } from '../../../scripts/audio/statistics';
import { renderEnvironment } from '../../../test/support/render-environment';
import {
  getPearsonCorrelation,
  measureBandEnvelopeDb,
  measureCrestFactorDb,
  measureKurtosis,
} from '../../../test/support/texture-statistics';
import { Rain } from './rain';

function renderSteadyRain(controls = {}) {
  return renderEnvironment(Rain, { restlessness: 0, ...controls }).mid;
}

test('has a roughly pink spectrum', () => {
  expect(Math.abs(measureSlopeDbPerOctave(renderSteadyRain()) + 3)).toBeLessThan(1);
});

test('has drops that stand out from the wash, but by less than 26 dB', () => {
  const crestFactorDb = measureCrestFactorDb(renderSteadyRain());
  expect(crestFactorDb).toBeGreaterThan(17);
  expect(crestFactorDb).toBeLessThan(26);
});

test('has broadband drops, which move bands two octaves apart together', () => {
  const samples = renderSteadyRain();
  const [low, high] = [2000, 8000].map((centerHz) => measureBandEnvelopeDb(samples, centerHz, 0.005));
  expect(getPearsonCorrelation(low, high)).toBeGreaterThan(0.3);
});

test('merges its drops into a smoother sound as amount rises', () => {
  const [drizzle, steady, downpour] = [0, 0.5, 1].map((amount) => measureKurtosis(renderSteadyRain({ amount })));
  expect(steady).toBeLessThan(drizzle);
  expect(downpour).toBeLessThan(steady);
});

test('keeps a wash between the drops of the lightest drizzle', () => {
  const levelsDb = measureBandEnvelopeDb(renderSteadyRain({ amount: 0 }), 4000, 0.02);
  expect(getMean(levelsDb) - Math.min(...levelsDb)).toBeLessThan(10);
});
