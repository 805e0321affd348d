import fc from 'fast-check';
import { expect, test } from 'vitest';
import { layOutLabels } from './label-layout';

const CANVAS = { width: 360, height: 520 };
const LABEL_SIZE = { width: 80, height: 34 };

function getLabelBoxes(centers) {
  const circles = centers.map((center, index) => ({ ...center, id: `node-${index}`, radius: 50 }));
  const sizes = Object.fromEntries(circles.map(({ id }) => [id, LABEL_SIZE]));
  return Object.values(layOutLabels(circles, sizes, CANVAS));
}

const areBoxesOverlapping = (first, second) =>
  Math.abs(first.x - second.x) < LABEL_SIZE.width && Math.abs(first.y - second.y) < LABEL_SIZE.height;
const findOverlappingBoxes = (boxes) =>
  boxes.filter((box) => boxes.some((other) => other !== box && areBoxesOverlapping(box, other)));

test('a label is centered below its node', () => {
  expect(getLabelBoxes([{ x: 180, y: 200 }])).toEqual([{ ...LABEL_SIZE, x: 180, y: 272 }]);
});

test('a label moves above its node when another node is below', () => {
  const [box] = getLabelBoxes([
    { x: 180, y: 200 },
    { x: 180, y: 300 },
  ]);
  expect(box).toMatchObject({ x: 180, y: 128 });
});

test('a label avoids the axis label', () => {
  const [box] = getLabelBoxes([
    { x: 180, y: 95 },
    { x: 180, y: 195 },
  ]);
  expect(box.y).toBe(95);
});

test('the labels of six nodes in one position do not overlap', () => {
  const boxes = getLabelBoxes(new Array(6).fill({ x: 180, y: 260 }));
  expect(findOverlappingBoxes(boxes)).toEqual([]);
});

test('the labels of six nodes in a corner do not overlap', () => {
  const boxes = getLabelBoxes(new Array(6).fill({ x: 54, y: 80 }));
  expect(findOverlappingBoxes(boxes)).toEqual([]);
});

test('every label stays inside the canvas', () => {
  const center = fc.record({ x: fc.nat(CANVAS.width), y: fc.nat(CANVAS.height) });
  const isInsideCanvas = ({ x, y, width, height }) =>
    x >= width / 2 && x <= CANVAS.width - width / 2 && y >= height / 2 && y <= CANVAS.height - height / 2;
  fc.assert(fc.property(fc.array(center, { maxLength: 6 }), (centers) => getLabelBoxes(centers).every(isInsideCanvas)));
});
