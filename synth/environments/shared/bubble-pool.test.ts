import { expect, test } from 'vitest';
import { measurePeak } from '../../../scripts/audio/statistics';
import { SAMPLE_RATE } from '../../../scripts/audio/stereo-audio';
import { renderMidSide } from '../../../test/support/render-environment';
import { BLOCK_FRAME_COUNT } from '../../constants';
import { Random } from '../../dsp/random';
import { BubblePool } from './bubble-pool';

const AMPLITUDE = 0.5;

function createSingleVoicePool() {
  return new BubblePool(SAMPLE_RATE, BLOCK_FRAME_COUNT, 1, new Random(1));
}

function renderBubble({ frequencyHz = 1000, pitchRise = 0, pan = 0, pool = createSingleVoicePool() } = {}) {
  pool.startBubble(frequencyHz, pitchRise, AMPLITUDE, pan);
  return renderMidSide(SAMPLE_RATE / 2, (mid, side) => pool.addBlock(mid, side));
}

function measureCycleFrequenciesHz(samples) {
  const crossings = [...samples.keys()].filter((index) => samples[index - 1] < 0 && samples[index] > 0);
  return crossings.slice(1).map((crossing, index) => SAMPLE_RATE / (crossing - crossings[index]));
}

function countSoundingFrames(samples) {
  return samples.filter((sample) => sample !== 0).length;
}

test('rings at frequencyHz throughout when pitchRise is 0', () => {
  const frequenciesHz = measureCycleFrequenciesHz(renderBubble({ frequencyHz: 700 }).mid);
  expect(frequenciesHz[0] / 700).toBeCloseTo(1, 1);
  expect(frequenciesHz.at(-1) / 700).toBeCloseTo(1, 1);
});

test('rises in pitch as it decays', () => {
  const frequenciesHz = measureCycleFrequenciesHz(renderBubble({ pitchRise: 0.1 }).mid);
  expect(frequenciesHz.at(-1) / frequenciesHz[0]).toBeGreaterThan(1.3);
});

test('peaks at its amplitude', () => {
  expect(measurePeak(renderBubble().mid)).toBeCloseTo(AMPLITUDE, 1);
});

test('rings longer when it is larger', () => {
  const largeFrameCount = countSoundingFrames(renderBubble({ frequencyHz: 500 }).mid);
  const smallFrameCount = countSoundingFrames(renderBubble({ frequencyHz: 2000 }).mid);
  expect(largeFrameCount / smallFrameCount).toBeGreaterThan(4);
});

test('stays bounded when its pitch would rise past the Nyquist frequency', () => {
  expect(measurePeak(renderBubble({ frequencyHz: 20000, pitchRise: 0.3 }).mid)).toBeLessThan(AMPLITUDE);
});

test('scales side by pan', () => {
  const { mid, side } = renderBubble({ pan: 0.5 });
  expect(side).toEqual(mid.map((sample) => 0.5 * sample));
});

test('ignores a bubble while every voice is active', () => {
  const pool = createSingleVoicePool();
  pool.startBubble(1000, 0, AMPLITUDE, 0);
  expect(renderBubble({ frequencyHz: 3000, pool }).mid).toEqual(renderBubble({ frequencyHz: 1000 }).mid);
});

test('reuses a voice after its bubble ends', () => {
  const pool = createSingleVoicePool();
  renderBubble({ pool });
  expect(measurePeak(renderBubble({ pool }).mid)).toBeCloseTo(AMPLITUDE, 1);
});
