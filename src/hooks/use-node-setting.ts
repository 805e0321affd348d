import type { NodeSettings } from '@/models/sound-node';
import { getNodeSettings } from '@/stores/mix-store';
import { useMixStore } from './use-stores';

/** Returns one setting of the node `nodeId` and its setter. Changes to other settings cause no render. */
export function useNodeSetting<Field extends keyof NodeSettings>(
  nodeId: string,
  field: Field,
): [NodeSettings[Field], (value: NodeSettings[Field]) => void] {
  const value = useMixStore((state) => getNodeSettings(state, nodeId)[field]);
  const updateNode = useMixStore((state) => state.updateNode);
  return [value, (nextValue) => updateNode(nodeId, { [field]: nextValue })];
}
