import { expect, test } from 'vitest';
import { measureMomentaryLoudnessLufs } from '../scripts/audio/loudness';
import { applyScene, renderSeconds, startScene } from '../scripts/audio/scene';
import { measurePeak } from '../scripts/audio/statistics';
import { SAMPLE_RATE } from '../scripts/audio/stereo-audio';
import { applyParameterValues, RUMBLE_NODE } from '../test/support/synth-controls';
import { Biquad } from './dsp/biquad';
import { BUTTERWORTH_Q } from './dsp/biquad-coefficients';
import { convertGainToDb } from './dsp/math';

/** The rumble itself has an RMS level of about -23 dBFS. */
const MAX_CLICK_DBFS = -75;

/** The rumble has no treble, so any peak above 4 kHz comes from a transition. */
function measureClickDbfs(samples) {
  const treble = samples.slice();
  for (let pass = 0; pass < 3; pass++) {
    const filter = new Biquad(SAMPLE_RATE);
    filter.setHighPass(4000, BUTTERWORTH_Q);
    filter.processBlock(treble);
  }
  return convertGainToDb(measurePeak(treble));
}

function createScene({ node, ...scene }) {
  return { nodes: [{ ...RUMBLE_NODE, ...node }], ...scene };
}

/** Renders six intervals, and calls `applyStep` with the interval's index before each block. */
function renderSteps(intervalSeconds, applyStep) {
  const synth = startScene(createScene({}));
  return renderSeconds(synth, 6 * intervalSeconds, (seconds) =>
    applyStep(synth, Math.floor(seconds / intervalSeconds)),
  );
}

test('detects a gain step of 1%', () => {
  const { left } = renderSteps(0.2, () => {});
  const stepIndex = left.findIndex((sample) => sample > 0.1);

  expect(measureClickDbfs(left.map((sample, index) => (index < stepIndex ? sample : 0.99 * sample)))).toBeGreaterThan(
    MAX_CLICK_DBFS,
  );
});

const SPATIAL = { mode: 'spatial' };

test.each([
  ['level', { node: { level: 0 } }, {}],
  ['tilt', {}, { node: { tilt: 1 } }],
  ['color', {}, { node: { color: 0.4 } }],
  ['width', {}, { node: { width: 0.5 } }],
  ['noise', {}, { node: { noiseOn: false } }],
  ['motion', {}, { node: { motion: 'waves', motionPeriodSec: 5 } }],
  ['distance', {}, { node: { distance: 1 } }],
  ['azimuth in stereo', { node: { azimuthDeg: 270 } }, { node: { azimuthDeg: 80 } }],
  [
    'azimuth in spatial',
    { node: { azimuthDeg: 270 }, output: SPATIAL },
    { node: { azimuthDeg: 100 }, output: SPATIAL },
  ],
  ['the presence of a node', { nodes: [] }, {}],
  ['output mode', { node: { azimuthDeg: 70 } }, { node: { azimuthDeg: 70 }, output: SPATIAL }],
  ['volume', { output: { volume: 0 } }, {}],
  ['balance', {}, { output: { balance: 1 } }],
  ['mono', {}, { output: { mono: true } }],
  ['echo', { space: { echo: 0 } }, { space: { echo: 1 } }],
  ['room size', { space: { roomSize: 0, echo: 1 } }, { space: { roomSize: 1, echo: 1 } }],
  ['equalizer gains', {}, { eq: { eqGainsDb: [-12, 6, -12, 12, -12, 6, -12] } }],
  ['equalizer cuts', {}, { eq: { lowCutHz: 200, highCutHz: 4000 } }],
])('switches %s back and forth without a click', (_, first, second) => {
  const { left } = renderSteps(1.3, (synth, index) => applyScene(synth, createScene(index % 2 === 0 ? first : second)));

  expect(measureClickDbfs(left)).toBeLessThan(MAX_CLICK_DBFS);
});

test.each([0.003, 0.05, 0.3, 0.7, 1.5])('loads a preset every %f s without a click', (intervalSeconds) => {
  const synth = startScene(createScene({ output: SPATIAL }));

  const { left } = renderSeconds(synth, 5, (seconds) => {
    const serial = 1 + Math.floor(seconds / intervalSeconds);
    applyScene(synth, createScene({ node: { serial, azimuthDeg: (serial * 130) % 360 }, output: SPATIAL }));
  });

  expect(measureClickDbfs(left)).toBeLessThan(MAX_CLICK_DBFS);
});

test.each([0.1, 0.5])('pauses and plays every %f s without a click', (intervalSeconds) => {
  const { left } = renderSteps(intervalSeconds, (synth, index) =>
    applyParameterValues(synth, {
      Playing: 1 - (index % 2),
      StartSerial: 1 + index,
      TransportFadeSeconds: index % 2 === 0 ? 0.1 : 0.3,
    }),
  );

  expect(measureClickDbfs(left)).toBeLessThan(MAX_CLICK_DBFS);
});

test.each([
  ['color', { color: 0, tilt: -1 }, { color: 1, tilt: 1 }],
  ['the color of a narrow band', { color: 0, width: 0 }, { color: 1, width: 0 }],
  ['the width of dark noise', { color: 0.2, width: 0 }, { color: 0.2, width: 1 }],
  ['the width of bright noise', { color: 1, width: 0 }, { color: 1, width: 1 }],
])('jumps between the limits of %s without a burst', (_, first, second) => {
  const { left, right } = renderSteps(1, (synth, index) =>
    applyScene(synth, { nodes: [index % 2 === 0 ? first : second] }),
  );

  expect(Math.max(...measureMomentaryLoudnessLufs([left, right]))).toBeLessThan(-20.5);
});
