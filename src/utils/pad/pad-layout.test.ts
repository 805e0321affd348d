import { describe, expect, test } from 'vitest';
import { createRestingDynamics } from './node-dynamics';
import { interpolatePoses } from './node-pose';
import { areCirclesEqual, getNodeCircles, getNodeTransform, layOutNodes } from './pad-layout';
import { getPadMetrics } from './pad-metrics';

const metrics = getPadMetrics({ width: 360, height: 520 });
const rain = { id: 'rain', tilt: 0, level: 0.5, width: 1, color: 0.5, azimuthDeg: 0, scale: 1 };
const wind = { ...rain, id: 'wind', tilt: 0.7 };
const [restingCircle] = getNodeCircles([rain], {}, 0, metrics);

const createRainDynamics = (values) => ({ rain: { ...createRestingDynamics(rain), ...values } });
const getRainCircle = (values, intensity = 1) =>
  getNodeCircles([rain], createRainDynamics(values), intensity, metrics)[0];
const layOutPoses = (poses) => layOutNodes(getNodeCircles(poses, {}, 0, metrics), metrics.filletRadius);

test("a motion's gain enlarges the node", () => {
  expect(getRainCircle({ swell: 1 }).radius).toBeGreaterThan(restingCircle.radius);
});

test("a motion's tilt moves the node toward brighter", () => {
  expect(getRainCircle({ tiltOffset: 0.3 }).x).toBeGreaterThan(restingCircle.x);
});

test('a node rests at intensity 0', () => {
  expect(getRainCircle({ swell: 1, tiltOffset: 0.3 }, 0)).toEqual(restingCircle);
});

test('pulse and tremble leave the circles unchanged, so no outline is redrawn', () => {
  expect(areCirclesEqual([getRainCircle({ pulse: 1, stretch: 0.02 })], [restingCircle])).toBe(true);
});

test('a lone node has no merged outline', () => {
  expect(layOutPoses([rain])[0].outline).toEqual([]);
});

test('a lone node pulses around its own center', () => {
  const [node] = layOutPoses([rain]);
  expect(getNodeTransform(node, createRainDynamics({ pulse: 1 }), 1)).toEqual({
    x: node.x,
    y: node.y,
    scaleX: 1.1,
    scaleY: 1.1,
  });
});

test('merged nodes draw a point of their outline in the same position while one of them pulses', () => {
  const outlineX = 200;
  const [firstX, secondX] = layOutPoses([rain, wind]).map((node) => {
    const transform = getNodeTransform(node, createRainDynamics({ pulse: 1, stretch: 0.02 }), 1);
    return transform.x + (outlineX - node.x) * transform.scaleX;
  });
  expect(firstX).toBeCloseTo(secondX);
});

test('a changed node moves from its previous pose', () => {
  expect(interpolatePoses([rain], [{ ...rain, level: 1 }], 0.5)[0].level).toBe(0.75);
});

test('a new node grows in its final position', () => {
  expect(interpolatePoses([], [wind], 0.5)).toEqual([{ ...wind, scale: 0.6 }]);
});

describe('outline snapshots', () => {
  const layOutChain = (lastOffset, previousLayout) =>
    layOutNodes(
      [0, 100, 200 + lastOffset].map((x, index) => ({ id: `node-${index}`, x, y: 0, radius: 50 })),
      metrics.filletRadius,
      previousLayout,
    );
  const initialLayout = layOutChain(0, []);
  const [first, middle] = initialLayout;

  test("a quarter-point move keeps the neighbor's rim", () => {
    expect(layOutChain(0.25, initialLayout)[1].rimSnapshot).toBe(middle.rimSnapshot);
  });

  test("quarter-point moves accumulate until they replace the neighbor's rim", () => {
    const layout = [0.25, 0.5, 0.75, 1].reduce((previous, offset) => layOutChain(offset, previous), initialLayout);
    expect(layout[1].rimSnapshot).not.toBe(middle.rimSnapshot);
  });

  test("a one-point move keeps the neighbor's body", () => {
    expect(layOutChain(1, initialLayout)[1].bodySnapshot).toBe(middle.bodySnapshot);
  });

  test("a ten-point move replaces the neighbor's body", () => {
    expect(layOutChain(10, initialLayout)[1].bodySnapshot).not.toBe(middle.bodySnapshot);
  });

  test("a move beyond a node's tint keeps its rim", () => {
    expect(layOutChain(10, initialLayout)[0].rimSnapshot).toBe(first.rimSnapshot);
  });

  test('a node that leaves its cluster draws no outline', () => {
    expect(layOutChain(100, initialLayout)[2].rimSnapshot.outline).toEqual([]);
  });
});
