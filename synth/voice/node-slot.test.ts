import { expect, test } from 'vitest';
import { applyScene, renderSeconds, startScene } from '../../scripts/audio/scene';
import { getBandPowerDb, measurePowerSpectrum, measureSlopeDbPerOctave } from '../../scripts/audio/spectrum';
import { convertPowerToDb, measurePeak, measureRmsDb, measureWindowPowers } from '../../scripts/audio/statistics';
import { SAMPLE_RATE, sliceSeconds } from '../../scripts/audio/stereo-audio';
import { RUMBLE_NODE } from '../../test/support/synth-controls';

const WHITE_NODE = { color: 0.66, width: 1 };

function createDryScene(nodes) {
  return { nodes, space: { echo: 0 } };
}

/** Returns the left channel of the two seconds after the nodes change. */
function renderChange(oldNodes, newNodes) {
  const synth = startScene(createDryScene(oldNodes));
  renderSeconds(synth, 0.5);
  applyScene(synth, createDryScene(newNodes));
  return renderSeconds(synth, 2).left;
}

test.each([
  ['the same slot', [{ ...WHITE_NODE, serial: 2 }]],
  ['another slot', [undefined, WHITE_NODE]],
])('holds the power constant while crossfading to %s', (_, newNodes) => {
  const levelsDb = measureWindowPowers(renderChange([WHITE_NODE], newNodes), SAMPLE_RATE / 5).map(convertPowerToDb);

  expect(Math.max(...levelsDb) - Math.min(...levelsDb)).toBeLessThan(0.5);
});

test('keeps the previous sound, 3 dB down, in the middle of a crossfade', () => {
  const [steadyDb, fadingDb] = [WHITE_NODE, { ...RUMBLE_NODE, serial: 2 }].map((newNode) =>
    getBandPowerDb(measurePowerSpectrum(sliceSeconds(renderChange([WHITE_NODE], [newNode]), 0.5, 0.7)), 2000, 16000),
  );

  expect(fadingDb - steadyDb).toBeCloseTo(-3, 0);
});

test('brings an added node within 3 dB of its level in 150 ms', () => {
  const samples = renderChange([], [WHITE_NODE]);

  expect(measureRmsDb(sliceSeconds(samples, 0.14, 0.16))).toBeGreaterThan(measureRmsDb(sliceSeconds(samples, 1)) - 3);
});

test('silences a deleted node after 1.2 s', () => {
  expect(measurePeak(sliceSeconds(renderChange([WHITE_NODE], []), 1.21))).toBe(0);
});

test('ends on the last of many rapid replacements', () => {
  const synth = startScene(createDryScene([WHITE_NODE]));
  for (let serial = 2; serial <= 12; serial++) {
    renderSeconds(synth, 0.07);
    applyScene(synth, createDryScene([{ ...WHITE_NODE, serial, color: serial === 12 ? 0 : 1 }]));
  }

  expect(measureSlopeDbPerOctave(sliceSeconds(renderSeconds(synth, 4).left, 1.4))).toBeCloseTo(-9, 0);
});
