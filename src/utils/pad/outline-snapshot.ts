import { type Circle, clampToRange, getDistance, getPolarPoint, type Point } from '../geometry';
import type { Arc } from './merged-outline';

/** The distance at which a node's tint has faded out, relative to its radius. */
export const FADE_RADIUS_RATIO = 1.75;
const ARC_SAMPLE_FRACTIONS = [0, 1 / 3, 2 / 3];

/** A cluster's outline as one member last drew it. Until the next redraw, it moves and scales with that member. */
export interface OutlineSnapshot {
  outline: Arc[];
  origin: Circle;
  /** Points along `outline`, relative to the center and radius of `origin`. */
  samples: Point[];
}

export function sampleOutline(outline: Arc[]): Point[] {
  'worklet';
  return outline.flatMap((arc) =>
    ARC_SAMPLE_FRACTIONS.map((fraction) => getPolarPoint(arc, arc.radius, arc.startAngle + fraction * arc.sweep)),
  );
}

/** `points` is the result of `sampleOutline(outline)`, which the members of a cluster share. */
export function createOutlineSnapshot(outline: Arc[], points: Point[], origin: Circle): OutlineSnapshot {
  'worklet';
  const samples = points.map(({ x, y }) => ({ x: (x - origin.x) / origin.radius, y: (y - origin.y) / origin.radius }));
  return { outline, origin, samples };
}

function getTintOpacity(sample: Point): number {
  'worklet';
  return clampToRange((FADE_RADIUS_RATIO - Math.hypot(sample.x, sample.y)) / (FADE_RADIUS_RATIO - 1), 0, 1);
}

/**
 * Returns `drawn`, so that nothing is redrawn, unless a sample of `current` has moved by more than `tolerance`.
 * Distances are relative to the node's radius and weighted by the opacity of its tint.
 */
export function selectOutlineSnapshot(
  drawn: OutlineSnapshot | undefined,
  current: OutlineSnapshot,
  tolerance: number,
): OutlineSnapshot {
  'worklet';
  if (drawn?.samples.length !== current.samples.length) return current;
  const hasMoved = current.samples.some((sample, index) => {
    const drawnSample = drawn.samples[index] ?? sample;
    const distance = getDistance(drawnSample, sample);
    if (distance <= tolerance) return false;
    return distance * Math.max(getTintOpacity(drawnSample), getTintOpacity(sample)) > tolerance;
  });
  return hasMoved ? current : drawn;
}
