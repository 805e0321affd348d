import { MAX_NODE_COUNT } from '@synth/constants';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { NodeSettings, SoundNode } from '@/models/sound-node';
import { useRuntime } from '@/providers/runtime-context';
import { pickUnusedAzimuth, pickUnusedColor, pickUnusedPosition } from '@/utils/new-node';
import { getNodeName } from '@/utils/node-labels';

export interface NodeActions {
  /** Adds a node that differs from the others except in `settings`. In a full mix, shows a notice and returns `null`. */
  addNode(settings?: Partial<NodeSettings>): string | null;
  /** Adds a copy in another position and direction, with the result of `addNode`. */
  duplicateNode(nodeId: string): string | null;
  /** Removes the node and offers to restore it. */
  deleteNode(nodeId: string): void;
}

export function openNodeEditor(nodeId: string): void {
  router.navigate(`/node/${nodeId}`);
}

export function useNodeActions(): NodeActions {
  const { t } = useTranslation();
  const { mix: mixStore, toast: toastStore } = useRuntime().stores;

  function findNode(nodeId: string): SoundNode | undefined {
    return mixStore.getState().mix.nodes.find((node) => node.id === nodeId);
  }

  function addNode(settings?: Partial<NodeSettings>): string | null {
    const { nodes } = mixStore.getState().mix;
    const nodeId = mixStore.getState().addNode({
      color: pickUnusedColor(nodes),
      azimuthDeg: pickUnusedAzimuth(nodes),
      ...pickUnusedPosition(nodes),
      ...settings,
    });
    if (nodeId === null) {
      toastStore.getState().showToast({ message: t('pad.full', { maximum: MAX_NODE_COUNT }) });
    }
    return nodeId;
  }

  function duplicateNode(nodeId: string): string | null {
    const { nodes } = mixStore.getState().mix;
    return addNode({ ...findNode(nodeId), azimuthDeg: pickUnusedAzimuth(nodes), ...pickUnusedPosition(nodes) });
  }

  function deleteNode(nodeId: string): void {
    const node = findNode(nodeId);
    if (!node) return;
    mixStore.getState().removeNode(nodeId);
    const mixWithoutNode = mixStore.getState().mix;

    function restoreNode(): void {
      // After another change, `undoChange` would revert that change instead of the deletion.
      if (mixStore.getState().mix === mixWithoutNode) mixStore.getState().undoChange();
      else if (!findNode(nodeId)) addNode(node);
    }

    toastStore.getState().showToast({
      message: t('node.deleted', { name: getNodeName(node, t) }),
      action: { label: t('common.undo'), onPress: restoreNode },
    });
  }

  return { addNode, duplicateNode, deleteNode };
}
