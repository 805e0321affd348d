import { expect, test } from 'vitest';
import {
  convertPointToPosition,
  convertPositionToPoint,
  findTouchedCircle,
  getDraggedPosition,
  getPadMetrics,
  getPinchedWidth,
} from './pad-metrics';

const metrics = getPadMetrics({ width: 358, height: 560 });

test.each([
  ['top left', { x: 0, y: 0 }, { tilt: -1, level: 1 }],
  ['bottom right', { x: 358, y: 560 }, { tilt: 1, level: 0 }],
])('the %s corner maps to the end of both ranges', (_name, point, expected) => {
  expect(convertPointToPosition(point, metrics)).toEqual(expected);
});

test('a position survives the conversion to a point and back', () => {
  const position = { tilt: -0.35, level: 0.62 };
  expect(convertPointToPosition(convertPositionToPoint(position, metrics), metrics)).toEqual(position);
});

test('louder is up on a canvas shorter than its margins', () => {
  const { top, bottom } = getPadMetrics({ width: 358, height: 120 });
  expect(top).toBeLessThan(bottom);
});

test('a drag keeps the offset between the finger and the center of the node', () => {
  const point = { x: 10 + (metrics.right - metrics.left) / 4, y: 10 };
  expect(getDraggedPosition({ tilt: 0, level: 0.5 }, { x: 10, y: 10 }, point, metrics)).toEqual({
    tilt: 0.5,
    level: 0.5,
  });
});

test.each([
  [1, 0.3],
  [2, 0.9],
  [10, 1],
  [0, 0],
])('a pinch of scale %d changes width 0.3 to %d', (pinchScale, expected) => {
  expect(getPinchedWidth(0.3, pinchScale)).toBe(expected);
});

const large = { x: 100, y: 100, radius: 50 };
const small = { x: 130, y: 100, radius: 25 };

test.each([
  ['the nearest center where circles overlap', { x: 125, y: 100 }, small],
  ['a circle that it misses narrowly', { x: 45, y: 100 }, large],
  ['nothing in empty space', { x: 100, y: 200 }, undefined],
])('a touch selects %s', (_name, point, expected) => {
  expect(findTouchedCircle([small, large], point)).toBe(expected);
});
