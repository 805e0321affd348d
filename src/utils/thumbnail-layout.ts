import type { SoundNode } from '@/models/sound-node';

/** An orb in a square that spans -1 to 1 on both axes. */
export interface ThumbnailOrb {
  node: SoundNode;
  x: number;
  y: number;
  radius: number;
}

const SINGLE_ORB_RADIUS = 0.62;
const OUTER_RADIUS = 0.9;
/** The radius of a silent node relative to that of the loudest. */
const MIN_RELATIVE_RADIUS = 0.5;
const UPPER_LEFT_RADIANS = -2.5;

/**
 * Arranges `nodes` on a ring, clockwise from the darkest, and sizes them by level.
 * At their Pad positions they would overlap in so small a picture.
 */
export function computeThumbnailOrbs(nodes: readonly SoundNode[]): ThumbnailOrb[] {
  if (nodes.length <= 1) return nodes.map((node) => ({ node, x: 0, y: 0, radius: SINGLE_ORB_RADIUS }));

  // Neighbors of `maxRadius` touch each other and the circle of `OUTER_RADIUS`.
  const stepRadians = (2 * Math.PI) / nodes.length;
  const ringRadius = OUTER_RADIUS / (1 + Math.sin(stepRadians / 2));
  const maxRadius = OUTER_RADIUS - ringRadius;
  const maxLevel = Math.max(Number.EPSILON, ...nodes.map((node) => node.level));

  return [...nodes]
    .sort((first, second) => first.tilt - second.tilt)
    .map((node, index) => ({
      node,
      x: ringRadius * Math.cos(UPPER_LEFT_RADIANS + index * stepRadians),
      y: ringRadius * Math.sin(UPPER_LEFT_RADIANS + index * stepRadians),
      radius: maxRadius * (MIN_RELATIVE_RADIUS + (1 - MIN_RELATIVE_RADIUS) * (node.level / maxLevel) ** 2),
    }));
}
