import { expect, test } from 'vitest';
import { measurePowerSpectrum } from '../../../scripts/audio/spectrum';
import { measurePeak, measureRmsDb } from '../../../scripts/audio/statistics';
import { SAMPLE_RATE, sliceSeconds } from '../../../scripts/audio/stereo-audio';
import { renderMidSide } from '../../../test/support/render-environment';
import { Random } from '../../dsp/random';
import { ImpactPool } from './impact-pool';

const MATERIAL = {
  gain: 1,
  minHz: 1000,
  maxHz: 4000,
  qualityFactor: 8,
  burstSeconds: 0.0005,
  tailSeconds: 0.01,
  tailGain: 0.1,
};

/** Renders one impact in every block. */
function renderImpacts(pitch, position = 0) {
  const pool = new ImpactPool(SAMPLE_RATE, 32, Infinity, new Random(1));
  pool.setPropagation(position, 1);
  return renderMidSide(2 * SAMPLE_RATE, (mid, side) => {
    pool.startImpact(MATERIAL, pitch, 1, 0);
    pool.addBlock(mid, side);
  }).mid;
}

function renderSingleImpact(maxPeak = Infinity) {
  const pool = new ImpactPool(SAMPLE_RATE, 1, maxPeak, new Random(1));
  pool.startImpact(MATERIAL, 1, 1, 0);
  return renderMidSide(SAMPLE_RATE / 4, (mid, side) => pool.addBlock(mid, side)).mid;
}

test.each([
  [0, 1000],
  [0.5, 2000],
  [1, 4000],
])('maps pitch %f to a resonance of %i Hz', (pitch, expectedHz) => {
  const { densities, binWidthHz } = measurePowerSpectrum(renderImpacts(pitch), 2048);
  const peakHz = densities.indexOf(Math.max(...densities)) * binWidthHz;
  expect(peakHz / expectedHz).toBeCloseTo(1, 1);
});

test('follows the burst with a much fainter tail', () => {
  const samples = renderSingleImpact();
  const tailRatio = measurePeak(sliceSeconds(samples, 0.01)) / measurePeak(samples);
  expect(tailRatio).toBeGreaterThan(0.01);
  expect(tailRatio).toBeLessThan(0.3);
});

test('stops rendering once the tail is inaudible', () => {
  expect(measurePeak(sliceSeconds(renderSingleImpact(), 0.05))).toBe(0);
});

test('attenuates high resonances more than low ones at the far position', () => {
  const measureLossDb = (pitch) => measureRmsDb(renderImpacts(pitch, 0)) - measureRmsDb(renderImpacts(pitch, 1));
  expect(measureLossDb(1) - measureLossDb(0)).toBeGreaterThan(6);
});

test('limits an impact to maxPeak', () => {
  expect(measurePeak(renderSingleImpact(0.1))).toBe(0.1);
});
