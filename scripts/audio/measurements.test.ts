import { Random } from '@synth/dsp/random';
import { expect, test } from 'vitest';
import { MAX_CLICK_FREE_RATIO, measureClickRatio, measureRepetition } from './defects';
import { measureLoudnessLufs } from './loudness';
import { getBandPowerDb, measurePowerSpectrum, measureSlopeDbPerOctave } from './spectrum';
import { SAMPLE_RATE } from './stereo-audio';

function createSine(frequencyHz, seconds = 2) {
  return new Float64Array(seconds * SAMPLE_RATE).map((_, index) =>
    Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE),
  );
}

function createNoise(seconds = 2) {
  const samples = new Float64Array(seconds * SAMPLE_RATE);
  new Random(1).fillNoise(samples, 0.1);
  return samples;
}

test('measures a full-scale 997 Hz sine in one channel as -3.01 LUFS', () => {
  expect(measureLoudnessLufs([createSine(997)])).toBeCloseTo(-3.01, 2);
});

test('gates silence out of the loudness', () => {
  expect(measureLoudnessLufs([createSine(997, 10).fill(0, 5 * SAMPLE_RATE)])).toBeCloseTo(-3.1, 1);
});

test('measures the power of a sine in its band', () => {
  expect(getBandPowerDb(measurePowerSpectrum(createSine(1000)), 900, 1100)).toBeCloseTo(-3.01, 2);
});

test('measures differentiated white noise as 6 dB per octave', () => {
  const noise = createNoise(5);

  expect(measureSlopeDbPerOctave(noise.subarray(1).map((sample, index) => sample - noise[index]))).toBeCloseTo(6, 0);
});

test('finds a click only where a sine has a step', () => {
  const sine = createSine(200);

  expect(measureClickRatio(sine)).toBeLessThan(MAX_CLICK_FREE_RATIO);
  expect(measureClickRatio(sine.map((sample, index) => sample + (index > 5000 ? 0.001 : 0)))).toBeGreaterThan(
    MAX_CLICK_FREE_RATIO,
  );
});

test('finds repetition only where noise is looped', () => {
  expect(measureRepetition(createNoise())).toBeLessThan(0.03);
  expect(measureRepetition(createNoise().copyWithin(SAMPLE_RATE, 0))).toBeGreaterThan(0.4);
});
