import { type Circle, getDistance, type Point } from '../geometry';
import { type Arc, findClusters, traceOutline } from './merged-outline';
import type { DynamicsByNodeId } from './node-dynamics';
import type { NodePose } from './node-pose';
import { convertPositionToPoint, getNodeRadius, type PadMetrics } from './pad-metrics';

/** The relative change of radius when a motion doubles the gain. */
const SWELL_DEPTH = 0.09;
/** The share of a motion's tilt that moves the node. All of it would move a node away from a reaching finger. */
const SWAY_DEPTH = 0.5;
/** The relative change of size at the largest pulse. */
const PULSE_DEPTH = 0.1;
/** Circles snap to this step, in points, so that slow motion redraws an outline only a few times a second. */
const POSITION_STEP = 0.25;

export interface NodeCircle extends Circle {
  id: string;
}

export interface NodeLayout extends NodeCircle {
  /** The nodes that share this node's outline, itself included. */
  clusterIds: string[];
  clusterCenter: Point;
  /** Empty for a node that is not merged. */
  outline: Arc[];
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

function snapToStep(value: number): number {
  'worklet';
  return Math.round(value / POSITION_STEP) * POSITION_STEP;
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
    return { id: pose.id, x: snapToStep(x), y: snapToStep(y), radius: snapToStep(radius) };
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

export function layOutNodes(circles: NodeCircle[], filletRadius: number): NodeLayout[] {
  'worklet';
  return findClusters(circles, filletRadius).flatMap((cluster) => {
    const clusterIds = cluster.map((circle) => circle.id);
    const clusterCenter = { x: getMean(cluster.map(({ x }) => x)), y: getMean(cluster.map(({ y }) => y)) };
    const outline = cluster.length > 1 ? traceOutline(cluster, filletRadius) : [];
    return cluster.map((circle) => {
      const overlapCount = cluster.reduce(
        (sum, other) => sum + Math.max(0, 1 - getDistance(circle, other) / (circle.radius + other.radius)),
        0,
      );
      return { ...circle, clusterIds, clusterCenter, outline, overlapCount };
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
