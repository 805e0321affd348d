import { type Circle, getDistance, type Point } from '../geometry';
import { type Arc, findClusters, traceOutline } from './merged-outline';
import type { DynamicsByNodeId } from './node-dynamics';
import type { NodePose } from './node-pose';
import { createOutlineSnapshot, type OutlineSnapshot, sampleOutline, selectOutlineSnapshot } from './outline-snapshot';
import { convertPositionToPoint, getNodeRadius, type PadMetrics } from './pad-metrics';

/** The relative change of radius when a motion doubles the gain. */
const SWELL_DEPTH = 0.09;
/** The share of a motion's tilt that moves the node. All of it would move a node away from a reaching finger. */
const SWAY_DEPTH = 0.5;
/** The relative change of size at the largest pulse. */
const PULSE_DEPTH = 0.1;
/** Circles snap to this step, in points, so that slow motion changes the layout only a few times a second. */
const POSITION_STEP = 0.25;
/** How far a drawn rim may be from the outline, relative to the node's radius: a quarter of the rim's width. */
const RIM_TOLERANCE = 0.0075;
/** The body is faint and drawn at a low resolution, so it tolerates most of the rim's width. */
const BODY_TOLERANCE = 0.025;

export interface NodeCircle extends Circle {
  id: string;
}

export interface NodeLayout extends NodeCircle {
  /** The nodes that share this node's outline, itself included. */
  clusterIds: string[];
  clusterCenter: Point;
  /** Empty for a node that is not merged. */
  outline: Arc[];
  /** Each snapshot keeps its identity until its layer needs a redraw. */
  rimSnapshot: OutlineSnapshot;
  bodySnapshot: OutlineSnapshot;
  /** 1 for a node that overlaps none, up to the node count for nodes in one position. */
  overlapCount: number;
}

export interface NodeTransform extends Point {
  scaleX: number;
  scaleY: number;
}

function getMean(values: number[]): number {
  'worklet';
  return values.reduce((sum, value) => sum + value / values.length, 0);
}

export function snapToStep(value: number, step: number): number {
  'worklet';
  return Math.round(value / step) * step;
}

/** Returns each node's circle with its motion, which `intensity` scales from 0 (at rest) to 1. */
export function getNodeCircles(
  poses: NodePose[],
  dynamics: DynamicsByNodeId,
  intensity: number,
  metrics: PadMetrics,
): NodeCircle[] {
  'worklet';
  return poses.map((pose) => {
    const tilt = pose.tilt + SWAY_DEPTH * intensity * (dynamics[pose.id]?.tiltOffset ?? 0);
    const scale = pose.scale * (1 + SWELL_DEPTH * intensity * (dynamics[pose.id]?.swell ?? 0));
    const { x, y } = convertPositionToPoint({ tilt, level: pose.level }, metrics);
    const radius = getNodeRadius(pose.width, metrics) * scale;
    return {
      id: pose.id,
      x: snapToStep(x, POSITION_STEP),
      y: snapToStep(y, POSITION_STEP),
      radius: snapToStep(radius, POSITION_STEP),
    };
  });
}

export function areCirclesEqual(first: NodeCircle[], second: NodeCircle[]): boolean {
  'worklet';
  return (
    first.length === second.length &&
    first.every(({ id, x, y, radius }) =>
      second.some((other) => other.id === id && other.x === x && other.y === y && other.radius === radius),
    )
  );
}

/** Merges `circles` into clusters, reusing the snapshots of `previousLayout` that are within tolerance. */
export function layOutNodes(
  circles: NodeCircle[],
  filletRadius: number,
  previousLayout: NodeLayout[] = [],
): NodeLayout[] {
  'worklet';
  return findClusters(circles, filletRadius).flatMap((cluster) => {
    const clusterIds = cluster.map((circle) => circle.id);
    const clusterCenter = { x: getMean(cluster.map(({ x }) => x)), y: getMean(cluster.map(({ y }) => y)) };
    const outline = cluster.length > 1 ? traceOutline(cluster, filletRadius) : [];
    const outlinePoints = sampleOutline(outline);
    return cluster.map((circle) => {
      const overlapCount = cluster.reduce(
        (sum, other) => sum + Math.max(0, 1 - getDistance(circle, other) / (circle.radius + other.radius)),
        0,
      );
      const previous = previousLayout.find(({ id }) => id === circle.id);
      const snapshot = createOutlineSnapshot(outline, outlinePoints, circle);
      const rimSnapshot = selectOutlineSnapshot(previous?.rimSnapshot, snapshot, RIM_TOLERANCE);
      const bodySnapshot = selectOutlineSnapshot(previous?.bodySnapshot, snapshot, BODY_TOLERANCE);
      return { ...circle, clusterIds, clusterCenter, outline, rimSnapshot, bodySnapshot, overlapCount };
    });
  });
}

/**
 * Returns a node's center and scale under pulse and tremble. A cluster scales as a whole around its center, so that
 * its members' copies of the outline stay aligned without being redrawn.
 */
export function getNodeTransform(node: NodeLayout, dynamics: DynamicsByNodeId, intensity: number): NodeTransform {
  'worklet';
  const scale = 1 + PULSE_DEPTH * intensity * getMean(node.clusterIds.map((id) => dynamics[id]?.pulse ?? 0));
  const stretch = intensity * getMean(node.clusterIds.map((id) => dynamics[id]?.stretch ?? 0));
  const scaleX = scale + stretch;
  const scaleY = scale - stretch;
  const center = node.clusterCenter;
  return { x: center.x + (node.x - center.x) * scaleX, y: center.y + (node.y - center.y) * scaleY, scaleX, scaleY };
}
