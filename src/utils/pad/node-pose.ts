import type { SoundNode } from '@/models/sound-node';
import { mixValues } from '../geometry';

const ENTERING_SCALE = 0.2;

/** The settings that a drag or a pinch changes. */
export type NodeShape = Pick<SoundNode, 'tilt' | 'level' | 'width'>;

/** The settings of a node that the UI thread draws from. */
export interface NodePose extends NodeShape, Pick<SoundNode, 'id' | 'color' | 'azimuthDeg'> {
  /** Below 1 while a new node grows to its size. */
  scale: number;
}

export function createNodePose({ id, tilt, level, width, color, azimuthDeg }: SoundNode): NodePose {
  return { id, tilt, level, width, color, azimuthDeg, scale: 1 };
}

/** Returns `endPoses` at `progress` of the way from `startPoses`. A node without a start pose grows in position. */
export function interpolatePoses(startPoses: NodePose[], endPoses: NodePose[], progress: number): NodePose[] {
  'worklet';
  return endPoses.map((end) => {
    const start = startPoses.find((pose) => pose.id === end.id) ?? { ...end, scale: ENTERING_SCALE };
    return {
      ...end,
      tilt: mixValues(start.tilt, end.tilt, progress),
      level: mixValues(start.level, end.level, progress),
      width: mixValues(start.width, end.width, progress),
      scale: mixValues(start.scale, end.scale, progress),
    };
  });
}
