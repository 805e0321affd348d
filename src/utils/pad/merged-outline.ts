import { type Circle, getAngle, getDistance, getPolarPoint } from '../geometry';

const FULL_TURN = 2 * Math.PI;
const EPSILON = 1e-7;
/** Circles merge once the neck between them is this wide, relative to the fillet radius. */
const MIN_NECK_WIDTH_RATIO = 0.6;
/** An SVG arc near a half turn moves its center far when its end points are rounded. */
const MAX_SEGMENT_SWEEP = FULL_TURN / 3;
/** The radius of the `origin` circle in the coordinates of `formatOutlinePath`. */
export const OUTLINE_UNIT_RADIUS = 1000;

export interface Arc extends Circle {
  startAngle: number;
  /** Positive along a circle, negative along a concave fillet. */
  sweep: number;
}

/** Returns the clockwise angle from `start` to `end`. A rounding error below 0 does not become a full turn. */
function getClockwiseSweep(start: number, end: number): number {
  'worklet';
  const difference = end - start;
  return difference - FULL_TURN * Math.floor((difference + EPSILON) / FULL_TURN);
}

/** Returns the angle at `from` between `to` and a fillet tangent to both, or `null` if they are too far apart. */
function getFilletSpread(from: Circle, to: Circle, filletRadius: number): number | null {
  'worklet';
  const distance = getDistance(from, to);
  const fromFilletDistance = from.radius + filletRadius;
  const toFilletDistance = to.radius + filletRadius;
  if (distance >= fromFilletDistance + toFilletDistance - EPSILON) return null;
  return Math.acos(
    (fromFilletDistance ** 2 + distance ** 2 - toFilletDistance ** 2) / (2 * fromFilletDistance * distance),
  );
}

function areCirclesMerged(first: Circle, second: Circle, filletRadius: number): boolean {
  'worklet';
  if (getDistance(first, second) <= first.radius + second.radius) return true;
  const spread = getFilletSpread(first, second, filletRadius) ?? 0;
  const neckWidth = 2 * ((first.radius + filletRadius) * Math.sin(spread) - filletRadius);
  return neckWidth >= MIN_NECK_WIDTH_RATIO * filletRadius;
}

/** Partitions `circles` into the clusters that share one outline. */
export function findClusters<Member extends Circle>(circles: Member[], filletRadius: number): Member[][] {
  'worklet';
  return circles.reduce<Member[][]>((clusters, circle) => {
    const joined = clusters.filter((cluster) => cluster.some((other) => areCirclesMerged(circle, other, filletRadius)));
    return [...clusters.filter((cluster) => !joined.includes(cluster)), [...joined.flat(), circle]];
  }, []);
}

/** Of identical circles, the first remains. */
function removeEnclosedCircles(circles: Circle[]): Circle[] {
  'worklet';
  const largestFirst = [...circles].sort((first, second) => second.radius - first.radius);
  return largestFirst.filter((circle, index) =>
    largestFirst
      .slice(0, index)
      .every((larger) => getDistance(circle, larger) + circle.radius > larger.radius + EPSILON),
  );
}

/** Rolls a fillet clockwise on `circle` from `angle`, and returns the first other circle that it touches. */
function findNextContact(
  circles: Circle[],
  circle: Circle,
  angle: number,
  filletRadius: number,
): { circle: Circle; sweep: number } {
  'worklet';
  let contact = { circle, sweep: FULL_TURN };
  for (const other of circles) {
    const spread = getFilletSpread(circle, other, filletRadius);
    if (spread === null) continue;
    const sweep = getClockwiseSweep(angle, getAngle(circle, other) - spread);
    if (sweep < contact.sweep) contact = { circle: other, sweep };
  }
  return contact;
}

/** Returns the closed outline that a disc of `filletRadius` traces as it rolls clockwise around a `cluster`. */
export function traceOutline(cluster: Circle[], filletRadius: number): Arc[] {
  'worklet';
  const circles = removeEnclosedCircles(cluster);
  // The leftmost point is always on the outline.
  const leftmost = circles.reduce((best, other) => (other.x - other.radius < best.x - best.radius ? other : best));
  const arcs: Arc[] = [];
  let circle = leftmost;
  let angle = -Math.PI;
  // The limit exceeds the fillet count of any outline, and keeps degenerate input from blocking the UI thread.
  while (arcs.length < 2 * circles.length ** 2) {
    const next = findNextContact(circles, circle, angle, filletRadius);
    // The signed sweeps of a closed outline add up to one turn.
    const isLastArc = circle === leftmost && angle + next.sweep >= Math.PI - EPSILON;
    const sweep = isLastArc ? Math.PI - angle : next.sweep;
    arcs.push({ x: circle.x, y: circle.y, radius: circle.radius, startAngle: angle, sweep });
    if (isLastArc) break;

    const center = getPolarPoint(circle, circle.radius + filletRadius, angle + sweep);
    const startAngle = getAngle(center, circle);
    const filletSweep = -getClockwiseSweep(getAngle(center, next.circle), startAngle);
    arcs.push({ ...center, radius: filletRadius, startAngle, sweep: filletSweep });
    angle += sweep + filletSweep;
    circle = next.circle;
  }
  return arcs;
}

/**
 * Returns `outline` as SVG path data in whole numbers, centered on `origin` and scaled to `OUTLINE_UNIT_RADIUS`.
 * `inset` moves the path inward, in the same units.
 */
export function formatOutlinePath(outline: Arc[], origin: Circle, inset: number): string {
  'worklet';
  const scale = OUTLINE_UNIT_RADIUS / origin.radius;
  let path = '';
  for (const arc of outline) {
    const center = { x: (arc.x - origin.x) * scale, y: (arc.y - origin.y) * scale };
    const isConvex = arc.sweep > -EPSILON;
    const radius = Math.round(arc.radius * scale + (isConvex ? -inset : inset));
    const segmentCount = Math.ceil((Math.abs(arc.sweep) - EPSILON) / MAX_SEGMENT_SWEEP);
    if (path === '') {
      const start = getPolarPoint(center, radius, arc.startAngle);
      path = `M${Math.round(start.x)} ${Math.round(start.y)}`;
    }
    for (let segment = 1; segment <= segmentCount; segment++) {
      const end = getPolarPoint(center, radius, arc.startAngle + (arc.sweep * segment) / segmentCount);
      path += `A${radius} ${radius} 0 0 ${isConvex ? 1 : 0} ${Math.round(end.x)} ${Math.round(end.y)}`;
    }
  }
  return path === '' ? path : `${path}Z`;
}
