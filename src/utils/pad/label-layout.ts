import { type Circle, clampToRange, type Extent, getDistance, type Point } from '../geometry';
import type { NodeCircle } from './pad-layout';

const LABEL_GAP = 5;
/** The axis legend spans the top edge of the canvas. */
const LEGEND_HEIGHT = 22;
/** The sides of a node to try, best first: below, above, beside, then diagonals that fit between those. */
const SIDES = [
  { x: 0, y: 1 },
  { x: 0, y: -1 },
  { x: 1, y: 0 },
  { x: -1, y: 0 },
  { x: 1, y: 0.6 },
  { x: -1, y: 0.6 },
  { x: 1, y: -0.6 },
  { x: -1, y: -0.6 },
];
/** Where every side overlaps another label, the sides are tried again one label height further out. */
const MAX_RING_COUNT = 4;
/** Text over glass is still legible, whereas text over text is not, so this exceeds any overlap with nodes. */
const LABEL_OVERLAP_COST = 1000;
/** A later side must avoid this many more points of overlap to be chosen. */
const MIN_IMPROVEMENT = 2;

/** A rectangle, positioned by its center. */
export interface LabelBox extends Point, Extent {}

function getLabelBox(circle: Circle, side: Point, size: Extent, canvas: Extent): LabelBox {
  'worklet';
  const offset = (circle.radius + LABEL_GAP) / Math.hypot(side.x, side.y);
  const halfWidth = size.width / 2;
  const halfHeight = size.height / 2;
  return {
    ...size,
    x: clampToRange(circle.x + side.x * (offset + halfWidth), halfWidth, canvas.width - halfWidth),
    y: clampToRange(circle.y + side.y * (offset + halfHeight), halfHeight, canvas.height - halfHeight),
  };
}

/** Returns how deep `box` reaches into `circles`, in points, plus a fixed cost for each of `labelBoxes` it overlaps. */
function getOverlapCost(box: LabelBox, circles: Circle[], labelBoxes: LabelBox[]): number {
  'worklet';
  let cost = 0;
  for (const circle of circles) {
    const nearestPoint = {
      x: clampToRange(circle.x, box.x - box.width / 2, box.x + box.width / 2),
      y: clampToRange(circle.y, box.y - box.height / 2, box.y + box.height / 2),
    };
    cost += Math.max(0, circle.radius + LABEL_GAP - getDistance(circle, nearestPoint));
  }
  for (const other of labelBoxes) {
    const overlapX = (box.width + other.width) / 2 + LABEL_GAP - Math.abs(box.x - other.x);
    const overlapY = (box.height + other.height) / 2 - Math.abs(box.y - other.y);
    if (overlapX > 0 && overlapY > 0) cost += LABEL_OVERLAP_COST;
  }
  return cost;
}

/** Positions each measured label inside `canvas`, on the side of its node where it covers the least. */
export function layOutLabels(
  circles: NodeCircle[],
  labelSizes: Record<string, Extent>,
  canvas: Extent,
): Record<string, LabelBox> {
  'worklet';
  const legendBox = { x: canvas.width / 2, y: LEGEND_HEIGHT / 2, width: canvas.width, height: LEGEND_HEIGHT };
  const boxes: Record<string, LabelBox> = {};
  for (const circle of circles) {
    const size = labelSizes[circle.id];
    if (!size) continue;
    const earlierBoxes = [legendBox, ...Object.values(boxes)];
    let bestCost = Number.POSITIVE_INFINITY;
    for (let ringIndex = 0; ringIndex < MAX_RING_COUNT && bestCost >= LABEL_OVERLAP_COST; ringIndex++) {
      const ring = { ...circle, radius: circle.radius + ringIndex * size.height };
      for (const side of SIDES) {
        const box = getLabelBox(ring, side, size, canvas);
        const cost = getOverlapCost(box, circles, earlierBoxes);
        if (cost > bestCost - MIN_IMPROVEMENT) continue;
        bestCost = cost;
        boxes[circle.id] = box;
        if (bestCost < MIN_IMPROVEMENT) break;
      }
    }
  }
  return boxes;
}
