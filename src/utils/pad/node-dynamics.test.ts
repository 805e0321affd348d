import { expect, test } from 'vitest';
import { advanceDynamics, createRestingDynamics } from './node-dynamics';

const STEPS_PER_SECOND = 30;
const STEADY_READING = { level: 1, azimuthDeg: 0, motionGain: 1, motionTilt: 0 };

function simulateSeconds(seconds, reading, color = 0.5) {
  let dynamics = createRestingDynamics({ azimuthDeg: 0 });
  return Array.from({ length: seconds * STEPS_PER_SECOND }, () => {
    dynamics = advanceDynamics(dynamics, { ...STEADY_READING, ...reading }, color, 1 / STEPS_PER_SECOND);
    return dynamics;
  });
}

test('the pulse follows the measured level', () => {
  expect(simulateSeconds(1, { level: 1.2 }).at(-1).pulse).toBeCloseTo(0.4);
});

test('a very loud event does not exceed the largest pulse', () => {
  expect(simulateSeconds(1, { level: 9 }).at(-1).pulse).toBeCloseTo(1);
});

test.each([
  ['black', 0, 0.6],
  ['violet', 1, 6],
])('%s noise trembles at its own rate', (_name, color, expectedHz) => {
  const steps = simulateSeconds(30, {}, color);
  const cycleCount = steps.filter((step, index) => step.stretch < 0 && steps[index - 1].stretch >= 0).length;
  expect(cycleCount / 30).toBeCloseTo(expectedHz, 1);
});

test('a silent node does not tremble', () => {
  expect(simulateSeconds(2, { level: 0 }).at(-1).stretch).toBeCloseTo(0, 6);
});

test('the azimuth turns the short way across 0 degrees', () => {
  expect(simulateSeconds(1, { azimuthDeg: 350 }).at(-1).azimuthDeg).toBeCloseTo(-10);
});
