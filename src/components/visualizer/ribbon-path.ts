import { createCurvePath } from '@/utils/curve-path';
import type { Point } from '@/utils/geometry';

/** A wave that travels along one layer and lowers it by up to `depth`. A negative period travels right. */
export interface Ripple {
  depth: number;
  cycleCount: number;
  periodSeconds: number;
}

/** The first layer is the unmodified spectrum. The others move inside it. */
export const RIBBON_RIPPLES: Ripple[] = [
  { depth: 0, cycleCount: 0, periodSeconds: 1 },
  { depth: 0.4, cycleCount: 3.1, periodSeconds: 19 },
  { depth: 0.6, cycleCount: 2.3, periodSeconds: -23 },
  { depth: 0.8, cycleCount: 3.7, periodSeconds: -14 },
  { depth: 0.95, cycleCount: 1.7, periodSeconds: 31 },
];

/** The share of the width at each end over which the ribbon narrows to a point. */
const TAPER_FRACTION = 0.2;
/** The lower half is a shorter reflection of the upper half. */
const UPPER_SHARE = 0.58;

function getTaperGain(fraction: number): number {
  'worklet';
  const progress = Math.min(1, Math.min(fraction, 1 - fraction) / TAPER_FRACTION);
  return progress * progress * (3 - 2 * progress);
}

/** Returns one layer's closed outline, which is `thickness` tall around `centerY` where a height is 1. */
export function createRibbonPath(
  heights: readonly number[],
  ripple: Ripple,
  timeSeconds: number,
  frame: { width: number; centerY: number; thickness: number },
): string {
  'worklet';
  const axisY = frame.centerY + frame.thickness * (UPPER_SHARE - 0.5);
  const upperPoints: Point[] = [];
  const lowerPoints: Point[] = [];
  heights.forEach((height, bandIndex) => {
    const fraction = bandIndex / (heights.length - 1);
    const ripplePhase = Math.PI * (ripple.cycleCount * fraction + timeSeconds / ripple.periodSeconds);
    const thickness =
      frame.thickness * height * getTaperGain(fraction) * (1 - ripple.depth * Math.sin(ripplePhase) ** 2);
    upperPoints.push({ x: fraction * frame.width, y: axisY - thickness * UPPER_SHARE });
    lowerPoints.push({ x: fraction * frame.width, y: axisY + thickness * (1 - UPPER_SHARE) });
  });
  return `M${createCurvePath(upperPoints)}L${createCurvePath(lowerPoints.reverse())}Z`;
}
