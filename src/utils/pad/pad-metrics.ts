import { type Circle, clampToRange, type Extent, getDistance, mixValues, type Point } from '../geometry';

/** The canvas area, in square points, for which the next two radii apply unscaled. */
const REFERENCE_AREA = 360 * 520;
const MAX_NODE_RADIUS = 54;
const FILLET_RADIUS = 20;
const MIN_SCALE = 0.7;
const MAX_SCALE = 1.45;
/** The radius at width 0, relative to the radius at width 1. */
const MIN_RADIUS_RATIO = 0.52;
/** Room for the axis label above the loudest node and for a node's label below the quietest. */
const TOP_MARGIN = 26;
const BOTTOM_MARGIN = 38;
/** Keeps the level axis pointing up in a window that is too short for both margins. */
const MIN_TRAVEL = 40;
const TOUCH_MARGIN = 10;
/** The change of width when a pinch doubles the distance between the fingers. */
const WIDTH_PER_PINCH_DOUBLING = 0.6;

export interface PadMetrics extends Extent {
  maxRadius: number;
  filletRadius: number;
  /** The bounds of the node centers. */
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface PadPosition {
  tilt: number;
  level: number;
}

export function getPadMetrics({ width, height }: Extent): PadMetrics {
  const scale = clampToRange(Math.sqrt((width * height) / REFERENCE_AREA), MIN_SCALE, MAX_SCALE);
  const maxRadius = Math.round(MAX_NODE_RADIUS * scale);
  const top = maxRadius + TOP_MARGIN;
  return {
    width,
    height,
    maxRadius,
    filletRadius: FILLET_RADIUS * scale,
    left: maxRadius,
    right: width - maxRadius,
    top,
    bottom: Math.max(top + MIN_TRAVEL, height - maxRadius - BOTTOM_MARGIN),
  };
}

export function convertPositionToPoint({ tilt, level }: PadPosition, metrics: PadMetrics): Point {
  'worklet';
  return {
    x: mixValues(metrics.left, metrics.right, (clampToRange(tilt, -1, 1) + 1) / 2),
    y: mixValues(metrics.bottom, metrics.top, level),
  };
}

/** Keeps stored values short without a visible step on the largest canvas. */
function roundSetting(value: number): number {
  'worklet';
  return Math.round(value * 1000) / 1000;
}

export function convertPointToPosition({ x, y }: Point, metrics: PadMetrics): PadPosition {
  'worklet';
  return {
    tilt: roundSetting(clampToRange((2 * (x - metrics.left)) / (metrics.right - metrics.left) - 1, -1, 1)),
    level: roundSetting(clampToRange((metrics.bottom - y) / (metrics.bottom - metrics.top), 0, 1)),
  };
}

/** Returns `startPosition` moved as far as the finger has moved from `startPoint` to `point`. */
export function getDraggedPosition(
  startPosition: PadPosition,
  startPoint: Point,
  point: Point,
  metrics: PadMetrics,
): PadPosition {
  'worklet';
  const { x, y } = convertPositionToPoint(startPosition, metrics);
  return convertPointToPosition({ x: x + point.x - startPoint.x, y: y + point.y - startPoint.y }, metrics);
}

export function getNodeRadius(width: number, metrics: PadMetrics): number {
  'worklet';
  return metrics.maxRadius * mixValues(MIN_RADIUS_RATIO, 1, width);
}

export function getPinchedWidth(startWidth: number, pinchScale: number): number {
  'worklet';
  return roundSetting(clampToRange(startWidth + WIDTH_PER_PINCH_DOUBLING * Math.log2(pinchScale), 0, 1));
}

export function findNearestCircle<Member extends Circle>(circles: Member[], point: Point): Member | undefined {
  'worklet';
  let nearest = circles[0];
  for (const circle of circles) {
    // A tie goes to the later circle, which is drawn on top.
    if (nearest && getDistance(circle, point) <= getDistance(nearest, point)) nearest = circle;
  }
  return nearest;
}

export function findTouchedCircle<Member extends Circle>(circles: Member[], point: Point): Member | undefined {
  'worklet';
  const touched = circles.filter((circle) => getDistance(circle, point) <= circle.radius + TOUCH_MARGIN);
  return findNearestCircle(touched, point);
}
