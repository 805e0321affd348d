import { expect, test } from 'vitest';
import { getBandPowerDb, measurePowerSpectrum } from '../../../scripts/audio/spectrum';
import { getMean, measureRmsDb } from '../../../scripts/audio/statistics';
import { renderEnvironment } from '../../../test/support/render-environment';
import {
  getPearsonCorrelation,
  measureBandEnvelopeDb,
  measureCrestFactorDb,
} from '../../../test/support/texture-statistics';
import { Fire } from './fire';

const samples = renderEnvironment(Fire, { seconds: 30 }).mid;
const trebleLevelsDb = measureBandEnvelopeDb(samples, 4000, 0.01);
const meanTrebleDb = getMean(trebleLevelsDb);
/** 1 for each 10 ms window that holds a crackle, otherwise 0. */
const crackleFlags = trebleLevelsDb.map((levelDb) => Number(levelDb > meanTrebleDb + 8));

test('has most of its power in a roar below 250 Hz', () => {
  expect(getBandPowerDb(measurePowerSpectrum(samples), 20, 250) - measureRmsDb(samples)).toBeGreaterThan(-3);
});

test('crackles for a small part of the time', () => {
  expect(getMean(crackleFlags)).toBeGreaterThan(0.02);
  expect(getMean(crackleFlags)).toBeLessThan(0.2);
});

test('crackles in clusters: a crackle makes another more likely 30 ms later', () => {
  expect(getPearsonCorrelation(crackleFlags.slice(0, -3), crackleFlags.slice(3))).toBeGreaterThan(0.05);
});

test('hisses between crackles', () => {
  expect(meanTrebleDb - Math.min(...trebleLevelsDb)).toBeLessThan(18);
});

test('keeps its loudest pop within 28 dB of its RMS level', () => {
  expect(measureCrestFactorDb(samples)).toBeLessThan(28);
});
