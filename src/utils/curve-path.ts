import type { Point } from './geometry';

function formatPoint(x: number, y: number): string {
  'worklet';
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

/** Returns SVG path commands for a smooth curve along `points`. The caller prefixes "M" or "L". */
export function createCurvePath(points: readonly Point[]): string {
  'worklet';
  return points
    .map((point, index) => {
      const next = points[index + 1];
      if (index === 0) return formatPoint(point.x, point.y);
      if (!next) return `L${formatPoint(point.x, point.y)}`;
      return `Q${formatPoint(point.x, point.y)} ${formatPoint((point.x + next.x) / 2, (point.y + next.y) / 2)}`;
    })
    .join('');
}
