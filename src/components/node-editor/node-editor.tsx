import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Columns } from '@/components/layout/columns';
import { ScrollScreen } from '@/components/layout/scroll-screen';
import { PlayButton } from '@/components/playback/play-button';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { useFormatter } from '@/hooks/use-formatter';
import { useNodeActions } from '@/hooks/use-node-actions';
import { useMixStore, useToastStore } from '@/hooks/use-stores';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { getNodeSettings } from '@/stores/mix-store';
import { closeScreen } from '@/utils/close-screen';
import { getNodeName } from '@/utils/node-labels';
import { EnvironmentSection } from './environment-section';
import { MotionSection } from './motion-section';
import { NoiseSection } from './noise-section';
import { ShapeSection } from './shape-section';

interface NodeEditorProps {
  nodeId: string;
  onDelete(): void;
}

export function NodeEditor({ nodeId, onDelete }: NodeEditorProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  // A compact header has no room for a third button beside the name.
  const { isCompact, hasTwoColumns } = useWindowLayout();
  const { duplicateNode } = useNodeActions();
  const showToast = useToastStore((state) => state.showToast);
  const name = useMixStore((state) => getNodeName(getNodeSettings(state, nodeId), t));
  const nodeIndex = useMixStore((state) => state.mix.nodes.findIndex((node) => node.id === nodeId));
  const nodeCount = useMixStore((state) => state.mix.nodes.length);

  function handleDuplicate(): void {
    const copyId = duplicateNode(nodeId);
    if (copyId === null) return;
    router.setParams({ id: copyId });
    showToast({ message: t('nodeEditor.duplicated'), tone: 'success' });
  }

  const shapeAndButtons = (
    <>
      <ShapeSection nodeId={nodeId} />
      <View className="flex-row flex-wrap gap-2">
        <Button className="grow" icon="content-copy" label={t('nodeEditor.duplicate')} onPress={handleDuplicate} />
        {isCompact && (
          <Button
            className="grow"
            variant="danger"
            icon="trash-can-outline"
            label={t('common.delete')}
            onPress={onDelete}
          />
        )}
      </View>
    </>
  );

  return (
    <ScrollScreen
      title={name}
      subtitle={t('nodeEditor.position', { number: formatNumber(nodeIndex + 1), total: formatNumber(nodeCount) })}
      actions={
        <>
          <PlayButton size={44} />
          {!isCompact && <IconButton icon="trash-can-outline" label={t('common.delete')} onPress={onDelete} />}
          <IconButton icon="close" label={t('common.close')} onPress={closeScreen} />
        </>
      }
    >
      <Columns
        first={
          <>
            <NoiseSection nodeId={nodeId} />
            {hasTwoColumns && shapeAndButtons}
          </>
        }
        second={
          <>
            <EnvironmentSection nodeId={nodeId} />
            <MotionSection nodeId={nodeId} />
            {!hasTwoColumns && shapeAndButtons}
          </>
        }
      />
    </ScrollScreen>
  );
}
