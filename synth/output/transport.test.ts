import { expect, test } from 'vitest';
import { applyScene, renderSeconds, startScene } from '../../scripts/audio/scene';
import { measureSlopeDbPerOctave } from '../../scripts/audio/spectrum';
import { measurePeak, measureRmsDb } from '../../scripts/audio/statistics';
import { SAMPLE_RATE } from '../../scripts/audio/stereo-audio';
import { createSynthInstance } from '../../scripts/audio/synth-instance';
import { loadSynthModule } from '../../scripts/audio/synth-module';
import { applyParameterValues } from '../../test/support/synth-controls';

function startPlaying() {
  const synth = startScene({ nodes: [{ color: 0.66 }] });
  renderSeconds(synth, 1);
  return synth;
}

function startPaused() {
  const synth = startPlaying();
  applyParameterValues(synth, { Playing: 0 });
  renderSeconds(synth, 0.1);
  return synth;
}

const steadyLevelDb = measureRmsDb(renderSeconds(startPlaying(), 1).left);

function measureGainDb(synth, seconds) {
  return measureRmsDb(renderSeconds(synth, seconds).left) - steadyLevelDb;
}

test('is silent and unfinished before the first parameters', () => {
  const synth = createSynthInstance(loadSynthModule(), SAMPLE_RATE, 1);

  expect(measurePeak(renderSeconds(synth, 0.1).left)).toBe(0);
  expect(synth.exports.isFinished()).toBeFalsy();
});

test('finishes at the end of the fade-out', () => {
  const synth = startPlaying();

  applyParameterValues(synth, { Playing: 0, TransportFadeSeconds: 3 });

  renderSeconds(synth, 2.99);
  expect(synth.exports.isFinished()).toBeFalsy();
  renderSeconds(synth, 0.02);
  expect(synth.exports.isFinished()).toBeTruthy();
});

test('stays silent and finished without a new start serial', () => {
  const synth = startPaused();

  applyParameterValues(synth, { Playing: 1 });

  expect(measurePeak(renderSeconds(synth, 0.2).left)).toBe(0);
  expect(synth.exports.isFinished()).toBeTruthy();
});

test.each([
  ['a pause', startPaused],
  ['the host stopped output abruptly', startPlaying],
])('fades in from silence after %s', (_, createSynth) => {
  const synth = createSynth();

  applyParameterValues(synth, { Playing: 1, StartSerial: 2, TransportFadeSeconds: 1 });

  expect(measureGainDb(synth, 0.1)).toBeLessThan(-30);
  renderSeconds(synth, 0.9);
  expect(measureGainDb(synth, 1)).toBeCloseTo(0, 0);
});

test('reverses a fade-out from its current gain', () => {
  const synth = startPlaying();
  applyParameterValues(synth, { Playing: 0, TransportFadeSeconds: 4 });
  renderSeconds(synth, 2);

  applyParameterValues(synth, { Playing: 1, StartSerial: 2 });

  expect(measureGainDb(synth, 0.1)).toBeCloseTo(-5.7, 0);
});

test('starts with the mix that was loaded during the pause', () => {
  const synth = startPaused();
  applyScene(synth, { nodes: [{ serial: 2, color: 0, width: 1 }] });

  applyParameterValues(synth, { StartSerial: 2 });

  expect(measureSlopeDbPerOctave(renderSeconds(synth, 0.3).left)).toBeLessThan(-8);
});
