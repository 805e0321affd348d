import { expect, test, vi } from 'vitest';
import { convertPowerToDb, measurePeak, measureRmsDb, measureWindowPowers } from '../../scripts/audio/statistics';
import { SAMPLE_RATE } from '../../scripts/audio/stereo-audio';
import { AUDIBLE_LEVEL_DB, flushCommands, startHostRuntime } from '../support/start-host-runtime';
import { measureCrestFactorDb } from '../support/texture-statistics';

const RAIN = { env: 'rain', noiseOn: false, azimuthDeg: 0 };
const ORBITING_RAIN = { ...RAIN, motion: 'orbit', motionPeriodSec: 120 };

async function startNode(settings) {
  const app = await startHostRuntime();
  const { mix, updateNode } = app.stores.mix.getState();
  updateNode(mix.nodes[0].id, settings);
  app.playback.startPlayback();
  await flushCommands();
  return app;
}

async function renderNode(settings, seconds) {
  return (await startNode(settings)).host.renderSeconds(seconds);
}

test('plays rain, whose drops give it a higher crest factor than noise has', async () => {
  const { left } = await renderNode(RAIN, 10);

  expect(measureRmsDb(left)).toBeGreaterThan(AUDIBLE_LEVEL_DB);
  expect(measureCrestFactorDb(left)).toBeGreaterThan(16);
});

test('contains no noise: the color does not change a single sample', async () => {
  const black = await renderNode({ ...RAIN, color: 0 }, 1);
  const violet = await renderNode({ ...RAIN, color: 1 }, 1);

  expect(measurePeak(black.left.map((sample, index) => sample - violet.left[index]))).toBe(0);
});

test('orbits to the right, behind, to the left and back to the front in two minutes', async () => {
  const { left, right } = await renderNode(ORBITING_RAIN, 124);

  const [leftPowers, rightPowers] = [left, right].map((samples) =>
    measureWindowPowers(samples.subarray(SAMPLE_RATE), 2 * SAMPLE_RATE),
  );
  const getRightBiasDb = (seconds) => convertPowerToDb(rightPowers[seconds / 2 - 1] / leftPowers[seconds / 2 - 1]);
  expect(getRightBiasDb(30)).toBeGreaterThan(10);
  expect(Math.abs(getRightBiasDb(60))).toBeLessThan(2);
  expect(getRightBiasDb(90)).toBeLessThan(-10);
  expect(Math.abs(getRightBiasDb(120))).toBeLessThan(2);
});

test('reports the azimuth of the orbit', async () => {
  const app = await startNode(ORBITING_RAIN);
  const listener = vi.fn();
  app.services.engine.onActivity(listener);

  await app.advanceSeconds(10);
  vi.advanceTimersByTime(100);

  expect(Object.values(listener.mock.lastCall[0].nodes)[0].azimuthDeg).toBeCloseTo(30, 1);
});
