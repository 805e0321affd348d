import { expect, test } from 'vitest';
import { getSourceOffset, getSourcePosition } from './room-geometry';

const ROOM_RADIUS = 100;

test.each([
  [0, { x: 0, y: -87 }],
  [90, { x: 87, y: 0 }],
  [180, { x: 0, y: 87 }],
])('a far source at %d° is at %o', (azimuthDeg, { x, y }) => {
  expect(getSourceOffset({ azimuthDeg, distance: 1 }, ROOM_RADIUS)).toEqual({
    x: expect.closeTo(x),
    y: expect.closeTo(y),
  });
});

test('getSourcePosition inverts getSourceOffset', () => {
  const offset = getSourceOffset({ azimuthDeg: 130, distance: 0.4 }, ROOM_RADIUS);
  expect(getSourcePosition(offset, ROOM_RADIUS)).toEqual({
    azimuthDeg: expect.closeTo(130),
    distance: expect.closeTo(0.4),
  });
});

test.each([
  [0, 0],
  [500, 1],
])('an offset of %d points is clamped to distance %d', (x, expected) => {
  expect(getSourcePosition({ x, y: 0 }, ROOM_RADIUS).distance).toBe(expected);
});
