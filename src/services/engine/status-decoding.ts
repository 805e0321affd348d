import { PITCH_CLASS_COUNT, SPECTRUM_BAND_COUNT } from '@synth/constants';
import {
  FIRST_PITCH_LEVEL_INDEX,
  FIRST_SPECTRUM_INDEX,
  getNodeStatusIndex,
  NodeStatus,
  Status,
} from '@synth/status-layout';
import type { EngineActivity, NodeActivity } from './engine-activity';

export function getStatusValue(status: Float64Array, index: number): number {
  return status[index] ?? 0;
}

function decodeNodeActivity(status: Float64Array, slotIndex: number): NodeActivity {
  return {
    level: getStatusValue(status, getNodeStatusIndex(slotIndex, NodeStatus.Level)),
    azimuthDeg: getStatusValue(status, getNodeStatusIndex(slotIndex, NodeStatus.AzimuthDegrees)),
    motionGain: getStatusValue(status, getNodeStatusIndex(slotIndex, NodeStatus.MotionGain)),
    motionTilt: getStatusValue(status, getNodeStatusIndex(slotIndex, NodeStatus.MotionTilt)),
  };
}

/** `slotNodeIds` holds the node id of each slot, or `null` for an empty slot. */
export function decodeActivity(status: Float64Array, slotNodeIds: readonly (string | null)[]): EngineActivity {
  const nodes: EngineActivity['nodes'] = {};
  for (const [slotIndex, nodeId] of slotNodeIds.entries()) {
    if (nodeId !== null) nodes[nodeId] = decodeNodeActivity(status, slotIndex);
  }
  return {
    nodes,
    headYawDeg: getStatusValue(status, Status.HeadYawDegrees),
    chordRoot: getStatusValue(status, Status.ChordRoot),
    chordIntervalMask: getStatusValue(status, Status.ChordIntervalMask),
    pitchLevels: Array.from(status.subarray(FIRST_PITCH_LEVEL_INDEX, FIRST_PITCH_LEVEL_INDEX + PITCH_CLASS_COUNT)),
  };
}

export function decodeSpectrum(status: Float64Array): number[] {
  return Array.from(status.subarray(FIRST_SPECTRUM_INDEX, FIRST_SPECTRUM_INDEX + SPECTRUM_BAND_COUNT));
}
