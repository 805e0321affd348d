import { type CurvePoint, createCurvePath } from '@/utils/curve-path';

/** The share of the width at each end over which the ribbon narrows to a point. */
const TAPER_FRACTION = 0.2;

function getTaperGain(fraction: number): number {
  'worklet';
  const progress = Math.min(1, Math.min(fraction, 1 - fraction) / TAPER_FRACTION);
  return progress * progress * (3 - 2 * progress);
}

/** Returns a closed outline that rises by `upperExtent` and falls by `lowerExtent` times each of `heights`. */
export function createRibbonPath(
  heights: readonly number[],
  width: number,
  centerY: number,
  upperExtent: number,
  lowerExtent: number,
): string {
  'worklet';
  const upperPoints: CurvePoint[] = [];
  const lowerPoints: CurvePoint[] = [];
  heights.forEach((height, bandIndex) => {
    const fraction = bandIndex / (heights.length - 1);
    const taperedHeight = height * getTaperGain(fraction);
    upperPoints.push({ x: fraction * width, y: centerY - taperedHeight * upperExtent });
    lowerPoints.push({ x: fraction * width, y: centerY + taperedHeight * lowerExtent });
  });
  return `M${createCurvePath(upperPoints)}L${createCurvePath(lowerPoints.reverse())}Z`;
}
