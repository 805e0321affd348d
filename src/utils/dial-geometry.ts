import { type Circle, clampToRange, getDistance, getPolarPoint, type Point } from './geometry';

/** The dial is an arc that is symmetric about the top of its circle. */
const DIAL_SWEEP = (4 * Math.PI) / 3;
/** How far from the arc's center line a touch still grabs it, in points. */
export const DIAL_TOUCH_MARGIN = 26;

/** Returns the point at `value`, from 0 to 1, along the arc of `dial`. */
export function getDialPoint(dial: Circle, value: number): Point {
  'worklet';
  return getPolarPoint(dial, dial.radius, (value - 0.5) * DIAL_SWEEP - Math.PI / 2);
}

export function getDialValue(dial: Circle, point: Point): number {
  'worklet';
  const angleFromTop = Math.atan2(point.x - dial.x, dial.y - point.y);
  return Number(clampToRange(0.5 + angleFromTop / DIAL_SWEEP, 0, 1).toFixed(3));
}

export function isPointOnDial(dial: Circle, point: Point): boolean {
  'worklet';
  return getDistance(point, getDialPoint(dial, getDialValue(dial, point))) <= DIAL_TOUCH_MARGIN;
}

/** Like `getDialValue`, but a drag across the gap at the bottom does not jump to the opposite end. */
export function getDraggedDialValue(dial: Circle, point: Point, previousValue: number): number {
  'worklet';
  const value = getDialValue(dial, point);
  return Math.abs(value - previousValue) > 0.5 ? previousValue : value;
}
