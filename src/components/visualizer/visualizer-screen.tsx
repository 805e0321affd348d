import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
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
    <View
      className="bg-background flex-1"
      style={{
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <ScreenHeader
        title={source ? getSourceName(source, t) : t('visualizer.title')}
        subtitle={description}
        actions={<IconButton label={t('common.close')} icon="close" onPress={closeScreen} />}
      />
      <Visualizer />
    </View>
  );
}
