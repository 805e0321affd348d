import { expect, test } from 'vitest';
import { getMean } from '../../../scripts/audio/statistics';
import { renderEnvironment } from '../../../test/support/render-environment';
import {
  getPearsonCorrelation,
  getRange,
  getStandardDeviation,
  measureBandEnvelopeDb,
} from '../../../test/support/texture-statistics';
import { Ocean } from './ocean';

const WINDOW_SECONDS = 0.5;
const samples = renderEnvironment(Ocean, { seconds: 180 }).mid;
const roarLevelsDb = measureBandEnvelopeDb(samples, 400, WINDOW_SECONDS);
/** A crest is the loudest window within 2.5 s of itself. */
const crestIndices = [...roarLevelsDb.keys()].filter(
  (index) => roarLevelsDb[index] === Math.max(...roarLevelsDb.slice(Math.max(0, index - 5), index + 6)),
);
const intervalsSeconds = crestIndices
  .slice(1)
  .map((crestIndex, index) => (crestIndex - crestIndices[index]) * WINDOW_SECONDS);

test('breaks every 6 to 9 s on average', () => {
  expect(getMean(intervalsSeconds)).toBeGreaterThan(6);
  expect(getMean(intervalsSeconds)).toBeLessThan(9);
});

test('breaks at irregular intervals', () => {
  expect(getStandardDeviation(intervalsSeconds)).toBeGreaterThan(0.7);
});

test('comes in sets: a high wave tends to follow a high wave', () => {
  const crestLevelsDb = crestIndices.map((index) => roarLevelsDb[index]);
  expect(getPearsonCorrelation(crestLevelsDb.slice(0, -1), crestLevelsDb.slice(1))).toBeGreaterThan(0.2);
});

test('recedes clearly between waves without falling silent', () => {
  expect(getRange(roarLevelsDb)).toBeGreaterThan(10);
  expect(getRange(roarLevelsDb)).toBeLessThan(22);
});

test('hisses after it roars', () => {
  const hissLevelsDb = measureBandEnvelopeDb(samples, 6000, WINDOW_SECONDS);
  const hissLaterCorrelation = getPearsonCorrelation(roarLevelsDb.slice(0, -2), hissLevelsDb.slice(2));
  const hissEarlierCorrelation = getPearsonCorrelation(roarLevelsDb.slice(2), hissLevelsDb.slice(0, -2));
  expect(hissLaterCorrelation - hissEarlierCorrelation).toBeGreaterThan(0.3);
});
