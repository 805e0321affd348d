import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { EdgeFade } from '@/components/layout/edge-fade';
import { StarterTiles } from '@/components/presets/starter-tiles';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { HEADER_FADE_HEIGHT } from '@/constants/layout';
import { useNodeActions } from '@/hooks/use-node-actions';
import { useMixStore } from '@/hooks/use-stores';
import { NodeListRow } from './node-list-row';
import { PadShortcuts } from './pad-shortcuts';

/** The Pad without gestures: each node's level, and buttons to edit and add. */
export function NodeList(): ReactNode {
  const { t } = useTranslation();
  const { addNode } = useNodeActions();
  const nodeIds = useMixStore(useShallow((state) => state.mix.nodes.map((node) => node.id)));
  const isEmpty = nodeIds.length === 0;

  function handleAdd(): void {
    if (addNode() !== null) AccessibilityInfo.announceForAccessibility(t('pad.added'));
  }

  return (
    <View className="flex-1">
      <ScrollView showsVerticalScrollIndicator={false} contentContainerClassName="grow gap-2.5 py-3">
        {isEmpty && (
          <EmptyState icon="chart-bubble" title={t('pad.listEmptyTitle')} description={t('pad.listEmptyHint')} />
        )}
        {nodeIds.map((nodeId) => (
          <NodeListRow key={nodeId} nodeId={nodeId} />
        ))}
        <Button icon="plus" label={t('pad.add')} onPress={handleAdd} />
        {isEmpty && <StarterTiles />}
        <View className="grow justify-end">
          <PadShortcuts />
        </View>
      </ScrollView>
      <EdgeFade edge="top" height={HEADER_FADE_HEIGHT} />
      <EdgeFade edge="bottom" height={HEADER_FADE_HEIGHT} />
    </View>
  );
}
