import { BLUE_COLOR, BROWN_COLOR, PINK_COLOR, WHITE_COLOR } from '@synth/noise/noise-color';
import type { NodeSettings } from '@/models/sound-node';
import type { PadPosition } from './pad/pad-metrics';

// Each list is in order of preference. The colors omit violet, which is too harsh for a default.
const COLORS = [BROWN_COLOR, PINK_COLOR, BLUE_COLOR, 0.08, WHITE_COLOR, 0.4];
const AZIMUTHS_DEG = [0, 320, 40, 280, 80, 180];
const POSITIONS = [
  { tilt: 0, level: 0.7 },
  { tilt: -0.65, level: 0.4 },
  { tilt: 0.65, level: 0.4 },
  { tilt: -0.8, level: 0.85 },
  { tilt: 0.8, level: 0.85 },
  { tilt: 0, level: 0.2 },
];

/** Returns the first candidate whose distance to every node is at least 1, or else the most distant one. */
function pickDistinctValue<Value>(
  candidates: Value[],
  nodes: NodeSettings[],
  getNodeDistance: (candidate: Value, node: NodeSettings) => number,
): Value {
  const getClearance = (candidate: Value): number =>
    Math.min(1, ...nodes.map((node) => getNodeDistance(candidate, node)));
  return candidates.reduce((best, candidate) => (getClearance(candidate) > getClearance(best) ? candidate : best));
}

const DISTINCT_COLOR_STEP = 0.06;
const DISTINCT_AZIMUTH_STEP_DEG = 20;
const DISTINCT_TILT_STEP = 0.8;
const DISTINCT_LEVEL_STEP = 0.3;

export function pickUnusedColor(nodes: NodeSettings[]): number {
  return pickDistinctValue(COLORS, nodes, (color, node) => Math.abs(color - node.color) / DISTINCT_COLOR_STEP);
}

export function pickUnusedAzimuth(nodes: NodeSettings[]): number {
  return pickDistinctValue(AZIMUTHS_DEG, nodes, (azimuthDeg, node) => {
    const differenceDeg = Math.abs(azimuthDeg - node.azimuthDeg);
    return Math.min(differenceDeg, 360 - differenceDeg) / DISTINCT_AZIMUTH_STEP_DEG;
  });
}

export function pickUnusedPosition(nodes: NodeSettings[]): PadPosition {
  return pickDistinctValue(POSITIONS, nodes, ({ tilt, level }, node) =>
    Math.hypot((tilt - node.tilt) / DISTINCT_TILT_STEP, (level - node.level) / DISTINCT_LEVEL_STEP),
  );
}
