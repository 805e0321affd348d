import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Slider } from '@/components/ui/slider';
import { useFormatter } from '@/hooks/use-formatter';
import { useOutputStore } from '@/hooks/use-stores';
import { selectByFraction } from '@/utils/select-by-fraction';

const VOLUME_ICONS = ['volume-low', 'volume-medium', 'volume-high'] as const;

export function VolumeControl(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const volume = useOutputStore((state) => state.volume);
  const updateOutput = useOutputStore((state) => state.updateOutput);

  return (
    <View className="min-w-20 flex-1 flex-row items-center gap-1">
      <Icon name={volume === 0 ? 'volume-off' : selectByFraction(VOLUME_ICONS, volume)} tone="muted" />
      <View className="flex-1">
        <Slider
          label={t('common.volume')}
          value={volume}
          valueText={formatter.formatPercent(volume)}
          onChange={(nextVolume) => updateOutput({ volume: nextVolume })}
        />
      </View>
    </View>
  );
}
