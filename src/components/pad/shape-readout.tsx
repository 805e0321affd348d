import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { AppText } from '@/components/ui/app-text';
import { useFormatter } from '@/hooks/use-formatter';
import { useMixStore } from '@/hooks/use-stores';
import { getNodeSettings } from '@/stores/mix-store';
import { describeTilt, describeWidth } from '@/utils/node-labels';

const COLUMNS = [
  { name: 'tone', flex: 3 },
  { name: 'level', flex: 2 },
  { name: 'width', flex: 3 },
] as const;
const TEXT_PROPS = {
  variant: 'caption',
  align: 'center',
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: 1.2,
} as const;

interface ShapeReadoutProps {
  nodeId: string;
}

/** The values of the node that is being dragged or pinched, shown where the hand does not cover them. */
export function ShapeReadout({ nodeId }: ShapeReadoutProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const valueTexts = useMixStore(
    useShallow((state) => {
      const { tilt, level, width } = getNodeSettings(state, nodeId);
      return {
        tone: describeTilt(tilt, t, formatter),
        level: formatter.formatPercent(level),
        width: describeWidth(width, t, formatter),
      };
    }),
  );

  return (
    <View className="rounded-card border-border bg-surface w-full max-w-80 flex-row border px-2 py-1.5">
      {COLUMNS.map(({ name, flex }) => (
        <View key={name} style={{ flex }}>
          <AppText tone="muted" {...TEXT_PROPS}>
            {t(`node.${name}`)}
          </AppText>
          <AppText tone="accent" {...TEXT_PROPS}>
            {valueTexts[name]}
          </AppText>
        </View>
      ))}
    </View>
  );
}
