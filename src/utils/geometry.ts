// Screen coordinates: y points down, so angles, in radians from the x axis, increase clockwise.

export interface Point {
  x: number;
  y: number;
}

export interface Circle extends Point {
  radius: number;
}

export interface Extent {
  width: number;
  height: number;
}

export function clampToRange(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

export function mixValues(start: number, end: number, fraction: number): number {
  'worklet';
  return start * (1 - fraction) + end * fraction;
}

export function getDistance(from: Point, to: Point): number {
  'worklet';
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function getAngle(from: Point, to: Point): number {
  'worklet';
  return Math.atan2(to.y - from.y, to.x - from.x);
}

export function getPolarPoint(center: Point, radius: number, angle: number): Point {
  'worklet';
  return { x: center.x + radius * Math.cos(angle), y: center.y + radius * Math.sin(angle) };
}
