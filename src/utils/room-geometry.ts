import { clampToRange, type Point } from './geometry';

/** Sources lie between these fractions of the room's radius: beside the listener at distance 0, at the wall at 1. */
const NEAREST_RADIUS_FRACTION = 0.27;
const FARTHEST_RADIUS_FRACTION = 0.87;

export interface SourcePosition {
  /** 0 is ahead, and angles increase clockwise. */
  azimuthDeg: number;
  distance: number;
}

export function getDistanceRadius(distance: number, roomRadius: number): number {
  'worklet';
  return roomRadius * (NEAREST_RADIUS_FRACTION + distance * (FARTHEST_RADIUS_FRACTION - NEAREST_RADIUS_FRACTION));
}

/** Returns a source's offset from the room's center in screen coordinates. */
export function getSourceOffset(position: SourcePosition, roomRadius: number): Point {
  'worklet';
  const radius = getDistanceRadius(position.distance, roomRadius);
  const angle = (position.azimuthDeg * Math.PI) / 180;
  return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
}

/** The inverse of `getSourceOffset`, with the distance clamped to the room. */
export function getSourcePosition(offset: Point, roomRadius: number): SourcePosition {
  'worklet';
  const radiusFraction = Math.hypot(offset.x, offset.y) / roomRadius;
  const distance = (radiusFraction - NEAREST_RADIUS_FRACTION) / (FARTHEST_RADIUS_FRACTION - NEAREST_RADIUS_FRACTION);
  return {
    azimuthDeg: (Math.atan2(offset.x, -offset.y) * 180) / Math.PI,
    distance: clampToRange(distance, 0, 1),
  };
}
