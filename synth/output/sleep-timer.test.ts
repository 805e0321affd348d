import { expect, test } from 'vitest';
import { renderScene, renderSeconds, startScene } from '../../scripts/audio/scene';
import { convertPowerToDb, measurePeak, measureRmsDb, measureWindowPowers } from '../../scripts/audio/statistics';
import { SAMPLE_RATE } from '../../scripts/audio/stereo-audio';
import { applyParameterValues } from '../../test/support/synth-controls';
import { BLOCK_FRAME_COUNT } from '../constants';
import { PARAMETER_COUNT, Parameter } from '../parameter-layout';
import { Status } from '../status-layout';
import { SleepTimer } from './sleep-timer';

const SCENE = { nodes: [{ color: 0.66, width: 1 }], space: { echo: 0 } };
const steadyLevelDb = measureRmsDb(renderScene(SCENE, 10).left);

function startTimer(seconds, fadeSeconds) {
  const synth = startScene(SCENE);
  applyParameterValues(synth, { TimerSerial: 1, TimerSeconds: seconds, TimerFadeSeconds: fadeSeconds });
  return synth;
}

/** Returns the gain of each quarter second. */
function measureGainsDb(synth, seconds) {
  const powers = measureWindowPowers(renderSeconds(synth, seconds).left, SAMPLE_RATE / 4);
  return powers.map((power) => convertPowerToDb(power) - steadyLevelDb);
}

test('plays at full level until the fade', () => {
  expect(Math.min(...measureGainsDb(startTimer(70, 60), 10).slice(1))).toBeGreaterThan(-0.3);
});

test('fades linearly in dB', () => {
  const gainsDb = measureGainsDb(startTimer(60, 60), 60);

  const errorsDb = gainsDb.map((gainDb, index) => Math.abs(gainDb + (50 * (index + 0.5)) / gainsDb.length));
  expect(Math.max(...errorsDb.slice(1))).toBeLessThan(0.3);
});

test('finishes in silence at its target', () => {
  const synth = startTimer(10, 5);

  renderSeconds(synth, 9.99);
  expect(synth.exports.isFinished()).toBeFalsy();
  renderSeconds(synth, 0.01);

  expect(synth.exports.isFinished()).toBeTruthy();
  expect(synth.status[Status.TimerExpired]).toBe(1);
  expect(measurePeak(renderSeconds(synth, 0.1).left)).toBe(0);
});

test.each([44100, 48000])('counts 13 hours at %i Hz to within a block', (sampleRate) => {
  const parameters = new Float64Array(PARAMETER_COUNT);
  parameters[Parameter.TimerSerial] = 1;
  parameters[Parameter.TimerSeconds] = 13 * 3600;
  const timer = new SleepTimer(sampleRate);
  timer.applyParameters(parameters);

  let blockCount = 1;
  while (!timer.advanceBlock()) blockCount++;

  expect(blockCount).toBe(Math.ceil((13 * 3600 * sampleRate) / BLOCK_FRAME_COUNT));
});

test('keeps counting when other parameters change', () => {
  const synth = startTimer(100, 10);
  renderSeconds(synth, 2);

  applyParameterValues(synth, { Volume: 0.5 });
  renderSeconds(synth, 1);

  expect(synth.status[Status.TimerRemainingSeconds]).toBe(97);
});

test('does not count while paused', () => {
  const synth = startTimer(100, 10);
  renderSeconds(synth, 2);

  applyParameterValues(synth, { Playing: 0 });
  renderSeconds(synth, 5);

  expect(synth.status[Status.TimerRemainingSeconds]).toBe(98);
});

test.each([
  ['extended', 900],
  ['cancelled', 0],
])('ramps back up when %s during the fade', (_, seconds) => {
  const synth = startTimer(10, 10);
  renderSeconds(synth, 8);

  applyParameterValues(synth, { TimerSerial: 2, TimerSeconds: seconds });

  const gainsDb = measureGainsDb(synth, 4);
  const stepsDb = gainsDb.map((gainDb, index) => gainDb - (gainsDb[index - 1] ?? -40));
  expect(Math.max(...stepsDb)).toBeLessThan(4.5);
  expect(gainsDb.at(-1)).toBeCloseTo(0, 0);
});

test('plays at full level when started again after expiry', () => {
  const synth = startTimer(2, 2);
  renderSeconds(synth, 3);

  applyParameterValues(synth, { StartSerial: 2 });

  expect(Math.min(...measureGainsDb(synth, 4).slice(1))).toBeGreaterThan(-0.3);
});
