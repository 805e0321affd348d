import { expect, test } from 'vitest';
import { applyScene, renderSeconds, startScene } from '../../scripts/audio/scene';
import { measureRmsDb } from '../../scripts/audio/statistics';
import { applyParameterValues } from '../../test/support/synth-controls';
import { Status } from '../status-layout';

function createScene(mode) {
  return { nodes: [{ color: 0.66 }], space: { echo: 0 }, output: { mode } };
}

function turnHeadLeft(synth, degrees) {
  synth.exports.setHeadYaw((degrees * Math.PI) / 180);
  renderSeconds(synth, 0.3);
}

function startWithHeadTurnedLeft(mode, degrees) {
  const synth = startScene(createScene(mode));
  renderSeconds(synth, 0.1);
  turnHeadLeft(synth, degrees);
  return synth;
}

test('hears a frontal source on the right after the head turns left', () => {
  const { left, right } = renderSeconds(startWithHeadTurnedLeft('headTracked', 90), 1);

  expect(measureRmsDb(right) - measureRmsDb(left)).toBeGreaterThan(10);
});

test('reports the yaw clockwise', () => {
  expect(startWithHeadTurnedLeft('headTracked', 90).status[Status.HeadYawDegrees]).toBeCloseTo(-90, 0);
});

test('ignores the yaw in spatial mode', () => {
  expect(startWithHeadTurnedLeft('spatial', 90).status[Status.HeadYawDegrees]).toBe(0);
});

test('takes the direction at the start of tracking as straight ahead', () => {
  const synth = startWithHeadTurnedLeft('spatial', 170);

  applyScene(synth, createScene('headTracked'));
  turnHeadLeft(synth, -170);

  expect(synth.status[Status.HeadYawDegrees]).toBeCloseTo(-20, 0);
});

test('recenters on request', () => {
  const synth = startWithHeadTurnedLeft('headTracked', 90);

  applyParameterValues(synth, { RecenterSerial: 1 });
  renderSeconds(synth, 0.5);

  expect(synth.status[Status.HeadYawDegrees]).toBeCloseTo(0, 1);
});

test('lets the reference follow a head that stays turned', () => {
  const synth = startWithHeadTurnedLeft('headTracked', 90);

  renderSeconds(synth, 30);

  expect(synth.status[Status.HeadYawDegrees]).toBeCloseTo(-70, 0);
});

test.each([NaN, Infinity])('keeps the last yaw when the sensor reports %f', (degrees) => {
  const synth = startWithHeadTurnedLeft('headTracked', 45);

  turnHeadLeft(synth, degrees);

  expect(synth.status[Status.HeadYawDegrees]).toBeCloseTo(-45, 0);
});
