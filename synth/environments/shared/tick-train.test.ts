import { expect, test } from 'vitest';
import { getSpectralCentroidHz, measurePowerSpectrum } from '../../../scripts/audio/spectrum';
import { convertPowerToDb, measurePeak } from '../../../scripts/audio/statistics';
import { SAMPLE_RATE } from '../../../scripts/audio/stereo-audio';
import { renderMidSide } from '../../../test/support/render-environment';
import { getRange } from '../../../test/support/texture-statistics';
import { BLOCK_FRAME_COUNT } from '../../constants';
import { Random } from '../../dsp/random';
import { FullRateBus } from './full-rate-bus';
import { TickTrain } from './tick-train';

const SECONDS = 20;

function renderTicks(rateHz, position = 0) {
  const bus = new FullRateBus(SAMPLE_RATE);
  const ticks = new TickTrain(bus, { minHz: 2000, maxHz: 4000, distanceRatio: 2 }, new Random(1));
  return renderMidSide(SECONDS * SAMPLE_RATE, (mid, side) => {
    ticks.addBlock(rateHz, 1, position);
    bus.flushBlock(mid, side);
  }).mid;
}

test('starts rateHz pulses per second', () => {
  const samples = renderTicks(100);
  const onsetCount = samples.filter((sample, index) => sample !== 0 && samples[index - 1] === 0).length;
  expect(Math.abs(onsetCount / SECONDS - 100)).toBeLessThan(10);
});

test('peaks at the amplitude of the nearest source', () => {
  expect(measurePeak(renderTicks(100))).toBeCloseTo(1, 1);
});

test('has equal power at every frame of a block, so that the block rate is inaudible', () => {
  const powers = Array(BLOCK_FRAME_COUNT).fill(0);
  for (const [index, sample] of renderTicks(2000).entries()) powers[index % BLOCK_FRAME_COUNT] += sample * sample;
  expect(getRange(powers.map(convertPowerToDb))).toBeLessThan(1);
});

test('is more than an octave darker at the far position', () => {
  const measureCentroidHz = (position) => getSpectralCentroidHz(measurePowerSpectrum(renderTicks(100, position)));
  expect(measureCentroidHz(1) / measureCentroidHz(0)).toBeLessThan(0.5);
});
