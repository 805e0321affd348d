import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { getDistance, getPolarPoint } from '../geometry';
import { findClusters, formatOutlinePath, traceOutline } from './merged-outline';

const FILLET_RADIUS = 20;
const TOLERANCE = 1e-4;
const PROPERTY_OPTIONS = { numRuns: 1000 };

const createCircle = (x, y, radius = 50) => ({ x, y, radius });
const getArcPoint = (arc, fraction) => getPolarPoint(arc, arc.radius, arc.startAngle + fraction * arc.sweep);
const getFillets = (outline) => outline.filter((arc) => arc.radius === FILLET_RADIUS);
const samplePoints = (outline) => outline.flatMap((arc) => [0, 0.2, 0.4, 0.6, 0.8].map((at) => getArcPoint(arc, at)));

function isPointInside(polygon, { x, y }) {
  const crossings = polygon.filter((start, index) => {
    const end = polygon.at(index - 1);
    return start.y > y !== end.y > y && x < start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x);
  });
  return crossings.length % 2 === 1;
}

// A coarse grid makes coincident, tangent and concentric circles common.
const circlesArbitrary = fc.constantFrom(0.25, 10, 30).chain((step) => {
  const createMultiples = (minimum, maximum) =>
    fc.integer({ min: minimum / step, max: maximum / step }).map((count) => count * step);
  const circle = fc.record({ x: createMultiples(0, 240), y: createMultiples(0, 300), radius: createMultiples(30, 60) });
  return fc.array(circle, { minLength: 2, maxLength: 6 });
});

function assertForAnyCluster(predicate) {
  const checkClusters = (circles) =>
    findClusters(circles, FILLET_RADIUS).every((cluster) => predicate(cluster, traceOutline(cluster, FILLET_RADIUS)));
  fc.assert(fc.property(circlesArbitrary, checkClusters), PROPERTY_OPTIONS);
}

describe('findClusters', () => {
  test('keeps distant circles apart', () => {
    expect(findClusters([createCircle(0, 0), createCircle(150, 0)], FILLET_RADIUS)).toHaveLength(2);
  });

  test('merges circles before they touch', () => {
    expect(findClusters([createCircle(0, 0), createCircle(120, 0)], FILLET_RADIUS)).toHaveLength(1);
  });

  test('keeps circles apart while their fillets would cross', () => {
    expect(findClusters([createCircle(0, 0), createCircle(138, 0)], FILLET_RADIUS)).toHaveLength(2);
  });

  test('joins two distant circles through a third between them', () => {
    const circles = [createCircle(0, 0), createCircle(220, 0), createCircle(110, 0)];
    expect(findClusters(circles, FILLET_RADIUS)).toHaveLength(1);
  });
});

describe('traceOutline', () => {
  test.each([
    ['a pair', [createCircle(0, 0), createCircle(110, 0)], 2],
    ['a vertical pair', [createCircle(0, 0), createCircle(5, 120)], 2],
    ['a triangle', [createCircle(0, 0), createCircle(100, 0), createCircle(50, 85)], 3],
    ['a chain of three', [createCircle(0, 0), createCircle(110, 0), createCircle(220, 0)], 4],
    ['a circle inside another', [createCircle(5, 0, 30), createCircle(0, 0)], 0],
    ['identical circles', [createCircle(0, 0), createCircle(0, 0)], 0],
  ])('gives %s one concave arc for each notch', (_name, cluster, expectedCount) => {
    expect(getFillets(traceOutline(cluster, FILLET_RADIUS))).toHaveLength(expectedCount);
  });

  test('ignores a circle that touches another from inside, exactly where a fillet ends', () => {
    const cluster = [createCircle(150, 60, 30), createCircle(90, 0, 30), createCircle(30, 90, 60)];
    expect(traceOutline([createCircle(60, 90, 30), ...cluster], FILLET_RADIUS)).toEqual(
      traceOutline(cluster, FILLET_RADIUS),
    );
  });

  test('is one closed curve', () => {
    assertForAnyCluster((_cluster, outline) =>
      outline.every(
        (arc, index) => getDistance(getArcPoint(outline.at(index - 1), 1), getArcPoint(arc, 0)) < TOLERANCE,
      ),
    );
  });

  test('has fillets that are tangent to both neighbors', () => {
    assertForAnyCluster((_cluster, outline) =>
      outline.slice(1).every((arc, index) => {
        const previous = outline[index];
        return Math.abs(getDistance(previous, arc) - previous.radius - arc.radius) < TOLERANCE;
      }),
    );
  });

  test('never runs inside a circle', () => {
    assertForAnyCluster((cluster, outline) =>
      samplePoints(outline).every((point) =>
        cluster.every((circle) => getDistance(circle, point) > circle.radius - TOLERANCE),
      ),
    );
  });

  test('encloses every circle', () => {
    assertForAnyCluster((cluster, outline) => cluster.every((circle) => isPointInside(samplePoints(outline), circle)));
  });
});

describe('formatOutlinePath', () => {
  const circle = createCircle(200, 300);

  test('is empty without an outline', () => {
    expect(formatOutlinePath([], circle, 0)).toBe('');
  });

  test('draws relative to the origin circle, less the inset', () => {
    expect(formatOutlinePath(traceOutline([circle], FILLET_RADIUS), circle, 100)).toBe(
      'M-900 0A900 900 0 0 1 450 -779A900 900 0 0 1 450 779A900 900 0 0 1 -900 0Z',
    );
  });

  test('widens a fillet by the inset and draws it counterclockwise', () => {
    const outline = traceOutline([circle, createCircle(300, 300)], FILLET_RADIUS);
    expect(formatOutlinePath(outline, circle, 100).match(/A500 500 0 0 0/g)).toHaveLength(2);
  });
});
