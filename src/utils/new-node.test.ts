import { MAX_NODE_COUNT } from '@synth/constants';
import { BROWN_COLOR, PINK_COLOR } from '@synth/noise/noise-color';
import { expect, test } from 'vitest';
import { pickUnusedAzimuth, pickUnusedColor, pickUnusedPosition } from './new-node';

function createNodes(nodeCount) {
  const nodes = [];
  while (nodes.length < nodeCount) {
    nodes.push({ color: pickUnusedColor(nodes), azimuthDeg: pickUnusedAzimuth(nodes), ...pickUnusedPosition(nodes) });
  }
  return nodes;
}

test('the first node is brown and straight ahead', () => {
  expect(createNodes(1)).toEqual([{ color: BROWN_COLOR, azimuthDeg: 0, tilt: 0, level: 0.7 }]);
});

test.each([
  ['color', (node) => node.color],
  ['direction', (node) => node.azimuthDeg],
  ['position', (node) => `${node.tilt},${node.level}`],
])('each node of a full mix has its own %s', (_name, getValue) => {
  expect(new Set(createNodes(MAX_NODE_COUNT).map(getValue)).size).toBe(MAX_NODE_COUNT);
});

test('a color close to an existing one counts as used', () => {
  expect(pickUnusedColor([{ color: 0.31 }])).toBe(PINK_COLOR);
});

test('a direction just left of ahead counts as ahead', () => {
  expect(pickUnusedAzimuth([{ azimuthDeg: 355 }])).toBe(320);
});
