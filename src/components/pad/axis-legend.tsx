import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';

const TEXT_PROPS = { variant: 'caption', tone: 'muted', numberOfLines: 1, maxFontSizeMultiplier: 1.3 } as const;
const ICON_PROPS = { size: 16, tone: 'muted' } as const;

/** Names the effect of each drag direction. */
export function AxisLegend(): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="absolute top-1 w-full flex-row">
      <View className="flex-1 flex-row items-center gap-0.5">
        <Icon name="arrow-left-thin" {...ICON_PROPS} />
        <AppText {...TEXT_PROPS}>{t('node.tones.darker')}</AppText>
      </View>
      <View className="flex-row items-center">
        <Icon name="arrow-up-thin" {...ICON_PROPS} />
        <AppText {...TEXT_PROPS}>{t('pad.louder')}</AppText>
      </View>
      <View className="flex-1 flex-row items-center justify-end gap-0.5">
        <AppText {...TEXT_PROPS}>{t('node.tones.brighter')}</AppText>
        <Icon name="arrow-right-thin" {...ICON_PROPS} />
      </View>
    </View>
  );
}
