import { expect, test } from 'vitest';
import { getDialPoint, getDialValue, getDraggedDialValue, isPointOnDial } from './dial-geometry';

const dial = { x: 130, y: 130, radius: 100 };

test('the middle value is at the top', () => {
  expect(getDialValue(dial, { x: 130, y: 30 })).toBe(0.5);
});

test.each([0, 0.137, 0.66, 1])('the point of value %d maps back to it', (value) => {
  expect(getDialValue(dial, getDialPoint(dial, value))).toBe(value);
});

test.each([
  ['near the arc', { x: 130, y: 50 }, true],
  ['at the center', { x: 130, y: 130 }, false],
  ['in the gap at the bottom', { x: 130, y: 230 }, false],
])('isPointOnDial for a point %s', (_name, point, expected) => {
  expect(isPointOnDial(dial, point)).toBe(expected);
});

test('a drag past black and across the gap does not jump to violet', () => {
  expect(getDraggedDialValue(dial, { x: 150, y: 230 }, 0)).toBe(0);
});
