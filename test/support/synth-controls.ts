import { Parameter } from '@synth/parameter-layout';
import { getNodeStatusIndex, type NodeStatus } from '@synth/status-layout';
import type { NodeSettings } from '@/models/sound-node';
import { measureLoudnessLufs } from '../../scripts/audio/loudness';
import { renderScene, renderSeconds, type Scene } from '../../scripts/audio/scene';
import type { SynthInstance } from '../../scripts/audio/synth-instance';

/** A narrow band near 100 Hz. It masks no high frequencies, so the smallest discontinuity stands out against it. */
export const RUMBLE_NODE: Partial<NodeSettings> = { color: 0, tilt: -1, width: 0 };

export function applyParameterValues(
  synth: SynthInstance,
  values: Partial<Record<keyof typeof Parameter, number>>,
): void {
  for (const [name, value] of Object.entries(values))
    synth.parameters[Parameter[name as keyof typeof Parameter]] = value;
  synth.exports.applyParameters();
}

/** Renders `seconds`, and returns one status value of the first node as it stood before each block. */
export function traceNodeStatus(synth: SynthInstance, status: NodeStatus, seconds: number): number[] {
  const values: number[] = [];
  renderSeconds(synth, seconds, () => values.push(synth.status[getNodeStatusIndex(0, status)] ?? NaN));
  return values;
}

export function measureSceneLoudnessLufs(scene: Scene, seconds = 5): number {
  const { left, right } = renderScene(scene, seconds);
  return measureLoudnessLufs([left, right]);
}
