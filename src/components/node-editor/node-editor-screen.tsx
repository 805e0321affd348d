import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useNodeActions } from '@/hooks/use-node-actions';
import { useMixStore } from '@/hooks/use-stores';
import { closeScreen } from '@/utils/close-screen';
import { MissingNode } from './missing-node';
import { NodeEditor } from './node-editor';

export function NodeEditorScreen(): ReactNode {
  const { id: nodeId } = useLocalSearchParams<{ id: string }>();
  const { deleteNode } = useNodeActions();
  const hasNode = useMixStore((state) => state.mix.nodes.some((node) => node.id === nodeId));
  const [isClosing, setIsClosing] = useState(false);

  function handleDelete(): void {
    setIsClosing(true);
    deleteNode(nodeId);
    closeScreen();
  }

  if (hasNode) return <NodeEditor key={nodeId} nodeId={nodeId} onDelete={handleDelete} />;
  return !isClosing && <MissingNode />;
}
