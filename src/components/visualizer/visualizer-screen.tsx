import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NightScreen } from '@/components/layout/night-screen';
import { ScreenHeader } from '@/components/layout/screen-header';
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
      <View className="opacity-75" style={{ paddingLeft: insets.left, paddingRight: insets.right }}>
        <ScreenHeader
          isDim
          title={source ? getSourceName(source, t) : t('visualizer.title')}
          subtitle={description}
          actions={<IconButton label={t('common.close')} icon="close" onPress={closeScreen} />}
        />
      </View>
      <Visualizer isDim />
    </NightScreen>
  );
}
