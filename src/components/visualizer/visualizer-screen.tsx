import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NightScreen } from '@/components/layout/night-screen';
import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { useContentInsets } from '@/hooks/use-content-insets';
import { useKeepScreenOn } from '@/hooks/use-keep-screen-on';
import { useMixStore, usePlaybackStore } from '@/hooks/use-stores';
import { closeScreen } from '@/utils/close-screen';
import { describeMix, getSourceName } from '@/utils/mix-labels';
import { Visualizer } from './visualizer';

export function VisualizerScreen(): ReactNode {
  const { t } = useTranslation();
  const insets = useContentInsets();
  const source = useMixStore((state) => state.source);
  const description = useMixStore((state) => describeMix(state.mix, t));
  useKeepScreenOn(usePlaybackStore((state) => state.isPlaying));

  return (
    <NightScreen>
      <View
        className="flex-row items-center gap-3 opacity-75"
        style={{ paddingLeft: insets.left, paddingRight: insets.right }}
      >
        <View className="flex-1">
          <AppText role="heading" variant="heading" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {source ? getSourceName(source, t) : t('visualizer.title')}
          </AppText>
          <AppText variant="description" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {description}
          </AppText>
        </View>
        <IconButton label={t('common.close')} icon="close" onPress={closeScreen} />
      </View>
      <Visualizer isDim />
    </NightScreen>
  );
}
