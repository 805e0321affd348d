import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { useMixStore } from '@/hooks/use-stores';
import type { NodeSettings } from '@/models/sound-node';
import { getNodeSettings } from '@/stores/mix-store';

const TEXT_PROPS = {
  variant: 'caption',
  align: 'center',
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: 1.2,
} as const;

interface ReadoutColumnProps {
  nodeId: string;
  label: string;
  flex: number;
  describeValue(node: NodeSettings): string;
}

export function ReadoutColumn({ nodeId, label, flex, describeValue }: ReadoutColumnProps): ReactNode {
  const valueText = useMixStore((state) => describeValue(getNodeSettings(state, nodeId)));

  return (
    <View style={{ flex }}>
      <AppText tone="muted" {...TEXT_PROPS}>
        {label}
      </AppText>
      <AppText tone="accent" {...TEXT_PROPS}>
        {valueText}
      </AppText>
    </View>
  );
}
