import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '@/hooks/use-formatter';
import { describeTilt, describeWidth } from '@/utils/node-labels';
import { ReadoutColumn } from './readout-column';

interface ShapeReadoutProps {
  nodeId: string;
}

/** The values of the node that is being dragged or pinched, shown where the hand does not cover them. */
export function ShapeReadout({ nodeId }: ShapeReadoutProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();

  return (
    <View className="rounded-card border-border bg-surface w-full max-w-80 flex-row border px-2 py-1.5">
      <ReadoutColumn
        nodeId={nodeId}
        label={t('node.tone')}
        flex={3}
        describeValue={({ tilt }) => describeTilt(tilt, t, formatter)}
      />
      <ReadoutColumn
        nodeId={nodeId}
        label={t('node.level')}
        flex={2}
        describeValue={({ level }) => formatter.formatPercent(level)}
      />
      <ReadoutColumn
        nodeId={nodeId}
        label={t('node.width')}
        flex={3}
        describeValue={({ width }) => describeWidth(width, t, formatter)}
      />
    </View>
  );
}
