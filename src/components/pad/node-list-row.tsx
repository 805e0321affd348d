import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GlassOrb } from '@/components/glass/glass-orb';
import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { RowText } from '@/components/ui/row-text';
import { Slider } from '@/components/ui/slider';
import { useFormatter } from '@/hooks/use-formatter';
import { openNodeEditor } from '@/hooks/use-node-actions';
import { useMixStore } from '@/hooks/use-stores';
import { getNodeSettings } from '@/stores/mix-store';
import { getNodeIcon } from '@/utils/node-appearance';
import { getNodeDetail, getNodeName, getSpokenNodeValue } from '@/utils/node-labels';

const ORB_DIAMETER = 42;

interface NodeListRowProps {
  nodeId: string;
}

export function NodeListRow({ nodeId }: NodeListRowProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const node = useMixStore((state) => getNodeSettings(state, nodeId));
  const updateNode = useMixStore((state) => state.updateNode);
  const name = getNodeName(node, t);

  return (
    <View className="rounded-card border-border bg-card overflow-hidden border px-4 pt-3">
      <AppPressable
        aria-label={t('node.edit', { name })}
        className="min-h-11 flex-row items-center gap-3"
        onPress={() => openNodeEditor(nodeId)}
      >
        <GlassOrb color={node.color} diameter={ORB_DIAMETER} icon={getNodeIcon(node)} />
        <RowText label={name} description={getNodeDetail(node, t) || undefined} />
        <AppText variant="label" tone="accent">
          {formatter.formatPercent(node.level)}
        </AppText>
        <Icon name="chevron-right" tone="muted" />
      </AppPressable>
      <Slider
        label={name}
        value={node.level}
        valueText={getSpokenNodeValue(node, t, formatter)}
        onChange={(level) => updateNode(nodeId, { level })}
      />
    </View>
  );
}
